import type { Feedback, VibrationKind } from '../../src/services/feedback';

export class FakeFeedback implements Feedback {
  vibrations: VibrationKind[] = [];
  toneCount = 0;

  vibrate(kind: VibrationKind) {
    this.vibrations.push(kind);
  }

  playTone() {
    this.toneCount++;
  }
}
