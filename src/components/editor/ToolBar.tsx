import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Spline from 'lucide-react-native/icons/spline';
import Trash from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import type { DispatchEditorAction } from '../../hooks/useMapEditor';
import type { Tool } from '../../lib/editing/editor';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconComponent } from '../common/Icon';
import { Touchable } from '../common/Touchable';

const TOOLS: { tool: Tool; label: string; icon: IconComponent }[] = [
  { tool: 'addStation', label: 'Add station', icon: MapPinPlus },
  { tool: 'addPassage', label: 'Add passage', icon: Spline },
  { tool: 'edit', label: 'Edit', icon: Pencil },
  { tool: 'delete', label: 'Delete', icon: Trash },
];

interface ToolBarProps {
  selectedTool: Tool;
  dispatch: DispatchEditorAction;
}

export const ToolBar = memo(function ToolButtons({
  selectedTool,
  dispatch,
}: ToolBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Tools" style={styles.bar}>
      {TOOLS.map(({ tool, label, icon }) => {
        const isSelected = tool === selectedTool;
        const color = isSelected ? 'onAccent' : 'textSecondary';
        return (
          <Touchable
            key={tool}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            onPress={() => dispatch({ type: 'selectTool', tool })}
            style={[styles.tool, isSelected && styles.selected]}
          >
            <Icon icon={icon} color={color} size={20} />
            <AppText
              variant={isSelected ? 'captionBold' : 'caption'}
              color={color}
              align="center"
              numberOfLines={2}
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  bar: { flexDirection: 'row', marginHorizontal: -SPACING.sm },
  tool: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: TOUCH_TARGET.large,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
  },
  label: { fontSize: 13, lineHeight: 17 },
  selected: { backgroundColor: colors.accent },
}));
