import type { Passage, Point } from './types';

export function measureDistancePx(start: Point, end: Point): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function measurePolylinePx(points: readonly Point[]): number {
  let lengthPx = 0;
  for (let index = 1; index < points.length; index++) {
    lengthPx += measureDistancePx(points[index - 1], points[index]);
  }
  return lengthPx;
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
}

/** Returns the point `distancePx` along `points`, or the last point if the polyline is shorter. */
export function getPointAlongPolyline(points: readonly Point[], distancePx: number): Point {
  let remainingPx = distancePx;
  for (let index = 1; index < points.length; index++) {
    const segmentPx = measureDistancePx(points[index - 1], points[index]);
    if (remainingPx < segmentPx) {
      return interpolatePoint(points[index - 1], points[index], remainingPx / segmentPx);
    }
    remainingPx -= segmentPx;
  }
  return points[points.length - 1];
}

export interface PolylineProjection {
  point: Point;
  /** `point` lies between `points[segmentIndex]` and `points[segmentIndex + 1]`. */
  segmentIndex: number;
  distancePx: number;
}

/** Returns the position on `points` (at least two) that is nearest to `target`. */
export function projectOntoPolyline(points: readonly Point[], target: Point): PolylineProjection {
  let nearest: PolylineProjection = { point: points[0], segmentIndex: 0, distancePx: Infinity };
  for (let segmentIndex = 0; segmentIndex < points.length - 1; segmentIndex++) {
    const start = points[segmentIndex];
    const end = points[segmentIndex + 1];
    const dx = end.x - start.x;
    const dy = end.y - start.y;
    const squaredLength = dx * dx + dy * dy;
    const dotProduct = (target.x - start.x) * dx + (target.y - start.y) * dy;
    const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
    const point = interpolatePoint(start, end, fraction);
    const distancePx = measureDistancePx(point, target);
    if (distancePx < nearest.distancePx) {
      nearest = { point, segmentIndex, distancePx };
    }
  }
  return nearest;
}

/** Returns the passage's polyline from `fromNodeId` to `toNodeId`, end nodes included. */
export function getPassagePoints(
  passage: Pick<Passage, 'id' | 'fromNodeId' | 'toNodeId' | 'bendPoints'>,
  nodesById: ReadonlyMap<string, Point>,
): Point[] {
  const from = nodesById.get(passage.fromNodeId);
  const to = nodesById.get(passage.toNodeId);
  if (!from || !to) {
    throw new Error(`Passage ${passage.id} references a node that does not exist`);
  }
  return [{ x: from.x, y: from.y }, ...passage.bendPoints, { x: to.x, y: to.y }];
}

export function sumLengthsM(passages: readonly Passage[]): number {
  return passages.reduce((totalM, passage) => totalM + passage.lengthM, 0);
}
