import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useSettings } from '../../context/SettingsContext';
import { chooseScaleBar } from '../../lib/map/scaleBar';
import type { MapTransform } from '../../lib/map/types';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { useMapStyle } from './useMapStyle';

const MAX_BAR_WIDTH_DP = 110;
/** The bar is hidden while a zoom in progress makes it wrong by more than this fraction. */
const MAX_BAR_ERROR = 0.02;
const ARROW_SIZE_DP = 36;
const NEEDLE = 'M18 1l6 12l-6 -3l-6 3z';
const LETTER_N = 'M14 28v-10l8 10v-10';

interface MapScaleProps {
  metresPerPixel: number;
  northOffsetDeg: number;
  /** The scale that the overlay is drawn for, in dp per image pixel. */
  drawnScale: number;
  liveTransform: SharedValue<MapTransform>;
}

/** The north arrow and the scale bar. */
export const MapScale = memo(function NorthAndScale({
  metresPerPixel,
  northOffsetDeg,
  drawnScale,
  liveTransform,
}: MapScaleProps): ReactElement {
  const { colors } = useMapStyle();
  const { lengthUnit } = useSettings().settings;
  const bar = chooseScaleBar(metresPerPixel / drawnScale, lengthUnit, MAX_BAR_WIDTH_DP);
  const barVisibility = useAnimatedStyle(() => ({
    opacity: Math.abs(liveTransform.get().scale / drawnScale - 1) > MAX_BAR_ERROR ? 0 : 1,
  }));
  const backing = { backgroundColor: colors.labelBackground };
  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={`North is ${northOffsetDeg} degrees clockwise from the top of the map`}
        style={[styles.arrow, backing, { transform: [{ rotate: `${northOffsetDeg}deg` }] }]}
      >
        <Svg width={ARROW_SIZE_DP} height={ARROW_SIZE_DP}>
          <Path d={NEEDLE} fill={colors.danger} />
          <Path
            d={LETTER_N}
            fill="none"
            stroke={colors.ink}
            strokeWidth={2}
            strokeLinejoin="round"
          />
        </Svg>
      </View>
      <Animated.View
        accessible
        role="img"
        aria-label={`Scale bar, ${bar.label}`}
        style={[styles.barBacking, backing, barVisibility]}
      >
        <AppText aria-hidden variant="captionBold" style={{ color: colors.ink }}>
          {bar.label}
        </AppText>
        <View
          testID="map-scale-bar"
          style={[styles.bar, { width: bar.widthDp, borderColor: colors.ink }]}
        />
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs, pointerEvents: 'none' },
  arrow: { borderRadius: ARROW_SIZE_DP / 2 },
  barBacking: { alignItems: 'center', paddingHorizontal: 6, paddingBottom: 6, borderRadius: 8 },
  bar: { height: 6, marginTop: -2, borderWidth: 2, borderTopWidth: 0 },
});
