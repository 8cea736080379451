import { measureDistancePx } from '../cave/geometry';
import { indexById } from '../cave/indexById';
import { getEndNodeIds, groupByEndNode } from '../cave/links';
import type { CaveMap } from '../cave/types';
import { addNodes } from '../editing';
import type { SuggestedNetwork } from '../tracing';
import { anchorNodes } from './anchorNodes';
import { createReview } from './createReview';
import { buildDraftMap, extractPieces, getSourcePieceId } from './draftMap';
import { findDuplicateIds } from './findDuplicates';
import { createPolylineGetter, replaceNodeIds, setDropped } from './review';
import { subtractKnownPassages } from './subtractKnownPassages';
import type { Crossing, Review, ReviewNode } from './types';

/** Returns the nodes of the draft map `known` that have one of `nodeIds` and are new to `review`. */
function extractNodes(
  caveMap: CaveMap,
  review: Review,
  known: CaveMap,
  nodeIds: ReadonlySet<string>,
): ReviewNode[] {
  const storedNodes = indexById(caveMap.nodes);
  const reviewNodes = indexById(review.nodes);
  const storedByNodeId = groupByEndNode(
    known.passages.filter(passage => getSourcePieceId(passage) === null),
  );
  return known.nodes
    .filter(({ id }) => nodeIds.has(id) && !reviewNodes.has(id))
    .map(({ id, x, y }) => ({
      id,
      x,
      y,
      isUserStation: storedNodes.has(id),
      isOnPassage: !storedNodes.has(id) && storedByNodeId.has(id),
    }));
}

/**
 * Adds the parts of `network` that are neither stored nor under review. Returns `review` itself if
 * there are none. `tolerancePx` is the greatest distance between two lines that trace one passage.
 * @throws CapacityError
 */
export function addSuggestion(
  caveMap: CaveMap,
  review: Review,
  network: SuggestedNetwork,
  tolerancePx: number,
): Review {
  const suggestion = createReview(network);
  const draftMap = buildDraftMap(caveMap, review);
  const { caveMap: splitMap, anchorIds } = anchorNodes(draftMap, suggestion, tolerancePx);
  const anchored = replaceNodeIds(suggestion, anchorIds);
  const { known, added } = subtractKnownPassages(
    addNodes(splitMap, anchored.nodes),
    anchored.pieces,
    new Set(draftMap.nodes.map(node => node.id)),
    tolerancePx,
  );
  const addedPieces = extractPieces(added.passages, anchored.pieces);
  if (addedPieces.length === 0) {
    return review;
  }

  const addedByNodeId = groupByEndNode(addedPieces);
  const userStations = indexById(caveMap.nodes);
  const isNewQuestion = (crossing: Crossing): boolean =>
    crossing.nodeIds.some(id => addedByNodeId.has(id)) &&
    !crossing.nodeIds.every(id => userStations.has(id)) &&
    review.crossings.every(earlier => measureDistancePx(earlier, crossing) > tolerancePx);
  const crossings = [...review.crossings, ...anchored.crossings.filter(isNewQuestion)];
  const pieces = [...extractPieces(known.passages, review.pieces), ...addedPieces];
  const nodeIds = new Set([
    ...pieces.flatMap(getEndNodeIds),
    ...crossings.flatMap(crossing => crossing.nodeIds),
  ]);
  const nodes = [...review.nodes, ...extractNodes(caveMap, review, known, nodeIds)];

  const suggestedLines = suggestion.pieces.map(createPolylineGetter(suggestion));
  const duplicateIds = findDuplicateIds({ known, added }, suggestedLines, tolerancePx);
  return setDropped({ nodes, pieces, crossings }, duplicateIds, true);
}
