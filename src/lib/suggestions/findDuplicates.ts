import {
  getPassagePoints,
  getPointAlongPolyline,
  measurePolylinePx,
  projectOntoPolyline,
} from '../cave/geometry';
import { indexById } from '../cave/indexById';
import { getEndNodeIds, groupByEndNode } from '../cave/links';
import type { Passage, Point } from '../cave/types';
import { getPolyline } from '../editing';
import { findNearestPassage } from './findNearestPassage';
import { RegionEditor } from './RegionEditor';
import type { Subtraction } from './subtractKnownPassages';

/** How far apart two lines can run within one wide passage, as a multiple of `tolerancePx`. */
const MAX_PARALLEL_DISTANCE_FACTOR = 3;
const SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];

function getPointAtFraction(points: Point[], fraction: number): Point {
  return getPointAlongPolyline(points, fraction * measurePolylinePx(points));
}

/** Returns the added passages that link the two ends of a known one that cuts across the drawing. */
function findBypassesOfStraightLines(
  { known, added }: Subtraction,
  suggestedLines: Point[][],
  tolerancePx: number,
): Passage[] {
  const knownByNodeId = groupByEndNode(known.passages);
  function isOffDrawing(passage: Passage): boolean {
    const midpoint = getPointAtFraction(getPolyline(known, passage), 0.5);
    return suggestedLines.every(
      line => projectOntoPolyline(line, midpoint).distancePx > tolerancePx,
    );
  }
  return added.passages.filter(({ fromNodeId, toNodeId }) =>
    knownByNodeId
      .get(fromNodeId)
      ?.some(passage => getEndNodeIds(passage).includes(toNodeId) && isOffDrawing(passage)),
  );
}

function isBesideKnownPassages(known: RegionEditor, points: Point[], radiusPx: number): boolean {
  const region = known.getRegion(points, radiusPx);
  return SAMPLE_FRACTIONS.every(
    fraction => findNearestPassage(region, getPointAtFraction(points, fraction), radiusPx) !== null,
  );
}

/** Returns the added passages that stay beside known ones and lead to no passage that does not. */
function findParallels({ known, added }: Subtraction, tolerancePx: number): Passage[] {
  const nodesById = indexById(added.nodes);
  const knownRegions = new RegionEditor(known);
  const knownByNodeId = groupByEndNode(known.passages);
  const addedByNodeId = groupByEndNode(added.passages);
  const radiusPx = MAX_PARALLEL_DISTANCE_FACTOR * tolerancePx;
  const required = new Set(
    added.passages.filter(
      passage =>
        !isBesideKnownPassages(knownRegions, getPassagePoints(passage, nodesById), radiusPx),
    ),
  );
  // Iterating over a Set also visits the elements that are added meanwhile.
  for (const passage of required) {
    getEndNodeIds(passage)
      .filter(nodeId => !knownByNodeId.has(nodeId))
      .flatMap(nodeId => addedByNodeId.get(nodeId) ?? [])
      .forEach(neighbour => required.add(neighbour));
  }
  return added.passages.filter(passage => !required.has(passage));
}

/**
 * Returns the ids of the added passages that probably stand for a known passage. Accepting one would
 * give routes a way round that passage's hazards.
 */
export function findDuplicateIds(
  subtraction: Subtraction,
  suggestedLines: Point[][],
  tolerancePx: number,
): string[] {
  return [
    ...findBypassesOfStraightLines(subtraction, suggestedLines, tolerancePx),
    ...findParallels(subtraction, tolerancePx),
  ].map(passage => passage.id);
}
