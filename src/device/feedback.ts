import { Platform } from 'react-native';
import { triggerPattern, type HapticEvent } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';
import type { Feedback, VibrationKind } from '../services/feedback';

const TONE_FILE_NAME = 'advance.wav';
const PULSE_GAP_MS = 120;

function createPulses(pulseCount: number, durationMs: number): HapticEvent[] {
  return Array.from({ length: pulseCount }, (_, index) => ({
    type: 'continuous',
    time: index * (durationMs + PULSE_GAP_MS),
    duration: durationMs,
    intensity: 1,
    sharpness: 0.5,
  }));
}

/** The library's presets last 10–60 ms, which is too short to feel through a caving suit. */
const VIBRATION_PATTERNS: Record<VibrationKind, HapticEvent[]> = {
  advance: createPulses(1, 700),
  warning: createPulses(3, 220),
};

function vibrate(kind: VibrationKind): void {
  triggerPattern(VIBRATION_PATTERNS[kind], {
    enableVibrateFallback: true,
    ignoreAndroidSystemSettings: true,
  });
}

/** Loads the tone for each playback: on iOS a loaded player interrupts other apps' audio. */
function playTone(): void {
  // Both categories play in silent mode. The library cannot combine Playback with mixing.
  const isIos = Platform.OS === 'ios';
  Sound.setCategory(isIos ? 'Playback' : 'Alarm', !isIos);

  const directory = isIos ? Sound.MAIN_BUNDLE : 'asset:/sounds';
  const tone = new Sound(TONE_FILE_NAME, directory, error => {
    if (error) {
      console.warn(`Could not load ${TONE_FILE_NAME} from ${directory}`, error);
      return;
    }
    tone.play(() => tone.release());
  });
}

export function createFeedback(): Feedback {
  return { vibrate, playTone };
}
