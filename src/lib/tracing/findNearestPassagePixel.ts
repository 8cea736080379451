import type { Point } from '../cave/types';
import { getPixelIndex, getSheetSizePx } from './raster/grid';
import type { Task } from './task';
import type { PreparedSurvey } from './types';

/** How far a tap may miss a passage, as a fraction of the sheet. */
const MAX_TAP_ERROR_FRACTION = 0.008;
const MIN_TAP_RADIUS_PX = 6;
/** How far outside an open entrance a tap may be: in the entrance's half-widths, and of the sheet. */
const MAX_ENTRANCE_DISTANCE_RADII = 3;
const MAX_ENTRANCE_DISTANCE_FRACTION = 0.1;
const RAY_COUNT = 32;

interface Hit {
  index: number;
  distancePx: number;
}

/** Returns the first passage pixel in one direction from `tap`, if it is near enough. */
function castRay(
  survey: PreparedSurvey,
  tap: Point,
  tapRadiusPx: number,
  angleRad: number,
): Hit | null {
  const maxDistancePx = Math.max(
    tapRadiusPx,
    MAX_ENTRANCE_DISTANCE_FRACTION * getSheetSizePx(survey),
  );
  const dx = Math.cos(angleRad);
  const dy = Math.sin(angleRad);
  const getIndexAt = (distancePx: number): number =>
    getPixelIndex(survey, { x: tap.x + dx * distancePx, y: tap.y + dy * distancePx });

  let isBehindInk = false;
  for (let distancePx = 0; distancePx <= maxDistancePx; distancePx++) {
    const index = getIndexAt(distancePx);
    // The second pixel catches a diagonal wall that the ray would otherwise pass through.
    isBehindInk ||= survey.ink[index] === 1 || survey.ink[index + 1] === 1;
    if (survey.passageMask[index]) {
      const minRadiusPx = distancePx / MAX_ENTRANCE_DISTANCE_RADII;
      const isEntrance =
        !isBehindInk &&
        survey.clearances[getIndexAt(distancePx + 1.5 * minRadiusPx)] >= minRadiusPx;
      return distancePx <= tapRadiusPx || isEntrance ? { index, distancePx } : null;
    }
  }
  return null;
}

/**
 * Returns the index of the passage pixel nearest to the working point `tap`. Returns null unless the
 * tap is in a passage, just misses one, or is in front of an open entrance.
 */
export function* findNearestPassagePixel(
  survey: PreparedSurvey,
  tap: Point,
  minRadiusPx = 0,
): Task<number | null> {
  const tapRadiusPx = Math.max(
    minRadiusPx,
    MIN_TAP_RADIUS_PX,
    MAX_TAP_ERROR_FRACTION * getSheetSizePx(survey),
  );
  let nearest: Hit | null = null;
  for (let ray = 0; ray < RAY_COUNT; ray++) {
    const hit = castRay(survey, tap, tapRadiusPx, (2 * Math.PI * ray) / RAY_COUNT);
    if (hit && (!nearest || hit.distancePx < nearest.distancePx)) {
      nearest = hit;
    }
    yield;
  }
  return nearest?.index ?? null;
}
