import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Palette } from '../../styles/palettes';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../../styles/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof Palette;
  align?: 'center' | 'right';
  'aria-live'?: 'polite' | 'assertive';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  'aria-live': liveRegion,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      // On a phone, <Text> does not map aria-live.
      accessibilityLiveRegion={liveRegion}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TEXT_VARIANTS[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}
