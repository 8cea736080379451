import type { Point } from '../cave/types';
import { getPixelIndex, getSheetSizePx } from './raster/grid';
import type { PreparedSurvey } from './types';

/** How far a tap may miss a passage, as a fraction of the sheet. */
const MAX_TAP_ERROR = 0.008;
const MIN_TAP_RADIUS_PX = 6;

/** Returns the index of the passage pixel nearest to the working point `tap`, or null if too far. */
export function findNearestPassagePixel(survey: PreparedSurvey, tap: Point): number | null {
  const radiusPx = Math.max(MIN_TAP_RADIUS_PX, Math.round(MAX_TAP_ERROR * getSheetSizePx(survey)));
  let nearestIndex: number | null = null;
  let nearestDistancePx = radiusPx;
  for (let dy = -radiusPx; dy <= radiusPx; dy++) {
    for (let dx = -radiusPx; dx <= radiusPx; dx++) {
      const index = getPixelIndex(survey, { x: tap.x + dx, y: tap.y + dy });
      if (survey.clearances[index] > 0 && Math.hypot(dx, dy) < nearestDistancePx) {
        nearestIndex = index;
        nearestDistancePx = Math.hypot(dx, dy);
      }
    }
  }
  return nearestIndex;
}
