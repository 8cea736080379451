import type { Point } from '../cave/types';
import { createBoundsAround, getSizeBounds } from './bounds';
import { placeLabels, type PlacedLabel } from './labels';
import type { PlacedNode } from './nodeScene';
import { createCoverageEstimator } from './occupancyGrid';
import type { PassageSigns } from './passageScene';
import type { PassageShape } from './passageShapes';
import { insetBounds } from './transform';
import type { Bounds, MapLine, MapViewport } from './types';

const EDGE_MARGINS = { top: 4, right: 4, bottom: 4, left: 4 };
const SIGN_RADIUS_DP = 8;
/** With more passages on screen, every position hides some, so none is worth the search. */
const MAX_AVOIDED_PASSAGE_COUNT = 150;

/** What is already on screen. `shapes` and `lines` are in image pixels, the rest in dp. */
export interface LabelScene {
  viewport: MapViewport;
  nodes: readonly PlacedNode[];
  signs: PassageSigns;
  shapes: readonly PassageShape[];
  lines: readonly MapLine[];
  pinPositions: readonly Point[];
  controlBoxes: readonly Bounds[];
}

export function placeSceneLabels(scene: LabelScene, fontSizeDp: number): PlacedLabel[] {
  const { viewport, nodes, signs, shapes, lines, pinPositions, controlBoxes } = scene;
  const avoidedLines = shapes.length > MAX_AVOIDED_PASSAGE_COUNT ? [] : [...shapes, ...lines];
  const signBoxes = [...signs.arrows, ...signs.impassablePositions].map(position =>
    createBoundsAround(position, SIGN_RADIUS_DP),
  );
  return placeLabels(nodes, {
    fontSizeDp,
    area: insetBounds(getSizeBounds(viewport.size), EDGE_MARGINS),
    obstacles: [...controlBoxes, ...signBoxes],
    estimateCoverage: createCoverageEstimator(
      avoidedLines.map(line => line.points),
      viewport,
    ),
    pinPositions,
  });
}
