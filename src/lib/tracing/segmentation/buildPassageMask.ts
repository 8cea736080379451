import { findComponents, paintRuns } from '../raster/components';
import { getSheetSizePx, type Grid } from '../raster/grid';
import { forEachChunk, type Task } from '../task';
import type { Cells } from './splitIntoCells';

/** A hole smaller than a square of this fraction of the sheet is a boulder or a symbol. */
const MAX_BOULDER_SIZE = 0.007;

function copyStates(
  mask: Uint8Array,
  labels: Int32Array,
  cellStates: Uint8Array,
  indices: Int32Array,
): void {
  for (let position = 0, count = indices.length; position < count; position++) {
    const index = indices[position];
    mask[index] = cellStates[labels[index]];
  }
}

/** Returns the binary mask of the cells that are passage, with small holes filled. */
export function* buildPassageMask(
  grid: Grid,
  { labels, paperPixels, markPixels }: Cells,
  cellStates: Uint8Array,
): Task<Uint8Array> {
  const mask = new Uint8Array(labels.length);
  for (const pixels of [paperPixels, markPixels]) {
    yield* forEachChunk(pixels, chunk => copyStates(mask, labels, cellStates, chunk));
  }
  const maxBoulderArea = (MAX_BOULDER_SIZE * getSheetSizePx(grid)) ** 2;
  for (const hole of yield* findComponents(grid, mask, 0)) {
    const isChamberCentre = cellStates[labels[hole.runs[0].start]] === 1;
    if (hole.minY > 0 && (hole.area <= maxBoulderArea || isChamberCentre)) {
      yield* paintRuns(mask, hole.runs, 1);
    }
  }
  return mask;
}
