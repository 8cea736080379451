import type { Point } from '../../cave/types';
import { findNearestPassagePixel } from '../findNearestPassagePixel';
import { measureHalfWidthPx } from '../measureHalfWidthPx';
import { getPixelPoint } from '../raster/grid';
import { simplifyCentreline } from '../simplifyCentreline';
import type { Task } from '../task';
import type { FollowResult, PreparedSurvey } from '../types';
import { convertToImagePoint, convertToWorkingPoint } from '../workingSize';
import { centerPath } from './centerPath';
import { findLeastCostPath } from './findLeastCostPath';

export function* tracePassage(survey: PreparedSurvey, from: Point, to: Point): Task<FollowResult> {
  const workingFrom = convertToWorkingPoint(survey, from);
  const workingTo = convertToWorkingPoint(survey, to);
  const start = yield* findNearestPassagePixel(survey, workingFrom);
  const goal = yield* findNearestPassagePixel(survey, workingTo);
  if (start === null || goal === null) {
    return { status: 'declined', reason: 'notInPassage' };
  }
  const path = yield* findLeastCostPath(survey, start, goal);
  if (!path) {
    return { status: 'declined', reason: 'notConnected' };
  }
  const points = [workingFrom, ...path.map(index => getPixelPoint(survey, index)), workingTo];
  const centreline = yield* centerPath(survey, points);
  const bendPoints = (yield* simplifyCentreline(survey, centreline)).slice(1, -1);
  return {
    status: 'followed',
    halfWidthPx: measureHalfWidthPx(survey, path),
    bendPoints: bendPoints.map(point => convertToImagePoint(survey, point)),
  };
}
