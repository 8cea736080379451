import { interpolatePoint, measureDistancePx } from '../cave/geometry';
import type { Point } from '../cave/types';
import { computeBounds, intersectsBounds } from './bounds';
import { getVisibleBounds, projectPoint } from './transform';
import type { Bounds, MapViewport } from './types';

/** Exceeds the number of cells in a row of any viewport. */
const ROW_STRIDE = 8192;
const COVERAGE_CELL_DP = 6;

function getCellIndex(x: number, y: number, cellSize: number): number {
  return Math.floor(y / cellSize) * ROW_STRIDE + Math.floor(x / cellSize);
}

/** Returns a function that claims the grid cell of a point, and reports false if it was taken. */
export function createCellClaimer(cellSize: number): (point: Point) => boolean {
  const claimedCells = new Set<number>();
  return ({ x, y }) => {
    const cell = getCellIndex(x, y, cellSize);
    const isFree = !claimedCells.has(cell);
    claimedCells.add(cell);
    return isFree;
  };
}

/**
 * Returns a function that estimates how much of `polylines` (image pixels) a box (dp) would hide.
 * Where polylines coincide, as a route does with its passages, each one counts.
 */
export function createCoverageEstimator(
  polylines: readonly (readonly Point[])[],
  viewport: MapViewport,
): (box: Bounds) => number {
  const visibleBounds = getVisibleBounds(viewport, 0);
  const sampleCounts = new Map<number, number>();
  for (const points of polylines) {
    for (let index = 1; index < points.length; index++) {
      if (!intersectsBounds(computeBounds([points[index - 1], points[index]]), visibleBounds)) {
        continue;
      }
      const start = projectPoint(points[index - 1], viewport.transform);
      const end = projectPoint(points[index], viewport.transform);
      const stepCount = Math.ceil(measureDistancePx(start, end) / COVERAGE_CELL_DP);
      for (let step = 0; step < stepCount; step++) {
        const { x, y } = interpolatePoint(start, end, step / stepCount);
        const cell = getCellIndex(x, y, COVERAGE_CELL_DP);
        sampleCounts.set(cell, (sampleCounts.get(cell) ?? 0) + 1);
      }
    }
  }
  return box => {
    let sampleCount = 0;
    for (let y = box.minY; y < box.maxY + COVERAGE_CELL_DP / 2; y += COVERAGE_CELL_DP) {
      for (let x = box.minX; x < box.maxX + COVERAGE_CELL_DP / 2; x += COVERAGE_CELL_DP) {
        sampleCount += sampleCounts.get(getCellIndex(x, y, COVERAGE_CELL_DP)) ?? 0;
      }
    }
    return sampleCount;
  };
}
