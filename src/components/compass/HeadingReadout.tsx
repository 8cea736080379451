import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnimatedReaction, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { wrapDegrees } from '../../lib/angles';
import { getCompassPointName } from '../../lib/compass/compassPoints';
import { AppText } from '../common/AppText';

interface HeadingReadoutProps {
  headingDeg: SharedValue<number>;
  fontSize: number;
  isUnreliable: boolean;
}

/** The only component that renders for a heading update, and only when the whole degree changes. */
export function HeadingReadout({
  headingDeg,
  fontSize,
  isUnreliable,
}: HeadingReadoutProps): ReactElement | null {
  const [roundedDeg, setRoundedDeg] = useState<number | null>(null);
  useAnimatedReaction(
    () => wrapDegrees(Math.round(headingDeg.get())),
    (currentDeg, previousDeg) => {
      if (currentDeg !== previousDeg) {
        scheduleOnRN(setRoundedDeg, currentDeg);
      }
    },
  );
  if (roundedDeg === null) {
    return null;
  }
  return (
    <View accessible style={styles.readout}>
      <AppText
        variant="figure"
        color={isUnreliable ? 'warningText' : 'text'}
        maxFontSizeMultiplier={1}
        style={{ fontSize, lineHeight: fontSize * 1.15 }}
      >
        {roundedDeg}°
      </AppText>
      <AppText variant="heading" color="textSecondary">
        {isUnreliable ? 'Unreliable' : getCompassPointName(roundedDeg)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ readout: { alignItems: 'center' } });
