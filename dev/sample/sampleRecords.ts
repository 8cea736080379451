import type { CaveNode, Passage, Route } from '../../src/lib/cave/types';

type NodeOutline = Pick<CaveNode, 'id' | 'x' | 'y'> & Partial<CaveNode>;

type PassageOutline = Pick<Passage, 'id' | 'fromNodeId' | 'toNodeId' | 'type'> &
  Partial<Passage> & { bends: [x: number, y: number][] };

type RouteOutline = Pick<
  Route,
  'id' | 'name' | 'startNodeId' | 'endNodeId' | 'viaNodeIds' | 'avoidHighFlood' | 'avoidSqueeze'
>;

export const NODE_OUTLINES: NodeOutline[] = [
  { id: 'top-entrance', x: 270, y: 330, type: 'exit', label: 'Top Entrance' },
  { id: 'first-fork', x: 480, y: 610 },
  { id: 'echo-hall', x: 900, y: 640, type: 'landmark', label: 'Echo Hall' },
  { id: 'badger-hole', x: 1620, y: 430, type: 'exit', label: 'Badger Hole' },
  { id: 'badger-fork', x: 1440, y: 820 },
  { id: 'stream-inlet', x: 390, y: 1100 },
  { id: 'confluence', x: 930, y: 1160, label: 'Confluence' },
  { id: 'pitch-head', x: 1490, y: 1190, label: 'Pitch Head' },
  { id: 'pitch-foot', x: 1440, y: 1310 },
  { id: 'lower-fork', x: 1310, y: 1500 },
  { id: 'oxbow', x: 690, y: 1520, type: 'landmark', label: 'The Oxbow' },
  { id: 'attic', x: 280, y: 1760, type: 'landmark', label: 'The Attic', isRefuge: true },
  { id: 'crystal-pool', x: 1080, y: 1900, type: 'landmark', label: 'Crystal Pool' },
  { id: 'straw-grotto', x: 1720, y: 1760, type: 'landmark', label: 'Straw Grotto' },
];

// prettier-ignore
export const PASSAGE_OUTLINES: PassageOutline[] = [
  {
    id: 'entrance-series', fromNodeId: 'top-entrance', toNodeId: 'first-fork', type: 'walk',
    bends: [[285, 430], [390, 490], [410, 560]],
    note: 'Loose boulders just inside. Go one at a time.',
  },
  {
    id: 'gallery', fromNodeId: 'first-fork', toNodeId: 'echo-hall', type: 'walk',
    bends: [[600, 560], [690, 575], [770, 635]],
  },
  {
    id: 'letterbox', fromNodeId: 'echo-hall', toNodeId: 'badger-fork', type: 'squeeze',
    bends: [[1060, 650], [1160, 690], [1230, 780], [1340, 790]],
    note: 'Helmet off for the Letterbox. Push bags ahead.',
  },
  {
    id: 'badger-run', fromNodeId: 'badger-hole', toNodeId: 'badger-fork', type: 'stoop',
    bends: [[1560, 530], [1480, 590], [1490, 710]],
  },
  {
    id: 'cascades', fromNodeId: 'first-fork', toNodeId: 'stream-inlet', type: 'climb',
    bends: [[500, 740], [400, 830], [330, 930], [345, 1020]],
    note: 'Three short climbs. The last has a handline.',
  },
  {
    id: 'sand-passage', fromNodeId: 'echo-hall', toNodeId: 'confluence', type: 'stoop',
    bends: [[870, 800], [890, 880], [980, 950], [975, 1060]],
  },
  {
    id: 'canal', fromNodeId: 'stream-inlet', toNodeId: 'confluence', type: 'water',
    bends: [[520, 1150], [620, 1130], [720, 1080], [820, 1105]],
    floodRisk: 'high', note: 'Chest deep. Fills to the roof after rain.',
  },
  {
    id: 'main-streamway', fromNodeId: 'confluence', toNodeId: 'lower-fork', type: 'walk',
    bends: [[1050, 1210], [1140, 1270], [1150, 1380], [1220, 1460]],
    floodRisk: 'low',
  },
  {
    id: 'rift', fromNodeId: 'badger-fork', toNodeId: 'pitch-head', type: 'walk',
    bends: [[1500, 920], [1550, 1010], [1500, 1100]],
  },
  {
    id: 'lantern-pitch', fromNodeId: 'pitch-head', toNodeId: 'pitch-foot', type: 'pitch',
    bends: [],
    oneWay: true, lengthM: 18, note: 'Pull-through on a 40 m rope. No way back up.',
  },
  {
    id: 'boulder-slope', fromNodeId: 'pitch-foot', toNodeId: 'lower-fork', type: 'walk',
    bends: [[1410, 1400]],
  },
  {
    id: 'gravel-crawl', fromNodeId: 'confluence', toNodeId: 'oxbow', type: 'crawl',
    bends: [[880, 1270], [770, 1320], [780, 1420]],
  },
  {
    id: 'attic-climb', fromNodeId: 'oxbow', toNodeId: 'attic', type: 'climb',
    bends: [[560, 1540], [460, 1600], [420, 1700]],
    note: 'Dry in any flood. Emergency dump on the ledge.',
  },
  {
    id: 'dry-bypass', fromNodeId: 'oxbow', toNodeId: 'crystal-pool', type: 'walk',
    bends: [[700, 1650], [760, 1750], [880, 1780], [960, 1850]],
  },
  {
    id: 'lower-streamway', fromNodeId: 'lower-fork', toNodeId: 'crystal-pool', type: 'water',
    bends: [[1310, 1620], [1230, 1690], [1190, 1790]],
    floodRisk: 'high',
  },
  {
    id: 'grotto-passage', fromNodeId: 'lower-fork', toNodeId: 'straw-grotto', type: 'stoop',
    bends: [[1440, 1540], [1560, 1530], [1640, 1620]],
    note: 'Keep between the tapes.',
  },
  {
    id: 'sump', fromNodeId: 'crystal-pool', toNodeId: 'straw-grotto', type: 'water',
    bends: [[1270, 1970], [1400, 2010], [1540, 1960], [1650, 1890]],
    floodRisk: 'high', isImpassable: true, note: 'Sump. Divers only.',
  },
];

export const ROUTE_OUTLINES: RouteOutline[] = [
  {
    id: 'to-crystal-pool',
    name: 'To Crystal Pool',
    startNodeId: 'top-entrance',
    endNodeId: 'crystal-pool',
    viaNodeIds: [],
    avoidHighFlood: true,
    avoidSqueeze: false,
  },
  {
    id: 'through-trip',
    name: 'Through trip',
    startNodeId: 'badger-hole',
    endNodeId: 'top-entrance',
    viaNodeIds: ['pitch-foot', 'crystal-pool'],
    avoidHighFlood: false,
    avoidSqueeze: true,
  },
];
