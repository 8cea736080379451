import { getConfirmedIndex } from '../../../src/lib/session';
import { applyEvents, buildSessionAt, TAP_NEXT } from '../../support/sessionBuilders';

test('reaching the final waypoint completes the session', () => {
  expect(applyEvents(buildSessionAt(4), TAP_NEXT).state).toBe('completed');
});

test('exit abandons an active or a paused session', () => {
  const paused = applyEvents(buildSessionAt(1), { type: 'pause' });

  expect(applyEvents(buildSessionAt(1), { type: 'exit' }).state).toBe('abandoned');
  expect(applyEvents(paused, { type: 'exit' }).state).toBe('abandoned');
});

test('exit leaves a completed session completed', () => {
  expect(applyEvents(buildSessionAt(5), { type: 'exit' }).state).toBe('completed');
});

test('a paused session does not advance', () => {
  expect(applyEvents(buildSessionAt(1), { type: 'pause' }, TAP_NEXT).currentIndex).toBe(1);
});

test('a jump does not resume a paused session', () => {
  const session = applyEvents(buildSessionAt(1), { type: 'pause' }, { type: 'jump', index: 3 });

  expect(session).toMatchObject({ currentIndex: 3, state: 'paused' });
});

test('going back from an arrival takes back the whole of a jump', () => {
  const session = applyEvents(buildSessionAt(1), { type: 'jump', index: 5 }, { type: 'goBack' });

  expect(session).toMatchObject({ currentIndex: 1, state: 'active' });
});

test('a hands-free source other than the current mode does not advance', () => {
  const session = applyEvents(
    buildSessionAt(1),
    { type: 'setHandsFreeMode', handsFreeMode: 'shake' },
    { type: 'advance', source: 'timed' },
  );

  expect(session.currentIndex).toBe(1);
});

test('a timed advance is logged as a hands-free estimate and confirms nothing', () => {
  const session = applyEvents(
    buildSessionAt(1),
    { type: 'setHandsFreeMode', handsFreeMode: 'timed' },
    { type: 'advance', source: 'timed' },
  );

  expect(session.log[1]).toMatchObject({ index: 2, method: 'handsFree', isEstimate: true });
  expect(getConfirmedIndex(session)).toBe(1);
});
