import type { Point } from '../../cave/types';
import { findNearestPassagePixel } from '../findNearestPassagePixel';
import { getQuantile } from '../raster/getQuantile';
import { getPixelPoint } from '../raster/grid';
import { simplifyCentreline } from '../simplifyCentreline';
import type { Task } from '../task';
import type { FollowResult, PreparedSurvey } from '../types';
import { convertToImagePoint, convertToWorkingPoint } from '../workingSize';
import { findCentrePath } from './findCentrePath';

export function* tracePassage(survey: PreparedSurvey, from: Point, to: Point): Task<FollowResult> {
  const workingFrom = convertToWorkingPoint(survey, from);
  const workingTo = convertToWorkingPoint(survey, to);
  const start = yield* findNearestPassagePixel(survey, workingFrom);
  const goal = yield* findNearestPassagePixel(survey, workingTo);
  if (start === null || goal === null) {
    return { status: 'declined', reason: 'notInPassage' };
  }
  const path = yield* findCentrePath(survey, start, goal);
  if (!path) {
    return { status: 'declined', reason: 'notConnected' };
  }
  const centreline = [workingFrom, ...path.map(index => getPixelPoint(survey, index)), workingTo];
  const bendPoints = (yield* simplifyCentreline(survey, centreline)).slice(1, -1);
  const clearances = Uint8Array.from(path, index => survey.clearances[index]).sort();
  return {
    status: 'followed',
    halfWidthPx: Math.max(1, getQuantile(clearances, 0.5)) * survey.scaleX,
    bendPoints: bendPoints.map(point => convertToImagePoint(survey, point)),
  };
}
