import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { isFollowActive, type VertexKind } from '../../lib/editing/editor';
import { FLOATING_SHADOW, RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { SwitchTrack } from '../common/SwitchTrack';
import { Touchable } from '../common/Touchable';
import type { EditorProps } from './types';

const VERTEX_KINDS: { vertexKind: VertexKind; label: string }[] = [
  { vertexKind: 'station', label: 'Station' },
  { vertexKind: 'bend', label: 'Bend' },
];

/** Floats over the map in Add passage: Follow passage, and what the next tap adds. */
export function DrawingSwitches({ editor, dispatch }: EditorProps): ReactElement {
  const styles = useStyles();
  const isFollowing = isFollowActive(editor);
  return (
    <View style={styles.row}>
      <Touchable
        role="switch"
        aria-label="Follow passage"
        aria-checked={isFollowing}
        onPress={() => dispatch({ type: 'setFollowEnabled', isEnabled: !isFollowing })}
        style={[styles.pill, styles.follow]}
      >
        <AppText variant="captionBold" numberOfLines={2} style={styles.followLabel}>
          Follow passage
        </AppText>
        <SwitchTrack value={isFollowing} />
      </Touchable>
      <View role="radiogroup" aria-label="The next tap adds" style={styles.pill}>
        {VERTEX_KINDS.map(({ vertexKind, label }) => {
          const isSelected = vertexKind === editor.state.vertexKind;
          return (
            <Touchable
              key={vertexKind}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              onPress={() => dispatch({ type: 'setVertexKind', vertexKind })}
              style={[styles.segment, isSelected && styles.selected]}
            >
              <AppText variant="captionBold" color={isSelected ? 'onAccent' : 'text'}>
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET.regular,
    borderRadius: RADII.pill,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: FLOATING_SHADOW,
  },
  follow: { flexShrink: 1, gap: SPACING.sm, paddingLeft: SPACING.md, paddingRight: SPACING.sm },
  followLabel: { flexShrink: 1 },
  segment: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET.large,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: 12,
    borderRadius: RADII.pill,
  },
  selected: { backgroundColor: colors.accent },
}));
