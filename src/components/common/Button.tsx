import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Palette } from '../../styles/palettes';
import { MAX_FONT_SCALE, RADII, SPACING, TOUCH_TARGET, type ControlSize } from '../../styles/theme';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Touchable } from './Touchable';

interface ButtonColors {
  fill?: keyof Palette;
  outline?: keyof Palette;
  content: keyof Palette;
}

const VARIANT_COLORS = {
  primary: { fill: 'accent', content: 'onAccent' },
  soft: { fill: 'accentSoft', content: 'accentText' },
  secondary: { outline: 'controlBorder', content: 'text' },
  text: { content: 'accentText' },
  danger: { fill: 'danger', content: 'onDanger' },
  escape: { fill: 'escapeButton', content: 'onEscapeButton' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = { fill: 'disabled', content: 'onDisabled' };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  size?: ControlSize;
  icon?: IconComponent;
  isDisabled?: boolean;
  /** Replaces the icon with a spinner and ignores presses. */
  isBusy?: boolean;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isDisabled = false,
  isBusy = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors, borderWidth, isHighContrast } = useTheme();
  const { fill, outline, content }: ButtonColors = isDisabled
    ? DISABLED_COLORS
    : VARIANT_COLORS[variant];
  const borderColor = isHighContrast && fill ? 'border' : outline;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        { minHeight: TOUCH_TARGET[size] },
        fill && { backgroundColor: colors[fill] },
        borderColor && { borderWidth, borderColor: colors[borderColor] },
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <Icon icon={icon} color={content} size={size === 'large' ? 22 : 18} />
      )}
      <AppText
        variant={size === 'large' ? 'heading' : 'button'}
        color={content}
        align="center"
        numberOfLines={2}
        // A wider Escape button would cut off the title beside it.
        maxFontSizeMultiplier={variant === 'escape' ? 1 : MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: 72,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
