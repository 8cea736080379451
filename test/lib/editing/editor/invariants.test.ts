import fc from 'fast-check';

import { sumLengthsM } from '../../../../src/lib/cave/geometry';
import { FLOOD_RISKS, PASSAGE_TYPES, type CaveMap } from '../../../../src/lib/cave/types';
import { computeLengthM, followLine, getPolyline, splitPassage } from '../../../../src/lib/editing';
import {
  buildEditorLayers,
  getEditorHint,
  type Editor,
  type Tool,
} from '../../../../src/lib/editing/editor';
import { buildCaveGraph, findBrokenRoutes, planRoute } from '../../../../src/lib/routing';
import { buildRoute } from '../../../support/caveBuilders';
import { buildDrawnCave } from '../drawnCave';
import { applyInputs, createEditor, type Input } from './editorDriver';

const INITIAL_MAP = buildDrawnCave(
  { A: [0, 0], B: [300, 0], C: [300, 300] },
  [
    ['A', 'B'],
    ['B', 'C', { overrideLengthM: 40 }],
  ],
  [buildRoute(['A', 'B', 'C', 'B'], { passageIds: ['A-B', 'B-C', 'B-C'] })],
);

// A coarse grid makes taps hit earlier stations and passages often.
const coordinate = fc.integer({ min: 0, max: 6 }).map(cell => cell * 50);
const point = fc.record({ x: coordinate, y: coordinate });

/** Completes what the last input started: a sheet, a follow request, or else a drag. */
function completePendingStep(editor: Editor, x: number, y: number): Editor {
  const { sheet, followQueue } = editor.state;
  if (sheet?.kind === 'chooser') {
    return applyInputs(editor, { type: 'chooseTarget', target: sheet.targets[0] });
  }
  if (sheet?.kind === 'pitchLength') {
    return applyInputs(editor, { type: 'drawPitch', target: sheet.target, lengthM: 12 });
  }
  if (sheet?.kind === 'deletion') {
    return applyInputs(editor, { type: 'confirmDeletion', target: sheet.target });
  }
  if (sheet) {
    return applyInputs(editor, { type: 'setSheet', sheet: null });
  }
  if (followQueue.length > 0) {
    const [request] = followQueue;
    const line = { bendPoints: [{ x, y }], halfWidthPx: 8 };
    return applyInputs(
      { ...editor, caveMap: followLine(editor.caveMap, request, line) },
      { type: 'completeFollow', request, straightMap: editor.caveMap },
    );
  }
  const [nodeId] = buildEditorLayers(editor).draggableNodeIds;
  return nodeId
    ? applyInputs(editor, { type: 'drag', target: { kind: 'node', nodeId }, point: { x, y } })
    : editor;
}

type Step = (editor: Editor) => Editor;

function createSessionArbitrary(tools: Tool[]): fc.Arbitrary<Editor[]> {
  const setting = fc.oneof(
    fc.constantFrom(...tools).map((tool): Input => ({ type: 'selectTool', tool })),
    fc.constantFrom<Input>(
      { type: 'setVertexKind', vertexKind: 'bend' },
      { type: 'setVertexKind', vertexKind: 'station' },
      { type: 'selectEditMode', editMode: 'move' },
    ),
    fc
      .record({
        type: fc.constantFrom(...PASSAGE_TYPES),
        floodRisk: fc.constantFrom(...FLOOD_RISKS),
      })
      .map((changes): Input => ({ type: 'setStyle', changes })),
  );
  const step = fc.oneof<fc.WeightedArbitrary<Step>[]>(
    {
      weight: 5,
      arbitrary: point.map(
        ({ x, y }) =>
          editor =>
            applyInputs(editor, [x, y]),
      ),
    },
    {
      weight: 3,
      arbitrary: point.map(
        ({ x, y }) =>
          editor =>
            completePendingStep(editor, x, y),
      ),
    },
    { weight: 2, arbitrary: setting.map(input => editor => applyInputs(editor, input)) },
  );
  return fc.array(step, { minLength: 20, maxLength: 60 }).map(steps => {
    const editors = [createEditor(INITIAL_MAP, 'addPassage')];
    steps.forEach(applyStep => editors.push(applyStep(editors[editors.length - 1])));
    return editors;
  });
}

