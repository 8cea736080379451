import { sumLengthsM } from '../../../src/lib/cave/geometry';
import type { CrossingAnswer } from '../../../src/lib/suggestions';
import { answerCrossing, type ReviewedMap } from '../../../src/lib/suggestions/acceptPieces';
import { findConnectedPieceIds, findCrossings } from '../../../src/lib/suggestions/review';
import { buildPoints } from '../../support/caveBuilders';
import { listDegrees } from '../../support/listDegrees';
import { CROSSING, EAST_ARM, NORTH_ARM, SOUTH_ARM, T_JUNCTION, WEST_ARM } from './networks';
import {
  acceptAllPieces,
  acceptPiecesAt,
  buildNetwork,
  dropPiecesAt,
  isConnected,
  startReview,
} from './reviewDriver';

function answerFirstCrossing(state: ReviewedMap, answer: CrossingAnswer): ReviewedMap {
  return answerCrossing(state, state.review.crossings[0].id, answer);
}

describe('accepting', () => {
  test('stores the pieces with their junction', () => {
    expect(listDegrees(acceptAllPieces(startReview(T_JUNCTION)).caveMap)).toEqual([1, 1, 1, 3]);
  });

  test('leaves no station for a dropped piece, and no two-way junction', () => {
    const { caveMap } = acceptAllPieces(dropPiecesAt(startReview(T_JUNCTION), SOUTH_ARM));
    expect(listDegrees(caveMap)).toEqual([1, 1]);
    expect(sumLengthsM(caveMap.passages)).toBeCloseTo(40);
  });

  test('keeps a two-way junction where the type changes', () => {
    const first = acceptPiecesAt(startReview(T_JUNCTION), [WEST_ARM], { type: 'crawl' });
    const { caveMap } = acceptPiecesAt(first, [EAST_ARM]);
    expect(caveMap.passages.map(passage => passage.type)).toEqual(['crawl', 'walk']);
  });

  test('branches a later piece from the passage that was accepted earlier', () => {
    const first = acceptPiecesAt(startReview(T_JUNCTION), [WEST_ARM, EAST_ARM]);
    expect(listDegrees(acceptAllPieces(first).caveMap)).toEqual([1, 1, 1, 3]);
  });
});

describe('a crossing', () => {
  test('is two unjoined passages while it is unanswered', () => {
    expect(listDegrees(acceptAllPieces(startReview(CROSSING)).caveMap)).toEqual([1, 1, 1, 1]);
  });

  test.each(['separate', 'later'] as const)('stays unjoined after the answer "%s"', answer => {
    const { caveMap } = acceptAllPieces(answerFirstCrossing(startReview(CROSSING), answer));
    expect(isConnected(caveMap, WEST_ARM, NORTH_ARM)).toBe(false);
  });

  test('becomes one junction if the passages meet', () => {
    const { caveMap } = acceptAllPieces(answerFirstCrossing(startReview(CROSSING), 'meet'));
    expect(listDegrees(caveMap)).toEqual([1, 1, 1, 1, 4]);
  });

  test('stores nothing when it is answered before its passages are accepted', () => {
    const state = startReview(CROSSING);
    expect(answerFirstCrossing(state, 'meet').caveMap).toBe(state.caveMap);
  });

  test('can be joined after its passages are accepted', () => {
    const { caveMap } = answerFirstCrossing(acceptAllPieces(startReview(CROSSING)), 'meet');
    expect(listDegrees(caveMap)).toEqual([1, 1, 1, 1, 4]);
  });

  test('continues a later arm into its own passage, not the one that it crosses', () => {
    const first = acceptPiecesAt(startReview(CROSSING), [WEST_ARM, EAST_ARM, NORTH_ARM]);
    const { caveMap } = acceptAllPieces(first);
    expect(isConnected(caveMap, SOUTH_ARM, NORTH_ARM)).toBe(true);
    expect(isConnected(caveMap, SOUTH_ARM, WEST_ARM)).toBe(false);
  });

  test('is not asked once one of its passages is dropped', () => {
    const { caveMap, review } = dropPiecesAt(startReview(CROSSING), NORTH_ARM, SOUTH_ARM);
    expect(findCrossings(caveMap, review)).toEqual([]);
  });

  test('of a passage with itself can be joined after it is accepted', () => {
    const spiral = buildNetwork(
      { west: [100, 500], centre: [500, 500], apex: [900, 100], south: [500, 900] },
      [
        ['west', 'centre'],
        ['centre', 'apex', buildPoints([900, 500])],
        ['apex', 'centre', buildPoints([500, 100])],
        ['centre', 'south'],
      ],
      {
        centre: [
          ['west-centre', 'centre-apex'],
          ['apex-centre', 'centre-south'],
        ],
      },
    );
    const { caveMap } = answerFirstCrossing(acceptAllPieces(startReview(spiral)), 'meet');
    expect(listDegrees(caveMap)).toEqual([1, 1, 2, 4]);
  });
});

test('selecting connected pieces stops at a dropped piece', () => {
  const { review } = dropPiecesAt(startReview(T_JUNCTION), SOUTH_ARM);
  const [west, east] = review.pieces;
  expect(findConnectedPieceIds(review, [west.id])).toEqual([west.id, east.id]);
});
