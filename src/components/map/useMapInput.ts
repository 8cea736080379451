import { useRef } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { isDoubleTap, type TimedTap } from '../../lib/map/doubleTap';
import { resolveTap, type HitTestContent } from '../../lib/map/hitTest';
import type { CaveMapViewProps } from './types';
import { useEventQueue } from './useEventQueue';
import type { DragState, MapInputEvent } from './useMapGesture';
import type { MapTransformControls } from './useMapTransform';

export const ZOOM_STEP_FACTOR = 2.5;

interface MapInput {
  onInput(event: MapInputEvent): void;
  dragState: SharedValue<DragState | null>;
}

/** Turns the taps and drags that the gestures report into calls of the map's callbacks. */
export function useMapInput(
  { onTap, onDragEnd, isDoubleTapZoomEnabled = true }: CaveMapViewProps,
  content: HitTestContent,
  { zoomByFactor, stopFitting }: MapTransformControls,
): MapInput {
  const dragState = useSharedValue<DragState | null>(null);
  const previousTap = useRef<TimedTap | null>(null);

  function handleEvent(event: MapInputEvent): void {
    // The map must not move under a finger that is working on it, even if a panel resizes.
    stopFitting();
    if (event.kind === 'dragEnd') {
      onDragEnd?.(event.target, event.point);
    } else if (isDoubleTapZoomEnabled && isDoubleTap(previousTap.current, event.tap)) {
      // Recognised here, because a double-tap gesture would delay every single tap.
      previousTap.current = null;
      zoomByFactor(ZOOM_STEP_FACTOR, event.tap);
    } else {
      previousTap.current = event.tap;
      onTap?.(resolveTap(event.tap, event.transform, content));
    }
  }

  // The preview of a drag stays until the commit that draws its result.
  const onInput = useEventQueue(handleEvent, () => dragState.set(null));
  return { onInput, dragState };
}
