import { buildEditorLayers, type EditorAction } from '../../../../src/lib/editing/editor';
import { buildRoute } from '../../../support/caveBuilders';
import { buildDrawnCave, buildPoints } from '../drawnCave';
import { applyInputs, createEditor } from './editorDriver';

const CAVE_MAP = buildDrawnCave(
  { A: [100, 100], B: [500, 100], C: [500, 500], D: [500, 500] },
  [
    ['A', 'B'],
    ['B', 'C'],
    ['C', 'D', { type: 'pitch', overrideLengthM: 20 }],
  ],
  [buildRoute(['A', 'B'], { name: 'Way in' })],
);
const EDITING = createEditor(CAVE_MAP, 'edit');
const DELETING = createEditor(CAVE_MAP, 'delete');
const MOVE: EditorAction = { type: 'selectEditMode', editMode: 'move' };
const MULTI_SELECT: EditorAction = { type: 'selectEditMode', editMode: 'multiSelect' };

test('stacked stations get a chooser that includes the pitch between them', () => {
  expect(applyInputs(EDITING, [500, 500]).state.sheet).toMatchObject({
    kind: 'chooser',
    targets: [{ nodeId: 'C' }, { nodeId: 'D' }, { passageId: 'C-D' }],
  });
});

test('a quick second tap does not dismiss the chooser', () => {
  expect(applyInputs(EDITING, [500, 500], [900, 900]).state.sheet?.kind).toBe('chooser');
});

test('a passage can be tapped close to its station', () => {
  expect(applyInputs(EDITING, [120, 100]).state.sheet).toEqual({
    kind: 'passage',
    passageId: 'A-B',
  });
});

test('nothing can be dragged until it is selected', () => {
  expect(buildEditorLayers(EDITING).draggableNodeIds).toEqual([]);
});

test('in Move, a tap on the selected passage adds a bend', () => {
  const { caveMap } = applyInputs(EDITING, MOVE, [300, 100], [300, 104]);
  expect(caveMap.passages[0].bendPoints).toEqual(buildPoints([300, 100]));
});

test('in Move, a tap on a bend removes it', () => {
  const { caveMap } = applyInputs(EDITING, MOVE, [300, 100], [300, 104], [305, 100]);
  expect(caveMap.passages[0].bendPoints).toEqual([]);
});

test('in multi-select, a second tap deselects a passage', () => {
  const { state } = applyInputs(EDITING, MULTI_SELECT, [300, 100], [500, 300], [300, 100]);
  expect(state.selection.passageIds).toEqual(['B-C']);
});

test('in multi-select, a miss keeps the selection', () => {
  const { state } = applyInputs(EDITING, MULTI_SELECT, [300, 100], [900, 900]);
  expect(state.selection.passageIds).toEqual(['A-B']);
});

test('a change that breaks a route names it', () => {
  const restyle = { type: 'water', floodRisk: null, isSump: true, pitchLengthsM: {} } as const;
  const selected = applyInputs(EDITING, MULTI_SELECT, [300, 100]);
  const { state } = applyInputs(selected, { type: 'restyleSelection', restyle });
  expect(state.notice?.message).toBe('The route “Way in” is now broken. Undo mends it.');
});

test('a deletion that breaks no route needs no confirmation', () => {
  expect(applyInputs(DELETING, [500, 300]).caveMap.passages).toHaveLength(2);
});

test('a deletion that breaks a route waits for confirmation', () => {
  const { caveMap, state } = applyInputs(DELETING, [300, 100]);
  expect(caveMap).toBe(CAVE_MAP);
  expect(state.sheet).toMatchObject({ kind: 'deletion', routeNames: ['Way in'] });
});

test('a deletion does not name a route that was already broken', () => {
  const target = { kind: 'node', nodeId: 'A' } as const;
  const { state } = applyInputs(DELETING, { type: 'confirmDeletion', target }, [500, 100]);
  expect(state.notice?.message).toBe('Deleted Junction 2 and 1 passage.');
});
