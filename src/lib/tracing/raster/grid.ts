import type { Point } from '../../cave/types';
import { clamp } from '../../clamp';

/**
 * The size of a row-major raster. Every step leaves the outermost pixels empty, so that loops over
 * neighbours need no bounds checks.
 */
export interface Grid {
  width: number;
  height: number;
}

export function getPixelPoint({ width }: Grid, index: number): Point {
  return { x: index % width, y: Math.floor(index / width) };
}

/** Returns the index of the pixel nearest to `point`, excluding the border. */
export function getPixelIndex({ width, height }: Grid, point: Point): number {
  const x = clamp(Math.round(point.x), 1, width - 2);
  return clamp(Math.round(point.y), 1, height - 2) * width + x;
}

/** Returns the index offsets of the eight neighbours, the four orthogonal ones first. */
export function getNeighbourOffsets({ width }: Grid): number[] {
  return [-1, 1, -width, width, -width - 1, -width + 1, width - 1, width + 1];
}

/** Returns the edge of a square of the same area: the unit of thresholds that scale with the sheet. */
export function getSheetSizePx({ width, height }: Grid): number {
  return Math.sqrt(width * height);
}

export function fillBorder({ width, height }: Grid, raster: Uint8Array, value: number): void {
  raster.fill(value, 0, width);
  raster.fill(value, (height - 1) * width);
  for (let rowStart = width; rowStart < raster.length; rowStart += width) {
    raster[rowStart - 1] = value;
    raster[rowStart] = value;
  }
}
