/** `advance` confirms a waypoint advance; `warning` precedes a timed advance. */
export type VibrationKind = 'advance' | 'warning';

export interface Feedback {
  vibrate(kind: VibrationKind): void;
  playTone(): void;
}

/** Confirms a waypoint advance. Settings plays the same cue, so that its test is representative. */
export function playAdvanceCue(feedback: Feedback): void {
  feedback.vibrate('advance');
  feedback.playTone();
}
