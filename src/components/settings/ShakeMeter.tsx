import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useServices } from '../../context/ServicesContext';
import { useSettings } from '../../context/SettingsContext';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useIsInForeground } from '../../hooks/useIsInForeground';
import { useShake } from '../../hooks/useShake';
import { computeMagnitude } from '../../lib/sensors';
import { formatCount } from '../../lib/units';
import { playAdvanceCue } from '../../services/feedback';
import { RADII, SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';

const FULL_SCALE_G = 4;

/** Applied to the level at each sample, so that a 20 ms peak stays visible. */
const LEVEL_DECAY = 0.96;

/** Shows live acceleration against the threshold. The accelerometer runs while this is mounted. */
export function ShakeMeter(): ReactElement {
  const styles = useStyles();
  const { feedback } = useServices();
  const { shakeThresholdG } = useSettings().settings;
  const [shakeCount, setShakeCount] = useState(0);
  const levelG = useSharedValue(0);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();

  const { isUnavailable } = useShake({
    isEnabled: isFocused && isInForeground,
    onSample: ({ accelerationG }) => {
      const magnitudeG = computeMagnitude(accelerationG);
      levelG.set(previousG => {
        'worklet';
        return Math.max(magnitudeG, previousG * LEVEL_DECAY);
      });
    },
    onShake: () => {
      setShakeCount(count => count + 1);
      playAdvanceCue(feedback);
    },
  });
  const levelStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: Math.min(1, levelG.get() / FULL_SCALE_G) }],
  }));

  if (isUnavailable) {
    return (
      <Banner
        tone="warning"
        message="This phone has no motion sensor"
        detail="Use the timed method instead."
      />
    );
  }
  return (
    <View style={styles.container}>
      <View style={styles.track}>
        <Animated.View style={[styles.level, levelStyle]} />
        <View style={[styles.threshold, { left: `${(100 * shakeThresholdG) / FULL_SCALE_G}%` }]} />
      </View>
      <AppText
        variant="captionBold"
        color={shakeCount > 0 ? 'accentText' : 'textSecondary'}
        aria-live="polite"
      >
        {shakeCount > 0
          ? `${formatCount(shakeCount, 'shake')} detected`
          : 'Shake twice, so that the bar passes the mark each time.'}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: SPACING.sm },
  track: {
    height: 20,
    borderRadius: RADII.pill,
    backgroundColor: colors.disabled,
    overflow: 'hidden',
  },
  level: { flex: 1, backgroundColor: colors.accent, transformOrigin: 'left' },
  threshold: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: colors.text },
}));
