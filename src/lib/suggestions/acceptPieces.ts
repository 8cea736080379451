import { indexById } from '../cave/indexById';
import { getEndNodeIds, groupByEndNode } from '../cave/links';
import type { CaveMap } from '../cave/types';
import { createId } from '../createId';
import {
  addNodes,
  addPassages,
  convertNodeToBend,
  getRecord,
  splitPassage,
  type PassageDetails,
} from '../editing';
import { findNearestPassage } from './findNearestPassage';
import { joinNodes } from './joinNodes';
import { findCrossings, replaceNodeIds } from './review';
import type { CrossingAnswer, Review } from './types';

/** Joining a crossing shifts the ends of its passages, and so the nodes on them, by about a pixel. */
const MAX_HOST_DISTANCE_PX = 2;

/** The cave map and the review that remains to be accepted into it. */
export interface ReviewedMap {
  caveMap: CaveMap;
  review: Review;
}

function storeNodes({ caveMap, review }: ReviewedMap, nodeIds: readonly string[]): CaveMap {
  const storedNodes = indexById(caveMap.nodes);
  const requiredIds = new Set(nodeIds);
  const missingNodes = review.nodes.filter(({ id }) => requiredIds.has(id) && !storedNodes.has(id));
  const freeNodes = [];
  let splitMap = caveMap;
  for (const node of missingNodes) {
    const host = node.isOnPassage && findNearestPassage(splitMap, node, MAX_HOST_DISTANCE_PX);
    if (host) {
      const ids = { passageId: host.id, newNodeId: node.id, newPassageId: createId() };
      splitMap = splitPassage(splitMap, { ...ids, point: node });
    } else {
      freeNodes.push(node);
    }
  }
  return freeNodes.length > 0 ? addNodes(splitMap, freeNodes) : splitMap;
}

/** Joins each crossing whose answer is `meet` and whose two passages are both stored. */
function joinCrossings(state: ReviewedMap): ReviewedMap {
  let { caveMap, review } = state;
  for (;;) {
    const crossing = findCrossings(caveMap, review, []).find(({ answer }) => answer === 'meet');
    if (!crossing) {
      return { caveMap, review };
    }
    const [firstId, secondId] = crossing.nodeIds;
    const [keptId, removedId] = getRecord(review.nodes, secondId).isUserStation
      ? [secondId, firstId]
      : [firstId, secondId];
    caveMap = joinNodes(storeNodes({ caveMap, review }, crossing.nodeIds), removedId, keptId);
    review = replaceNodeIds(review, new Map([[removedId, keptId]]));
  }
}

/** Turns the review's two-way junctions into bends. A piece that is accepted later restores one. */
function removeTwoWayJunctions({ caveMap, review }: ReviewedMap): ReviewedMap {
  const passagesByNodeId = groupByEndNode(caveMap.passages);
  let simplifiedMap = caveMap;
  const nodes = review.nodes.map(node => {
    if (node.isUserStation || passagesByNodeId.get(node.id)?.length !== 2) {
      return node;
    }
    const previousMap = simplifiedMap;
    simplifiedMap = convertNodeToBend(previousMap, node.id);
    return simplifiedMap === previousMap ? node : { ...node, isOnPassage: true };
  });
  return { caveMap: simplifiedMap, review: { ...review, nodes } };
}

/**
 * Moves pieces from the review into the map, as passages with `details`.
 * @throws CapacityError
 */
export function acceptPieces(
  state: ReviewedMap,
  pieceIds: readonly string[],
  details: Partial<PassageDetails>,
): ReviewedMap {
  const acceptedIds = new Set(pieceIds);
  const accepted = state.review.pieces.filter(({ id }) => acceptedIds.has(id));
  const caveMap = addPassages(
    storeNodes(state, accepted.flatMap(getEndNodeIds)),
    accepted.map(({ id, fromNodeId, toNodeId, bendPoints }) => ({
      id,
      fromNodeId,
      toNodeId,
      bendPoints,
      ...details,
    })),
  );
  const pieces = state.review.pieces.filter(({ id }) => !acceptedIds.has(id));
  return removeTwoWayJunctions(joinCrossings({ caveMap, review: { ...state.review, pieces } }));
}

/**
 * Records the answer. It changes the map only if the passages meet and both are stored already.
 * @throws CapacityError
 */
export function answerCrossing(
  { caveMap, review }: ReviewedMap,
  crossingId: string,
  answer: CrossingAnswer,
): ReviewedMap {
  const crossings = review.crossings.map(crossing =>
    crossing.id === crossingId ? { ...crossing, answer } : crossing,
  );
  const joined = joinCrossings({ caveMap, review: { ...review, crossings } });
  return joined.caveMap === caveMap ? joined : removeTwoWayJunctions(joined);
}
