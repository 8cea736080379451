import { convertToRadians } from '../../src/lib/angles';
import type { Vector3 } from '../../src/lib/sensors/types';
import type { MotionSensors } from '../../src/services/motionSensors';
import type { Unsubscribe } from '../../src/services/subscription';
import type { DeviceConditions, Simulator } from '../simulator/Simulator';

const SAMPLE_INTERVAL_MS = 20;
const HORIZONTAL_FIELD_MICROTESLA = 19;
const VERTICAL_FIELD_MICROTESLA = -45;
/** Raises the field to about 120 µT. */
const INTERFERENCE_FACTOR = 2.5;

/** Two 3 g peaks, 500 ms apart. */
const SHAKE_SAMPLES = [
  { offsetMs: 0, magnitudeG: 3 },
  { offsetMs: 100, magnitudeG: 1 },
  { offsetMs: 500, magnitudeG: 3 },
  { offsetMs: 600, magnitudeG: 1 },
];

/** Returns the field that a phone lying face up measures. */
function computeField({ headingDeg, hasInterference }: DeviceConditions): Vector3 {
  const factor = hasInterference ? INTERFERENCE_FACTOR : 1;
  const headingRad = convertToRadians(headingDeg);
  return {
    x: -Math.sin(headingRad) * HORIZONTAL_FIELD_MICROTESLA * factor,
    y: Math.cos(headingRad) * HORIZONTAL_FIELD_MICROTESLA * factor,
    z: VERTICAL_FIELD_MICROTESLA * factor,
  };
}

export function createMotionSensors(simulator: Simulator): MotionSensors {
  function startSampling(emitSample: () => void): Unsubscribe {
    const releaseSensor = simulator.acquireResource('sensorSubscriberCount');
    const intervalId = setInterval(() => {
      if (simulator.getState().isInForeground) {
        emitSample();
      }
    }, SAMPLE_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      releaseSensor();
    };
  }

  return {
    subscribeToAcceleration(observer) {
      let pendingSamples: { timestampMs: number; magnitudeG: number }[] = [];
      const unsubscribeFromShakes = simulator.shakeListeners.add(() => {
        const startMs = Date.now();
        pendingSamples = SHAKE_SAMPLES.map(({ offsetMs, magnitudeG }) => ({
          timestampMs: startMs + offsetMs,
          magnitudeG,
        }));
      });
      // A shake keeps its scheduled timestamps, so a late timer cannot stretch it.
      const stopSampling = startSampling(() => {
        if (pendingSamples.length > 0 && pendingSamples[0].timestampMs > Date.now()) {
          return;
        }
        const { magnitudeG = 1, timestampMs = Date.now() } = pendingSamples.shift() ?? {};
        observer.onSample({ accelerationG: { x: 0, y: 0, z: magnitudeG }, timestampMs });
      });
      return () => {
        unsubscribeFromShakes();
        stopSampling();
      };
    },

    subscribeToMagneticField(observer) {
      return startSampling(() => {
        const state = simulator.getState();
        if (state.hasMagnetometer) {
          observer.onSample({
            fieldMicrotesla: computeField(state),
            isAccuracyLow: state.hasInterference,
            timestampMs: Date.now(),
          });
        } else {
          observer.onUnavailable();
        }
      });
    },
  };
}
