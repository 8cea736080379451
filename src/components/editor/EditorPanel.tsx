import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getChainEnd,
  getEditorHint,
  getSelectedNode,
  getSelectedPassages,
} from '../../lib/editing/editor';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Panel } from '../common/Panel';
import { ToolBar } from './ToolBar';
import { ToolOptions } from './ToolOptions';
import type { EditorProps } from './types';

/** The button before the hint: it ends the line, clears the selection or labels the new station. */
function ContextButton({ editor, dispatch }: EditorProps): ReactElement | null {
  const { tool, editMode } = editor.state;
  const node = getSelectedNode(editor);
  const clearSelection = (): void => dispatch({ type: 'clearSelection' });
  if (getChainEnd(editor)) {
    return <IconButton icon={X} label="End line" onPress={clearSelection} />;
  }
  if (editMode === 'multiSelect' && getSelectedPassages(editor).length > 0) {
    return <IconButton icon={X} label="Clear selection" onPress={clearSelection} />;
  }
  if (tool === 'addStation' && node) {
    const sheet = { kind: 'node', nodeId: node.id } as const;
    return (
      <IconButton
        icon={Tag}
        label="Label the station"
        onPress={() => dispatch({ type: 'setSheet', sheet })}
      />
    );
  }
  return null;
}

export function EditorPanel({ editor, dispatch }: EditorProps): ReactElement {
  const { tool, pendingExit } = editor.state;
  return (
    <Panel style={styles.panel}>
      <View style={styles.hintRow}>
        <ContextButton editor={editor} dispatch={dispatch} />
        <AppText aria-live="polite" style={styles.hint}>
          {getEditorHint(editor)}
        </AppText>
        <Button
          label="Done"
          size="regular"
          isBusy={pendingExit !== null}
          onPress={() => dispatch({ type: 'leave', exit: 'done' })}
        />
      </View>
      <ToolOptions editor={editor} dispatch={dispatch} />
      <ToolBar selectedTool={tool} dispatch={dispatch} />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 0 },
  hintRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  hint: { flex: 1 },
});
