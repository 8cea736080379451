/** A position in pixels of the stored survey image. The y axis points down. */
export interface Point {
  x: number;
  y: number;
}

export const NODE_TYPES = ['junction', 'exit', 'landmark'] as const;
export type NodeType = (typeof NODE_TYPES)[number];

export const PASSAGE_TYPES = [
  'walk',
  'stoop',
  'crawl',
  'squeeze',
  'climb',
  'pitch',
  'water',
] as const;
export type PassageType = (typeof PASSAGE_TYPES)[number];

export const FLOOD_RISKS = ['none', 'low', 'high'] as const;
export type FloodRisk = (typeof FLOOD_RISKS)[number];

export interface Cave {
  id: string;
  name: string;
  /** Relative to the documents directory, which iOS moves on update. */
  imageUri: string;
  /** Relative to the documents directory. */
  thumbnailUri: string;
  imageWidth: number;
  imageHeight: number;
  /** Null until the cave is calibrated. */
  metresPerPixel: number | null;
  /** Clockwise from image-up to the survey's north; an integer from 0 to 359. */
  northOffsetDeg: number;
  /** Magnetic declination; east is positive. */
  declinationDeg: number;
  createdAt: string;
  updatedAt: string;
}

/** Called a "station" on screen. */
export interface CaveNode extends Point {
  id: string;
  caveId: string;
  type: NodeType;
  label: string;
  /** Unique within the cave. Names a node whose label is empty, as in "Junction 7". */
  serialNumber: number;
  isRefuge: boolean;
}

export interface Passage {
  id: string;
  caveId: string;
  fromNodeId: string;
  toNodeId: string;
  /** Ordered from `fromNodeId` to `toNodeId`; excludes both end nodes. */
  bendPoints: Point[];
  type: PassageType;
  floodRisk: FloodRisk;
  oneWay: boolean;
  isImpassable: boolean;
  lengthM: number;
  lengthOverridden: boolean;
  note: string;
}

export interface Route {
  id: string;
  caveId: string;
  name: string;
  startNodeId: string;
  endNodeId: string;
  viaNodeIds: string[];
  avoidHighFlood: boolean;
  avoidSqueeze: boolean;
  nodeIds: string[];
  /** `passageIds[i]` joins `nodeIds[i]` to `nodeIds[i + 1]`. */
  passageIds: string[];
  totalLengthM: number;
  estMinutes: number;
  createdAt: string;
}

/** All records of one cave. Immutable: an edit returns a new value and shares unchanged records. */
export interface CaveMap {
  cave: Cave;
  nodes: CaveNode[];
  passages: Passage[];
  routes: Route[];
}
