import { getCompassPointName } from '../../../src/lib/compass/compassPoints';
import {
  createHeadingTracker,
  INTERFERENCE_HOLD_MS,
  SAMPLE_TIMEOUT_MS,
  type HeadingTracker,
} from '../../../src/lib/compass/headingTracker';
import { buildSensorVectors } from '../../support/sensorVectors';

function addField(
  tracker: HeadingTracker,
  headingDeg: number,
  nowMs: number,
  isAccuracyLow = false,
) {
  const fieldMicrotesla = buildSensorVectors({ headingDeg }).magneticField;
  tracker.addMagneticField({ fieldMicrotesla, isAccuracyLow, timestampMs: nowMs }, nowMs);
}

function addSamples(...[tracker, headingDeg, nowMs, isAccuracyLow]: Parameters<typeof addField>) {
  tracker.addAcceleration({ x: 0, y: 0, z: 1 }, nowMs);
  addField(tracker, headingDeg, nowMs, isAccuracyLow);
}

function expectHeading(tracker: HeadingTracker, nowMs: number, headingDeg: number) {
  expect(tracker.getReading(nowMs)).toEqual({
    status: 'ready',
    headingDeg: expect.closeTo(headingDeg),
  });
}

test('each sample moves the heading a fifth of the way', () => {
  const tracker = createHeadingTracker();
  addSamples(tracker, 100, 0);
  addSamples(tracker, 150, 20);

  expectHeading(tracker, 20, 110);
});

test('a stale heading does not weigh on the next one', () => {
  const tracker = createHeadingTracker();
  addSamples(tracker, 100, 0);
  addSamples(tracker, 250, 5000);

  expectHeading(tracker, 5000, 250);
});

test('there is no reading once the accelerometer has stopped', () => {
  const tracker = createHeadingTracker();
  addSamples(tracker, 100, 0);
  addField(tracker, 100, SAMPLE_TIMEOUT_MS + 1);

  expect(tracker.getReading(SAMPLE_TIMEOUT_MS + 1)).toEqual({ status: 'noReading' });
});

test('a jolt is not taken for gravity', () => {
  const tracker = createHeadingTracker();
  addSamples(tracker, 100, 0);
  tracker.addAcceleration({ x: 3, y: 0, z: 1 }, 20);
  addField(tracker, 100, 20);

  expectHeading(tracker, 20, 100);
});

test('interference clears only after the field has been sound for a while', () => {
  const tracker = createHeadingTracker();
  addSamples(tracker, 100, 0, true);
  addSamples(tracker, 100, INTERFERENCE_HOLD_MS - 1);

  expect(tracker.getReading(INTERFERENCE_HOLD_MS - 1).status).toBe('interference');
  expect(tracker.getReading(INTERFERENCE_HOLD_MS).status).toBe('ready');
});

test.each([
  [359, 'North'],
  [23, 'North-east'],
  [270, 'West'],
])('%d° is %s', (headingDeg, expectedName) => {
  expect(getCompassPointName(headingDeg)).toBe(expectedName);
});
