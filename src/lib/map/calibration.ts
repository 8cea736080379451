import { convertToDegrees, wrapDegrees } from '../angles';
import { measureDistancePx } from '../cave/geometry';
import type { Point } from '../cave/types';
import { parseNumber, type ParsedNumber } from '../units';

/** At this span, an error of one pixel is already 5% of every length. */
const MIN_CALIBRATION_SPAN_PX = 20;
const MAX_DECLINATION_DEG = 90;

export type DeclinationDirection = 'east' | 'west';

/** Rounds to a tenth of a pixel, which is finer than a finger and free of floating-point noise. */
export function roundCalibrationPoint({ x, y }: Point): Point {
  return { x: Math.round(x * 10) / 10, y: Math.round(y * 10) / 10 };
}

/** Returns the distance between the two scale points, or the reason that they cannot be used. */
export function measureSpan(points: readonly Point[]): { spanPx: number } | { error: string } {
  if (points.length < 2) {
    return { error: 'Tap two points on the survey first.' };
  }
  const spanPx = measureDistancePx(points[0], points[1]);
  if (spanPx < MIN_CALIBRATION_SPAN_PX) {
    return {
      error: `These points are under ${MIN_CALIBRATION_SPAN_PX} px apart, too close to give an accurate scale. Drag them further apart.`,
    };
  }
  return { spanPx };
}

function parseDegrees(text: string): ParsedNumber {
  return parseNumber(text.replace(/\s*(°|º|deg|degrees?)\s*$/i, ''));
}

/** Parses a whole number of degrees from 0 to 359. */
export function parseNorthOffset(text: string): ParsedNumber {
  const parsed = parseDegrees(text);
  if (
    'value' in parsed &&
    !(Number.isInteger(parsed.value) && parsed.value === wrapDegrees(parsed.value))
  ) {
    return { error: 'Use a whole number from 0 to 359.' };
  }
  return parsed;
}

/**
 * Parses a declination, east positive. Empty text is 0. A sign, or a trailing E or W, takes
 * precedence over `defaultDirection`.
 */
export function parseDeclination(
  text: string,
  defaultDirection: DeclinationDirection,
): ParsedNumber {
  if (text.trim() === '') {
    return { value: 0 };
  }
  const [, numberText = text, directionText] = /^(.*[\d°\s])(e|east|w|west)\s*$/i.exec(text) ?? [];
  const parsed = parseDegrees(numberText);
  if ('error' in parsed) {
    return parsed;
  }
  if (Math.abs(parsed.value) > MAX_DECLINATION_DEG) {
    return { error: `Use at most ${MAX_DECLINATION_DEG} degrees.` };
  }
  const hasSign = parsed.value < 0 || /^\s*\+/.test(numberText);
  if (hasSign) {
    return directionText ? { error: 'Use a sign or a direction, not both.' } : parsed;
  }
  const isWest = /^w/i.test(directionText ?? defaultDirection);
  return { value: isWest && parsed.value > 0 ? -parsed.value : parsed.value };
}

/** Returns `fallback` when `declinationDeg` is null or 0, and so has no direction. */
export function getDeclinationDirection(
  declinationDeg: number | null,
  fallback: DeclinationDirection,
): DeclinationDirection {
  if (!declinationDeg) {
    return fallback;
  }
  return declinationDeg < 0 ? 'west' : 'east';
}

/** Returns the whole degrees, clockwise from up, of the direction from `center` to `point`. */
export function computeNorthOffsetDeg(center: Point, point: Point): number {
  'worklet';
  const angleRad = Math.atan2(point.x - center.x, center.y - point.y);
  return wrapDegrees(Math.round(convertToDegrees(angleRad)));
}
