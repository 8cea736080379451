import fc from 'fast-check';
import {
  normalizeAcceleration,
  normalizeMagneticField,
  type RawSensorSample,
  type SensorPlatform,
} from '../../src/device/sensorSamples';
import { computeHeadingDeg, createShakeDetector } from '../../src/lib/sensors';
import type { Vector3 } from '../../src/lib/sensors/types';

const SAMPLE_INTERVAL_MS = 20;

/** `restingZ` is what each platform documents for a phone at rest, face up. */
const PLATFORMS: { platform: SensorPlatform; restingZ: number }[] = [
  { platform: 'android', restingZ: 9.81 },
  { platform: 'ios', restingZ: -1 },
];

function createRawSample(vector: Partial<Vector3>, accuracy?: number): RawSensorSample {
  return { x: 0, y: 0, z: 0, ...vector, timestamp: 0, accuracy };
}

function countShakes(
  vectors: Partial<Vector3>[],
  platform: SensorPlatform,
  thresholdG: number,
): number {
  const detector = createShakeDetector(thresholdG);
  return vectors.filter((vector, index) => {
    const rawSample = { ...createRawSample(vector), timestamp: index * SAMPLE_INTERVAL_MS };
    const { accelerationG, timestampMs } = normalizeAcceleration(rawSample, platform);
    return detector.detectShake(accelerationG, timestampMs);
  }).length;
}

describe.each(PLATFORMS)('on $platform', ({ platform, restingZ }) => {
  test('a phone lying face up reads +1 g on z', () => {
    const { accelerationG } = normalizeAcceleration(createRawSample({ z: restingZ }), platform);
    expect(accelerationG.z).toBeCloseTo(1, 2);
  });

  test('an upright phone reads +1 g on y', () => {
    const { accelerationG } = normalizeAcceleration(createRawSample({ y: restingZ }), platform);
    expect(accelerationG.y).toBeCloseTo(1, 2);
  });

  test('two 3 g spikes 500 ms apart advance once', () => {
    const vectors = Array.from({ length: 50 }, (_, index) => ({
      z: restingZ * (index === 5 || index === 30 ? 3 : 1),
    }));
    expect(countShakes(vectors, platform, 2.2)).toBe(1);
  });

  test('a flat phone with north on its left has a heading of 90°', () => {
    const { accelerationG } = normalizeAcceleration(createRawSample({ z: restingZ }), platform);
    const { fieldMicrotesla } = normalizeMagneticField(
      createRawSample({ x: -20, z: -44 }),
      platform,
    );
    expect(computeHeadingDeg(accelerationG, fieldMicrotesla)).toBeCloseTo(90);
  });

  test('a magnetic field without an accuracy counts as low accuracy', () => {
    expect(normalizeMagneticField(createRawSample({ x: 40 }), platform).isAccuracyLow).toBe(true);
  });
});

test("a resting phone never advances, in Android's units or iOS's", () => {
  const angle = fc.double({ min: 0, max: 2 * Math.PI, noNaN: true });
  const noiseFactors = fc.array(fc.double({ min: 0.9, max: 1.1, noNaN: true }), { minLength: 100 });
  const thresholds = fc.double({ min: 1.2, max: 4, noNaN: true });
  fc.assert(
    fc.property(
      fc.constantFrom(...PLATFORMS),
      angle,
      angle,
      noiseFactors,
      thresholds,
      ({ platform, restingZ }, pitch, roll, factors, thresholdG) => {
        const vectors = factors.map(factor => ({
          x: factor * restingZ * Math.cos(pitch) * Math.sin(roll),
          y: factor * restingZ * Math.sin(pitch),
          z: factor * restingZ * Math.cos(pitch) * Math.cos(roll),
        }));
        expect(countShakes(vectors, platform, thresholdG)).toBe(0);
      },
    ),
  );
});

test.each<[SensorPlatform, string, number, boolean]>([
  ['android', 'unreliable', 0, true],
  ['android', 'low', 1, true],
  ['android', 'medium', 2, false],
  ['android', 'high', 3, false],
  ['ios', 'uncalibrated', -1, true],
  ['ios', 'low', 0, true],
  ['ios', 'medium', 1, false],
  ['ios', 'high', 2, false],
])('%s accuracy "%s" (%i) gives isAccuracyLow %s', (platform, _name, accuracy, expected) => {
  const rawSample = createRawSample({ x: 40 }, accuracy);
  expect(normalizeMagneticField(rawSample, platform).isAccuracyLow).toBe(expected);
});
