import type { CaveMap } from '../../../../src/lib/cave/types';
import {
  createEditorState,
  reduceEditor,
  type Editor,
  type EditorAction,
  type Tool,
} from '../../../../src/lib/editing/editor';
import { resolveTap } from '../../../../src/lib/map/hitTest';
import { buildPassageShapes } from '../../../../src/lib/map/passageShapes';

/** A tap at image coordinates, or any other action. */
export type Input = [x: number, y: number] | EditorAction;

export function createEditor(caveMap: CaveMap, tool: Tool): Editor {
  return { caveMap, state: { ...createEditorState(caveMap), tool } };
}

/** Hit-tests a tap as the map does at one dp per pixel. */
function createTapAction({ cave, nodes, passages }: CaveMap, x: number, y: number): EditorAction {
  const tap = resolveTap(
    { x, y },
    { scale: 1, offsetX: 0, offsetY: 0 },
    {
      imageSize: { width: cave.imageWidth, height: cave.imageHeight },
      nodes,
      shapes: buildPassageShapes(nodes, passages),
      lines: [],
      markers: [],
    },
  );
  return { type: 'tap', tap };
}

export function applyInputs(editor: Editor, ...inputs: Input[]): Editor {
  return inputs.reduce(
    (current, input) =>
      reduceEditor(
        current,
        Array.isArray(input) ? createTapAction(current.caveMap, ...input) : input,
      ),
    editor,
  );
}
