import { measureDistancePx, projectOntoPolyline } from '../cave/geometry';
import type { CaveNode, Point } from '../cave/types';
import {
  clampPoint,
  containsPoint,
  createBoundsAround,
  getSizeBounds,
  intersectsBounds,
} from './bounds';
import type { PassageShape } from './passageShapes';
import { unprojectPoint } from './transform';
import type { MapLine, MapMarker, MapTap, MapTransform, Size } from './types';

/** Half of the 48 dp touch target. */
export const TOUCH_RADIUS_DP = 24;
/** Symbols nearer to each other than this overlap, so a tap cannot choose between them. */
const STACKED_SYMBOL_DP = 10;
const STACKED_LINE_DP = 4;

export interface HitTestContent {
  imageSize: Size;
  nodes: readonly CaveNode[];
  shapes: readonly PassageShape[];
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
}

/** The position on an object that is nearest to the tap. */
interface Candidate extends Point {
  id: string;
}

/** Returns the nearest candidate within `radiusPx` of `target`, then those stacked on it. */
function selectHits(
  candidates: readonly Candidate[],
  target: Point,
  radiusPx: number,
  stackedPx: number,
): string[] {
  const searchBounds = createBoundsAround(target, radiusPx + stackedPx);
  const sorted = candidates
    .filter(candidate => containsPoint(searchBounds, candidate))
    .sort((first, second) => measureDistancePx(first, target) - measureDistancePx(second, target));
  if (sorted.length === 0 || measureDistancePx(sorted[0], target) > radiusPx) {
    return [];
  }
  return sorted.filter(hit => measureDistancePx(hit, sorted[0]) <= stackedPx).map(hit => hit.id);
}

export function resolveTap(
  viewportPoint: Point,
  transform: MapTransform,
  { imageSize, nodes, shapes, lines, markers }: HitTestContent,
): MapTap {
  const target = unprojectPoint(viewportPoint, transform);
  const pixelsPerDp = 1 / transform.scale;
  const radiusPx = TOUCH_RADIUS_DP * pixelsPerDp;
  const touchBounds = createBoundsAround(target, radiusPx);
  const imageBounds = getSizeBounds(imageSize);

  function findSymbolHits(symbols: readonly Candidate[]): string[] {
    return selectHits(symbols, target, radiusPx, STACKED_SYMBOL_DP * pixelsPerDp);
  }

  function findLineHits(polylines: readonly Omit<MapLine, 'kind'>[]): string[] {
    const candidates = polylines
      .filter(({ points }) => points.length > 1)
      .map(({ id, points }) => ({ id, ...projectOntoPolyline(points, target).point }));
    return selectHits(candidates, target, radiusPx, STACKED_LINE_DP * pixelsPerDp);
  }

  const nearbyPassages = shapes
    .filter(shape => intersectsBounds(shape.bounds, touchBounds))
    .map(({ passage, points }) => ({ id: passage.id, points }));
  return {
    point: clampPoint(target, imageBounds),
    isOnImage: containsPoint(imageBounds, target),
    pixelsPerDp,
    nodeIds: findSymbolHits(nodes),
    passageIds: findLineHits(nearbyPassages),
    lineIds: findLineHits(lines),
    markerIds: findSymbolHits(markers),
  };
}
