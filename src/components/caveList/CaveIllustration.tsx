import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';

/** A cave entrance with a dotted route leading into it. */
export function CaveIllustration(): ReactElement {
  const { colors } = useTheme();
  const archStroke = { stroke: colors.border, strokeWidth: 2, strokeLinejoin: 'round' } as const;
  return (
    <Svg width={208} height={176} viewBox="0 0 208 176">
      <Path d="M4 158C10 70 48 4 104 4s94 66 100 154Z" fill={colors.surface} {...archStroke} />
      <Path
        d="M44 158C47 100 70 56 104 56s57 44 60 102Z"
        fill={colors.background}
        {...archStroke}
      />
      <Path
        d="M82 170c30-6 42-16 34-28s-30-14-22-30c3-6 8-11 12-14"
        fill="none"
        stroke={colors.accentText}
        strokeWidth={6}
        strokeLinecap="round"
        strokeDasharray="2 13"
      />
      <Circle cx={111} cy={90} r={9} fill={colors.accentText} />
    </Svg>
  );
}
