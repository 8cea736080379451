import type { Point } from '../cave/types';

export const DOUBLE_TAP_INTERVAL_MS = 300;
const DOUBLE_TAP_DISTANCE_DP = 24;

/** A tap's position in dp, and its time. */
export interface TimedTap extends Point {
  timestampMs: number;
}

export function isDoubleTap(previous: TimedTap | null, tap: TimedTap): boolean {
  return (
    previous !== null &&
    tap.timestampMs - previous.timestampMs < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(tap.x - previous.x, tap.y - previous.y) < DOUBLE_TAP_DISTANCE_DP
  );
}
