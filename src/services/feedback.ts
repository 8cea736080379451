/** `advance` confirms a waypoint advance; `warning` precedes a timed advance. */
export type VibrationKind = 'advance' | 'warning';

export interface Feedback {
  vibrate(kind: VibrationKind): void;
  playTone(): void;
}
