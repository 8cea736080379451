import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';
import { convertToRadians } from '../../lib/angles';
import { RADII } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { DialRing } from './DialRing';
import { TurnWedge } from './TurnWedge';

const RING_WIDTH_FRACTION = 0.105;
const MIN_RING_WIDTH_DP = 17;
const CARDINAL_LETTERS = ['N', 'E', 'S', 'W'];

interface CompassDialProps {
  sizeDp: number;
  /** With null, the dial is north up and has neither a heading mark nor a wedge. */
  headingDeg: SharedValue<number> | null;
  targetBearingDeg: number | null;
  /** Drawn north up at `getFaceSizeDp(sizeDp)`, and turned with the ring. */
  face?: ReactNode;
  /** Centred over the face, and not turned. */
  children?: ReactNode;
}

function getRingWidthDp(sizeDp: number): number {
  return Math.max(MIN_RING_WIDTH_DP, Math.round(sizeDp * RING_WIDTH_FRACTION));
}

export function getFaceSizeDp(sizeDp: number): number {
  return sizeDp - 2 * getRingWidthDp(sizeDp);
}

/** Turns content that is drawn north up, so that its top points to magnetic north. */
function NorthUpLayer({
  headingDeg,
  ...viewProps
}: Pick<CompassDialProps, 'headingDeg' | 'children'> & { testID?: string }): ReactElement {
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${-(headingDeg?.get() ?? 0)}deg` }],
  }));
  return <Animated.View style={[StyleSheet.absoluteFill, rotationStyle]} {...viewProps} />;
}

function CardinalLetter({
  letterIndex,
  sizeDp,
  headingDeg,
}: Pick<CompassDialProps, 'sizeDp' | 'headingDeg'> & { letterIndex: number }): ReactElement {
  const ringWidthDp = getRingWidthDp(sizeDp);
  const radiusDp = (sizeDp - ringWidthDp) / 2;
  const positionStyle = useAnimatedStyle(() => {
    const angleRad = convertToRadians(letterIndex * 90 - (headingDeg?.get() ?? 0));
    return {
      transform: [
        { translateX: radiusDp * Math.sin(angleRad) },
        { translateY: -radiusDp * Math.cos(angleRad) },
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[styles.letter, positionStyle]}>
      <AppText
        variant="bodyBold"
        color={letterIndex === 0 ? 'warningText' : 'text'}
        maxFontSizeMultiplier={1}
        style={{ fontSize: Math.max(12, ringWidthDp * 0.56), lineHeight: ringWidthDp }}
      >
        {CARDINAL_LETTERS[letterIndex]}
      </AppText>
    </Animated.View>
  );
}

export function CompassDial({
  sizeDp,
  headingDeg,
  targetBearingDeg,
  face,
  children,
}: CompassDialProps): ReactElement {
  const { colors } = useTheme();
  const ringWidthDp = getRingWidthDp(sizeDp);
  const faceSizeDp = getFaceSizeDp(sizeDp);

  return (
    <View style={[styles.dial, { width: sizeDp, height: sizeDp }]}>
      <View style={[styles.face, { width: faceSizeDp, height: faceSizeDp }]}>
        <NorthUpLayer testID="dial-face" headingDeg={headingDeg}>
          {face}
        </NorthUpLayer>
        {headingDeg && targetBearingDeg !== null && (
          <TurnWedge headingDeg={headingDeg} targetBearingDeg={targetBearingDeg} />
        )}
      </View>
      <NorthUpLayer headingDeg={headingDeg}>
        <DialRing sizeDp={sizeDp} ringWidthDp={ringWidthDp} targetBearingDeg={targetBearingDeg} />
      </NorthUpLayer>
      {CARDINAL_LETTERS.map((letter, letterIndex) => (
        <CardinalLetter
          key={letter}
          letterIndex={letterIndex}
          sizeDp={sizeDp}
          headingDeg={headingDeg}
        />
      ))}
      {headingDeg && (
        <View
          testID="heading-mark"
          style={[
            styles.headingMark,
            { height: 6 + ringWidthDp * 0.3, backgroundColor: colors.text },
          ]}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  face: { position: 'absolute', overflow: 'hidden', borderRadius: RADII.pill },
  letter: { position: 'absolute' },
  headingMark: { position: 'absolute', top: -6, width: 4, borderRadius: 2 },
});
