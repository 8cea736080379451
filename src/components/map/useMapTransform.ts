import { useLayoutEffect, useMemo, useRef, useState } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { useLatestCallback } from '../../hooks/useLatestCallback';
import type { Point } from '../../lib/cave/types';
import { computeBounds, containsPoint, getBoundsCenter, getSizeBounds } from '../../lib/map/bounds';
import {
  alignPoints,
  fitBounds,
  insetBounds,
  projectPoint,
  zoomTransform,
  type TransformLimits,
} from '../../lib/map/transform';
import type { Bounds, Insets, MapTransform, MapViewport, Size } from '../../lib/map/types';

const ANIMATION_DURATION_MS = 250;

interface MapTransformOptions {
  imageSize: Size;
  /** Null until the map is laid out. */
  size: Size | null;
  insets: Insets;
  fitPadding: Insets;
  nodes: readonly Point[];
  fitPoints: readonly Point[] | undefined;
}

export interface MapTransformControls {
  /** Follows gestures and animations on the UI thread. */
  liveTransform: SharedValue<MapTransform>;
  /** What the overlay is drawn for. Null until the map is laid out. */
  viewport: MapViewport | null;
  limits: TransformLimits;
  /** Redraws for a transform that the user has chosen, which later resizes then keep. */
  keepTransform(transform: MapTransform): void;
  /** Keeps the map still through later resizes. */
  stopFitting(): void;
  zoomByFactor(factor: number, focus?: Point): void;
  zoomToFit(): void;
  zoomToPoints(points: readonly Point[]): void;
  revealPoint(point: Point): void;
}

/** What stays in view when the map is resized or a panel moves. */
type FitTarget = 'default' | Bounds | null;

export function useMapTransform(options: MapTransformOptions): MapTransformControls {
  const { imageSize, size, fitPadding, nodes, fitPoints } = options;
  const { top, right, bottom, left } = options.insets;
  const liveTransform = useSharedValue<MapTransform>({ scale: 1, offsetX: 0, offsetY: 0 });
  const [transform, setTransform] = useState<MapTransform | null>(null);
  const fitTarget = useRef<FitTarget>('default');

  const limits = useMemo(() => {
    const area = getSizeBounds(size ?? imageSize);
    return { imageSize, clearArea: insetBounds(area, { top, right, bottom, left }) };
  }, [imageSize, size, top, right, bottom, left]);
  const paddedArea = insetBounds(limits.clearArea, fitPadding);
  const fitPointBounds = useMemo(
    () => (fitPoints?.length ? computeBounds(fitPoints) : null),
    [fitPoints],
  );

  function animateTransform(target: MapTransform): void {
    // The overlay is drawn for the destination at once, and the animation carries it there.
    setTransform(target);
    liveTransform.set(
      transform ? withTiming({ ...target }, { duration: ANIMATION_DURATION_MS }) : target,
    );
  }

  function computeFit(target: 'default' | Bounds): MapTransform {
    if (target !== 'default') {
      return fitBounds(target, paddedArea, imageSize);
    }
    if (fitPointBounds) {
      return computeFit(fitPointBounds);
    }
    // One node says nothing about the extent of the cave.
    return nodes.length > 1
      ? computeFit(computeBounds(nodes))
      : fitBounds(getSizeBounds(imageSize), limits.clearArea, imageSize);
  }

  const setFitTarget = useLatestCallback((target: FitTarget) => {
    fitTarget.current = target;
    if (size && target) {
      animateTransform(computeFit(target));
    }
  });

  // Compared by value, so that an equal array or object does not start an animation.
  const fitKey = JSON.stringify([paddedArea, fitPointBounds]);
  useLayoutEffect(() => setFitTarget(fitTarget.current), [setFitTarget, limits, fitKey]);

  const keepTransform = useLatestCallback((userTransform: MapTransform) => {
    fitTarget.current = null;
    setTransform(userTransform);
  });

  const zoomByFactor = useLatestCallback((factor: number, focus?: Point) => {
    if (transform) {
      fitTarget.current = null;
      animateTransform(
        zoomTransform(transform, factor, focus ?? getBoundsCenter(limits.clearArea), limits),
      );
    }
  });

  const revealPoint = useLatestCallback((point: Point) => {
    if (transform && !containsPoint(paddedArea, projectPoint(point, transform))) {
      fitTarget.current = null;
      animateTransform(alignPoints(point, getBoundsCenter(paddedArea), transform.scale));
    }
  });

  return {
    liveTransform,
    viewport: useMemo(() => size && transform && { size, transform }, [size, transform]),
    limits,
    keepTransform,
    stopFitting: () => setFitTarget(null),
    zoomByFactor,
    zoomToFit: () => setFitTarget('default'),
    zoomToPoints: points => setFitTarget(points.length > 0 ? computeBounds(points) : 'default'),
    revealPoint,
  };
}
