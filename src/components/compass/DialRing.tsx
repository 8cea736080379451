import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path, Polygon } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';
import { convertToRadians } from '../../lib/angles';

interface DialRingProps {
  sizeDp: number;
  ringWidthDp: number;
  targetBearingDeg: number | null;
}

const TICK_ANGLES_DEG = Array.from({ length: 36 }, (_, index) => index * 10).filter(
  angleDeg => angleDeg % 90 !== 0,
);

function buildTickPath(anglesDeg: number[], innerRadius: number, outerRadius: number): string {
  return anglesDeg
    .map(angleDeg => {
      const x = Math.sin(convertToRadians(angleDeg));
      const y = -Math.cos(convertToRadians(angleDeg));
      return `M${x * innerRadius} ${y * innerRadius}L${x * outerRadius} ${y * outerRadius}`;
    })
    .join('');
}

/** The ring's ticks and the target pointer, north up. Its centre is transparent. */
export const DialRing = memo(function DialRingView({
  sizeDp,
  ringWidthDp,
  targetBearingDeg,
}: DialRingProps): ReactElement {
  const { colors, borderWidth } = useTheme();
  const radius = sizeDp / 2;
  const tickEndRadius = radius - ringWidthDp * 0.2;
  const majorAnglesDeg = TICK_ANGLES_DEG.filter(angleDeg => angleDeg % 30 === 0);
  const pointerBaseY = -radius + ringWidthDp * 1.15;
  const pointerHalfWidth = ringWidthDp * 0.55;

  return (
    <Svg width={sizeDp} height={sizeDp} viewBox={`${-radius} ${-radius} ${sizeDp} ${sizeDp}`}>
      <Circle
        r={radius - ringWidthDp / 2}
        fill="none"
        stroke={colors.surface}
        strokeWidth={ringWidthDp}
      />
      <Circle
        r={radius - borderWidth / 2}
        fill="none"
        stroke={colors.border}
        strokeWidth={borderWidth}
      />
      <Path
        d={buildTickPath(TICK_ANGLES_DEG, radius - ringWidthDp * 0.42, tickEndRadius)}
        stroke={colors.textSecondary}
        strokeWidth={1.25}
        strokeLinecap="round"
      />
      <Path
        d={buildTickPath(majorAnglesDeg, radius - ringWidthDp * 0.62, tickEndRadius)}
        stroke={colors.textSecondary}
        strokeWidth={2.25}
        strokeLinecap="round"
      />
      {targetBearingDeg !== null && (
        <Polygon
          points={`0,${2 - radius} ${pointerHalfWidth},${pointerBaseY} ${-pointerHalfWidth},${pointerBaseY}`}
          transform={`rotate(${targetBearingDeg})`}
          fill={colors.accent}
          stroke={colors.text}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
});
