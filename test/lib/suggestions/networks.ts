import { buildNetwork, type Position } from './reviewDriver';

/** One position on each arm of the two networks. */
export const WEST_ARM: Position = [300, 500];
export const EAST_ARM: Position = [700, 500];
export const NORTH_ARM: Position = [500, 300];
export const SOUTH_ARM: Position = [500, 700];

const POSITIONS: Record<string, Position> = {
  west: [100, 500],
  centre: [500, 500],
  east: [900, 500],
  south: [500, 900],
};

/** Each arm of the networks is 400 px, or 20 m, long. */
export const T_JUNCTION = buildNetwork(POSITIONS, [
  ['west', 'centre'],
  ['centre', 'east'],
  ['centre', 'south'],
]);

export const CROSSING = buildNetwork(
  { ...POSITIONS, north: [500, 100] },
  [
    ['west', 'centre'],
    ['centre', 'east'],
    ['centre', 'south'],
    ['north', 'centre'],
  ],
  {
    centre: [
      ['west-centre', 'centre-east'],
      ['north-centre', 'centre-south'],
    ],
  },
);
