import { measureDistancePx } from '../../cave/geometry';
import type { Point } from '../../cave/types';
import { getPixelIndex } from '../raster/grid';
import type { Task } from '../task';
import type { PreparedSurvey } from '../types';

/** The path's direction at a point is taken between the points this many steps either side. */
const TANGENT_STEP_COUNT = 5;
/** Limits the shift by the distance to the nearer tap, so that the line still leads to the taps. */
const MAX_SHIFT_TO_TAP_DISTANCE_RATIO = 0.2;

/** Returns the point of greatest clearance within `maxShiftPx` of `point` along the unit `normal`. */
function findWidestPoint(
  survey: PreparedSurvey,
  point: Point,
  normal: Point,
  maxShiftPx: number,
): Point {
  let widest = point;
  let widestClearance = survey.clearances[getPixelIndex(survey, point)];
  const limitPx = Math.min(maxShiftPx, widestClearance);
  for (let shiftPx = 1; shiftPx <= limitPx; shiftPx++) {
    for (const signedPx of [-shiftPx, shiftPx]) {
      const shifted = { x: point.x + normal.x * signedPx, y: point.y + normal.y * signedPx };
      const clearance = survey.clearances[getPixelIndex(survey, shifted)];
      if (clearance > widestClearance) {
        widest = shifted;
        widestClearance = clearance;
      }
    }
  }
  return widest;
}

/** A least-cost path cuts corners. Moves each of its `points` sideways towards the passage's middle. */
export function* centerPath(survey: PreparedSurvey, points: Point[]): Task<Point[]> {
  const lastIndex = points.length - 1;
  const centered: Point[] = [];
  for (const [index, point] of points.entries()) {
    const before = points[Math.max(0, index - TANGENT_STEP_COUNT)];
    const after = points[Math.min(lastIndex, index + TANGENT_STEP_COUNT)];
    const lengthPx = measureDistancePx(before, after) || 1;
    const normal = { x: (before.y - after.y) / lengthPx, y: (after.x - before.x) / lengthPx };
    const tapDistancePx = Math.min(
      measureDistancePx(point, points[0]),
      measureDistancePx(point, points[lastIndex]),
    );
    centered.push(
      findWidestPoint(survey, point, normal, MAX_SHIFT_TO_TAP_DISTANCE_RATIO * tapDistancePx),
    );
    yield;
  }
  return centered;
}
