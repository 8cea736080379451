import type { Cave, Point } from '../cave/types';
import { parseLength, type LengthUnit } from '../units';
import {
  getDeclinationDirection,
  measureSpan,
  parseDeclination,
  parseNorthOffset,
  type DeclinationDirection,
} from './calibration';

/** What the user has tapped and typed on Calibrate. */
export interface CalibrationDraft {
  /** At most two. */
  points: Point[];
  distanceText: string;
  unit: LengthUnit;
  northText: string;
  declinationText: string;
  declinationDirection: DeclinationDirection;
}

/** Each value is null while its input has an error. */
export interface CalibrationResult {
  metresPerPixel: number | null;
  northOffsetDeg: number | null;
  declinationDeg: number | null;
  /** The cave has a scale, and the user has not started to replace it. */
  isScaleKept: boolean;
  errors: Record<'points' | 'distance' | 'north' | 'declination', string | null>;
}

export function createCalibrationDraft(cave: Cave, unit: LengthUnit): CalibrationDraft {
  return {
    points: [],
    distanceText: '',
    unit,
    northText: String(cave.northOffsetDeg),
    declinationText: cave.declinationDeg === 0 ? '' : String(Math.abs(cave.declinationDeg)),
    declinationDirection: getDeclinationDirection(cave.declinationDeg, 'east'),
  };
}

function getError(parsed: object): string | null {
  return 'error' in parsed ? String(parsed.error) : null;
}

export function evaluateCalibrationDraft(
  draft: CalibrationDraft,
  storedMetresPerPixel: number | null,
): CalibrationResult {
  const isScaleKept =
    storedMetresPerPixel !== null && draft.points.length === 0 && draft.distanceText.trim() === '';
  const span = measureSpan(draft.points);
  const distance = parseLength(draft.distanceText, draft.unit);
  const north = parseNorthOffset(draft.northText);
  const declination = parseDeclination(draft.declinationText, draft.declinationDirection);
  const newScale =
    'spanPx' in span && 'lengthM' in distance ? distance.lengthM / span.spanPx : null;
  return {
    metresPerPixel: isScaleKept ? storedMetresPerPixel : newScale,
    northOffsetDeg: 'value' in north ? north.value : null,
    declinationDeg: 'value' in declination ? declination.value : null,
    isScaleKept,
    errors: {
      points: isScaleKept ? null : getError(span),
      distance: isScaleKept ? null : getError(distance),
      north: getError(north),
      declination: getError(declination),
    },
  };
}
