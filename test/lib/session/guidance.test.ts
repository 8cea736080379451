import {
  computeStepDurationMs,
  describeTurn,
  formatCountdown,
  getCurrentTurnDeg,
  getSessionNotice,
  getTrip,
  reportBlockage,
} from '../../../src/lib/session';
import { CAVE_ID } from '../../support/caveBuilders';
import { buildSessionAt, buildTripCave } from '../../support/sessionBuilders';

test.each([
  [0, 'Straight on'],
  [-20, 'Straight on'],
  [-45, 'Bear left'],
  [45, 'Bear right'],
  [90, 'Turn right'],
  [-150, 'Sharp left'],
  [-180, 'Double back'],
])('a turn of %d° reads "%s"', (turnDeg, expectedText) => {
  expect(describeTurn(turnDeg)).toBe(expectedText);
});

test('a turn is measured from the direction of arrival, after the last bend', () => {
  const caveMap = buildTripCave({ passages: { 'A-B': { bendPoints: [{ x: 300, y: 400 }] } } });

  expect(getCurrentTurnDeg(buildSessionAt(1, caveMap))).toBe(90);
});

test('no turn is given after a step that has no bearing', () => {
  const caveMap = buildTripCave({ nodes: { B: { x: 100, y: 100 } } });

  expect(getCurrentTurnDeg(buildSessionAt(1, caveMap))).toBeNull();
});

test('no turn is given after a pitch', () => {
  const caveMap = buildTripCave({ passages: { 'A-B': { type: 'pitch' } } });

  expect(getCurrentTurnDeg(buildSessionAt(1, caveMap))).toBeNull();
});

test('no turn is given at the start of a detour', () => {
  expect(getCurrentTurnDeg(reportBlockage(buildSessionAt(1), buildTripCave()))).toBeNull();
});

test('a timed step lasts at least as long as its warning', () => {
  const [step] = buildSessionAt(0).itinerary.steps;

  expect(computeStepDurationMs({ ...step, cost: 0.5 }, 10)).toBe(10_000);
});

test.each([
  [65_000, '1:05'],
  [1, '0:01'],
  [-300, '0:00'],
])('a countdown of %d ms reads %s', (remainingMs, expectedText) => {
  expect(formatCountdown(remainingMs)).toBe(expectedText);
});

test('a suspension does not displace the flood warning of an escape', () => {
  const caveMap = buildTripCave({ passages: { 'E-F': { floodRisk: 'high' } } });
  const session = { ...buildSessionAt(1, caveMap), goal: { type: 'exit' as const } };
  const conditions = {
    wasSuspended: true,
    isShakeUnavailable: false,
    isCaveUnreadable: false,
    isSnapshotOutdated: false,
    hasDrierWayOut: false,
    saveFailureMessage: null,
  };

  expect(getSessionNotice(session, conditions)).toMatchObject({
    message: 'Every way out crosses high flood risk',
    detail: 'Hands-free stopped while away',
  });
});

describe('the trip that an escape belongs to', () => {
  const nextDay = new Date(Date.now() + 24 * 3_600_000);

  test('excludes a session in another cave', () => {
    expect(getTrip(buildSessionAt(1), 'other', { isNavigating: true, now: new Date() })).toBeNull();
  });

  test('excludes a session that ended a day ago', () => {
    expect(getTrip(buildSessionAt(5), CAVE_ID, { isNavigating: false, now: nextDay })).toBeNull();
  });

  test('includes a session of any age while Navigate is open', () => {
    expect(
      getTrip(buildSessionAt(5), CAVE_ID, { isNavigating: true, now: nextDay }),
    ).not.toBeNull();
  });
});
