import type { Vector3 } from './types';
import { computeMagnitude } from './vector';

/** Rising edges closer than this belong to the same impact. */
const MIN_PEAK_INTERVAL_MS = 100;
const MAX_PEAK_INTERVAL_MS = 800;
const LOCKOUT_MS = 3000;

export interface ShakeDetector {
  /** Returns true for the sample that completes a shake. `accelerationG` includes gravity. */
  detectShake(accelerationG: Vector3, timestampMs: number): boolean;
}

/** A shake is two peaks above `thresholdG` within 800 ms. A 3 s lockout follows each shake. */
export function createShakeDetector(thresholdG: number): ShakeDetector {
  let wasAboveThreshold = false;
  let lastPeakMs = -Infinity;
  let lockoutEndMs = -Infinity;

  function detectShake(accelerationG: Vector3, timestampMs: number): boolean {
    const isAboveThreshold = computeMagnitude(accelerationG) > thresholdG;
    const isRisingEdge = isAboveThreshold && !wasAboveThreshold;
    wasAboveThreshold = isAboveThreshold;

    const peakIntervalMs = timestampMs - lastPeakMs;
    if (!isRisingEdge || timestampMs < lockoutEndMs || peakIntervalMs < MIN_PEAK_INTERVAL_MS) {
      return false;
    }
    lastPeakMs = timestampMs;
    if (peakIntervalMs > MAX_PEAK_INTERVAL_MS) {
      return false;
    }
    lockoutEndMs = timestampMs + LOCKOUT_MS;
    return true;
  }

  return { detectShake };
}
