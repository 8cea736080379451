import fc from 'fast-check';
import { computeTurnDeg } from '../../../src/lib/angles';
import { computeHeadingDeg, detectInterference, smoothHeadingDeg } from '../../../src/lib/sensors';
import { buildSensorVectors } from '../../support/sensorVectors';

const FACE_UP = { x: 0, y: 0, z: 1 };
const anyHeadingDeg = fc.double({ min: 0, max: 359.99, noNaN: true });

function measureErrorDeg(orientation) {
  const { gravity, magneticField } = buildSensorVectors(orientation);
  const headingDeg = computeHeadingDeg(gravity, magneticField) ?? NaN;
  return Math.abs(computeTurnDeg(orientation.headingDeg, headingDeg));
}

describe('computeHeadingDeg', () => {
  test('a flat phone with north on its left faces 090°', () => {
    expect(computeHeadingDeg(FACE_UP, { x: -20, y: 0, z: -44 })).toBeCloseTo(90);
  });

  test('facing 090°, the heading holds within 2° from flat to upright', () => {
    for (let pitchDeg = 0; pitchDeg <= 90; pitchDeg++) {
      expect(measureErrorDeg({ headingDeg: 90, pitchDeg })).toBeLessThan(2);
    }
  });

  test('the heading is independent of pitch, in either hemisphere', () => {
    const orientations = fc.record({
      headingDeg: anyHeadingDeg,
      pitchDeg: fc.integer({ min: -60, max: 115 }),
      inclinationDeg: fc.integer({ min: -80, max: 80 }),
    });
    fc.assert(fc.property(orientations, orientation => measureErrorDeg(orientation) < 0.01));
  });

  test('the heading is independent of roll while the phone is nearer flat than upright', () => {
    const orientations = fc.record({
      headingDeg: anyHeadingDeg,
      pitchDeg: fc.integer({ min: -45, max: 45 }),
      rollDeg: fc.integer({ min: -60, max: 60 }),
    });
    fc.assert(fc.property(orientations, orientation => measureErrorDeg(orientation) < 0.01));
  });

  test.each([
    ['free fall', { x: 0, y: 0, z: 0 }, { x: 0, y: 20, z: -44 }],
    ['no field', FACE_UP, { x: 0, y: 0, z: 0 }],
    ['a vertical field', FACE_UP, { x: 0, y: 0, z: -50 }],
    ['a NaN sample', FACE_UP, { x: NaN, y: 20, z: -44 }],
  ])('there is no heading with %s', (_, gravity, magneticField) => {
    expect(computeHeadingDeg(gravity, magneticField)).toBeNull();
  });
});

describe('smoothHeadingDeg', () => {
  test('one step covers 0.2 of the difference', () => {
    expect(smoothHeadingDeg(100, 150)).toBeCloseTo(110);
  });

  test('alternating 359° and 1° stays within 1° of north', () => {
    let headingDeg: number | null = null;
    for (let index = 0; index < 200; index++) {
      headingDeg = smoothHeadingDeg(headingDeg, index % 2 === 0 ? 359 : 1);
      expect(Math.abs(computeTurnDeg(0, headingDeg))).toBeLessThanOrEqual(1);
    }
  });
});

describe('detectInterference', () => {
  test.each([
    { strengthMicrotesla: 48, isAccuracyLow: false, expected: false },
    { strengthMicrotesla: 48, isAccuracyLow: true, expected: true },
    { strengthMicrotesla: 120, isAccuracyLow: false, expected: true },
    { strengthMicrotesla: 15, isAccuracyLow: false, expected: true },
  ])(
    'is $expected at $strengthMicrotesla µT when isAccuracyLow is $isAccuracyLow',
    ({ strengthMicrotesla, isAccuracyLow, expected }) => {
      const fieldMicrotesla = { x: 0, y: strengthMicrotesla, z: 0 };
      expect(detectInterference({ fieldMicrotesla, isAccuracyLow, timestampMs: 0 })).toBe(expected);
    },
  );
});
