import { useTheme } from '../../context/ThemeContext';
import { HIGH_CONTRAST_MAP_COLORS, MAP_COLORS } from '../../styles/mapColors';
import type { MapStyle } from './paints';

const NORMAL_STYLE: MapStyle = { colors: MAP_COLORS, lineWeight: 1 };
const HIGH_CONTRAST_STYLE: MapStyle = { colors: HIGH_CONTRAST_MAP_COLORS, lineWeight: 1.3 };

export function useMapStyle(): MapStyle {
  return useTheme().isHighContrast ? HIGH_CONTRAST_STYLE : NORMAL_STYLE;
}
