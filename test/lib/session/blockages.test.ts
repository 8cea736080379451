import { hasSkippedViaNodes, reportBlockage, undoBlockage } from '../../../src/lib/session';
import {
  applyEvents,
  buildSessionAt,
  buildTripCave,
  joinNodeIds,
  TAP_NEXT,
} from '../../support/sessionBuilders';

test('a detour keeps the waypoints already passed', () => {
  expect(joinNodeIds(reportBlockage(buildSessionAt(2), buildTripCave()))).toBe('ABCBXDEF');
});

test('a detour keeps the route’s options', () => {
  const caveMap = buildTripCave({
    passages: { 'B-X': { type: 'squeeze' } },
    route: { avoidSqueeze: true },
  });

  expect(joinNodeIds(reportBlockage(buildSessionAt(1, caveMap), caveMap))).toBe('ABCDEF');
});

test('a detour still visits the via nodes ahead', () => {
  const caveMap = buildTripCave({ route: { viaNodeIds: ['C'] } });

  expect(joinNodeIds(reportBlockage(buildSessionAt(1, caveMap), caveMap))).toBe('ABXDCDEF');
});

test('a detour does not return to a via node already visited', () => {
  const caveMap = buildTripCave({ route: { viaNodeIds: ['A'] } });

  expect(joinNodeIds(reportBlockage(buildSessionAt(1, caveMap), caveMap))).toBe('ABXDEF');
});

test('a detour leaves out an unreachable via node, and reports it', () => {
  const caveMap = buildTripCave({
    passages: { 'C-D': { oneWay: true } },
    route: { viaNodeIds: ['C'] },
  });
  const session = reportBlockage(buildSessionAt(1, caveMap), caveMap);

  expect(joinNodeIds(session)).toBe('ABXDEF');
  expect(hasSkippedViaNodes(session)).toBe(true);
});

test('undo restores the saved route even if the map now has a cheaper one', () => {
  const caveMap = buildTripCave({ passages: { 'B-X': { lengthM: 1 }, 'X-D': { lengthM: 1 } } });
  const rerouted = reportBlockage(buildSessionAt(1, caveMap), caveMap);

  expect(joinNodeIds(undoBlockage(rerouted, caveMap))).toBe('ABCDEF');
});

test('undo inside the detour keeps the caver’s position', () => {
  const caveMap = buildTripCave();
  const inDetour = applyEvents(reportBlockage(buildSessionAt(1), caveMap), TAP_NEXT);
  const session = undoBlockage(inDetour, caveMap);

  expect(joinNodeIds(session)).toBe('ABXDEF');
  expect(session).toMatchObject({ currentIndex: 2, blockedPassageIds: [] });
});
