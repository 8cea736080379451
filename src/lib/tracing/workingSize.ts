import type { Point } from '../cave/types';
import type { PreparedSurvey } from './types';

const MAX_WORKING_PIXEL_COUNT = 3_200_000;

/** Returns the longest edge at which to decode a stored image for `prepareSurvey`. */
export function getWorkingEdgePx(imageWidth: number, imageHeight: number): number {
  const scale = Math.min(1, Math.sqrt(MAX_WORKING_PIXEL_COUNT / (imageWidth * imageHeight)));
  return Math.round(Math.max(imageWidth, imageHeight) * scale);
}

/** In working coordinates, the centre of a pixel has integer `x` and `y`. */
export function convertToWorkingPoint(survey: PreparedSurvey, point: Point): Point {
  return { x: point.x / survey.scaleX - 0.5, y: point.y / survey.scaleY - 0.5 };
}

export function convertToImagePoint(survey: PreparedSurvey, point: Point): Point {
  return { x: (point.x + 0.5) * survey.scaleX, y: (point.y + 0.5) * survey.scaleY };
}
