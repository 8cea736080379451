import { getPointAlongPolyline, measurePolylinePx } from '../cave/geometry';
import type { Passage, Point } from '../cave/types';
import { containsPoint, intersectsBounds } from './bounds';
import { createCellClaimer } from './occupancyGrid';
import { measureExtentPx, type PassageShape } from './passageShapes';
import { buildLineData, CULL_MARGIN_DP, type Arrow } from './pathData';
import { getVisibleBounds, projectPoint } from './transform';
import type { MapViewport } from './types';

/** Of the passages of one style that are smaller than this, one is drawn per cell of this size. */
const DETAIL_CELL_DP = 2;
/** Of the arrows or the impassable signs, one is drawn per cell of this size. */
const SIGN_CELL_DP = 16;
/** A shorter one-way passage has no room for its arrow. */
const MIN_ARROW_PASSAGE_DP = 12;
/** A long passage repeats its sign at about this interval, so that one is on screen. */
const SIGN_INTERVAL_DP = 160;

/** The visible passages that share a style. */
export interface PassageGroup {
  /** One member, from which to derive the style. */
  passage: Passage;
  data: string;
}

export function cullPassageShapes(
  shapes: readonly PassageShape[],
  viewport: MapViewport,
): PassageShape[] {
  const visibleBounds = getVisibleBounds(viewport, CULL_MARGIN_DP);
  return shapes.filter(shape => intersectsBounds(shape.bounds, visibleBounds));
}

/** Merges the passages that have the same style key into one path each. */
export function groupPassages(
  shapes: readonly PassageShape[],
  viewport: MapViewport,
  getStyleKey: (passage: Passage) => string,
): PassageGroup[] {
  const shapesByKey = new Map<string, PassageShape[]>();
  for (const shape of shapes) {
    const key = getStyleKey(shape.passage);
    const members = shapesByKey.get(key);
    if (members) {
      members.push(shape);
    } else {
      shapesByKey.set(key, [shape]);
    }
  }
  const cellSizePx = DETAIL_CELL_DP / viewport.transform.scale;
  return Array.from(shapesByKey.values(), members => {
    const claimCell = createCellClaimer(cellSizePx);
    const polylines = members
      .filter(shape => measureExtentPx(shape) > cellSizePx || claimCell(shape.points[0]))
      .map(shape => shape.points);
    return { passage: members[0].passage, data: buildLineData(polylines, viewport) };
  });
}

export interface PassageSigns {
  arrows: Arrow[];
  /** In dp. */
  impassablePositions: Point[];
}

/** Places the arrows of one-way passages and the signs of impassable ones. */
export function placePassageSigns(
  shapes: readonly PassageShape[],
  viewport: MapViewport,
): PassageSigns {
  const { transform } = viewport;
  const visibleBounds = getVisibleBounds(viewport, CULL_MARGIN_DP);
  const claimArrowCell = createCellClaimer(SIGN_CELL_DP);
  const claimImpassableCell = createCellClaimer(SIGN_CELL_DP);
  const signs: PassageSigns = { arrows: [], impassablePositions: [] };
  for (const { passage, points } of shapes) {
    if (!passage.oneWay && !passage.isImpassable) {
      continue;
    }
    const lengthPx = measurePolylinePx(points);
    const lengthDp = lengthPx * transform.scale;
    const signCount = Math.max(1, Math.round(lengthDp / SIGN_INTERVAL_DP));
    for (let index = 0; index < signCount; index++) {
      const distancePx = (lengthPx * (index + 0.5)) / signCount;
      const point = getPointAlongPolyline(points, distancePx);
      if (!containsPoint(visibleBounds, point)) {
        continue;
      }
      const position = projectPoint(point, transform);
      if (passage.isImpassable) {
        if (claimImpassableCell(position)) {
          signs.impassablePositions.push(position);
        }
      } else if (lengthDp >= MIN_ARROW_PASSAGE_DP && claimArrowCell(position)) {
        const halfArrowPx = MIN_ARROW_PASSAGE_DP / 2 / transform.scale;
        const tail = getPointAlongPolyline(points, distancePx - halfArrowPx);
        const tip = getPointAlongPolyline(points, distancePx + halfArrowPx);
        signs.arrows.push({ ...position, angleRad: Math.atan2(tip.y - tail.y, tip.x - tail.x) });
      }
    }
  }
  return signs;
}
