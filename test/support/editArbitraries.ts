import fc from 'fast-check';

import type { CaveMapEdit } from '../../src/lib/cave/editHistory';
import { FLOOD_RISKS, NODE_TYPES, PASSAGE_TYPES, type CaveMap } from '../../src/lib/cave/types';
import * as editing from '../../src/lib/editing';
import { buildCaveGraph, estimateMinutes, planRoute } from '../../src/lib/routing';
import { buildRoute } from './caveBuilders';

/** Takes a unique id for the records that it creates. */
export type RandomEdit = (caveMap: CaveMap, newId: string) => CaveMap;

const index = fc.nat(50);
// A coarse grid makes coincident nodes, and so zero lengths, common.
const coordinate = fc.nat(4).map(value => value * 100);
const point = fc.record({ x: coordinate, y: coordinate }, { noNullPrototype: true });
const text = fc.string({ unit: 'binary', maxLength: 8 });

export function pickRecord<Item>(records: Item[], position: number): Item | undefined {
  return records[position % records.length];
}

function editRecord(
  recordType: 'nodes' | 'passages' | 'routes',
  position: number,
  createEdit: (id: string, newId: string) => CaveMapEdit,
): RandomEdit {
  return (caveMap, newId) => {
    const record = pickRecord<{ id: string }>(caveMap[recordType], position);
    return record ? createEdit(record.id, newId)(caveMap) : caveMap;
  };
}

const addNode = fc.tuple(point, text, fc.constantFrom(...NODE_TYPES)).map(
  ([position, label, type]): RandomEdit =>
    (map, id) =>
      editing.addNode(map, { id, ...position, label, type }),
);

const addPassage = fc
  .tuple(index, index, fc.array(point, { maxLength: 2 }), text)
  .map(([fromIndex, toIndex, bendPoints, note]): RandomEdit => (map, id) => {
    const from = pickRecord(map.nodes, fromIndex);
    const to = pickRecord(map.nodes, toIndex);
    return from && to && from !== to
      ? editing.addPassage(map, { id, fromNodeId: from.id, toNodeId: to.id, bendPoints, note })
      : map;
  });

const passageDetails = fc.record({
  type: fc.constantFrom(...PASSAGE_TYPES),
  floodRisk: fc.constantFrom(...FLOOD_RISKS),
  oneWay: fc.boolean(),
  isImpassable: fc.constantFrom(false, false, true),
  overrideLengthM: fc.integer({ min: 1, max: 100 }),
});

const updatePassage = fc
  .tuple(index, passageDetails)
  .map(([position, details]) =>
    editRecord('passages', position, id => map => editing.updatePassage(map, id, details)),
  );

const splitPassage = fc.tuple(index, point).map(([position, splitPoint]) =>
  editRecord(
    'passages',
    position,
    (passageId, newId) => map =>
      editing.splitPassage(map, {
        passageId,
        point: splitPoint,
        newNodeId: newId,
        newPassageId: newId,
      }),
  ),
);

const moveNode = fc
  .tuple(index, point)
  .map(([position, target]) =>
    editRecord('nodes', position, id => map => editing.moveNode(map, id, target)),
  );

const calibrateCave = fc
  .record({
    metresPerPixel: fc.constantFrom(0.01, 0.05, 2),
    northOffsetDeg: fc.nat(359),
    declinationDeg: fc.constantFrom(-3.5, 0, 12),
  })
  .map(
    (calibration): RandomEdit =>
      map =>
        editing.calibrateCave(map, calibration),
  );

const saveRoute = fc
  .tuple(index, index, fc.boolean(), fc.boolean())
  .map(([startIndex, endIndex, avoidHighFlood, avoidSqueeze]): RandomEdit => (map, id) => {
    const start = pickRecord(map.nodes, startIndex);
    const end = pickRecord(map.nodes, endIndex);
    if (!start || !end) {
      return map;
    }
    const request = {
      startNodeId: start.id,
      endNodeId: end.id,
      viaNodeIds: [],
      avoidHighFlood,
      avoidSqueeze,
    };
    const path = planRoute(buildCaveGraph(map.nodes, map.passages), request);
    if (!path) {
      return map;
    }
    const { nodeIds, passageIds, totalLengthM, totalCost } = path;
    const estMinutes = estimateMinutes(totalCost, 10);
    const route = buildRoute(nodeIds, { ...request, id, passageIds, totalLengthM, estMinutes });
    return { ...map, routes: [...map.routes, route] };
  });

/** Any edit of the map editor or the route planner, on records chosen by index. */
export const randomEdit: fc.Arbitrary<RandomEdit> = fc.oneof(
  addNode,
  { arbitrary: addPassage, weight: 3 },
  { arbitrary: saveRoute, weight: 3 },
  { arbitrary: updatePassage, weight: 2 },
  { arbitrary: splitPassage, weight: 2 },
  moveNode,
  calibrateCave,
  index.map(position => editRecord('nodes', position, id => map => editing.deleteNode(map, id))),
  index.map(position =>
    editRecord('passages', position, id => map => editing.deletePassages(map, [id])),
  ),
  index.map(position =>
    editRecord('passages', position, id => map => editing.reversePassage(map, id)),
  ),
  index.map(position =>
    editRecord('routes', position, id => map => ({
      ...map,
      routes: map.routes.filter(route => route.id !== id),
    })),
  ),
);
