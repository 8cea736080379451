import type { CaveNode, Passage } from '../../../src/lib/cave/types';
import { buildCaveGraph, explainNoRoute, planRoute } from '../../../src/lib/routing';
import { buildNode, buildPassage } from '../../support/caveBuilders';
import { buildGraph, buildRequest } from './buildGraph';

describe('planRoute', () => {
  test('takes the cheaper of two passages between the same nodes', () => {
    const graph = buildGraph([
      buildPassage('a', 'b', { id: 'crawl', type: 'crawl', lengthM: 10 }),
      buildPassage('a', 'b', { id: 'walk', lengthM: 25 }),
    ]);
    expect(planRoute(graph, buildRequest('a', 'b'))?.passageIds).toEqual(['walk']);
  });

  test('goes into a dead end and back out for a via node', () => {
    const graph = buildGraph([buildPassage('a', 'b'), buildPassage('a', 'via')]);
    const path = planRoute(graph, buildRequest('a', 'b', { viaNodeIds: ['via'] }));
    expect(path?.nodeIds).toEqual(['a', 'via', 'a', 'b']);
  });

  test('gives a path without passages when the start is the end', () => {
    expect(planRoute(buildGraph([], ['a']), buildRequest('a', 'a'))).toEqual({
      nodeIds: ['a'],
      passageIds: [],
      totalLengthM: 0,
      totalCost: 0,
    });
  });

  test.each([
    buildRequest('missing', 'b'),
    buildRequest('a', 'missing'),
    buildRequest('a', 'b', { viaNodeIds: ['missing'] }),
  ])('finds nothing when a stop does not exist (%#)', request => {
    expect(planRoute(buildGraph([buildPassage('a', 'b')]), request)).toBeNull();
  });

  test('never passes through a node that is gone', () => {
    const passages = [buildPassage('a', 'gone'), buildPassage('gone', 'b')];
    const graph = buildCaveGraph([buildNode('a'), buildNode('b')], passages);
    expect(planRoute(graph, buildRequest('a', 'b'))).toBeNull();
  });

  test('needs only the fields that affect a route', () => {
    const nodes = [{ id: 'a' }, { id: 'b' }] as CaveNode[];
    const passage = { id: 'p', fromNodeId: 'a', toNodeId: 'b', lengthM: 4 };
    const graph = buildCaveGraph(nodes, [
      { ...passage, type: 'stoop', floodRisk: 'none' } as Passage,
    ]);
    expect(planRoute(graph, buildRequest('b', 'a'))?.totalCost).toBe(6);
  });

  test('follows a corridor of 10,000 nodes', () => {
    const passages = Array.from({ length: 9999 }, (_, i) => buildPassage(`${i}`, `${i + 1}`));
    expect(planRoute(buildGraph(passages), buildRequest('0', '9999'))?.totalLengthM).toBe(99_990);
  });
});

test.each([-1, NaN, Infinity])('buildCaveGraph refuses a lengthM of %d', lengthM => {
  expect(() => buildGraph([buildPassage('a', 'b', { lengthM })])).toThrow(
    `Passage a-b has no valid cost: lengthM ${lengthM}`,
  );
});

describe('explainNoRoute', () => {
  const flood = buildPassage('a', 'b', { id: 'flood', floodRisk: 'high' });
  const squeeze = buildPassage('a', 'b', { id: 'squeeze', type: 'squeeze' });

  test.each([
    ['avoidHighFlood', [flood]],
    ['avoidSqueeze', [squeeze]],
    ['eitherOption', [flood, squeeze]],
    ['bothOptions', [{ ...flood, type: 'squeeze' as const }]],
    ['oneWay', [buildPassage('b', 'a', { oneWay: true })]],
    ['impassable', [buildPassage('a', 'b', { isImpassable: true })]],
    ['unconnected', []],
  ])('reports %s', (expectedCause, passages) => {
    const request = buildRequest('a', 'b', { avoidHighFlood: true, avoidSqueeze: true });
    expect(explainNoRoute(buildGraph(passages, ['a', 'b']), request)).toBe(expectedCause);
  });
});
