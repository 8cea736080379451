import type { ReactElement } from 'react';
import Svg, { Circle, Polygon } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

/** The two tips of a needle. The heading readout takes the space between them. */
export function NorthNeedle({ sizeDp }: { sizeDp: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <Svg testID="north-needle" width={sizeDp} height={sizeDp} viewBox="-100 -100 200 200">
      <Polygon points="0,-97 13,-62 -13,-62" fill={colors.warning} />
      <Polygon points="0,97 13,62 -13,62" fill={colors.controlBorder} />
      <Circle r={65} fill={colors.surface} stroke={colors.border} />
    </Svg>
  );
}
