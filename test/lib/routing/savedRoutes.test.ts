import type { Passage } from '../../../src/lib/cave/types';
import { checkRoute, findBrokenRoutes } from '../../../src/lib/routing';
import { buildCaveMap, buildNode, buildPassage, buildRoute } from '../../support/caveBuilders';
import { buildGraph } from './buildGraph';

const route = buildRoute(['a', 'b'], { avoidHighFlood: true, avoidSqueeze: true });

test.each<[string, Partial<Passage>]>([
  ['missingPassage', { id: 'replacement' }],
  ['missingPassage', { toNodeId: 'c' }],
  ['impassable', { isImpassable: true }],
  ['againstOneWay', { fromNodeId: 'b', toNodeId: 'a', oneWay: true }],
  ['highFloodRisk', { floodRisk: 'high' }],
  ['squeeze', { type: 'squeeze' }],
])('a route is broken with reason %s when its passage gets %j', (reason, changes) => {
  const graph = buildGraph([buildPassage('a', 'b', changes)], ['a', 'b']);
  expect(checkRoute(graph, route)).toEqual({ status: 'broken', reason });
});

test('a route is broken when one of its nodes is gone', () => {
  expect(checkRoute(buildGraph([], ['a']), route)).toEqual({
    status: 'broken',
    reason: 'missingNode',
  });
});

test('a route that does not avoid high flood risk survives it, with the current totals', () => {
  const graph = buildGraph([buildPassage('a', 'b', { floodRisk: 'high', lengthM: 40 })]);
  expect(checkRoute(graph, buildRoute(['a', 'b']))).toMatchObject({
    status: 'valid',
    path: { totalLengthM: 40, totalCost: 120 },
  });
});

test('findBrokenRoutes leaves out the valid routes', () => {
  const brokenRoute = buildRoute(['a', 'gone'], { id: 'broken' });
  const caveMap = buildCaveMap({
    nodes: [buildNode('a'), buildNode('b')],
    passages: [buildPassage('a', 'b')],
    routes: [route, brokenRoute],
  });
  expect(findBrokenRoutes(caveMap)).toEqual([brokenRoute]);
});
