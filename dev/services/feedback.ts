import type { Feedback } from '../../src/services/feedback';
import type { Simulator } from '../simulator/Simulator';

export function createFeedback(simulator: Simulator): Feedback {
  return {
    vibrate: kind => simulator.recordOutput(`${kind}Vibration`),
    playTone: () => simulator.recordOutput('tone'),
  };
}
