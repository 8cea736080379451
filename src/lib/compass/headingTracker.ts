import {
  computeHeadingDeg,
  computeMagnitude,
  detectInterference,
  smoothHeadingDeg,
  type MagneticFieldSample,
  type Vector3,
} from '../sensors';

/** A sample older than this is stale. */
export const SAMPLE_TIMEOUT_MS = 1000;

/** Keeps the warning from flickering while the field strength is near a limit. */
export const INTERFERENCE_HOLD_MS = 1500;

/** Acceleration further than this from 1 g is movement, and does not show the direction of gravity. */
const MAX_GRAVITY_DEVIATION_G = 0.4;

export type CompassReading =
  { status: 'noReading' } | { status: 'ready' | 'interference'; headingDeg: number };

/** Every `nowMs` must come from the same clock. */
export interface HeadingTracker {
  addAcceleration(accelerationG: Vector3, nowMs: number): void;
  addMagneticField(sample: MagneticFieldSample, nowMs: number): void;
  getReading(nowMs: number): CompassReading;
}

interface Timestamped<Value> {
  value: Value;
  atMs: number;
}

function getFreshValue<Value>(entry: Timestamped<Value> | null, nowMs: number): Value | null {
  return entry && Math.abs(nowMs - entry.atMs) <= SAMPLE_TIMEOUT_MS ? entry.value : null;
}

/** Combines the two sensors into a smoothed heading that expires when either sensor stops. */
export function createHeadingTracker(): HeadingTracker {
  let gravity: Timestamped<Vector3> | null = null;
  let heading: Timestamped<number> | null = null;
  let interferenceAtMs = -Infinity;

  return {
    addAcceleration(accelerationG, nowMs) {
      if (Math.abs(computeMagnitude(accelerationG) - 1) <= MAX_GRAVITY_DEVIATION_G) {
        gravity = { value: accelerationG, atMs: nowMs };
      }
    },

    addMagneticField(sample, nowMs) {
      if (detectInterference(sample)) {
        interferenceAtMs = nowMs;
      }
      const freshGravity = getFreshValue(gravity, nowMs);
      const measuredDeg = freshGravity && computeHeadingDeg(freshGravity, sample.fieldMicrotesla);
      if (measuredDeg !== null) {
        const value = smoothHeadingDeg(getFreshValue(heading, nowMs), measuredDeg);
        heading = { value, atMs: nowMs };
      }
    },

    getReading(nowMs) {
      const headingDeg = getFreshValue(heading, nowMs);
      if (headingDeg === null) {
        return { status: 'noReading' };
      }
      const hasInterference = nowMs - interferenceAtMs < INTERFERENCE_HOLD_MS;
      return { status: hasInterference ? 'interference' : 'ready', headingDeg };
    },
  };
}
