import type { AccelerationSample, MagneticFieldSample } from '../../src/lib/sensors';
import type { MotionSensors, SensorObserver } from '../../src/services/motionSensors';
import { buildSensorVectors } from '../support/sensorVectors';

class FakeSensor<Sample> {
  isAvailable = true;
  observers = new Set<SensorObserver<Sample>>();

  subscribe(observer: SensorObserver<Sample>) {
    if (this.isAvailable) {
      this.observers.add(observer);
    } else {
      observer.onUnavailable();
    }
    return () => {
      this.observers.delete(observer);
    };
  }

  emitSample(sample: Sample) {
    [...this.observers].forEach(observer => observer.onSample(sample));
  }
}

export class FakeMotionSensors implements MotionSensors {
  accelerometer = new FakeSensor<AccelerationSample>();
  magnetometer = new FakeSensor<MagneticFieldSample>();

  subscribeToAcceleration(observer: SensorObserver<AccelerationSample>) {
    return this.accelerometer.subscribe(observer);
  }

  subscribeToMagneticField(observer: SensorObserver<MagneticFieldSample>) {
    return this.magnetometer.subscribe(observer);
  }

  /** Emits one sample of `magnitudeG` at each timestamp, each followed by a sample at rest. */
  replaySpikes(timestampsMs: number[], magnitudeG = 3) {
    for (const timestampMs of timestampsMs) {
      this.accelerometer.emitSample({ accelerationG: { x: 0, y: 0, z: magnitudeG }, timestampMs });
      this.accelerometer.emitSample({
        accelerationG: { x: 0, y: 0, z: 1 },
        timestampMs: timestampMs + 20,
      });
    }
  }

  /** Emits one sample from each sensor for a phone that lies flat and faces `headingDeg`. */
  emitHeading(headingDeg: number, { strengthMicrotesla = 48, isAccuracyLow = false } = {}) {
    const { gravity, magneticField } = buildSensorVectors({ headingDeg, strengthMicrotesla });
    const timestampMs = Date.now();
    this.accelerometer.emitSample({ accelerationG: gravity, timestampMs });
    this.magnetometer.emitSample({ fieldMicrotesla: magneticField, isAccuracyLow, timestampMs });
  }
}
