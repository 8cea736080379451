import type { Point } from '../cave/types';

/** Exceeds the number of cells in a row of any viewport. */
const ROW_STRIDE = 8192;

/** Returns a function that claims the grid cell of a point, and reports false if it was taken. */
export function createCellClaimer(cellSize: number): (point: Point) => boolean {
  const claimedCells = new Set<number>();
  return ({ x, y }) => {
    const cell = Math.floor(y / cellSize) * ROW_STRIDE + Math.floor(x / cellSize);
    const isFree = !claimedCells.has(cell);
    claimedCells.add(cell);
    return isFree;
  };
}
