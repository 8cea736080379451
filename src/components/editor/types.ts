import type { DispatchEditorAction } from '../../hooks/useMapEditor';
import type { Editor } from '../../lib/editing/editor';

export interface EditorProps {
  editor: Editor;
  dispatch: DispatchEditorAction;
}
