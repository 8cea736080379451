import { groupByEndNode } from '../cave/links';
import type { MapLine, MapMarker } from '../map/types';
import { createPolylineGetter, findCrossings, getKeptPieces, isUnanswered } from './review';
import { getAskedCrossing, type Reviewer } from './state';
import type { Crossing, Review } from './types';

/** A piece's line has the piece's id. */
export function buildReviewLines(review: Review, selectedIds: readonly string[]): MapLine[] {
  const getPolyline = createPolylineGetter(review);
  const selected = new Set(selectedIds);
  return review.pieces.flatMap((piece): MapLine[] => {
    const points = getPolyline(piece);
    const line: MapLine = { id: piece.id, kind: piece.isDropped ? 'dropped' : 'suggested', points };
    if (selected.has(piece.id)) {
      return [line, { ...line, kind: 'selected' }];
    }
    return piece.spansGap && !piece.isDropped ? [line, { ...line, kind: 'warning' }] : [line];
  });
}

function buildCrossingMarker(crossing: Crossing): MapMarker {
  const { id, x, y, answer } = crossing;
  return isUnanswered(crossing)
    ? { id, x, y, kind: 'question', text: '?' }
    : { id, x, y, kind: 'pin', text: answer === 'meet' ? '+' : '×' };
}

/** A crossing's marker has the crossing's id. */
export function buildReviewMarkers({ caveMap, state }: Reviewer): MapMarker[] {
  const { review, step } = state;
  const asked = getAskedCrossing(state);
  if (asked) {
    return [{ id: asked.id, x: asked.x, y: asked.y, kind: 'crosshair' }];
  }
  const piecesByNodeId = groupByEndNode(getKeptPieces(review));
  const dots = review.nodes
    .filter(({ id }) => (piecesByNodeId.get(id)?.length ?? 0) > 2)
    .map(({ id, x, y }): MapMarker => ({ id, x, y, kind: 'dot' }));
  const seeds: MapMarker[] =
    step.kind === 'tracing' ? [{ id: 'seed', kind: 'crosshair', ...step.seed.point }] : [];
  return [...dots, ...findCrossings(caveMap, review).map(buildCrossingMarker), ...seeds];
}
