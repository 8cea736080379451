import type { AccelerationSample, MagneticFieldSample } from '../lib/sensors/types';
import type { Unsubscribe } from './subscription';

export interface SensorObserver<Sample> {
  onSample(sample: Sample): void;
  /** Called instead of `onSample` when the device lacks the sensor. */
  onUnavailable(): void;
}

/** A sensor samples every 20 ms, and runs only while it has a subscriber. */
export interface MotionSensors {
  subscribeToAcceleration(observer: SensorObserver<AccelerationSample>): Unsubscribe;
  subscribeToMagneticField(observer: SensorObserver<MagneticFieldSample>): Unsubscribe;
}
