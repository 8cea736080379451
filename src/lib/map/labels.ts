import { measureDistancePx } from '../cave/geometry';
import { getNodeName } from '../cave/names';
import type { Point } from '../cave/types';
import { clamp } from '../clamp';
import { computeBounds, containsBounds, createBoundsAround, intersectsBounds } from './bounds';
import { NODE_SYMBOL_KINDS, type NodeSymbolKind, type PlacedNode } from './nodeScene';
import type { Bounds } from './types';

const MAX_LABEL_COUNT = 24;
/** Bounds the work on a map that has thousands of labelled nodes. */
const MAX_CANDIDATE_COUNT = 60;
export const LABEL_FONT_SIZE_DP = 13;
export const LABEL_PADDING_DP = 4;
export const LABEL_LINE_HEIGHT_EM = 1.3;
const LABEL_GAP_DP = 2;
/** Wider than a label's gap to its own symbol, so that it is clear which node it names. */
const NEIGHBOUR_GAP_DP = 7;
const SYMBOL_RADII_DP: Record<NodeSymbolKind, number> = {
  junction: 7,
  landmark: 10,
  refuge: 12,
  exit: 13,
};
const PIN_RADIUS_DP = 16;
/** Symbols this close look like one, and share the positions around it. */
const STACKED_DISTANCE_DP = 5;

export interface PlacedLabel {
  nodeId: string;
  text: string;
  /** In dp. */
  box: Bounds;
}

export interface LabelLayout {
  fontSizeDp: number;
  /** Labels stay inside this area, in dp. */
  area: Bounds;
  /** Areas that labels avoid, in dp. */
  obstacles: readonly Bounds[];
  /** Estimates how much of the passages a box would hide. */
  estimateCoverage: (box: Bounds) => number;
  /** The positions of pins in dp. A node beneath a pin is always named, and first. */
  pinPositions: readonly Point[];
}

/** Approximates the advance widths in Atkinson Hyperlegible Bold and its fallback fonts. */
function estimateCharacterWidthEm(character: string): number {
  if (/[ iIjlftr1.,:;'’!()]/.test(character)) {
    return 0.42;
  }
  if (/[a-ln-vx-z]/.test(character)) {
    return 0.59;
  }
  if (/[mwMW@%]/.test(character)) {
    return 0.92;
  }
  return character < '\u0530' ? 0.72 : 1.25;
}

function estimateWidthDp(text: string, fontSizeDp: number): number {
  const widthEm = Array.from(text).reduce((sum, item) => sum + estimateCharacterWidthEm(item), 0);
  return widthEm * fontSizeDp + 2 * LABEL_PADDING_DP;
}

/** Returns the boxes around a symbol, in order of preference. */
function listCandidateBoxes(
  { x, y }: Point,
  symbolRadiusDp: number,
  text: string,
  { fontSizeDp, area }: LabelLayout,
): Bounds[] {
  const halfWidthDp = estimateWidthDp(text, fontSizeDp) / 2;
  const halfHeightDp = (fontSizeDp * LABEL_LINE_HEIGHT_EM) / 2;
  const clearanceDp = symbolRadiusDp + LABEL_GAP_DP;
  // A label above or below slides sideways to stay on screen, while it still spans its symbol.
  const shiftDp = clamp(x, area.minX + halfWidthDp, area.maxX - halfWidthDp) - x;
  const centerX = Math.abs(shiftDp) < halfWidthDp ? x + shiftDp : x;
  return [
    { x: centerX, y: y - clearanceDp - halfHeightDp },
    { x: centerX, y: y + clearanceDp + halfHeightDp },
    { x: x + clearanceDp + halfWidthDp, y },
    { x: x - clearanceDp - halfWidthDp, y },
    { x: x + halfWidthDp, y: y - clearanceDp - halfHeightDp },
    { x: x - halfWidthDp, y: y - clearanceDp - halfHeightDp },
    { x: x + halfWidthDp, y: y + clearanceDp + halfHeightDp },
    { x: x - halfWidthDp, y: y + clearanceDp + halfHeightDp },
  ].map(center => createBoundsAround(center, halfWidthDp, halfHeightDp));
}

/**
 * Names the nodes in order of importance. Each label takes the free position that hides least, and
 * is dropped if it has none.
 */
export function placeLabels(nodes: readonly PlacedNode[], layout: LabelLayout): PlacedLabel[] {
  const symbols = nodes.map(({ node, kind, position }) => {
    const isPinned = layout.pinPositions.some(({ x, y }) => x === position.x && y === position.y);
    return {
      node,
      position,
      hasLabel: isPinned || kind === 'exit' || node.label !== '',
      radiusDp: isPinned ? PIN_RADIUS_DP : SYMBOL_RADII_DP[kind],
      priority: isPinned ? NODE_SYMBOL_KINDS.length : NODE_SYMBOL_KINDS.indexOf(kind),
    };
  });
  const candidates = symbols
    .filter(symbol => symbol.hasLabel)
    .sort((first, second) => second.priority - first.priority)
    .slice(0, MAX_CANDIDATE_COUNT);
  const occupiedBoxes = [
    ...layout.obstacles,
    ...layout.pinPositions.map(position => createBoundsAround(position, PIN_RADIUS_DP)),
  ];
  const symbolBoxes = symbols.map(({ position, radiusDp }) => ({
    position,
    box: createBoundsAround(position, radiusDp + NEIGHBOUR_GAP_DP),
  }));
  const labels: PlacedLabel[] = [];
  for (const { node, position, radiusDp } of candidates) {
    const text = getNodeName(node);
    const boxes = listCandidateBoxes(position, radiusDp, text, layout);
    const searchBounds = computeBounds(
      boxes.flatMap(({ minX, minY, maxX, maxY }) => [
        { x: minX, y: minY },
        { x: maxX, y: maxY },
      ]),
    );
    const neighbourBoxes = symbolBoxes
      .filter(
        symbol =>
          intersectsBounds(symbol.box, searchBounds) &&
          measureDistancePx(symbol.position, position) > STACKED_DISTANCE_DP,
      )
      .map(symbol => symbol.box);
    const nearbyBoxes = [
      ...occupiedBoxes.filter(box => intersectsBounds(box, searchBounds)),
      ...neighbourBoxes,
    ];
    const freeBoxes = boxes.filter(
      box =>
        containsBounds(layout.area, box) &&
        !nearbyBoxes.some(occupied => intersectsBounds(occupied, box)),
    );
    if (freeBoxes.length > 0) {
      const coverages = freeBoxes.map(layout.estimateCoverage);
      const box = freeBoxes[coverages.indexOf(Math.min(...coverages))];
      occupiedBoxes.push(box);
      labels.push({ nodeId: node.id, text, box });
    }
    if (labels.length === MAX_LABEL_COUNT) {
      break;
    }
  }
  return labels;
}
