import type { CaveMap } from '../cave/types';
import { CapacityError, computeTolerancePx } from '../editing';
import type { MapTap } from '../map/types';
import type { SuggestedNetwork } from '../tracing';
import { formatCount } from '../units';
import type { Acceptance } from './acceptForm';
import { acceptPieces, answerCrossing } from './acceptPieces';
import { addSuggestion } from './addSuggestion';
import { findConnectedPieceIds, findCrossings, getKeptPieces, setDropped } from './review';
import {
  getAcceptablePieces,
  getUnansweredCrossings,
  hasPendingWork,
  type Reviewer,
  type ReviewNotice,
  type ReviewState,
} from './state';
import type { CrossingAnswer } from './types';

export type ReviewAction =
  | { type: 'tap'; tap: MapTap }
  | { type: 'requestSeed' }
  | { type: 'completeTrace'; network: SuggestedNetwork }
  | { type: 'failTrace'; reason: 'noPassage' | 'unreadableImage' }
  | { type: 'selectConnected' }
  | { type: 'clearSelection' }
  | { type: 'setDropped'; isDropped: boolean }
  | { type: 'askCrossings' }
  | { type: 'answerCrossing'; answer: CrossingAnswer }
  | { type: 'postponeCrossings' }
  | { type: 'requestAccept' }
  | { type: 'accept'; acceptance: Acceptance }
  | { type: 'cancel' };

/** On a whole sheet, a passage is narrower than a finger can aim. */
const SEED_RADIUS_DP = 16;

const TRACE_FAILURES = {
  noPassage: {
    tone: 'warning',
    message: 'Couldn’t find a passage here',
    detail: 'Zoom in and tap between the walls of a wide, clear passage.',
  },
  unreadableImage: {
    tone: 'warning',
    message: 'Couldn’t read the survey image',
    detail: 'Tap the map to try again, or go back and draw the passages by hand.',
  },
} satisfies Record<string, ReviewNotice>;

const NOTHING_NEW: ReviewNotice = {
  tone: 'info',
  message: 'Nothing new here',
  detail: 'This part is already on the map or in the suggestion.',
};

function updateState({ caveMap, state }: Reviewer, changes: Partial<ReviewState>): Reviewer {
  return { caveMap, state: { ...state, ...changes } };
}

function askCrossings(reviewer: Reviewer, crossingIds: string[], isAccepting: boolean): Reviewer {
  if (crossingIds.length > 0) {
    return updateState(reviewer, { step: { kind: 'asking', crossingIds, index: 0, isAccepting } });
  }
  return updateState(reviewer, { step: { kind: isAccepting ? 'accepting' : 'reviewing' } });
}

function handleTap(reviewer: Reviewer, tap: MapTap): Reviewer {
  const { step, review, selectedIds } = reviewer.state;
  if (step.kind === 'seeding' && tap.isOnImage) {
    const seed = { point: tap.point, radiusPx: SEED_RADIUS_DP * tap.pixelsPerDp };
    return updateState(reviewer, { step: { kind: 'tracing', seed } });
  }
  if (step.kind !== 'reviewing') {
    return reviewer;
  }
  const crossing = review.crossings.find(({ id }) => tap.markerIds.includes(id));
  if (crossing) {
    return askCrossings(reviewer, [crossing.id], false);
  }
  const pieceId = tap.lineIds.find(lineId => review.pieces.some(({ id }) => id === lineId));
  if (pieceId === undefined) {
    return reviewer;
  }
  const otherIds = selectedIds.filter(id => id !== pieceId);
  return updateState(reviewer, {
    selectedIds: selectedIds.includes(pieceId) ? otherIds : [...otherIds, pieceId],
  });
}

function completeTrace(reviewer: Reviewer, network: SuggestedNetwork): Reviewer {
  const { caveMap, state } = reviewer;
  const tolerancePx = computeTolerancePx(caveMap.cave, network.halfWidthPx);
  const review = addSuggestion(caveMap, state.review, network, tolerancePx);
  const hasNewPieces = getKeptPieces(review).length > getKeptPieces(state.review).length;
  return updateState(reviewer, {
    review,
    selectedIds: [],
    step: { kind: review === state.review ? 'seeding' : 'reviewing' },
    notice: hasNewPieces ? null : NOTHING_NEW,
  });
}

