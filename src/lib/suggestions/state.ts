import type { CaveMap, Point } from '../cave/types';
import { EMPTY_REVIEW, findCrossings, getKeptPieces, isUnanswered } from './review';
import type { Crossing, Piece, Review } from './types';

/** The tap that a suggestion starts from. */
export interface Seed {
  point: Point;
  /** How far the tap may have missed its passage. */
  radiusPx: number;
}

export type ReviewStep =
  /** Waits for a tap inside the cave. */
  | { kind: 'seeding' }
  | { kind: 'tracing'; seed: Seed }
  | { kind: 'reviewing' }
  /** Asks about `crossingIds[index]`. If `isAccepting`, the last answer opens the accept sheet. */
  | { kind: 'asking'; crossingIds: string[]; index: number; isAccepting: boolean }
  | { kind: 'accepting' }
  | { kind: 'finished' };

export interface ReviewNotice {
  tone: 'info' | 'warning';
  message: string;
  detail?: string;
}

export interface ReviewState {
  review: Review;
  step: ReviewStep;
  /** Piece ids. */
  selectedIds: string[];
  /** The outcome of the last action. */
  notice: ReviewNotice | null;
}

export interface Reviewer {
  caveMap: CaveMap;
  state: ReviewState;
}

export const INITIAL_REVIEW_STATE: ReviewState = {
  review: EMPTY_REVIEW,
  step: { kind: 'seeding' },
  selectedIds: [],
  notice: null,
};

export function getSelectedPieces({ review, selectedIds }: ReviewState): Piece[] {
  const ids = new Set(selectedIds);
  return review.pieces.filter(piece => ids.has(piece.id));
}

/** Returns the selection, or every piece if nothing is selected, without the dropped pieces. */
export function getAcceptablePieces(state: ReviewState): Piece[] {
  const pieces = state.selectedIds.length > 0 ? getSelectedPieces(state) : state.review.pieces;
  return pieces.filter(piece => !piece.isDropped);
}

export function getUnansweredCrossings({ caveMap, state }: Reviewer): Crossing[] {
  return findCrossings(caveMap, state.review).filter(isUnanswered);
}

export function getAskedCrossing({ review, step }: ReviewState): Crossing | undefined {
  return step.kind === 'asking'
    ? review.crossings.find(({ id }) => id === step.crossingIds[step.index])
    : undefined;
}

export function hasPendingWork(reviewer: Reviewer): boolean {
  return (
    getKeptPieces(reviewer.state.review).length > 0 || getUnansweredCrossings(reviewer).length > 0
  );
}
