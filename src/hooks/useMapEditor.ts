import {
  createEditorState,
  reduceEditor,
  type Editor,
  type EditorAction,
} from '../lib/editing/editor';
import type { ReadyCaveMap } from './useCaveMap';
import { useCaveMapReducer } from './useCaveMapReducer';

export type DispatchEditorAction = (action: EditorAction) => void;

export function useMapEditor(store: ReadyCaveMap): [Editor, DispatchEditorAction] {
  return useCaveMapReducer(store, reduceEditor, () => createEditorState(store.caveMap));
}
