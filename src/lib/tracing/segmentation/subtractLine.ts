import { getQuantile } from '../raster/getQuantile';
import type { Line } from './findGridLines';
import type { Contrast } from './measureContrast';

/** The line is drawn where it is unbroken for this long; anything shorter is a wall across it. */
const MIN_DRAWN_LENGTH_PX = 20;
/** A cross-section this much darker than the line's median includes a wall. */
const MIN_WALL_DARKNESS_RATIO = 1.5;

/** Returns the pixels of a line, and the index step that is perpendicular to it. */
function rasterizeLine(
  { width, height }: Contrast,
  { center, direction }: Line,
  marginPx: number,
): { indices: number[]; acrossStride: number } {
  const isHorizontal = Math.abs(direction.x) >= Math.abs(direction.y);
  const [length, breadth, alongStride, acrossStride] = isHorizontal
    ? [width, height, 1, width]
    : [height, width, width, 1];
  const slope = isHorizontal ? direction.y / direction.x : direction.x / direction.y;
  const intercept = isHorizontal ? center.y - slope * center.x : center.x - slope * center.y;
  const indices: number[] = [];
  for (let along = 0; along < length; along++) {
    const across = Math.round(intercept + slope * along);
    if (across >= marginPx && across < breadth - marginPx) {
      indices.push(along * alongStride + across * acrossStride);
    }
  }
  return { indices, acrossStride };
}

/** Returns the positions in `peaks` that belong to long unbroken stretches. */
function findDrawnPositions(peaks: number[]): number[] {
  const positions: number[] = [];
  let start = 0;
  for (let end = 0; end <= peaks.length; end++) {
    if (end === peaks.length || peaks[end] === 0) {
      for (let position = start; position < end && end - start >= MIN_DRAWN_LENGTH_PX; position++) {
        positions.push(position);
      }
      start = end + 1;
    }
  }
  return positions;
}

/** Erases `line` from `contrast.darkness`, and keeps the darker walls that cross it. */
export function subtractLine(contrast: Contrast, line: Line): void {
  const { darkness } = contrast;
  const halfWidthPx = Math.round(2 * line.thicknessPx) + 1;
  const { indices, acrossStride } = rasterizeLine(contrast, line, halfWidthPx);
  const peaks = indices.map(index =>
    Math.max(darkness[index - acrossStride], darkness[index], darkness[index + acrossStride]),
  );
  const positions = findDrawnPositions(peaks);
  const lineDarkness = getQuantile(
    new Uint8Array(positions.map(position => peaks[position])).sort(),
    0.5,
  );
  const minWallDarkness = MIN_WALL_DARKNESS_RATIO * lineDarkness;
  for (const position of positions) {
    for (let step = -halfWidthPx; step <= halfWidthPx; step++) {
      const index = indices[position] + step * acrossStride;
      if (darkness[index] < minWallDarkness) {
        darkness[index] = 0;
      }
    }
  }
}