const anySession = createSessionArbitrary(['addStation', 'addPassage', 'edit', 'delete']);
const sessionWithoutDeletion = createSessionArbitrary(['addStation', 'addPassage', 'edit']);

function assertForEachMap(session: fc.Arbitrary<Editor[]>, check: (map: CaveMap) => void): void {
  fc.assert(fc.property(session, editors => check(editors[editors.length - 1].caveMap)));
}

test('every passage joins two different nodes that exist', () => {
  assertForEachMap(anySession, ({ nodes, passages }) => {
    const nodeIds = nodes.map(({ id }) => id);
    for (const { fromNodeId, toNodeId } of passages) {
      expect(nodeIds).toEqual(expect.arrayContaining([fromNodeId, toNodeId]));
      expect(fromNodeId).not.toBe(toNodeId);
    }
  });
});

test('ids and serial numbers are unique', () => {
  assertForEachMap(anySession, ({ nodes, passages }) => {
    const keys = [...nodes, ...passages].map(({ id }) => id);
    keys.push(...nodes.map(node => `#${node.serialNumber}`));
    expect(new Set(keys).size).toBe(keys.length);
  });
});

test('a length that is not overridden equals the length of the polyline', () => {
  assertForEachMap(anySession, caveMap => {
    for (const passage of caveMap.passages.filter(({ lengthOverridden }) => !lengthOverridden)) {
      const expectedM = computeLengthM(caveMap.cave, getPolyline(caveMap, passage));
      expect(passage.lengthM).toBeCloseTo(expectedM);
    }
  });
});

test('every pitch has a typed length', () => {
  assertForEachMap(anySession, ({ passages }) => {
    const untyped = passages.filter(
      ({ type, lengthOverridden }) => type === 'pitch' && !lengthOverridden,
    );
    expect(untyped).toEqual([]);
  });
});

test('drawing, splitting, following and dragging never break a route', () => {
  assertForEachMap(sessionWithoutDeletion, caveMap => {
    expect(findBrokenRoutes(caveMap)).toEqual([]);
  });
});

test('a split keeps the total length', () => {
  fc.assert(
    fc.property(sessionWithoutDeletion, fc.nat(), point, (editors, index, target) => {
      const { caveMap } = editors[editors.length - 1];
      const passageId = caveMap.passages[index % caveMap.passages.length].id;
      const request = { passageId, point: target, newNodeId: 'node', newPassageId: 'passage' };
      const { passages } = splitPassage(caveMap, request);
      expect(sumLengthsM(passages)).toBeCloseTo(sumLengthsM(caveMap.passages));
    }),
  );
});

test('the two ends of a followed line stay connected', () => {
  fc.assert(
    fc.property(anySession, point, (editors, bend) => {
      const { caveMap, state } = editors[editors.length - 1];
      for (const request of state.followQueue) {
        const passage = caveMap.passages.find(({ id }) => id === request.passageId);
        if (passage) {
          const followed = followLine(caveMap, request, { bendPoints: [bend], halfWidthPx: 8 });
          const path = planRoute(buildCaveGraph(followed.nodes, followed.passages), {
            ...buildRoute([passage.fromNodeId, passage.toNodeId]),
          });
          expect(path).not.toBeNull();
        }
      }
    }),
  );
});

test('the editor can show and edit any earlier map that undo restores', () => {
  fc.assert(
    fc.property(anySession, fc.nat(), point, (editors, index, { x, y }) => {
      const state = { ...editors[editors.length - 1].state, sheet: null };
      const undone = { caveMap: editors[index % editors.length].caveMap, state };
      expect(() => [
        buildEditorLayers(undone),
        getEditorHint(undone),
        applyInputs(undone, [x, y]),
      ]).not.toThrow();
    }),
  );
});
