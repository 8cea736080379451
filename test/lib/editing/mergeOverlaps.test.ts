import fc from 'fast-check';

import { convertToRadians } from '../../../src/lib/angles';
import { sumLengthsM } from '../../../src/lib/cave/geometry';
import type { CaveMap } from '../../../src/lib/cave/types';
import { getEndNodes, mergeOverlaps } from '../../../src/lib/editing';
import { findBrokenRoutes } from '../../../src/lib/routing';
import { buildPoints, buildRoute } from '../../support/caveBuilders';
import { buildDrawnCave } from './drawnCave';

const TOLERANCE_PX = 8;

/** Returns each passage as its end positions, rounded to 20 px and sorted. */
function listLinks(caveMap: CaveMap): string[] {
  const roundToGrid = (value: number): number => Math.round(value / 20) * 20;
  return caveMap.passages
    .map(passage =>
      getEndNodes(caveMap, passage)
        .map(({ x, y }) => `${roundToGrid(x)},${roundToGrid(y)}`)
        .sort()
        .join(' '),
    )
    .sort();
}

const SIDE_PASSAGE = buildDrawnCave(
  { A: [0, 100], B: [600, 100], C: [300, 400] },
  [
    ['A', 'B'],
    ['A', 'C', { type: 'crawl', bendPoints: buildPoints([150, 103], [300, 98]) }],
  ],
  [buildRoute(['A', 'B'])],
);

test('a line that starts along a passage branches where it leaves', () => {
  expect(listLinks(mergeOverlaps(SIDE_PASSAGE, 'A-C', TOLERANCE_PX))).toEqual([
    '0,100 300,100',
    '300,100 300,400',
    '300,100 600,100',
  ]);
});

test('only the branch gets the type of the new line', () => {
  const { passages } = mergeOverlaps(SIDE_PASSAGE, 'A-C', TOLERANCE_PX);
  expect(passages.map(passage => passage.type)).toEqual(['walk', 'walk', 'crawl']);
});

test('a route along the split passage stays whole', () => {
  expect(findBrokenRoutes(mergeOverlaps(SIDE_PASSAGE, 'A-C', TOLERANCE_PX))).toEqual([]);
});

test('merging twice creates the same ids', () => {
  expect(mergeOverlaps(SIDE_PASSAGE, 'A-C', TOLERANCE_PX)).toEqual(
    mergeOverlaps(SIDE_PASSAGE, 'A-C', TOLERANCE_PX),
  );
});

test('a line that ends along a passage joins where it meets it', () => {
  const caveMap = buildDrawnCave({ A: [0, 100], B: [600, 100], C: [300, 400] }, [
    ['A', 'B'],
    ['C', 'B', { bendPoints: buildPoints([300, 102]) }],
  ]);
  expect(listLinks(mergeOverlaps(caveMap, 'C-B', TOLERANCE_PX))).toEqual([
    '0,100 300,100',
    '300,100 300,400',
    '300,100 600,100',
  ]);
});

test('a line that shares only its middle gets a junction at each end of the shared part', () => {
  const caveMap = buildDrawnCave({ A: [0, 300], B: [600, 300], C: [200, 0], D: [400, 600] }, [
    ['A', 'B'],
    ['C', 'D', { bendPoints: buildPoints([200, 302], [400, 297]) }],
  ]);
  expect(listLinks(mergeOverlaps(caveMap, 'C-D', TOLERANCE_PX))).toEqual([
    '0,300 200,300',
    '200,0 200,300',
    '200,300 400,300',
    '400,300 400,600',
    '400,300 600,300',
  ]);
});

test('a line that leaves a passage and rejoins it adds only the loop', () => {
  const bendPoints = buildPoints([200, 100], [200, 300], [400, 300], [400, 100]);
  const caveMap = buildDrawnCave({ A: [0, 100], B: [600, 100] }, [
    ['A', 'B'],
    ['B', 'A', { bendPoints: bendPoints.reverse() }],
  ]);
  const { passages } = mergeOverlaps(caveMap, 'B-A', TOLERANCE_PX);
  expect(sumLengthsM(passages)).toBeCloseTo(30 + 30, 0);
});

test('a line wholly along several passages, one of them short, adds nothing', () => {
  const caveMap = buildDrawnCave({ A: [0, 0], B: [200, 0], C: [215, 0], D: [215, 200] }, [
    ['A', 'B'],
    ['C', 'B'],
    ['C', 'D'],
    ['A', 'D', { bendPoints: buildPoints([212, 3]) }],
  ]);
  const { passages } = mergeOverlaps(caveMap, 'A-D', TOLERANCE_PX);
  expect(passages.map(({ id }) => id)).toEqual(['A-B', 'C-B', 'C-D']);
});

test('a line along a sump does not add a passable copy of it', () => {
  const caveMap = buildDrawnCave({ A: [0, 0], B: [200, 0], C: [400, 0] }, [
    ['A', 'B', { type: 'water', isImpassable: true }],
    ['A', 'C'],
  ]);
  expect(mergeOverlaps(caveMap, 'A-C', TOLERANCE_PX).passages).toMatchObject([
    { id: 'A-B', isImpassable: true },
    { fromNodeId: 'B', toNodeId: 'C' },
  ]);
});

test('a line that continues from the end of a passage is unchanged', () => {
  const caveMap = buildDrawnCave({ A: [0, 0], B: [200, 0], C: [400, 0] }, [
    ['A', 'B'],
    ['B', 'C'],
  ]);
  expect(mergeOverlaps(caveMap, 'B-C', TOLERANCE_PX)).toBe(caveMap);
});

test('a parallel passage beyond the tolerance is not joined', () => {
  const caveMap = buildDrawnCave({ A: [0, 0], B: [600, 0], C: [0, 10], D: [600, 10] }, [
    ['A', 'B'],
    ['C', 'D'],
  ]);
  expect(mergeOverlaps(caveMap, 'C-D', TOLERANCE_PX)).toBe(caveMap);
});

test('a crossing never joins', () => {
  const armPx = fc.integer({ min: 1, max: 400 });
  const angleDeg = fc.integer({ min: 12, max: 168 });
  fc.assert(
    fc.property(angleDeg, armPx, armPx, (crossingDeg, firstArmPx, secondArmPx) => {
      const angleRad = convertToRadians(crossingDeg);
      const getPosition = (offsetPx: number): [number, number] => [
        500 + offsetPx * Math.cos(angleRad),
        500 + offsetPx * Math.sin(angleRad),
      ];
      const caveMap = buildDrawnCave(
        { A: getPosition(-firstArmPx), B: getPosition(secondArmPx), C: [0, 500], D: [999, 500] },
        [
          ['A', 'B'],
          ['C', 'D'],
        ],
      );
      expect(mergeOverlaps(caveMap, 'C-D', TOLERANCE_PX)).toBe(caveMap);
    }),
  );
});
