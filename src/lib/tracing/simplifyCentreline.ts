import type { Point } from '../cave/types';
import { getPixelIndex } from './raster/grid';
import type { Task } from './task';
import type { PreparedSurvey } from './types';

/** The simplified line may leave the centreline by this fraction of the passage's half-width. */
const TOLERANCE_TO_CLEARANCE_RATIO = 0.55;
const MIN_TOLERANCE_PX = 1.5;

/** Returns the index between `first` and `last` that most exceeds its tolerance, or -1 if none does. */
function findWorstPoint(
  points: Point[],
  tolerances: number[],
  first: number,
  last: number,
): number {
  const start = points[first];
  const dx = points[last].x - start.x;
  const dy = points[last].y - start.y;
  const squaredLength = dx * dx + dy * dy || 1;
  let worstIndex = -1;
  let worstError = 1;
  for (let index = first + 1; index < last; index++) {
    const x = points[index].x - start.x;
    const y = points[index].y - start.y;
    const fraction = Math.min(1, Math.max(0, (x * dx + y * dy) / squaredLength));
    const error = Math.hypot(x - fraction * dx, y - fraction * dy) / tolerances[index];
    if (error > worstError) {
      worstIndex = index;
      worstError = error;
    }
  }
  return worstIndex;
}

/** Replaces two consecutive bends in `keptIndices` by one wherever the tolerances allow it. */
function* reduceBends(points: Point[], tolerances: number[], keptIndices: number[]): Task {
  const isStraight = (first: number, last: number): boolean =>
    findWorstPoint(points, tolerances, first, last) === -1;
  let position = 1;
  while (position + 2 < keptIndices.length) {
    const [before, first, second, after] = keptIndices.slice(position - 1, position + 3);
    const replacement = [(first + second) >> 1, first, second].find(
      index => isStraight(before, index) && isStraight(index, after),
    );
    if (replacement === undefined) {
      position++;
    } else {
      keptIndices.splice(position, 2, replacement);
    }
    yield;
  }
}

/**
 * Reduces a centreline in working coordinates to a few bends. This is Douglas-Peucker with a
 * tolerance that follows the passage's width, so the result stays between the walls.
 */
export function* simplifyCentreline(survey: PreparedSurvey, points: Point[]): Task<Point[]> {
  const tolerances = points.map(point =>
    Math.max(
      MIN_TOLERANCE_PX,
      TOLERANCE_TO_CLEARANCE_RATIO * survey.clearances[getPixelIndex(survey, point)],
    ),
  );
  const keptIndices = [0];
  const pendingEnds = [points.length - 1];
  let first = 0;
  while (pendingEnds.length > 0) {
    yield;
    const last = pendingEnds[pendingEnds.length - 1];
    const worstIndex = findWorstPoint(points, tolerances, first, last);
    if (worstIndex === -1) {
      keptIndices.push(last);
      pendingEnds.pop();
      first = last;
    } else {
      pendingEnds.push(worstIndex);
    }
  }
  yield* reduceBends(points, tolerances, keptIndices);
  return keptIndices.map(index => points[index]);
}
