import type { Passage } from '../../../src/lib/cave/types';
import {
  buildItinerary,
  planRoute,
  reviewRoute,
  summarizeHazards,
  type RouteRequest,
  type RouteReview,
} from '../../../src/lib/routing';
import { buildCaveMap, buildNode, buildPassage } from '../../support/caveBuilders';
import { buildGraph, buildRequest } from './buildGraph';

function reviewPlannedRoute(passages: Passage[], request: RouteRequest): RouteReview | null {
  const graph = buildGraph(passages);
  const path = planRoute(graph, request);
  return path && reviewRoute(graph, path, request);
}

describe('reviewRoute', () => {
  const oneWayDescent = [buildPassage('exit', 'a'), buildPassage('a', 'b', { oneWay: true })];

  test('the way back goes around a one-way passage', () => {
    const passages = [...oneWayDescent, buildPassage('b', 'exit', { lengthM: 70 })];
    expect(reviewPlannedRoute(passages, buildRequest('exit', 'b'))).toEqual({
      returnTrip: { status: 'found', cost: 70 },
      noExitIndex: null,
      floodCutOffIndex: null,
    });
  });

  test('a way back that the options avoid is told apart from none', () => {
    const passages = [...oneWayDescent, buildPassage('b', 'exit', { type: 'squeeze' })];
    const request = buildRequest('exit', 'b', { avoidSqueeze: true });
    expect(reviewPlannedRoute(passages, request)?.returnTrip).toEqual({
      status: 'avoided',
    });
  });

  test('a through trip has no way back, but has a way out', () => {
    const passages = [...oneWayDescent, buildPassage('b', 'exitLower')];
    expect(reviewPlannedRoute(passages, buildRequest('exit', 'exitLower'))).toMatchObject({
      returnTrip: { status: 'none', noReturnIndex: 2 },
      noExitIndex: null,
    });
  });

  test('a one-way passage into a dead end leaves no way out', () => {
    expect(reviewPlannedRoute(oneWayDescent, buildRequest('exit', 'b'))?.noExitIndex).toBe(2);
  });

  test('high flood risk cuts off the waypoints beyond it', () => {
    const passages = [buildPassage('exit', 'a'), buildPassage('a', 'b', { floodRisk: 'high' })];
    expect(reviewPlannedRoute(passages, buildRequest('exit', 'b'))?.floodCutOffIndex).toBe(2);
  });
});

describe('summarizeHazards', () => {
  const caveMap = buildCaveMap({
    nodes: ['a', 'b', 'c'].map(id => buildNode(id)),
    passages: [
      buildPassage('a', 'b', { type: 'pitch', lengthM: 18 }),
      buildPassage('b', 'c', { type: 'pitch', lengthM: 7, floodRisk: 'high' }),
    ],
  });

  test('lists each hazard with the lengths of its passages', () => {
    const path = { nodeIds: ['a', 'b', 'c'], passageIds: ['a-b', 'b-c'] };
    expect(summarizeHazards(buildItinerary(caveMap, path).steps)).toEqual([
      { type: 'highFloodRisk', lengthsM: [7] },
      { type: 'pitch', lengthsM: [18, 7] },
    ]);
  });

  test('counts a pitch that is descended and climbed once', () => {
    const path = { nodeIds: ['a', 'b', 'a'], passageIds: ['a-b', 'a-b'] };
    expect(summarizeHazards(buildItinerary(caveMap, path).steps)).toEqual([
      { type: 'pitch', lengthsM: [18] },
    ]);
  });
});
