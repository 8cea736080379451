import type { ReactElement } from 'react';

import { createStyleHook } from '../../hooks/createStyleHook';
import { RADII, SPACING, TOUCH_TARGET } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Icon, type IconComponent } from '../common/Icon';
import { Touchable } from '../common/Touchable';

export const CAPTIONED_BUTTON_SIZE = { width: 84, height: TOUCH_TARGET.large };

interface CaptionedButtonProps {
  label: string;
  /** Defaults to `label`. */
  caption?: string;
  isWide?: boolean;
  icon: IconComponent;
  isDisabled: boolean;
  onPress: () => void;
}

export function CaptionedButton({
  label,
  caption = label,
  isWide = false,
  icon,
  isDisabled,
  onPress,
}: CaptionedButtonProps): ReactElement {
  const styles = useStyles();
  const color = isDisabled ? 'onDisabled' : 'text';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.button, isWide && styles.wideButton]}
    >
      <Icon icon={icon} color={color} size={20} />
      <AppText variant="captionBold" color={color} maxFontSizeMultiplier={1} style={styles.label}>
        {caption}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  button: {
    ...CAPTIONED_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADII.card,
    borderWidth,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  wideButton: { flex: 1, marginHorizontal: SPACING.sm },
  label: { fontSize: 12, lineHeight: 15, textAlign: 'center' },
}));
