import { computeTurnDeg, convertToDegrees, convertToRadians, wrapDegrees } from '../angles';
import { clamp } from '../clamp';
import type { MagneticFieldSample, Vector3 } from './types';
import {
  computeCrossProduct,
  computeDotProduct,
  computeMagnitude,
  normalizeVector,
} from './vector';

const LOW_PASS_FACTOR = 0.2;

/** The range of the Earth's field strength at the surface. */
const MIN_FIELD_MICROTESLA = 22;
const MAX_FIELD_MICROTESLA = 67;

/** Between these pitches, the forward axis blends from the top edge to the back of the phone. */
const BLEND_START_SINE = Math.sin(convertToRadians(45));
const BLEND_END_SINE = Math.sin(convertToRadians(80));

/** Below this horizontal component of a unit vector, its direction is dominated by noise. */
const MIN_HORIZONTAL_COMPONENT = 0.02;

function getForwardAxis(up: Vector3): Vector3 {
  const blend = (up.y - BLEND_START_SINE) / (BLEND_END_SINE - BLEND_START_SINE);
  const uprightWeight = clamp(blend, 0, 1);
  return { x: 0, y: 1 - uprightWeight, z: -uprightWeight };
}

/**
 * Returns the tilt-compensated magnetic heading in [0, 360): where the top edge points when the
 * phone is flat, and where its back points when it is upright. Returns null when `gravity` and
 * `magneticField` define no heading, such as when either is zero or they are parallel.
 */
export function computeHeadingDeg(gravity: Vector3, magneticField: Vector3): number | null {
  const up = normalizeVector(gravity);
  const east = computeCrossProduct(normalizeVector(magneticField), up);
  const north = computeCrossProduct(up, east);
  const forward = getForwardAxis(up);
  const eastComponent = computeDotProduct(forward, east);
  const northComponent = computeDotProduct(forward, north);
  const isDefined = Math.hypot(eastComponent, northComponent) >= MIN_HORIZONTAL_COMPONENT;
  return isDefined
    ? wrapDegrees(convertToDegrees(Math.atan2(eastComponent, northComponent)))
    : null;
}

/** One step of the low-pass filter, along the shorter arc. `previousDeg` is null at the start. */
export function smoothHeadingDeg(previousDeg: number | null, measuredDeg: number): number {
  if (previousDeg === null) {
    return measuredDeg;
  }
  return wrapDegrees(previousDeg + LOW_PASS_FACTOR * computeTurnDeg(previousDeg, measuredDeg));
}

export function detectInterference(sample: MagneticFieldSample): boolean {
  const strengthMicrotesla = computeMagnitude(sample.fieldMicrotesla);
  return (
    sample.isAccuracyLow ||
    strengthMicrotesla < MIN_FIELD_MICROTESLA ||
    strengthMicrotesla > MAX_FIELD_MICROTESLA
  );
}
