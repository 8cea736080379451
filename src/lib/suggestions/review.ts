import { getPassagePoints } from '../cave/geometry';
import { indexById } from '../cave/indexById';
import { getEndNodeIds, groupByEndNode } from '../cave/links';
import type { CaveMap, Point } from '../cave/types';
import type { Crossing, Piece, Review } from './types';

export const EMPTY_REVIEW: Review = { nodes: [], pieces: [], crossings: [] };

export function getKeptPieces(review: Review): Piece[] {
  return review.pieces.filter(piece => !piece.isDropped);
}

/** Returns a function that gives a piece's polyline, end nodes included. */
export function createPolylineGetter(review: Review): (piece: Piece) => Point[] {
  const nodesById = indexById(review.nodes);
  return piece => getPassagePoints(piece, nodesById);
}

export function setDropped(
  review: Review,
  pieceIds: readonly string[],
  isDropped: boolean,
): Review {
  const changedIds = new Set(pieceIds);
  const pieces = review.pieces.map(piece =>
    changedIds.has(piece.id) ? { ...piece, isDropped } : piece,
  );
  return { ...review, pieces };
}

/** Returns `pieceIds`, and every piece that they reach through pieces with the same `isDropped`. */
export function findConnectedPieceIds(review: Review, pieceIds: readonly string[]): string[] {
  const piecesByNodeId = groupByEndNode(review.pieces);
  const startIds = new Set(pieceIds);
  const reached = new Set(review.pieces.filter(({ id }) => startIds.has(id)));
  // Iterating over a Set also visits the elements that are added meanwhile.
  for (const piece of reached) {
    getEndNodeIds(piece)
      .flatMap(nodeId => piecesByNodeId.get(nodeId) ?? [])
      .filter(neighbour => neighbour.isDropped === piece.isDropped)
      .forEach(neighbour => reached.add(neighbour));
  }
  return Array.from(reached, piece => piece.id);
}

/** Returns the ids of the nodes that are stored or lie on a stored passage. */
function getMappedNodeIds(caveMap: CaveMap, review: Review): Set<string> {
  const hostedNodes = review.nodes.filter(node => node.isOnPassage);
  return new Set([...caveMap.nodes, ...hostedNodes].map(node => node.id));
}

/** Returns the crossings at which two passages would exist if `pieces` were accepted. */
export function findCrossings(
  caveMap: CaveMap,
  review: Review,
  pieces: readonly Piece[] = getKeptPieces(review),
): Crossing[] {
  const usedNodeIds = new Set([
    ...getMappedNodeIds(caveMap, review),
    ...pieces.flatMap(getEndNodeIds),
  ]);
  return review.crossings.filter(({ nodeIds }) => nodeIds.every(id => usedNodeIds.has(id)));
}

export function isUnanswered({ answer }: Crossing): boolean {
  return answer === null || answer === 'later';
}

/**
 * Removes each node that is a key of `newIds`, and points its references at the key's value. A piece
 * or a crossing whose two nodes become one is removed.
 */
export function replaceNodeIds(review: Review, newIds: ReadonlyMap<string, string>): Review {
  const getNewId = (nodeId: string): string => newIds.get(nodeId) ?? nodeId;
  return {
    nodes: review.nodes.filter(node => !newIds.has(node.id)),
    pieces: review.pieces
      .map(piece => ({
        ...piece,
        fromNodeId: getNewId(piece.fromNodeId),
        toNodeId: getNewId(piece.toNodeId),
      }))
      .filter(piece => piece.fromNodeId !== piece.toNodeId),
    crossings: review.crossings
      .map(({ nodeIds: [first, second], ...crossing }): Crossing => ({
        ...crossing,
        nodeIds: [getNewId(first), getNewId(second)],
      }))
      .filter(({ nodeIds: [first, second] }) => first !== second),
  };
}
