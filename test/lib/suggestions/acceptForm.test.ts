import { INITIAL_ACCEPT_FORM, parseAcceptForm } from '../../../src/lib/suggestions/acceptForm';
import { T_JUNCTION } from './networks';
import { startReview } from './reviewDriver';

const [SOLID_PIECE, SECOND_PIECE] = startReview(T_JUNCTION).review.pieces;
const GAP_PIECE = { ...SECOND_PIECE, spansGap: true };

describe('a piece that crosses blank paper', () => {
  test('is left out by default', () => {
    expect(parseAcceptForm(INITIAL_ACCEPT_FORM, [SOLID_PIECE, GAP_PIECE], 'm')).toMatchObject({
      pieceIds: [SOLID_PIECE.id],
    });
  });

  test('is accepted when the user includes it', () => {
    const form = { ...INITIAL_ACCEPT_FORM, includesGaps: true };
    expect(parseAcceptForm(form, [SOLID_PIECE, GAP_PIECE], 'm')).toMatchObject({
      pieceIds: [SOLID_PIECE.id, GAP_PIECE.id],
    });
  });
});
