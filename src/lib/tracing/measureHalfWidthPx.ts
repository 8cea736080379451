import { getQuantile } from './raster/getQuantile';
import type { PreparedSurvey } from './types';

/** Returns the median clearance of the centreline `pixels`, in stored-image pixels. */
export function measureHalfWidthPx(survey: PreparedSurvey, pixels: number[]): number {
  const clearances = new Uint8Array(pixels.map(index => survey.clearances[index])).sort();
  return Math.max(1, getQuantile(clearances, 0.5)) * survey.scaleX;
}
