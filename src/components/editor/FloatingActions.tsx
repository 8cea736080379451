import Minus from 'lucide-react-native/icons/minus';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getSelectedPassages, type Editor, type EditorAction } from '../../lib/editing/editor';
import { FLOATING_SHADOW } from '../../styles/theme';
import { Button } from '../common/Button';
import type { IconComponent } from '../common/Icon';
import { DrawingSwitches } from './DrawingSwitches';
import type { EditorProps } from './types';

interface SelectionAction {
  label: string;
  icon: IconComponent;
  action: EditorAction;
}

function getSelectionAction(editor: Editor): SelectionAction | null {
  const { editMode } = editor.state;
  const passage = getSelectedPassages(editor).at(0);
  if (editMode === 'multiSelect' && passage) {
    const action = { type: 'setSheet', sheet: { kind: 'restyle' } } as const;
    return { label: 'Set type or flood risk', icon: SlidersHorizontal, action };
  }
  if (editMode === 'move' && passage && passage.bendPoints.length > 0) {
    const action = { type: 'straightenPassage', passageId: passage.id } as const;
    return { label: 'Straighten', icon: Minus, action };
  }
  return null;
}

/** The controls over the bottom of the map, which depend on the tool and the selection. */
export function FloatingActions({ editor, dispatch }: EditorProps): ReactElement | null {
  const { tool, style } = editor.state;
  if (tool === 'addPassage') {
    return style.type === 'pitch' ? null : <DrawingSwitches editor={editor} dispatch={dispatch} />;
  }
  const selectionAction = getSelectionAction(editor);
  return (
    selectionAction && (
      <Button
        label={selectionAction.label}
        icon={selectionAction.icon}
        variant="soft"
        size="regular"
        onPress={() => dispatch(selectionAction.action)}
        style={styles.button}
      />
    )
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-end', boxShadow: FLOATING_SHADOW },
});
