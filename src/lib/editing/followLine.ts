import { measureDistancePx } from '../cave/geometry';
import type { Cave, CaveMap, Point } from '../cave/types';
import { clamp } from '../clamp';
import { mergeOverlaps } from './mergeOverlaps';
import { setBendPoints } from './passages';
import { getEndNodes, getRecord } from './records';

/** A passage that is saved as a straight line and waits for the tracer. */
export interface FollowRequest {
  passageId: string;
  start: Point;
  end: Point;
}

export interface FollowedLine {
  bendPoints: Point[];
  /** The typical half-width of the drawn passage. */
  halfWidthPx: number;
}

const MIN_TOLERANCE_PX = 3;
/** Stops a wide chamber from absorbing the narrow passages beside it. */
const MAX_TOLERANCE_PER_IMAGE_EDGE = 0.01;

/** Returns the greatest distance between two lines that trace the same passage. */
export function computeTolerancePx({ imageWidth, imageHeight }: Cave, halfWidthPx: number): number {
  const maxTolerancePx = MAX_TOLERANCE_PER_IMAGE_EDGE * Math.max(imageWidth, imageHeight);
  return clamp(halfWidthPx, MIN_TOLERANCE_PX, maxTolerancePx);
}

export function createFollowRequest(caveMap: CaveMap, passageId: string): FollowRequest {
  const [start, end] = getEndNodes(caveMap, getRecord(caveMap.passages, passageId));
  return { passageId, start, end };
}

/** False once the passage has been deleted, split, bent, moved or given a typed length. */
export function isAwaitingFollow(caveMap: CaveMap, request: FollowRequest): boolean {
  const passage = caveMap.passages.find(({ id }) => id === request.passageId);
  if (!passage || passage.bendPoints.length > 0 || passage.lengthOverridden) {
    return false;
  }
  const [from, to] = getEndNodes(caveMap, passage);
  return measureDistancePx(from, request.start) === 0 && measureDistancePx(to, request.end) === 0;
}

/**
 * Bends the requested passage along `line`, and branches it from the passages that it runs along.
 * Returns `caveMap` itself if the request is out of date.
 * @throws CapacityError
 */
export function followLine(caveMap: CaveMap, request: FollowRequest, line: FollowedLine): CaveMap {
  if (!isAwaitingFollow(caveMap, request)) {
    return caveMap;
  }
  const bent = setBendPoints(caveMap, request.passageId, line.bendPoints);
  return mergeOverlaps(bent, request.passageId, computeTolerancePx(caveMap.cave, line.halfWidthPx));
}
