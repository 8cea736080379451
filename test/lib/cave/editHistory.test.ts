import {
  amendHistory,
  createHistory,
  MAX_UNDO_COUNT,
  recordEdit,
  redoEdit,
  undoEdit,
  type CaveMapEdit,
  type EditHistory,
} from '../../../src/lib/cave/editHistory';
import type { Route } from '../../../src/lib/cave/types';
import {
  calibrateCave,
  deleteNode,
  moveNode,
  splitPassage,
  updateNode,
} from '../../../src/lib/editing';
import { findBrokenRoutes } from '../../../src/lib/routing';
import { buildCave, buildCaveMap, buildRoute } from '../../support/caveBuilders';
import { buildRoutedCave } from '../../support/storage';

const moveNodeB: CaveMapEdit = map => moveNode(map, 'B', { x: 50, y: 50 });
const changeCalibration: CaveMapEdit = map =>
  calibrateCave(map, { metresPerPixel: 2, northOffsetDeg: 90, declinationDeg: 3 });
const splitPassageAB: CaveMapEdit = map =>
  splitPassage(map, {
    passageId: 'A-B',
    point: { x: 99, y: 0 },
    newNodeId: 'J',
    newPassageId: 'J-B',
  });

function setRoutes(...routes: Route[]): CaveMapEdit {
  return map => ({ ...map, routes });
}

function recordEdits(
  edits: CaveMapEdit[],
  initial = createHistory(buildRoutedCave()),
): EditHistory {
  return edits.reduce((history, edit) => recordEdit(history, edit(history.caveMap)), initial);
}

test.each<[string, CaveMapEdit]>([
  ['a move', moveNodeB],
  ['a deletion', map => deleteNode(map, 'B')],
  ['a split', splitPassageAB],
  ['a recalibration', changeCalibration],
])('undo reverts %s, and redo repeats it', (_, edit) => {
  const undone = undoEdit(recordEdits([edit]));
  expect(undone.caveMap).toEqual(buildRoutedCave());
  expect(redoEdit(undone).caveMap).toEqual(edit(buildRoutedCave()));
});

test('undoing a deletion mends the routes that it broke', () => {
  const history = recordEdits([map => deleteNode(map, 'B')]);
  expect(findBrokenRoutes(history.caveMap)).toHaveLength(1);
  expect(findBrokenRoutes(undoEdit(history).caveMap)).toEqual([]);
});

test('undo keeps a route saved since the edit', () => {
  const route = buildRoute(['A', 'B'], { id: 'route-2' });
  const history = recordEdits([
    splitPassageAB,
    map => ({ ...map, routes: [...map.routes, route] }),
  ]);
  expect(undoEdit(history).caveMap.routes).toContainEqual(route);
});

test('undo does not restore a route deleted since the edit', () => {
  expect(undoEdit(recordEdits([splitPassageAB, setRoutes()])).caveMap.routes).toEqual([]);
});

test('undo keeps the path of a route replanned since the split', () => {
  const route = buildRoute(['B', 'C']);
  expect(undoEdit(recordEdits([splitPassageAB, setRoutes(route)])).caveMap.routes).toEqual([route]);
});

test('undoing a split mends a route renamed since, and keeps its name', () => {
  const history = recordEdits([
    splitPassageAB,
    map => ({ ...map, routes: [{ ...map.routes[0], name: 'Renamed' }] }),
  ]);
  expect(undoEdit(history).caveMap.routes).toMatchObject([
    { name: 'Renamed', nodeIds: ['A', 'B', 'C'] },
  ]);
});

test('undo keeps the name given to the cave since the edit', () => {
  const history = recordEdits([
    moveNodeB,
    map => ({ ...map, cave: { ...map.cave, name: 'Renamed' } }),
  ]);
  expect(undoEdit(history).caveMap).toEqual({
    ...buildRoutedCave(),
    cave: buildCave({ name: 'Renamed' }),
  });
});

test('the first calibration cannot be undone', () => {
  const uncalibratedMap = buildCaveMap({ cave: buildCave({ metresPerPixel: null }) });
  const history = recordEdits([changeCalibration], createHistory(uncalibratedMap));
  expect(undoEdit(history).caveMap.cave.metresPerPixel).toBe(2);
});

test('a new edit discards the redo steps', () => {
  expect(recordEdits([moveNodeB], undoEdit(recordEdits([splitPassageAB]))).redoSteps).toEqual([]);
});

test('the history drops its oldest steps', () => {
  const history = recordEdits(Array(MAX_UNDO_COUNT + 5).fill(moveNodeB));
  expect(history.undoSteps).toHaveLength(MAX_UNDO_COUNT);
});

test('an amendment adds no step and survives undo and redo', () => {
  const history = amendHistory(recordEdits([moveNodeB]), map =>
    updateNode(map, 'A', { label: 'Adit' }),
  );
  expect(history.undoSteps).toHaveLength(1);
  expect(undoEdit(history).caveMap.nodes[0].label).toBe('Adit');
  expect(redoEdit(undoEdit(history)).caveMap.nodes[0].label).toBe('Adit');
});
