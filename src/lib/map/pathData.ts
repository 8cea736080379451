import type { Point } from '../cave/types';
import { getVisibleBounds } from './transform';
import type { MapViewport } from './types';

/** Geometry this far outside the viewport is still drawn, since a stroke or symbol reaches in. */
export const CULL_MARGIN_DP = 24;
/** A vertex nearer than this to the one before it is not drawn. */
const MIN_SEGMENT_DP = 1;

/** Formats a position in dp, to a tenth, for SVG path data. */
function formatPosition(x: number, y: number): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

/**
 * Returns SVG path data, in dp, for the segments of `polylines` (image pixels) that `viewport` can
 * show. A polyline that starts where the previous one ended continues it, so dashes run on.
 */
export function buildLineData(
  polylines: readonly (readonly Point[])[],
  viewport: MapViewport,
): string {
  const { scale, offsetX, offsetY } = viewport.transform;
  const { minX, minY, maxX, maxY } = getVisibleBounds(viewport, CULL_MARGIN_DP);
  const minSegmentPx = MIN_SEGMENT_DP / scale;
  let data = '';
  let cursor: Point | undefined;
  for (const points of polylines) {
    let start = points[0];
    for (let index = 1; index < points.length; index++) {
      const end = points[index];
      const isShort = Math.abs(end.x - start.x) + Math.abs(end.y - start.y) < minSegmentPx;
      if (isShort && index < points.length - 1) {
        continue;
      }
      const isOffScreen =
        (start.x < minX && end.x < minX) ||
        (start.x > maxX && end.x > maxX) ||
        (start.y < minY && end.y < minY) ||
        (start.y > maxY && end.y > maxY);
      if (!isOffScreen) {
        if (cursor?.x !== start.x || cursor.y !== start.y) {
          data += `M${formatPosition(start.x * scale + offsetX, start.y * scale + offsetY)}`;
        }
        data += `L${formatPosition(end.x * scale + offsetX, end.y * scale + offsetY)}`;
        cursor = end;
      }
      start = end;
    }
  }
  return data;
}

/** Repeats `outline`, a path of relative commands, at each of `positions` (dp). */
export function buildSymbolData(positions: readonly Point[], outline: string): string {
  return positions.map(({ x, y }) => `M${formatPosition(x, y)}${outline}`).join('');
}

/** An arrowhead that points along +x, in dp. */
const ARROW_VERTICES: readonly Point[] = [
  { x: 8, y: 0 },
  { x: -6, y: 7 },
  { x: -2.5, y: 0 },
  { x: -6, y: -7 },
];

/** A position in dp. */
export interface Arrow extends Point {
  /** Clockwise from +x. */
  angleRad: number;
}

export function buildArrowData({ angleRad, ...position }: Arrow): string {
  const cos = Math.cos(angleRad);
  const sin = Math.sin(angleRad);
  const vertices = ARROW_VERTICES.map(({ x, y }) =>
    formatPosition(position.x + x * cos - y * sin, position.y + x * sin + y * cos),
  );
  return `M${vertices.join('L')}z`;
}
