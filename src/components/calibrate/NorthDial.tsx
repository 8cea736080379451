import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Path } from 'react-native-svg';

import { useLatestCallback } from '../../hooks/useLatestCallback';
import { convertToRadians } from '../../lib/angles';
import type { Point } from '../../lib/cave/types';
import { computeNorthOffsetDeg } from '../../lib/map/calibration';
import { MAP_COLORS } from '../../styles/mapColors';
import { FLOATING_SHADOW } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { PANEL_OVERLAP } from '../common/Panel';

const KNOB_SIZE_DP = 48;
/** The knob's touch area also covers the arrowhead. */
const KNOB_HIT_SLOP_DP = 20;
const MIN_RADIUS_DP = 44;
const MAX_RADIUS_DP = 120;
const EDGE_MARGIN_DP = 6;
const ORIGIN: Point = { x: 0, y: 0 };

interface NorthDialProps {
  northOffsetDeg: number;
  onChange: (northOffsetDeg: number) => void;
}

/** An arrow over the map, turned by its knob. Other touches reach the map, to pan it beneath. */
export function NorthDial({ northOffsetDeg, onChange }: NorthDialProps): ReactElement {
  const [radiusDp, setRadiusDp] = useState(MAX_RADIUS_DP);
  const angleRad = convertToRadians(northOffsetDeg);
  const knob = { x: radiusDp * Math.sin(angleRad), y: -radiusDp * Math.cos(angleRad) };
  /** The window position about which the finger turns during a drag. */
  const pivot = useRef(ORIGIN);

  const startDrag = useLatestCallback((finger: Point) => {
    pivot.current = { x: finger.x - knob.x, y: finger.y - knob.y };
  });
  const continueDrag = useLatestCallback((finger: Point) =>
    onChange(computeNorthOffsetDeg(pivot.current, finger)),
  );
  // Window coordinates, because the knob moves under the finger.
  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .withTestId('north-knob')
        .runOnJS(true)
        .minDistance(2)
        .hitSlop(KNOB_HIT_SLOP_DP)
        .onBegin(event => startDrag({ x: event.absoluteX, y: event.absoluteY }))
        .onUpdate(event => continueDrag({ x: event.absoluteX, y: event.absoluteY }))
        // The last movement can arrive only with the release.
        .onEnd((event, isSuccessful) => {
          if (isSuccessful) {
            continueDrag({ x: event.absoluteX, y: event.absoluteY });
          }
        }),
    [startDrag, continueDrag],
  );

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const availableRadiusDp =
      (Math.min(layout.width, layout.height) - KNOB_SIZE_DP) / 2 - EDGE_MARGIN_DP;
    setRadiusDp(Math.min(MAX_RADIUS_DP, availableRadiusDp));
  }

  return (
    <View style={styles.area} onLayout={handleLayout}>
      {radiusDp >= MIN_RADIUS_DP && (
        <>
          <NorthArrow radiusDp={radiusDp} northOffsetDeg={northOffsetDeg} />
          <GestureDetector gesture={gesture}>
            <View
              testID="north-knob"
              accessible
              role="img"
              aria-label={`North arrow, at ${northOffsetDeg} degrees`}
              hitSlop={KNOB_HIT_SLOP_DP}
              style={[styles.knob, { transform: [{ translateX: knob.x }, { translateY: knob.y }] }]}
            >
              <AppText variant="heading" style={styles.knobText}>
                N
              </AppText>
            </View>
          </GestureDetector>
        </>
      )}
    </View>
  );
}

interface NorthArrowProps {
  radiusDp: number;
  northOffsetDeg: number;
}

function NorthArrow({ radiusDp, northOffsetDeg }: NorthArrowProps): ReactElement {
  const { casing, danger, ink } = MAP_COLORS;
  const halfSizeDp = radiusDp + EDGE_MARGIN_DP;
  const tipY = KNOB_SIZE_DP / 2 + 2 - radiusDp;
  const shaft = `M0 ${radiusDp}V${tipY + 12}`;
  return (
    <View
      testID="north-arrow"
      style={[styles.arrow, { transform: [{ rotate: `${northOffsetDeg}deg` }] }]}
    >
      <Svg
        width={2 * halfSizeDp}
        height={2 * halfSizeDp}
        viewBox={`${-halfSizeDp} ${-halfSizeDp} ${2 * halfSizeDp} ${2 * halfSizeDp}`}
      >
        <Circle r={radiusDp} fill="none" stroke={casing} strokeWidth={5} />
        <Circle r={radiusDp} fill="none" stroke={ink} strokeWidth={1.5} strokeDasharray={[2, 5]} />
        <Path d={shaft} stroke={casing} strokeWidth={5} />
        <Path
          d={`M0 ${tipY}l10 24l-10 -6l-10 6z`}
          fill={danger}
          stroke={casing}
          strokeWidth={1.5}
        />
        <Path d={shaft} stroke={danger} strokeWidth={2.5} />
        <Circle r={4} fill={casing} stroke={danger} strokeWidth={2} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: PANEL_OVERLAP,
    left: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  arrow: { position: 'absolute', pointerEvents: 'none' },
  knob: {
    width: KNOB_SIZE_DP,
    height: KNOB_SIZE_DP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: KNOB_SIZE_DP / 2,
    borderWidth: 2,
    borderColor: MAP_COLORS.ink,
    backgroundColor: MAP_COLORS.route,
    boxShadow: FLOATING_SHADOW,
  },
  knobText: { color: MAP_COLORS.ink },
});
