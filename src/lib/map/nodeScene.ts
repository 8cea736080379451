import type { CaveNode, Point } from '../cave/types';
import { containsPoint } from './bounds';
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
/** On a crowded map, one symbol of each kind is drawn per cell of this size. */
const CELL_SIZES_DP: Record<NodeSymbolKind, number> = {
  junction: 16,
  landmark: 40,
  refuge: 24,
  exit: 8,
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

/** Returns the nodes to draw: those on screen, thinned where symbols would bury the passages. */
export function placeNodes(
  nodes: readonly CaveNode[],
  visibleShapes: readonly PassageShape[],
  viewport: MapViewport,
): PlacedNode[] {
  const { transform } = viewport;
  const visibleBounds = getVisibleBounds(viewport, CULL_MARGIN_DP);
  let drawnNodes = nodes.filter(node => containsPoint(visibleBounds, node));
  if (drawnNodes.length > MAX_UNTHINNED_COUNT) {
    const crowdedNodeIds = findCrowdedNodeIds(visibleShapes, transform.scale);
    const claimers = Object.fromEntries(
      NODE_SYMBOL_KINDS.map(kind => [
        kind,
        createCellClaimer(CELL_SIZES_DP[kind] / transform.scale),
      ]),
    );
    drawnNodes = drawnNodes.filter(node => {
      const kind = getNodeSymbolKind(node);
      return !(kind === 'junction' && crowdedNodeIds.has(node.id)) && claimers[kind](node);
    });
  }
  return drawnNodes.map(node => ({
    node,
    kind: getNodeSymbolKind(node),
    position: projectPoint(node, transform),
  }));
}