/** Ends the review if the edit from `previousMap` left nothing to accept or to answer. */
function finishIfComplete(reviewer: Reviewer, previousMap: CaveMap): Reviewer {
  const isComplete = reviewer.caveMap !== previousMap && !hasPendingWork(reviewer);
  return isComplete ? updateState(reviewer, { step: { kind: 'finished' } }) : reviewer;
}

function recordAnswer(reviewer: Reviewer, answer: CrossingAnswer): Reviewer {
  const { caveMap, state } = reviewer;
  const { step } = state;
  if (step.kind !== 'asking') {
    return reviewer;
  }
  const crossingId = step.crossingIds[step.index];
  const result = answerCrossing({ caveMap, review: state.review }, crossingId, answer);
  const answered = { caveMap: result.caveMap, state: { ...state, review: result.review } };
  return step.index + 1 < step.crossingIds.length
    ? updateState(answered, { step: { ...step, index: step.index + 1 } })
    : finishIfComplete(askCrossings(answered, [], step.isAccepting), caveMap);
}

function postponeCrossings(reviewer: Reviewer): Reviewer {
  const { step, review } = reviewer.state;
  if (step.kind !== 'asking') {
    return reviewer;
  }
  const crossings = review.crossings.map(crossing =>
    step.crossingIds.includes(crossing.id)
      ? { ...crossing, answer: crossing.answer ?? 'later' }
      : crossing,
  );
  const postponed = updateState(reviewer, { review: { ...review, crossings } });
  return askCrossings(postponed, [], step.isAccepting);
}

function applyAcceptance(
  { caveMap, state }: Reviewer,
  { pieceIds, details }: Acceptance,
): Reviewer {
  const result = acceptPieces({ caveMap, review: state.review }, pieceIds, details);
  const accepted: ReviewState = {
    review: result.review,
    selectedIds: [],
    step: { kind: 'reviewing' },
    notice: { tone: 'info', message: `Added ${formatCount(pieceIds.length, 'piece')} to the map.` },
  };
  return finishIfComplete({ caveMap: result.caveMap, state: accepted }, caveMap);
}

/** Leaves the current step for the review, or for the prompt if there is nothing to review. */
function cancelStep(reviewer: Reviewer): Reviewer {
  const canReview = reviewer.state.review.pieces.length > 0 || hasPendingWork(reviewer);
  return updateState(reviewer, { step: { kind: canReview ? 'reviewing' : 'seeding' } });
}

function applyAction(reviewer: Reviewer, action: ReviewAction): Reviewer {
  const { caveMap, state } = reviewer;
  const { review, selectedIds } = state;
  switch (action.type) {
    case 'tap':
      return handleTap(reviewer, action.tap);
    case 'requestSeed':
      return updateState(reviewer, { step: { kind: 'seeding' } });
    case 'completeTrace':
      return completeTrace(reviewer, action.network);
    case 'failTrace':
      return updateState(reviewer, {
        step: { kind: 'seeding' },
        notice: TRACE_FAILURES[action.reason],
      });
    case 'selectConnected':
      return updateState(reviewer, { selectedIds: findConnectedPieceIds(review, selectedIds) });
    case 'clearSelection':
      return updateState(reviewer, { selectedIds: [] });
    case 'setDropped':
      return updateState(reviewer, {
        review: setDropped(review, selectedIds, action.isDropped),
        selectedIds: [],
      });
    case 'askCrossings': {
      const crossings = getUnansweredCrossings(reviewer);
      return askCrossings(
        reviewer,
        crossings.map(({ id }) => id),
        false,
      );
    }
    case 'answerCrossing':
      return recordAnswer(reviewer, action.answer);
    case 'postponeCrossings':
      return postponeCrossings(reviewer);
    case 'requestAccept': {
      const crossings = findCrossings(caveMap, review, getAcceptablePieces(state));
      const unaskedIds = crossings.filter(({ answer }) => answer === null).map(({ id }) => id);
      return askCrossings(reviewer, unaskedIds, true);
    }
    case 'accept':
      return applyAcceptance(reviewer, action.acceptance);
    case 'cancel':
      return cancelStep(reviewer);
  }
}

/** Only `applyAcceptance` and `answerCrossing` can return a different `caveMap`. */
export function reduceReview(reviewer: Reviewer, action: ReviewAction): Reviewer {
  try {
    return applyAction(updateState(reviewer, { notice: null }), action);
  } catch (error) {
    if (!(error instanceof CapacityError)) {
      throw error;
    }
    return updateState(cancelStep(reviewer), {
      notice: { tone: 'warning', message: 'Too much for one cave', detail: error.message },
    });
  }
}
