import { memo, type ComponentType, type ReactElement } from 'react';
import { useTheme } from '../../context/ThemeContext';
import type { Palette } from '../../styles/palettes';

/** A default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = ComponentType<{ color?: string; size?: number; strokeWidth?: number }>;

interface IconProps {
  icon: IconComponent;
  color?: keyof Palette;
  size?: number;
}

export const Icon = memo(function IconContent({
  icon: Glyph,
  color = 'text',
  size = 22,
}: IconProps): ReactElement {
  const { colors, isHighContrast } = useTheme();
  return <Glyph color={colors[color]} size={size} strokeWidth={isHighContrast ? 2.5 : 2} />;
});
