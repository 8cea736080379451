import { PASSAGE } from '../labelling/cellModel';
import { findComponents, measureDiagonalPx, paintRuns } from '../raster/components';
import { convertToSheetPx, type Sheet, type SheetRange } from '../sheet';
import { forEachChunk, type Task } from '../task';
import type { Cells } from './splitIntoCells';

/** A hole smaller than a square of this edge is a boulder or a symbol. */
const MAX_BOULDER_SIZE_M = 1;
/** The limits of that edge, as fractions of the sheet. */
const MAX_BOULDER_SIZE_RANGE: SheetRange = [0.007, 0.025];
/** A hole thinner than this is a line within a passage, such as the blurred edge of a stream. */
const MAX_SLIVER_THICKNESS_PX = 4;

function copyStates(
  mask: Uint8Array,
  labels: Int32Array,
  cellStates: Int8Array,
  indices: Int32Array,
): void {
  for (let position = 0, count = indices.length; position < count; position++) {
    const index = indices[position];
    if (cellStates[labels[index]] === PASSAGE) {
      mask[index] = 1;
    }
  }
}

/** Returns the binary mask of the cells that are passage, with small holes filled. */
export function* buildPassageMask(
  grid: Sheet,
  { labels, paperPixels, markPixels }: Cells,
  cellStates: Int8Array,
): Task<Uint8Array> {
  const mask = new Uint8Array(labels.length);
  for (const pixels of [paperPixels, markPixels]) {
    yield* forEachChunk(pixels, chunk => copyStates(mask, labels, cellStates, chunk));
  }
  const maxBoulderArea = convertToSheetPx(grid, MAX_BOULDER_SIZE_M, MAX_BOULDER_SIZE_RANGE) ** 2;
  for (const hole of yield* findComponents(grid, mask, 0)) {
    const isChamberCenter = cellStates[labels[hole.runs[0].start]] === PASSAGE;
    const isSliver = hole.area <= MAX_SLIVER_THICKNESS_PX * measureDiagonalPx(hole);
    // The component in the first row is the paper around the cave.
    if (hole.minY > 0 && (hole.area <= maxBoulderArea || isSliver || isChamberCenter)) {
      yield* paintRuns(mask, hole.runs, 1);
    }
  }
  return mask;
}
