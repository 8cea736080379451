import { sumLengthsM } from '../../../src/lib/cave/geometry';
import { MAX_NODE_COUNT } from '../../../src/lib/cave/limits';
import { addNodes, CapacityError } from '../../../src/lib/editing';
import { getKeptPieces } from '../../../src/lib/suggestions';
import { answerCrossing } from '../../../src/lib/suggestions/acceptPieces';
import { EMPTY_REVIEW } from '../../../src/lib/suggestions/review';
import { buildCaveMap, buildPoints, buildRoute } from '../../support/caveBuilders';
import { listDegrees } from '../../support/listDegrees';
import { buildDrawnCave } from '../editing/drawnCave';
import { CROSSING, NORTH_ARM, SOUTH_ARM, T_JUNCTION, WEST_ARM } from './networks';
import {
  acceptAllPieces,
  buildNetwork,
  dropPiecesAt,
  isConnected,
  startReview,
  addNetwork,
  type Position,
} from './reviewDriver';

/** The networks' west-east passage, traced a few pixels off its middle. */
const ENDS: Record<string, Position> = { a: [103, 504], b: [896, 497] };
const TRACED = buildDrawnCave(ENDS, [['a', 'b']]);

describe('over a traced passage', () => {
  test('only the untraced branch is suggested', () => {
    expect(startReview(T_JUNCTION, TRACED).review.pieces).toHaveLength(1);
  });

  test('the accepted branch starts at a junction on that passage', () => {
    expect(listDegrees(acceptAllPieces(startReview(T_JUNCTION, TRACED)).caveMap)).toEqual([
      1, 1, 1, 3,
    ]);
  });

  test('both parts of the split passage keep its hazards and its note', () => {
    const details = { type: 'water', isImpassable: true, note: 'Divers only' } as const;
    const traced = buildDrawnCave(ENDS, [['a', 'b', details]]);
    const { passages } = acceptAllPieces(startReview(T_JUNCTION, traced)).caveMap;
    expect(passages).toMatchObject([details, details, { type: 'walk', note: '' }]);
  });

  test('a saved route passes through the new junction', () => {
    const traced = buildDrawnCave(ENDS, [['a', 'b']], [buildRoute(['a', 'b'])]);
    const [route] = acceptAllPieces(startReview(T_JUNCTION, traced)).caveMap.routes;
    expect(route.nodeIds).toEqual(['a', expect.any(String), 'b']);
  });

  test('a passage that crosses it stays unjoined', () => {
    const { caveMap } = acceptAllPieces(startReview(CROSSING, TRACED));
    expect(caveMap.passages).toContain(TRACED.passages[0]);
    expect(isConnected(caveMap, NORTH_ARM, SOUTH_ARM)).toBe(true);
    expect(isConnected(caveMap, NORTH_ARM, WEST_ARM)).toBe(false);
  });

  test('a passage that crosses it at a station stays unjoined', () => {
    const traced = buildDrawnCave({ ...ENDS, middle: [500, 500] }, [
      ['a', 'middle'],
      ['middle', 'b'],
    ]);
    const { caveMap } = acceptAllPieces(startReview(CROSSING, traced));
    expect(isConnected(caveMap, NORTH_ARM, WEST_ARM)).toBe(false);
  });

  test('a passage that crosses it is joined by the answer "meet"', () => {
    const state = startReview(CROSSING, TRACED);
    const { caveMap } = acceptAllPieces(
      answerCrossing(state, state.review.crossings[0].id, 'meet'),
    );
    expect(listDegrees(caveMap)).toEqual([1, 1, 1, 1, 4]);
  });

  test('the suggestion continues from where the tracing stops', () => {
    const traced = buildDrawnCave({ a: [103, 504], b: [300, 497] }, [['a', 'b']]);
    const { caveMap } = acceptAllPieces(startReview(T_JUNCTION, traced));
    expect(listDegrees(caveMap)).toEqual([1, 1, 1, 2, 3]);
    expect(sumLengthsM(caveMap.passages)).toBeCloseTo(60, 0);
  });
});

test('a piece that doubles a passage traced as a straight line starts dropped', () => {
  const curve = buildNetwork({ west: [100, 500], east: [900, 500] }, [
    ['west', 'east', buildPoints([500, 200])],
  ]);
  expect(startReview(curve, TRACED).review.pieces).toMatchObject([{ isDropped: true }]);
});

test('a second line within the width of a traced passage starts dropped', () => {
  const braid = buildNetwork({ west: [100, 500], east: [900, 500] }, [
    ['west', 'east'],
    ['east', 'west', buildPoints([870, 520], [130, 520])],
  ]);
  expect(startReview(braid, TRACED).review.pieces).toMatchObject([{ isDropped: true }]);
});

test('a real loop beside a traced passage is suggested', () => {
  const oxbow = buildNetwork({ west: [100, 500], east: [900, 500] }, [
    ['west', 'east'],
    ['east', 'west', buildPoints([500, 200])],
  ]);
  expect(startReview(oxbow, TRACED).review.pieces).toMatchObject([{ isDropped: false }]);
});

test.each<[string, Position]>([
  ['at the end of', [104, 503]],
  ['just beyond the end of', [88, 500]],
  ['part way along', [250, 505]],
])('a lone station %s a suggested passage is linked to it', (_description, position) => {
  const { caveMap } = acceptAllPieces(
    startReview(T_JUNCTION, buildDrawnCave({ entrance: position })),
  );
  expect(caveMap.nodes[0]).toMatchObject({ id: 'entrance', x: position[0], y: position[1] });
  expect(listDegrees(caveMap)).not.toContain(0);
});

describe('suggesting the same network again', () => {
  test('adds nothing to a review', () => {
    const state = startReview(CROSSING);
    expect(addNetwork(state, CROSSING).review).toBe(state.review);
  });

  test('does not bring back a dropped piece', () => {
    const state = addNetwork(dropPiecesAt(startReview(T_JUNCTION), SOUTH_ARM), T_JUNCTION);
    expect(getKeptPieces(state.review)).toHaveLength(2);
  });

  test('adds nothing to a map whose crossing was left unjoined', () => {
    const { caveMap } = acceptAllPieces(startReview(CROSSING));
    expect(startReview(CROSSING, caveMap).review).toBe(EMPTY_REVIEW);
  });
});

test('a second suggestion branches from a piece of the first', () => {
  const main = buildNetwork({ west: [100, 500], east: [900, 500] }, [['west', 'east']]);
  const { caveMap } = acceptAllPieces(addNetwork(startReview(main), T_JUNCTION));
  expect(listDegrees(caveMap)).toEqual([1, 1, 1, 3]);
});

test('a suggestion that exceeds the station limit is refused', () => {
  const drafts = Array.from({ length: MAX_NODE_COUNT }, (_, index) => ({
    id: `node-${index}`,
    x: 0,
    y: 0,
  }));
  expect(() => startReview(T_JUNCTION, addNodes(buildCaveMap(), drafts))).toThrow(CapacityError);
});
