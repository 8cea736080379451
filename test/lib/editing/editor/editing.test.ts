import {
  buildEditorLayers,
  type EditorAction,
  type Tool,
} from '../../../../src/lib/editing/editor';
import { buildPoints, buildRoute } from '../../../support/caveBuilders';
import { buildDrawnCave } from '../drawnCave';
import { applyInputs, createEditor, type Input } from './editorDriver';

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
const OPEN_RESTYLE: EditorAction = { type: 'setSheet', sheet: { kind: 'restyle' } };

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

test.each(['addStation', 'addPassage', 'edit'] as const)(
  'a pan cannot drag the station that was just tapped in %s',
  tool => {
    const editor = applyInputs(createEditor(CAVE_MAP, tool), [100, 100]);
    expect(buildEditorLayers(editor).draggableNodeIds).toEqual([]);
  },
);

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
  const selected = applyInputs(EDITING, MULTI_SELECT, [300, 100], OPEN_RESTYLE);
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
  const { state } = applyInputs(
    DELETING,
    [100, 100],
    { type: 'confirmDeletion', target },
    [500, 100],
  );
  expect(state.notice?.message).toBe('Deleted Junction 2 and 1 passage.');
});

describe('a second press of a sheet’s button changes nothing', () => {
  const nodeA = { kind: 'node', nodeId: 'A' } as const;
  const details = {
    type: 'walk',
    floodRisk: 'none',
    oneWay: true,
    isImpassable: false,
    note: '',
    overrideLengthM: null,
  } as const;
  const usePitch: EditorAction = { type: 'setStyle', changes: { type: 'pitch' } };
  const emptyTarget = { kind: 'empty', point: { x: 100, y: 800 } } as const;

  test.each<[Tool, Input[], EditorAction]>([
    ['delete', [[100, 100]], { type: 'confirmDeletion', target: nodeA }],
    ['edit', [[300, 100]], { type: 'savePassage', passageId: 'A-B', details, isReversed: true }],
    [
      'addPassage',
      [usePitch, [100, 100], [100, 800]],
      { type: 'drawPitch', target: emptyTarget, lengthM: 9 },
    ],
    ['addPassage', [[500, 500]], { type: 'chooseTarget', target: { kind: 'node', nodeId: 'D' } }],
  ])('in %s (%#)', (tool, openingInputs, submit) => {
    const submitted = applyInputs(createEditor(CAVE_MAP, tool), ...openingInputs, submit);
    expect(applyInputs(submitted, submit)).toEqual(submitted);
  });
});
