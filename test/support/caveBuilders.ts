import type { Cave, CaveMap, CaveNode, Passage, Point, Route } from '../../src/lib/cave/types';

export const CAVE_ID = 'cave-1';
const TIMESTAMP = '2026-03-01T10:00:00.000Z';

export function buildPoints(...coordinates: [x: number, y: number][]): Point[] {
  return coordinates.map(([x, y]) => ({ x, y }));
}

export function buildCave(overrides: Partial<Cave> = {}): Cave {
  const id = overrides.id ?? CAVE_ID;
  return {
    id,
    name: 'Test Cave',
    imageUri: `surveys/${id}.jpg`,
    thumbnailUri: `surveys/${id}-thumbnail.jpg`,
    imageWidth: 1000,
    imageHeight: 1000,
    metresPerPixel: 0.05,
    northOffsetDeg: 0,
    declinationDeg: 0,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** The label defaults to `id`. `buildCaveMap` assigns the serial number. */
export function buildNode(id: string, overrides: Partial<CaveNode> = {}): CaveNode {
  return {
    id,
    caveId: CAVE_ID,
    x: 0,
    y: 0,
    type: 'junction',
    label: id,
    serialNumber: 1,
    isRefuge: false,
    ...overrides,
  };
}

/** Defaults to a 10 m walk whose id is `<fromNodeId>-<toNodeId>`. */
export function buildPassage(
  fromNodeId: string,
  toNodeId: string,
  overrides: Partial<Passage> = {},
): Passage {
  return {
    id: `${fromNodeId}-${toNodeId}`,
    caveId: CAVE_ID,
    fromNodeId,
    toNodeId,
    bendPoints: [],
    type: 'walk',
    floodRisk: 'none',
    oneWay: false,
    isImpassable: false,
    lengthM: 10,
    lengthOverridden: true,
    note: '',
    ...overrides,
  };
}

/** Assumes that `buildPassage` built each passage in the direction of travel. */
export function buildRoute(nodeIds: string[], overrides: Partial<Route> = {}): Route {
  const passageIds = nodeIds.slice(1).map((nodeId, index) => `${nodeIds[index]}-${nodeId}`);
  return {
    id: 'route-1',
    caveId: CAVE_ID,
    name: 'Test route',
    startNodeId: nodeIds[0],
    endNodeId: nodeIds[nodeIds.length - 1],
    viaNodeIds: [],
    avoidHighFlood: false,
    avoidSqueeze: false,
    nodeIds,
    passageIds,
    totalLengthM: passageIds.length * 10,
    estMinutes: passageIds.length,
    createdAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildCaveMap({
  cave = buildCave(),
  nodes = [],
  passages = [],
  routes = [],
}: Partial<CaveMap> = {}): CaveMap {
  const caveId = cave.id;
  return {
    cave,
    nodes: nodes.map((node, index) => ({ ...node, caveId, serialNumber: index + 1 })),
    passages: passages.map(passage => ({ ...passage, caveId })),
    routes: routes.map(route => ({ ...route, caveId })),
  };
}
