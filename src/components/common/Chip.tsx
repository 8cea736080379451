import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  /** A `checkbox` chip toggles by itself; a `radio` chip is one choice of a group. */
  role?: 'checkbox' | 'radio';
  /** Shown before the label. A selected `checkbox` chip defaults to a check mark. */
  leading?: ReactNode;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  leading,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const hasCheckMark = role === 'checkbox' && isSelected;
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {leading ?? (hasCheckMark && <Icon icon={Check} color="accentText" size={16} />)}
      <AppText
        variant={isSelected ? 'captionBold' : 'caption'}
        color={isSelected ? 'accentText' : 'text'}
        numberOfLines={1}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: TOUCH_TARGET.large,
    minHeight: TOUCH_TARGET.regular,
    paddingHorizontal: SPACING.md - 2,
    borderRadius: RADII.pill,
    borderWidth,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accentSoft, borderColor: colors.accentText },
}));
