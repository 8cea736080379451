import { Platform } from 'react-native';
import { accelerometer, magnetometer, setUpdateIntervalForType } from 'react-native-sensors';
import type { MotionSensors, SensorObserver } from '../services/motionSensors';
import type { Unsubscribe } from '../services/subscription';
import {
  normalizeAcceleration,
  normalizeMagneticField,
  type RawSensorSample,
  type SensorPlatform,
} from './sensorSamples';

const SAMPLE_INTERVAL_MS = 20;
const PLATFORM: SensorPlatform = Platform.OS === 'ios' ? 'ios' : 'android';

/**
 * The library's observables are shared and reference-counted: a sensor starts with its first
 * subscriber and stops with its last. They emit an error only when the sensor is missing.
 */
function subscribeToSensor<Sample>(
  sensor: typeof accelerometer,
  normalizeSample: (rawSample: RawSensorSample, platform: SensorPlatform) => Sample,
  observer: SensorObserver<Sample>,
): Unsubscribe {
  const subscription = sensor.subscribe({
    next: rawSample => observer.onSample(normalizeSample(rawSample, PLATFORM)),
    error: () => observer.onUnavailable(),
  });
  return () => subscription.unsubscribe();
}

export function createMotionSensors(): MotionSensors {
  // Android reads the interval only when a sensor starts.
  setUpdateIntervalForType('accelerometer', SAMPLE_INTERVAL_MS);
  setUpdateIntervalForType('magnetometer', SAMPLE_INTERVAL_MS);

  return {
    subscribeToAcceleration: observer =>
      subscribeToSensor(accelerometer, normalizeAcceleration, observer),
    subscribeToMagneticField: observer =>
      subscribeToSensor(magnetometer, normalizeMagneticField, observer),
  };
}
