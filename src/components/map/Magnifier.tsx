import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { clamp } from '../../lib/clamp';
import { alignPoints, projectPoint } from '../../lib/map/transform';
import type { Bounds, MapTransform } from '../../lib/map/types';
import { MAP_COLORS } from '../../styles/mapColors';
import { MovingSurvey } from './MovingSurvey';
import { SurveyImage } from './SurveyImage';
import type { DragState } from './useMapGesture';
import type { SurveyLayout } from './viewTransforms';

const DIAMETER_DP = 112;
const RADIUS_DP = DIAMETER_DP / 2;
/** From the dragged point to the centre of the magnifier, clear of a fingertip. */
const OFFSET_DP = 100;
const MAGNIFICATION = 3;
/** In dp per image pixel: single pixels stay visible however far out the map is zoomed. */
const MIN_SCALE = 1;

interface MagnifierProps {
  imageUri: string;
  layout: SurveyLayout;
  /** The magnifier stays inside this area, in dp. */
  area: Bounds;
  dragState: SharedValue<DragState | null>;
  liveTransform: SharedValue<MapTransform>;
}

/** Shows, enlarged, the part of the survey that the dragging finger hides. */
export function Magnifier({
  imageUri,
  layout,
  area,
  dragState,
  liveTransform,
}: MagnifierProps): ReactElement {
  const magnifiedTransform = useDerivedValue(() => {
    const drag = dragState.get();
    const scale = drag ? Math.max(MIN_SCALE, liveTransform.get().scale * MAGNIFICATION) : MIN_SCALE;
    return alignPoints(drag?.point ?? { x: 0, y: 0 }, { x: RADIUS_DP, y: RADIUS_DP }, scale);
  });
  const animatedStyle = useAnimatedStyle(() => {
    const drag = dragState.get();
    if (!drag) {
      return { opacity: 0 };
    }
    const finger = projectPoint(drag.point, liveTransform.get());
    const y = Math.max(area.minY + RADIUS_DP, finger.y - OFFSET_DP);
    // Near the top edge it rotates about the finger, on the side that has more room.
    const side = finger.x < (area.minX + area.maxX) / 2 ? 1 : -1;
    const sideOffset = Math.sqrt(Math.max(0, OFFSET_DP ** 2 - (finger.y - y) ** 2));
    const x = clamp(finger.x + side * sideOffset, area.minX + RADIUS_DP, area.maxX - RADIUS_DP);
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <Animated.View testID="map-magnifier" style={[styles.lens, animatedStyle]}>
      <MovingSurvey layout={layout} transform={magnifiedTransform}>
        <SurveyImage imageUri={imageUri} layout={layout} scale={MIN_SCALE} />
      </MovingSurvey>
      <View style={styles.horizontalHair} />
      <View style={styles.verticalHair} />
      <View style={styles.rim} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  lens: {
    position: 'absolute',
    left: -RADIUS_DP,
    top: -RADIUS_DP,
    width: DIAMETER_DP,
    height: DIAMETER_DP,
    borderRadius: RADIUS_DP,
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: MAP_COLORS.margin,
  },
  horizontalHair: {
    position: 'absolute',
    top: RADIUS_DP - 0.75,
    width: DIAMETER_DP,
    height: 1.5,
    backgroundColor: MAP_COLORS.danger,
  },
  verticalHair: {
    position: 'absolute',
    left: RADIUS_DP - 0.75,
    width: 1.5,
    height: DIAMETER_DP,
    backgroundColor: MAP_COLORS.danger,
  },
  rim: {
    flex: 1,
    borderRadius: RADIUS_DP,
    borderWidth: 3,
    borderColor: MAP_COLORS.ink,
  },
});
