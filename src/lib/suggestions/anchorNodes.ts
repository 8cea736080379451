import {
  getPassagePoints,
  getPointAlongPolyline,
  measureDistancePx,
  measurePolylinePx,
  projectOntoPolyline,
} from '../cave/geometry';
import { indexById } from '../cave/indexById';
import { groupByEndNode } from '../cave/links';
import type { CaveMap, CaveNode, Passage, Point } from '../cave/types';
import { createId } from '../createId';
import { getEndNodes, splitPassage } from '../editing';
import { RegionEditor } from './RegionEditor';
import { createPolylineGetter } from './review';
import type { Review } from './types';

/** How far along an arm its direction is tested, as a multiple of `tolerancePx`. */
const PROBE_DISTANCE_FACTOR = 5;
/** An arm runs along a passage if it advances along it by this fraction of its own advance. */
const MIN_PARALLEL_FRACTION = 0.9;

/** Returns the distance between `arm` and the passage `points`, or Infinity if the arm leaves it. */
function measureDeviationPx(arm: Point[], points: Point[], tolerancePx: number): number {
  const start = projectOntoPolyline(points, arm[0]);
  if (start.distancePx > tolerancePx) {
    return Infinity;
  }
  const probePx = Math.min(PROBE_DISTANCE_FACTOR * tolerancePx, measurePolylinePx(points) / 2);
  const probePoint = getPointAlongPolyline(arm, probePx);
  const probe = projectOntoPolyline(points, probePoint);
  const isParallel =
    measureDistancePx(start.point, probe.point) >=
    MIN_PARALLEL_FRACTION * measureDistancePx(arm[0], probePoint);
  return isParallel && probe.distancePx <= tolerancePx
    ? start.distancePx + probe.distancePx
    : Infinity;
}

/** Returns the passage that one of `arms`, polylines from one node, runs along most closely. */
function findHostPassage(caveMap: CaveMap, arms: Point[][], tolerancePx: number): Passage | null {
  const nodesById = indexById(caveMap.nodes);
  let host: Passage | null = null;
  let minDeviationPx = Infinity;
  for (const passage of caveMap.passages) {
    const points = getPassagePoints(passage, nodesById);
    const deviationPx = Math.min(...arms.map(arm => measureDeviationPx(arm, points, tolerancePx)));
    if (deviationPx < minDeviationPx) {
      host = passage;
      minDeviationPx = deviationPx;
    }
  }
  return host;
}

function findNearestNode(
  nodes: readonly CaveNode[],
  point: Point,
  maxDistancePx: number,
): CaveNode | undefined {
  return nodes
    .filter(node => measureDistancePx(node, point) <= maxDistancePx)
    .sort((first, second) => measureDistancePx(first, point) - measureDistancePx(second, point))
    .at(0);
}

export interface AnchoredMap {
  /** The given map, with its passages split where an anchor needs a node. */
  caveMap: CaveMap;
  /** Maps the id of a suggested node to the id of the node of `caveMap` that replaces it. */
  anchorIds: Map<string, string>;
}

/**
 * Finds the suggested nodes that `caveMap` already covers: those with an arm along one of its
 * passages and, except at a crossing, those on one of its nodes.
 */
export function anchorNodes(
  caveMap: CaveMap,
  suggestion: Review,
  tolerancePx: number,
): AnchoredMap {
  const getPolyline = createPolylineGetter(suggestion);
  const piecesByNodeId = groupByEndNode(suggestion.pieces);
  const levelNodeIds = new Set(suggestion.crossings.flatMap(crossing => crossing.nodeIds));
  const anchorIds = new Map<string, string>();
  const editor = new RegionEditor(caveMap);

  for (const node of suggestion.nodes) {
    const arms = (piecesByNodeId.get(node.id) ?? []).map(piece =>
      piece.fromNodeId === node.id ? getPolyline(piece) : getPolyline(piece).reverse(),
    );
    const region = editor.getRegion([node], tolerancePx);
    const host = findHostPassage(region, arms, tolerancePx);
    const looseCandidates = levelNodeIds.has(node.id) ? [] : caveMap.nodes;
    const candidates = host ? getEndNodes(region, host) : looseCandidates;
    const anchor = findNearestNode(candidates, node, tolerancePx);
    if (anchor) {
      anchorIds.set(node.id, anchor.id);
    } else if (host) {
      const ids = { newNodeId: createId(), newPassageId: createId() };
      editor.applySplits(region, splitPassage(region, { passageId: host.id, point: node, ...ids }));
      anchorIds.set(node.id, ids.newNodeId);
    }
  }
  return { caveMap: editor.getDraftMap(), anchorIds };
}
