import { getPassagePoints, measurePolylinePx } from '../cave/geometry';
import { indexById } from '../cave/indexById';
import { getEndNodeIds, groupByEndNode } from '../cave/links';
import type { CaveMap, Passage } from '../cave/types';
import { createId } from '../createId';
import { addPassage, mergeOverlaps, splitPassage } from '../editing';
import { convertToDraft, getSourcePieceId } from './draftMap';
import { findNearestPassage } from './findNearestPassage';
import { RegionEditor } from './RegionEditor';
import type { Piece } from './types';

// The lengths below are multiples of `tolerancePx`.
/** A shorter remainder beside the known passages is the difference between two tracings of one. */
const MIN_REMAINDER_LENGTH_FACTOR = 3;
/** How far from a new passage a station without passages may be and still be linked to it. */
const MAX_STATION_DISTANCE_FACTOR = 2;

/** Two draft maps with the same nodes. */
export interface Subtraction {
  /** The passages that were known, split where a new passage branches from them. */
  known: CaveMap;
  /** The parts of the pieces that run along no known passage. */
  added: CaveMap;
}

function removeOverlaps(draftMap: CaveMap, pieces: Piece[], tolerancePx: number): Subtraction {
  const nodesById = indexById(draftMap.nodes);
  const editor = new RegionEditor(draftMap);
  const passages = pieces.flatMap(piece => {
    const points = getPassagePoints(piece, nodesById);
    const region = editor.getRegion(points, tolerancePx, getEndNodeIds(piece));
    const merged = mergeOverlaps(addPassage(region, convertToDraft(piece)), piece.id, tolerancePx);
    const isRemainder = (passage: Passage): boolean => getSourcePieceId(passage) === piece.id;
    const knownPassages = merged.passages.filter(passage => !isRemainder(passage));
    editor.applySplits(region, { ...merged, passages: knownPassages });
    return merged.passages.filter(isRemainder);
  });
  const known = editor.getDraftMap();
  return { known, added: { ...known, passages } };
}

/** Routes the new passages through the nearby stations that have no passage, such as an entrance. */
function linkIsolatedStations(
  { known, added }: Subtraction,
  knownNodeIds: ReadonlySet<string>,
  tolerancePx: number,
): CaveMap {
  const passagesByNodeId = groupByEndNode([...known.passages, ...added.passages]);
  const stations = known.nodes.filter(
    ({ id }) => knownNodeIds.has(id) && !passagesByNodeId.has(id),
  );
  return stations.reduce((draftMap, station) => {
    const passage = findNearestPassage(
      draftMap,
      station,
      MAX_STATION_DISTANCE_FACTOR * tolerancePx,
    );
    if (!passage) {
      return draftMap;
    }
    const ids = { passageId: passage.id, newNodeId: station.id, newPassageId: createId() };
    // The station exists already, so only the passages of the result are kept.
    return { ...draftMap, passages: splitPassage(draftMap, { ...ids, point: station }).passages };
  }, added);
}

function removeStubs(
  { known, added }: Subtraction,
  knownNodeIds: ReadonlySet<string>,
  tolerancePx: number,
): CaveMap {
  const nodesById = indexById(added.nodes);
  const knownByNodeId = groupByEndNode(known.passages);
  const addedByNodeId = groupByEndNode(added.passages);
  const isKnown = (nodeId: string): boolean =>
    knownNodeIds.has(nodeId) || knownByNodeId.has(nodeId);
  const isDeadEnd = (nodeId: string): boolean =>
    !isKnown(nodeId) && addedByNodeId.get(nodeId)?.length === 1;

  function isStub(passage: Passage): boolean {
    const endIds = getEndNodeIds(passage);
    const lengthPx = measurePolylinePx(getPassagePoints(passage, nodesById));
    return (
      lengthPx < MIN_REMAINDER_LENGTH_FACTOR * tolerancePx &&
      (endIds.every(id => knownByNodeId.has(id)) ||
        (endIds.some(isKnown) && endIds.some(isDeadEnd)))
    );
  }

  return { ...added, passages: added.passages.filter(passage => !isStub(passage)) };
}

/**
 * Returns what `pieces` add to `draftMap`, which must hold their end nodes. `knownNodeIds` are the
 * nodes that the draft map had before those were added.
 * @throws CapacityError
 */
export function subtractKnownPassages(
  draftMap: CaveMap,
  pieces: Piece[],
  knownNodeIds: ReadonlySet<string>,
  tolerancePx: number,
): Subtraction {
  const { known, added } = removeOverlaps(draftMap, pieces, tolerancePx);
  const linked = linkIsolatedStations({ known, added }, knownNodeIds, tolerancePx);
  return { known, added: removeStubs({ known, added: linked }, knownNodeIds, tolerancePx) };
}
