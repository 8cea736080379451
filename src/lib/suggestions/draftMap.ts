import { indexById } from '../cave/indexById';
import { getEndNodeIds } from '../cave/links';
import type { CaveMap, Passage } from '../cave/types';
import { addNodes, addPassages, type PassageDraft } from '../editing';
import type { Piece, Review } from './types';

/*
 * A draft map holds stored passages and pieces together, so that the map edits apply to both. It is
 * never stored. Splits and merges copy a passage's `note`, so there it holds the id of the piece
 * that the passage derives from, and is empty for a stored passage.
 */

export function convertToDraft({ id, fromNodeId, toNodeId, bendPoints }: Piece): PassageDraft {
  return { id, fromNodeId, toNodeId, bendPoints, note: id };
}

export function getSourcePieceId(draftPassage: Passage): string | null {
  return draftPassage.note || null;
}

/** @throws CapacityError */
export function buildDraftMap(caveMap: CaveMap, review: Review): CaveMap {
  const storedNodes = indexById(caveMap.nodes);
  const pieceNodeIds = new Set(review.pieces.flatMap(getEndNodeIds));
  const passages = caveMap.passages.map(passage => ({ ...passage, note: '' }));
  const withNodes = addNodes(
    { ...caveMap, passages, routes: [] },
    review.nodes.filter(({ id }) => pieceNodeIds.has(id) && !storedNodes.has(id)),
  );
  return addPassages(withNodes, review.pieces.map(convertToDraft));
}

/** Returns the pieces among `draftPassages`. Each inherits the flags of its source piece. */
export function extractPieces(draftPassages: Passage[], sourcePieces: Piece[]): Piece[] {
  const sourcesById = indexById(sourcePieces);
  return draftPassages.flatMap(({ id, fromNodeId, toNodeId, bendPoints, note }) => {
    const source = sourcesById.get(note);
    return source ? [{ ...source, id, fromNodeId, toNodeId, bendPoints }] : [];
  });
}
