import { checkMap } from '../../../src/lib/routing';
import { buildPassage } from '../../support/caveBuilders';
import { buildGraph } from './buildGraph';

test('a sound map has no findings', () => {
  expect(checkMap(buildGraph([buildPassage('exit', 'a')]))).toEqual([]);
});

test('a map without exits has that one finding', () => {
  expect(checkMap(buildGraph([buildPassage('a', 'b')]))).toEqual([
    { type: 'noExit', nodeIds: ['a', 'b'], canReachExit: false },
  ]);
});

test('nodes below a one-way passage are one finding', () => {
  const graph = buildGraph([buildPassage('exit', 'a', { oneWay: true }), buildPassage('a', 'b')]);
  expect(checkMap(graph)).toEqual([{ type: 'noWayOut', nodeIds: ['a', 'b'], canReachExit: false }]);
});

test('the piece without an exit is the unconnected one, even if it is larger', () => {
  expect(checkMap(buildGraph([buildPassage('a', 'b')], ['exit']))).toEqual([
    { type: 'unconnected', nodeIds: ['a', 'b'], canReachExit: false },
  ]);
});

test('a smaller piece is unconnected even if it has its own exit', () => {
  expect(checkMap(buildGraph([buildPassage('exit1', 'a')], ['exit2']))).toEqual([
    { type: 'unconnected', nodeIds: ['exit2'], canReachExit: true },
  ]);
});
