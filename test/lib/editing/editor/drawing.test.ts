import { MAX_NODE_COUNT } from '../../../../src/lib/cave/limits';
import { addNodes, followLine } from '../../../../src/lib/editing';
import {
  buildEditorLayers,
  getChainEnd,
  type Editor,
  type EditorAction,
} from '../../../../src/lib/editing/editor';
import { isAwaitingFollow } from '../../../../src/lib/editing/followLine';
import { buildPoints } from '../../../support/caveBuilders';
import { buildDrawnCave } from '../drawnCave';
import { applyInputs, createEditor } from './editorDriver';

const EMPTY = createEditor(buildDrawnCave({}), 'addPassage');
const TRUNK = createEditor(
  buildDrawnCave({ A: [100, 500], B: [900, 500] }, [['A', 'B']]),
  'addPassage',
);
const USE_BENDS: EditorAction = { type: 'setVertexKind', vertexKind: 'bend' };
const USE_STATIONS: EditorAction = { type: 'setVertexKind', vertexKind: 'station' };
const USE_PITCH: EditorAction = { type: 'setStyle', changes: { type: 'pitch' } };

function countRecords({ caveMap }: Editor): { nodeCount: number; passageCount: number } {
  return { nodeCount: caveMap.nodes.length, passageCount: caveMap.passages.length };
}

function listAwaitingPassageIds({ caveMap, state }: Editor): string[] {
  return state.followQueue
    .filter(request => isAwaitingFollow(caveMap, request))
    .map(request => request.passageId);
}

describe('a chain of stations', () => {
  test('each tap continues the passage in the remembered style', () => {
    const changes = { type: 'crawl', floodRisk: 'low' } as const;
    const editor = applyInputs(EMPTY, { type: 'setStyle', changes }, [0, 0], [200, 0], [200, 100]);
    expect(editor.caveMap.passages).toMatchObject([
      { ...changes, lengthM: 10 },
      { ...changes, lengthM: 5 },
    ]);
  });

  test('a second tap on the last station ends the line', () => {
    expect(getChainEnd(applyInputs(EMPTY, [0, 0], [200, 0], [200, 0]))).toBeUndefined();
  });

  test('a tap on a passage splits it and links to the new junction', () => {
    const editor = applyInputs(TRUNK, [500, 100], [500, 505]);
    expect(countRecords(editor)).toEqual({ nodeCount: 4, passageCount: 3 });
  });

  test('a tap beside a passage does not join it', () => {
    const editor = applyInputs(TRUNK, [500, 100], [500, 485]);
    expect(countRecords(editor)).toEqual({ nodeCount: 4, passageCount: 2 });
  });

  test('a line across a passage does not join it', () => {
    const editor = applyInputs(TRUNK, [500, 100], [500, 900]);
    expect(countRecords(editor)).toEqual({ nodeCount: 4, passageCount: 2 });
  });

  test('a tap on a linked station continues from it without doubling the passage', () => {
    const editor = applyInputs(TRUNK, [100, 500], [900, 500]);
    expect(editor.caveMap).toBe(TRUNK.caveMap);
    expect(getChainEnd(editor)?.nodeId).toBe('B');
  });

  test('a tap outside the image adds nothing', () => {
    expect(applyInputs(EMPTY, [-50, 20]).caveMap).toBe(EMPTY.caveMap);
  });

  test('undoing a link between existing stations moves the line back', () => {
    const unlinked = createEditor(buildDrawnCave({ A: [0, 0], B: [200, 0] }), 'addPassage');
    const { state } = applyInputs(unlinked, [0, 0], [200, 0]);
    expect(getChainEnd({ caveMap: unlinked.caveMap, state })?.nodeId).toBe('A');
  });

  test('a tap at the station limit changes nothing and says why', () => {
    const drafts = Array.from({ length: MAX_NODE_COUNT }, (_, id) => ({ id: `${id}`, x: 0, y: 0 }));
    const full = { ...EMPTY, caveMap: addNodes(EMPTY.caveMap, drafts) };
    const editor = applyInputs(full, [500, 500]);
    expect(editor.caveMap).toBe(full.caveMap);
    expect(editor.state.notice?.message).toContain('10,000 stations');
  });
});

