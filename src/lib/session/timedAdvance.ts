import { millisecondsInMinute } from 'date-fns/constants';

import type { RouteStep } from '../routing/types';

/** The interval between the warning vibration and the advance. */
export const WARNING_LEAD_MS = 10_000;

/** Returns cost ÷ pace, unrounded, and at least `WARNING_LEAD_MS`. */
export function computeStepDurationMs(step: RouteStep, paceMPerMin: number): number {
  return Math.max(WARNING_LEAD_MS, (step.cost / paceMPerMin) * millisecondsInMinute);
}

/**
 * Returns the time that a countdown has left after an interruption at `stoppedAtMs`. It is at
 * least `WARNING_LEAD_MS`, so that a full warning precedes the advance after a resume.
 */
export function computeResumeDurationMs(deadlineMs: number, stoppedAtMs: number): number {
  return Math.max(WARNING_LEAD_MS, deadlineMs - stoppedAtMs);
}

/** Formats a countdown as "1:05", rounding up to whole seconds. */
export function formatCountdown(remainingMs: number): string {
  const totalSeconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
