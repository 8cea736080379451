import { computePassageEscapes, findNearestRefuge, planEscape } from '../../../src/lib/routing';
import { buildPassage } from '../../support/caveBuilders';
import { buildGraph } from './buildGraph';

describe('planEscape', () => {
  test('prefers a far, dry exit to a near one behind high flood risk', () => {
    const graph = buildGraph([
      buildPassage('a', 'exitNear', { lengthM: 1, floodRisk: 'high' }),
      buildPassage('a', 'exitFar', { lengthM: 900, type: 'squeeze' }),
    ]);
    expect(planEscape(graph, 'a')).toMatchObject({
      path: { nodeIds: ['a', 'exitFar'] },
      crossesHighFloodRisk: false,
    });
  });

  test('crosses high flood risk, and says so, when there is no other way', () => {
    const graph = buildGraph([buildPassage('a', 'exit', { floodRisk: 'high' })]);
    expect(planEscape(graph, 'a')).toMatchObject({ status: 'found', crossesHighFloodRisk: true });
  });

  test('has no steps when the start is an exit', () => {
    expect(planEscape(buildGraph([buildPassage('a', 'exit')]), 'exit')).toMatchObject({
      path: { nodeIds: ['exit'], passageIds: [] },
    });
  });

  test('reports a cave without exits', () => {
    expect(planEscape(buildGraph([buildPassage('a', 'b')]), 'a')).toEqual({ status: 'noExit' });
  });

  test('reports that no exit is reachable once the only way is blocked', () => {
    const graph = buildGraph([buildPassage('a', 'exit')]);
    expect(planEscape(graph, 'a', ['a-exit'])).toEqual({ status: 'unreachable' });
  });
});

test('findNearestRefuge finds nothing in a cave without refuges', () => {
  expect(findNearestRefuge(buildGraph([buildPassage('a', 'exit')]), 'a')).toBeNull();
});

describe('computePassageEscapes', () => {
  test('measures a dead end from its far end', () => {
    const graph = buildGraph([buildPassage('exit', 'a'), buildPassage('a', 'b')]);
    expect(computePassageEscapes(graph)[1]).toEqual({ status: 'safe', cost: 20 });
  });

  test('measures a passage between two exits from its middle', () => {
    const graph = buildGraph([buildPassage('exit1', 'exit2')]);
    expect(computePassageEscapes(graph)).toEqual([{ status: 'safe', cost: 5 }]);
  });

  test('measures a one-way passage by the end that it leads to', () => {
    const graph = buildGraph([
      buildPassage('exit', 'a', { oneWay: true }),
      buildPassage('a', 'exit', { lengthM: 100 }),
    ]);
    expect(computePassageEscapes(graph)[0]).toEqual({ status: 'safe', cost: 110 });
  });

  test('tells a passage that floods from those that it cuts off', () => {
    const graph = buildGraph([
      buildPassage('exit', 'a', { floodRisk: 'high' }),
      buildPassage('a', 'b'),
    ]);
    expect(computePassageEscapes(graph)).toEqual([
      { status: 'floods' },
      { status: 'cutOffByFlood' },
    ]);
  });

  test('finds no way out beyond an impassable passage', () => {
    const graph = buildGraph([
      buildPassage('exit', 'a', { isImpassable: true }),
      buildPassage('a', 'b'),
    ]);
    expect(computePassageEscapes(graph)).toEqual([
      { status: 'impassable' },
      { status: 'noWayOut' },
    ]);
  });
});
