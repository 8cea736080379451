import { projectOntoPolyline } from '../../../src/lib/cave/geometry';
import type { CaveMap, Point } from '../../../src/lib/cave/types';
import { getPolyline, type PassageDetails } from '../../../src/lib/editing';
import { createPolylineGetter, getKeptPieces } from '../../../src/lib/suggestions';
import { acceptPieces, type ReviewedMap } from '../../../src/lib/suggestions/acceptPieces';
import { addSuggestion } from '../../../src/lib/suggestions/addSuggestion';
import { EMPTY_REVIEW, setDropped } from '../../../src/lib/suggestions/review';
import type { SuggestedCrossing, SuggestedNetwork } from '../../../src/lib/tracing';
import { buildCaveMap } from '../../support/caveBuilders';

export const TOLERANCE_PX = 8;

export type Position = [x: number, y: number];

/** A passage's id is `<from>-<to>`. `armPairs` is by the id of a crossing's node. */
export function buildNetwork(
  positions: Record<string, Position>,
  links: [fromNodeId: string, toNodeId: string, bendPoints?: Point[]][],
  armPairs: Record<string, SuggestedCrossing['armPairs']> = {},
): SuggestedNetwork {
  const nodes = Object.entries(positions).map(([id, [x, y]]) => ({ id, x, y }));
  return {
    nodes,
    passages: links.map(([fromNodeId, toNodeId, bendPoints = []]) => ({
      id: `${fromNodeId}-${toNodeId}`,
      fromNodeId,
      toNodeId,
      bendPoints,
      spansGap: false,
    })),
    crossings: nodes
      .filter(({ id }) => id in armPairs)
      .map(node => ({ ...node, armPairs: armPairs[node.id] })),
    halfWidthPx: TOLERANCE_PX,
  };
}

export function startReview(network: SuggestedNetwork, caveMap = buildCaveMap()): ReviewedMap {
  return addNetwork({ caveMap, review: EMPTY_REVIEW }, network);
}

export function addNetwork({ caveMap, review }: ReviewedMap, network: SuggestedNetwork) {
  return { caveMap, review: addSuggestion(caveMap, review, network, TOLERANCE_PX) };
}

function passesThrough(points: Point[], [x, y]: Position): boolean {
  return projectOntoPolyline(points, { x, y }).distancePx < TOLERANCE_PX;
}

function findPieceIds({ review }: ReviewedMap, positions: Position[]): string[] {
  const getPiecePolyline = createPolylineGetter(review);
  return review.pieces
    .filter(piece => positions.some(position => passesThrough(getPiecePolyline(piece), position)))
    .map(piece => piece.id);
}

export function dropPiecesAt(state: ReviewedMap, ...positions: Position[]): ReviewedMap {
  return { ...state, review: setDropped(state.review, findPieceIds(state, positions), true) };
}

export function acceptPiecesAt(
  state: ReviewedMap,
  positions: Position[],
  details: Partial<PassageDetails> = {},
): ReviewedMap {
  return acceptPieces(state, findPieceIds(state, positions), details);
}

export function acceptAllPieces(state: ReviewedMap): ReviewedMap {
  const pieceIds = getKeptPieces(state.review).map(piece => piece.id);
  return acceptPieces(state, pieceIds, {});
}

/** Whether passages lead from the passage at `start` to the passage at `end`. */
export function isConnected(caveMap: CaveMap, start: Position, end: Position): boolean {
  const findPassagesAt = (position: Position) =>
    caveMap.passages.filter(passage => passesThrough(getPolyline(caveMap, passage), position));
  const reached = new Set(findPassagesAt(start));
  for (const { fromNodeId, toNodeId } of reached) {
    const endIds = [fromNodeId, toNodeId];
    caveMap.passages
      .filter(other => endIds.includes(other.fromNodeId) || endIds.includes(other.toNodeId))
      .forEach(other => reached.add(other));
  }
  return findPassagesAt(end).some(passage => reached.has(passage));
}
