import { useCallback, useMemo, useRef, useState } from 'react';
import {
  createEditorState,
  reduceEditor,
  type Editor,
  type EditorAction,
} from '../lib/editing/editor';
import type { ReadyCaveMap } from './useCaveMap';

export type DispatchEditorAction = (action: EditorAction) => void;

/** Runs the editor's reducer. An action that changes the map is one saved undo step. */
export function useMapEditor({
  caveMap,
  getCaveMap,
  applyEdit,
}: ReadyCaveMap): [Editor, DispatchEditorAction] {
  const [state, setState] = useState(() => createEditorState(caveMap));
  // Two taps can arrive before a render, and the second must see the result of the first.
  const latestStateRef = useRef(state);

  const dispatch = useCallback(
    (action: EditorAction): void => {
      const editor = reduceEditor({ caveMap: getCaveMap(), state: latestStateRef.current }, action);
      applyEdit(() => editor.caveMap);
      latestStateRef.current = editor.state;
      setState(editor.state);
    },
    [getCaveMap, applyEdit],
  );

  return [useMemo(() => ({ caveMap, state }), [caveMap, state]), dispatch];
}
