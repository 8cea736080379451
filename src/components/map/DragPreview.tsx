import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { projectPoint } from '../../lib/map/transform';
import type { MapTransform } from '../../lib/map/types';
import { MAP_COLORS } from '../../styles/mapColors';
import type { DragState } from './useMapGesture';

/** The lines are mounted ahead of a drag, so that it needs no render. */
const ANCHOR_INDICES = [0, 1, 2, 3, 4, 5];
const LINE_LENGTH_DP = 100;
const LINE_WIDTH_DP = 5;
const RING_SIZE_DP = 56;
const DOT_SIZE_DP = 10;

interface DragPreviewProps {
  dragState: SharedValue<DragState | null>;
  liveTransform: SharedValue<MapTransform>;
}

function AnchorLine({
  dragState,
  liveTransform,
  anchorIndex,
}: DragPreviewProps & { anchorIndex: number }): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const drag = dragState.get();
    if (!drag || anchorIndex >= drag.handle.anchors.length) {
      return { opacity: 0 };
    }
    const start = projectPoint(drag.handle.anchors[anchorIndex], liveTransform.get());
    const end = projectPoint(drag.point, liveTransform.get());
    return {
      opacity: 1,
      transform: [
        { translateX: (start.x + end.x) / 2 },
        { translateY: (start.y + end.y) / 2 },
        { rotate: `${Math.atan2(end.y - start.y, end.x - start.x).toFixed(5)}rad` },
        { scaleX: Math.hypot(end.x - start.x, end.y - start.y) / LINE_LENGTH_DP },
      ],
    };
  });
  return <Animated.View style={[styles.line, animatedStyle]} />;
}

/**
 * Shows a handle while it is dragged. It moves plain views, because changing an <Svg> on Android
 * reallocates its bitmap on every frame.
 */
export function DragPreview({ dragState, liveTransform }: DragPreviewProps): ReactElement {
  const animatedStyle = useAnimatedStyle(() => {
    const drag = dragState.get();
    if (!drag) {
      return { opacity: 0 };
    }
    const { x, y } = projectPoint(drag.point, liveTransform.get());
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });
  return (
    <>
      {ANCHOR_INDICES.map(anchorIndex => (
        <AnchorLine
          key={anchorIndex}
          anchorIndex={anchorIndex}
          dragState={dragState}
          liveTransform={liveTransform}
        />
      ))}
      <Animated.View testID="map-drag-handle" style={[styles.ring, animatedStyle]}>
        <View style={styles.dot} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: -LINE_LENGTH_DP / 2,
    top: -LINE_WIDTH_DP / 2,
    width: LINE_LENGTH_DP,
    height: LINE_WIDTH_DP,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: MAP_COLORS.ink,
    backgroundColor: MAP_COLORS.route,
  },
  ring: {
    position: 'absolute',
    left: -RING_SIZE_DP / 2,
    top: -RING_SIZE_DP / 2,
    width: RING_SIZE_DP,
    height: RING_SIZE_DP,
    borderRadius: RING_SIZE_DP / 2,
    borderWidth: 2,
    borderColor: MAP_COLORS.ink,
    backgroundColor: MAP_COLORS.selection,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: {
    width: DOT_SIZE_DP,
    height: DOT_SIZE_DP,
    borderRadius: DOT_SIZE_DP / 2,
    backgroundColor: MAP_COLORS.ink,
  },
});
