import { memo, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { PassageType } from '../../lib/cave/types';
import { getSelectedNode, type DrawingStyle, type EditMode } from '../../lib/editing/editor';
import { SPACING } from '../../styles/theme';
import { Chip } from '../common/Chip';
import { FloodRiskButton } from './FloodRiskButton';
import { GettingStarted } from './GettingStarted';
import { NodeTypeChips, PassageTypeChips } from './TypeChips';
import type { EditorProps } from './types';

const EDIT_MODES: { editMode: EditMode; label: string }[] = [
  { editMode: 'details', label: 'Details' },
  { editMode: 'move', label: 'Move' },
  { editMode: 'multiSelect', label: 'Select several' },
];

function ChipScroller({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={label}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {children}
    </ScrollView>
  );
}

function StationOptions({ editor, dispatch }: EditorProps): ReactElement {
  const node = getSelectedNode(editor);
  if (!node) {
    return <GettingStarted editor={editor} dispatch={dispatch} />;
  }
  return (
    <View style={styles.row}>
      <ChipScroller label="Station type">
        <NodeTypeChips
          value={node.type}
          onChange={nodeType => dispatch({ type: 'setNodeType', nodeId: node.id, nodeType })}
        />
      </ChipScroller>
    </View>
  );
}

interface PassageOptionsProps extends Pick<EditorProps, 'dispatch'> {
  style: DrawingStyle;
}

const PassageOptions = memo(function DrawingStyleChips({
  style,
  dispatch,
}: PassageOptionsProps): ReactElement {
  function selectType(type: PassageType): void {
    dispatch(
      type === 'water'
        ? { type: 'setSheet', sheet: { kind: 'sump' } }
        : { type: 'setStyle', changes: { type, isImpassable: false } },
    );
  }

  return (
    <View style={styles.row}>
      <FloodRiskButton
        value={style.floodRisk}
        onChange={floodRisk => dispatch({ type: 'setStyle', changes: { floodRisk } })}
      />
      <ChipScroller label="Passage type">
        <PassageTypeChips value={style.type} isSump={style.isImpassable} onChange={selectType} />
      </ChipScroller>
    </View>
  );
});

function EditOptions({ editor, dispatch }: EditorProps): ReactElement {
  return (
    <View style={styles.row}>
      <ChipScroller label="Edit mode">
        {EDIT_MODES.map(({ editMode, label }) => (
          <Chip
            key={editMode}
            role="radio"
            label={label}
            isSelected={editMode === editor.state.editMode}
            onPress={() => dispatch({ type: 'selectEditMode', editMode })}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

/** The row of chips above the tools. */
export function ToolOptions(props: EditorProps): ReactElement | null {
  switch (props.editor.state.tool) {
    case 'addStation':
      return <StationOptions {...props} />;
    case 'addPassage':
      return <PassageOptions style={props.editor.state.style} dispatch={props.dispatch} />;
    case 'edit':
      return <EditOptions {...props} />;
    case 'delete':
      return null;
  }
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  // The chips scroll to the edge of the screen.
  scroller: { flex: 1, marginRight: -SPACING.md },
  chips: { gap: 6, paddingRight: SPACING.md },
});