describe('bends', () => {
  const bent = applyInputs(EMPTY, USE_BENDS, [0, 0], [200, 0], [200, 200], [400, 200]);

  test('the line always ends in a saved station, and earlier taps are bends', () => {
    expect(bent.caveMap.nodes).toMatchObject(buildPoints([0, 0], [400, 200]));
    expect(bent.caveMap.passages).toMatchObject([
      { bendPoints: buildPoints([200, 0], [200, 200]), lengthM: 30 },
    ]);
  });

  test('the bends of the current line are marked as dots', () => {
    expect(buildEditorLayers(bent).markers.map(({ kind }) => kind)).toEqual(['halo', 'dot', 'dot']);
  });

  test('a second tap on the last bend keeps it as a station', () => {
    const editor = applyInputs(bent, [400, 200], [600, 200]);
    expect(countRecords(editor)).toEqual({ nodeCount: 3, passageCount: 2 });
  });

  test('switching to stations ends the passage at the next tap', () => {
    const editor = applyInputs(bent, USE_STATIONS, [600, 200], [800, 200]);
    expect(editor.caveMap.nodes).toMatchObject(buildPoints([0, 0], [600, 200], [800, 200]));
  });

  test('a change of type keeps the last bend as a station', () => {
    const editor = applyInputs(bent, { type: 'setStyle', changes: { type: 'crawl' } }, [600, 200]);
    expect(editor.caveMap.passages.map(passage => passage.type)).toEqual(['walk', 'crawl']);
  });

  test('a line back to its own start closes a loop through a station', () => {
    expect(countRecords(applyInputs(bent, [0, 0]))).toEqual({ nodeCount: 2, passageCount: 2 });
  });

  test('a bend allows a second passage between two stations', () => {
    const editor = applyInputs(TRUNK, USE_BENDS, [100, 500], [500, 200], [900, 500]);
    expect(countRecords(editor)).toEqual({ nodeCount: 2, passageCount: 2 });
  });

  test('a line with bends placed by hand is not followed', () => {
    expect(applyInputs(bent, USE_STATIONS, [600, 200]).state.followQueue).toEqual([]);
  });
});

describe('pitches', () => {
  const atTop = applyInputs(EMPTY, [100, 100], USE_PITCH);

  test('nothing is added until the length is typed', () => {
    const editor = applyInputs(atTop, [200, 100]);
    expect(editor.caveMap).toBe(atTop.caveMap);
    expect(editor.state.sheet?.kind).toBe('pitchLength');
  });

  test('a pitch to the last station itself ends in a station stacked on it', () => {
    const target = { kind: 'node', nodeId: atTop.caveMap.nodes[0].id } as const;
    const { caveMap } = applyInputs(atTop, [100, 100], { type: 'drawPitch', target, lengthM: 25 });
    expect(caveMap.nodes).toMatchObject(buildPoints([100, 100], [100, 100]));
    expect(caveMap.passages).toMatchObject([{ type: 'pitch', lengthM: 25 }]);
  });
});

describe('the follow queue', () => {
  const queued = applyInputs(EMPTY, [0, 0], [200, 0], [400, 0]);
  const [first, second] = queued.state.followQueue;
  const line = { bendPoints: buildPoints([100, 80]), halfWidthPx: 5 };

  test('quick taps are saved as straight lines and queued in order', () => {
    expect([first.passageId, second.passageId]).toEqual(
      queued.caveMap.passages.map(({ id }) => id),
    );
  });

  test('a line whose station has moved since is not bent', () => {
    const target = { kind: 'node', nodeId: queued.caveMap.nodes[1].id } as const;
    const { caveMap } = applyInputs(queued, { type: 'drag', target, point: { x: 200, y: 90 } });
    expect(followLine(caveMap, first, line)).toBe(caveMap);
  });

  test('a line whose station moves while it waits is queued again', () => {
    const target = { kind: 'node', nodeId: queued.caveMap.nodes[1].id } as const;
    const editor = applyInputs(queued, { type: 'drag', target, point: { x: 200, y: 90 } });
    expect(listAwaitingPassageIds(editor)).toEqual([first.passageId, second.passageId]);
  });

  test('both parts of a line that is split while it waits are queued', () => {
    const editor = applyInputs(queued, { type: 'selectTool', tool: 'addStation' }, [100, 0]);
    const [firstPart, otherLine, secondPart] = editor.caveMap.passages.map(({ id }) => id);
    expect(listAwaitingPassageIds(editor)).toEqual([firstPart, secondPart, otherLine]);
  });

  test('a later success does not hide that a line was left straight', () => {
    const declined = applyInputs(queued, { type: 'declineFollow', request: first, message: 'No' });
    const { state } = applyInputs(
      { ...declined, caveMap: followLine(declined.caveMap, second, line) },
      { type: 'completeFollow', request: second, straightMap: declined.caveMap },
    );
    expect(state.notice?.message).toBe('No');
  });

  test('cancelling highlights every line that stays straight', () => {
    const { lines } = buildEditorLayers(applyInputs(queued, { type: 'cancelFollow' }));
    expect(lines.map(({ kind }) => kind)).toEqual(['warning', 'warning']);
  });

  test('a line left straight keeps the editor open after Done', () => {
    const decline: EditorAction = { type: 'declineFollow', request: first, message: 'No' };
    const { state } = applyInputs(queued, { type: 'leave', exit: 'done' }, decline);
    expect(state.pendingExit).toBeNull();
  });
});
