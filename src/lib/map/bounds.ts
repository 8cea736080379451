import type { Point } from '../cave/types';
import { clamp } from '../clamp';
import type { Bounds, Size } from './types';

/** `points` must not be empty. */
export function computeBounds(points: readonly Point[]): Bounds {
  let { x: minX, y: minY } = points[0];
  let maxX = minX;
  let maxY = minY;
  for (let index = 1; index < points.length; index++) {
    const { x, y } = points[index];
    minX = x < minX ? x : minX;
    maxX = x > maxX ? x : maxX;
    minY = y < minY ? y : minY;
    maxY = y > maxY ? y : maxY;
  }
  return { minX, minY, maxX, maxY };
}

export function getSizeBounds(size: Size): Bounds {
  'worklet';
  return { minX: 0, minY: 0, maxX: size.width, maxY: size.height };
}

export function createBoundsAround(center: Point, radiusX: number, radiusY = radiusX): Bounds {
  return {
    minX: center.x - radiusX,
    minY: center.y - radiusY,
    maxX: center.x + radiusX,
    maxY: center.y + radiusY,
  };
}

export function getBoundsCenter(bounds: Bounds): Point {
  'worklet';
  return { x: (bounds.minX + bounds.maxX) / 2, y: (bounds.minY + bounds.maxY) / 2 };
}

export function containsPoint(bounds: Bounds, { x, y }: Point): boolean {
  return x >= bounds.minX && x <= bounds.maxX && y >= bounds.minY && y <= bounds.maxY;
}

export function containsBounds(outer: Bounds, inner: Bounds): boolean {
  return (
    inner.minX >= outer.minX &&
    inner.maxX <= outer.maxX &&
    inner.minY >= outer.minY &&
    inner.maxY <= outer.maxY
  );
}

export function intersectsBounds(first: Bounds, second: Bounds): boolean {
  return (
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY
  );
}

export function clampPoint(point: Point, bounds: Bounds): Point {
  'worklet';
  return {
    x: clamp(point.x, bounds.minX, bounds.maxX),
    y: clamp(point.y, bounds.minY, bounds.maxY),
  };
}
