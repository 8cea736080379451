import { useEffect, useEffectEvent, useState, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import type { Palette } from '../../styles/palettes';

const HOLD_DURATION_MS = 1000;

const PROGRESS_TIMING = {
  duration: HOLD_DURATION_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

interface HoldButtonProps {
  label: string;
  fill: keyof Palette;
  progressColor: keyof Palette;
  onHold: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Acts after an unbroken press of `HOLD_DURATION_MS`. It has its own timer because Pressable's
 * `onLongPress` is cancelled by 10 dp of movement, which a gloved finger easily exceeds.
 */
export function HoldButton({
  label,
  fill,
  progressColor,
  onHold,
  style,
  children,
}: HoldButtonProps): ReactElement {
  const { colors } = useTheme();
  const [pressId, setPressId] = useState<number | null>(null);
  const progress = useSharedValue(0);
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const handleHold = useEffectEvent(onHold);

  useEffect(() => {
    if (pressId === null) {
      return undefined;
    }
    progress.set(withTiming(1, PROGRESS_TIMING));
    const timeoutId = setTimeout(() => {
      setPressId(null);
      handleHold();
    }, HOLD_DURATION_MS);
    return () => {
      clearTimeout(timeoutId);
      progress.set(0);
    };
  }, [pressId, progress]);

  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityActions={[{ name: 'longpress', label }]}
      onAccessibilityAction={onHold}
      cancelable={false}
      // Pressable delays the end of a short press and omits it if another press starts first.
      onPressIn={() => setPressId(previousId => (previousId ?? 0) + 1)}
      onPressOut={() => setPressId(null)}
      style={[styles.button, { backgroundColor: colors[fill] }, style]}
    >
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.progress,
          { backgroundColor: colors[progressColor] },
          progressStyle,
        ]}
      />
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  progress: { opacity: 0.3, transformOrigin: 'left' },
});
