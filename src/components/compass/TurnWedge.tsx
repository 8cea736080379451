import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { computeTurnDeg } from '../../lib/angles';

interface TurnWedgeProps {
  headingDeg: SharedValue<number>;
  targetBearingDeg: number;
}

/** Clips a half disc that rotates into view, which avoids redrawing a path for each heading. */
function WedgeHalf({
  side,
  headingDeg,
  targetBearingDeg,
}: TurnWedgeProps & { side: 'left' | 'right' }): ReactElement {
  const { colors } = useTheme();
  const isRight = side === 'right';
  const rotationStyle = useAnimatedStyle(() => {
    const turnDeg = computeTurnDeg(headingDeg.get(), targetBearingDeg);
    const rotationDeg = isRight ? Math.max(0, turnDeg) : Math.min(0, turnDeg);
    return { transform: [{ rotate: `${rotationDeg}deg` }] };
  });
  return (
    <View style={styles.clip}>
      <Animated.View
        style={[styles.rotor, isRight ? styles.rightRotor : styles.leftRotor, rotationStyle]}
      >
        <View style={[styles.fill, { backgroundColor: colors.accent }]} />
      </Animated.View>
    </View>
  );
}

/** Shades the angle from straight ahead to the target. The parent must be square and clip it. */
export function TurnWedge(props: TurnWedgeProps): ReactElement {
  return (
    <View testID="turn-wedge" style={[StyleSheet.absoluteFill, styles.row]}>
      <WedgeHalf side="left" {...props} />
      <WedgeHalf side="right" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  clip: { flex: 1, overflow: 'hidden' },
  rotor: { position: 'absolute', width: '200%', height: '100%' },
  leftRotor: { left: 0, alignItems: 'flex-end' },
  rightRotor: { right: 0, alignItems: 'flex-start' },
  fill: { width: '50%', height: '100%', opacity: 0.3 },
});
