import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getChainEnd, getEditorHint, getSelectedPassages } from '../../lib/editing/editor';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { Panel } from '../common/Panel';
import { ToolBar } from './ToolBar';
import { ToolOptions } from './ToolOptions';
import type { EditorProps } from './types';

export function EditorPanel({ editor, dispatch }: EditorProps): ReactElement {
  const { tool, editMode, isFinishing } = editor.state;
  const isDrawing = getChainEnd(editor) !== undefined;
  const isSelecting = editMode === 'multiSelect' && getSelectedPassages(editor).length > 0;
  return (
    <Panel style={styles.panel}>
      <View style={styles.hintRow}>
        {(isDrawing || isSelecting) && (
          <IconButton
            icon={X}
            label={isDrawing ? 'End line' : 'Clear selection'}
            onPress={() => dispatch({ type: 'clearSelection' })}
          />
        )}
        <AppText aria-live="polite" style={styles.hint}>
          {getEditorHint(editor)}
        </AppText>
        <Button
          label="Done"
          size="regular"
          isBusy={isFinishing}
          onPress={() => dispatch({ type: 'finish' })}
        />
      </View>
      <ToolOptions editor={editor} dispatch={dispatch} />
      <ToolBar
        selectedTool={tool}
        onSelect={selected => dispatch({ type: 'selectTool', tool: selected })}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 0 },
  hintRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  hint: { flex: 1 },
});
