import type { CaveNode, Point } from '../cave/types';
import { containsPoint, createBoundsAround } from './bounds';
import { createCellClaimer } from './occupancyGrid';
import { measureExtentPx, type PassageShape } from './passageShapes';
import { CULL_MARGIN_DP } from './pathData';
import { getVisibleBounds, projectPoint } from './transform';
import type { MapViewport } from './types';

/** Ordered from the bottom layer to the top, which is also rising importance. */
export const NODE_SYMBOL_KINDS = ['junction', 'landmark', 'refuge', 'exit'] as const;
export type NodeSymbolKind = (typeof NODE_SYMBOL_KINDS)[number];

/** Up to this many nodes on screen, every one is drawn. */
const MAX_UNTHINNED_COUNT = 60;
/** On a crowded map, the least distance between two symbols of one kind. */
const SPACINGS_DP: Record<NodeSymbolKind, number> = {
  junction: 16,
  landmark: 30,
  refuge: 24,
  exit: 22,
};
/** On a crowded map, a junction is left out if it would hide a passage shorter than this. */
const MIN_PASSAGE_DP = 18;

export interface PlacedNode {
  node: CaveNode;
  kind: NodeSymbolKind;
  /** In dp. */
  position: Point;
}

export function getNodeSymbolKind(node: Pick<CaveNode, 'type' | 'isRefuge'>): NodeSymbolKind {
  return node.isRefuge && node.type !== 'exit' ? 'refuge' : node.type;
}

function findCrowdedNodeIds(shapes: readonly PassageShape[], scale: number): Set<string> {
  const nodeIds = new Set<string>();
  for (const shape of shapes) {
    if (measureExtentPx(shape) * scale < MIN_PASSAGE_DP) {
      nodeIds.add(shape.passage.fromNodeId).add(shape.passage.toNodeId);
    }
  }
  return nodeIds;
}

function findNodesAt(nodes: readonly CaveNode[], points: readonly Point[]): CaveNode[] {
  // A marker on every node of a large selection would make the map crowded again.
  if (points.length === 0 || points.length > MAX_UNTHINNED_COUNT) {
    return [];
  }
  const xValues = new Set(points.map(point => point.x));
  return nodes.filter(
    ({ x, y }) => xValues.has(x) && points.some(point => point.x === x && point.y === y),
  );
}

/** Keeps nodes in order, leaving out each that is within `spacingPx` of one already kept. */
function thinNodes(nodes: readonly CaveNode[], spacingPx: number): CaveNode[] {
  // The grid bounds the number of nodes that the pairwise comparison sees.
  const keptNodes: CaveNode[] = [];
  for (const node of nodes.filter(createCellClaimer(spacingPx))) {
    const spacingBounds = createBoundsAround(node, spacingPx);
    if (!keptNodes.some(kept => containsPoint(spacingBounds, kept))) {
      keptNodes.push(node);
    }
  }
  return keptNodes;
}

/**
 * Returns the nodes to draw: those on screen, thinned where symbols would hide the passages. A node
 * at one of `markedPoints` is always drawn.
 */
export function placeNodes(
  nodes: readonly CaveNode[],
  visibleShapes: readonly PassageShape[],
  viewport: MapViewport,
  markedPoints: readonly Point[] = [],
): PlacedNode[] {
  const { transform } = viewport;
  const visibleBounds = getVisibleBounds(viewport, CULL_MARGIN_DP);
  const visibleNodes = nodes.filter(node => containsPoint(visibleBounds, node));
  let drawnNodes = visibleNodes;
  if (visibleNodes.length > MAX_UNTHINNED_COUNT) {
    const crowdedNodeIds = findCrowdedNodeIds(visibleShapes, transform.scale);
    const uncrowdedNodes = visibleNodes.filter(
      node => getNodeSymbolKind(node) !== 'junction' || !crowdedNodeIds.has(node.id),
    );
    const thinnedNodes = NODE_SYMBOL_KINDS.flatMap(kind =>
      thinNodes(
        uncrowdedNodes.filter(node => getNodeSymbolKind(node) === kind),
        SPACINGS_DP[kind] / transform.scale,
      ),
    );
    const markedNodes = findNodesAt(visibleNodes, markedPoints);
    drawnNodes = Array.from(new Set([...thinnedNodes, ...markedNodes]));
  }
  return drawnNodes.map(node => ({
    node,
    kind: getNodeSymbolKind(node),
    position: projectPoint(node, transform),
  }));
}
