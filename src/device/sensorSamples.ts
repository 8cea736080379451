import type { AccelerationSample, MagneticFieldSample } from '../lib/sensors/types';

export type SensorPlatform = 'android' | 'ios';

/** An event of react-native-sensors. Both platforms use the axes of `Vector3`. */
export interface RawSensorSample {
  x: number;
  y: number;
  z: number;
  /** Milliseconds since the Unix epoch. */
  timestamp: number;
  /** The platform's own accuracy constant, added by the patch. */
  accuracy?: number;
}

/** The z reading of a phone at rest, face up: m/s² on Android, and g with inverted sign on iOS. */
const RAW_ACCELERATION_PER_G: Record<SensorPlatform, number> = { android: 9.80665, ios: -1 };

/** SENSOR_STATUS_ACCURACY_MEDIUM and CMMagneticFieldCalibrationAccuracyMedium. */
const MEDIUM_ACCURACY: Record<SensorPlatform, number> = { android: 2, ios: 1 };

export function normalizeAcceleration(
  { x, y, z, timestamp }: RawSensorSample,
  platform: SensorPlatform,
): AccelerationSample {
  const rawPerG = RAW_ACCELERATION_PER_G[platform];
  return {
    accelerationG: { x: x / rawPerG, y: y / rawPerG, z: z / rawPerG },
    timestampMs: timestamp,
  };
}

/** Both platforms report microtesla. A missing `accuracy` counts as low. */
export function normalizeMagneticField(
  { x, y, z, timestamp, accuracy }: RawSensorSample,
  platform: SensorPlatform,
): MagneticFieldSample {
  return {
    fieldMicrotesla: { x, y, z },
    isAccuracyLow: accuracy === undefined || accuracy < MEDIUM_ACCURACY[platform],
    timestampMs: timestamp,
  };
}
