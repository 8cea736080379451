import { useEffect, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../lib/cave/types';
import { clampPoint, getSizeBounds } from '../../lib/map/bounds';
import type { TimedTap } from '../../lib/map/doubleTap';
import { findDragHandle, type DragHandle } from '../../lib/map/dragHandles';
import { panTransform, unprojectPoint, zoomTransform } from '../../lib/map/transform';
import type { DragTarget, MapTransform } from '../../lib/map/types';
import type { MapTransformControls } from './useMapTransform';

/** A touch that moves less than this is a tap. */
const TAP_SLOP_DP = 10;
/** A gloved press is slow. */
const MAX_TAP_DURATION_MS = 1000;

export type MapInputEvent =
  | { kind: 'tap'; tap: TimedTap; transform: MapTransform }
  | { kind: 'dragEnd'; target: DragTarget; point: Point };

/** A handle and the image point to which it has been dragged. */
export interface DragState {
  handle: DragHandle;
  point: Point;
}

interface MapGestureOptions extends Pick<
  MapTransformControls,
  'liveTransform' | 'limits' | 'keepTransform'
> {
  /** Prefixes the test id of each gesture. */
  mapId: string;
  handles: readonly DragHandle[];
  dragState: SharedValue<DragState | null>;
  onInput(event: MapInputEvent): void;
}

/** Builds the map's gestures. They run on the UI thread, and call JavaScript only when they end. */
export function useMapGesture(options: MapGestureOptions): ComposedGesture {
  const { mapId, handles, dragState, onInput, liveTransform, limits, keepTransform } = options;
  const sharedHandles = useSharedValue(handles);
  useEffect(() => sharedHandles.set(handles), [sharedHandles, handles]);
  /** The handle under the finger, and the image point at which the finger landed. */
  const dragOrigin = useSharedValue<{ handle: DragHandle; touchPoint: Point } | null>(null);
  const isPanning = useSharedValue(false);
  const isPinching = useSharedValue(false);
  const hasSecondFinger = useSharedValue(false);

  return useMemo(() => {
    function cancelDrag(): void {
      'worklet';
      dragOrigin.set(null);
      dragState.set(null);
    }

    function redrawWhenStill(): void {
      'worklet';
      if (!isPanning.get() && !isPinching.get()) {
        scheduleOnRN(keepTransform, liveTransform.get());
      }
    }

    function getDraggedPoint(handle: DragHandle, touchPoint: Point, finger: Point): Point {
      'worklet';
      const fingerPoint = unprojectPoint(finger, liveTransform.get());
      const x = handle.point.x + fingerPoint.x - touchPoint.x;
      const y = handle.point.y + fingerPoint.y - touchPoint.y;
      return clampPoint({ x, y }, getSizeBounds(limits.imageSize));
    }

    const tap = Gesture.Tap()
      .withTestId(`${mapId}-tap`)
      .maxDistance(TAP_SLOP_DP)
      .maxDuration(MAX_TAP_DURATION_MS)
      .onTouchesDown(event => {
        hasSecondFinger.set(event.numberOfTouches > 1);
      })
      .onEnd(({ x, y }, isSuccessful) => {
        if (isSuccessful && !hasSecondFinger.get()) {
          const timedTap = { x, y, timestampMs: Date.now() };
          scheduleOnRN(onInput, { kind: 'tap', tap: timedTap, transform: liveTransform.get() });
        }
      });

    const pan = Gesture.Pan()
      .withTestId(`${mapId}-pan`)
      .minDistance(TAP_SLOP_DP)
      .averageTouches(true)
      .onBegin(event => {
        const handle = findDragHandle(sharedHandles.get(), event, liveTransform.get());
        dragOrigin.set(
          handle && { handle, touchPoint: unprojectPoint(event, liveTransform.get()) },
        );
      })
      .onStart(() => {
        isPanning.set(true);
      })
      .onChange(event => {
        if (event.numberOfPointers > 1) {
          cancelDrag();
        }
        const origin = dragOrigin.get();
        if (origin) {
          const { handle, touchPoint } = origin;
          dragState.set({ handle, point: getDraggedPoint(handle, touchPoint, event) });
        } else {
          const changeDp = { x: event.changeX, y: event.changeY };
          liveTransform.set(panTransform(liveTransform.get(), changeDp, limits));
        }
      })
      .onEnd((event, isSuccessful) => {
        isPanning.set(false);
        const origin = dragOrigin.get();
        if (origin && isSuccessful) {
          const { handle, touchPoint } = origin;
          const point = getDraggedPoint(handle, touchPoint, event);
          scheduleOnRN(onInput, { kind: 'dragEnd', target: handle.target, point });
        } else {
          cancelDrag();
          redrawWhenStill();
        }
      });

    const pinch = Gesture.Pinch()
      .withTestId(`${mapId}-pinch`)
      .onStart(() => {
        isPinching.set(true);
        cancelDrag();
      })
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focus = { x: focalX, y: focalY };
        liveTransform.set(zoomTransform(liveTransform.get(), scaleChange, focus, limits));
      })
      .onEnd(() => {
        isPinching.set(false);
        redrawWhenStill();
      });

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [
    mapId,
    limits,
    onInput,
    keepTransform,
    liveTransform,
    sharedHandles,
    dragState,
    dragOrigin,
    isPanning,
    isPinching,
    hasSecondFinger,
  ]);
}
