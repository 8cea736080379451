import { findComponents, findRuns, listPixels, paintRuns } from '../raster/components';
import { measureDistanceInside, measureDistanceOutside } from '../raster/distanceField';
import { fillBorder, getNeighbourOffsets, type Grid } from '../raster/grid';
import { forEachChunk, PIXELS_PER_CHUNK, type Task } from '../task';

export const NO_CELL = 0;
/** The one cell that holds all colour fill. */
export const FILL_CELL = 1;
/** The one cell that holds all solid ink. */
export const SOLID_CELL = 2;
/** Ink this far from any paper is a solid passage, not a wall line. */
const MIN_SOLID_DEPTH_PX = 4;

export interface Cells {
  /** The cell of each pixel. Ink belongs to the nearest cell, so cells meet in the middle of walls. */
  labels: Int32Array;
  /** For each cell, its area beyond the search radius from any mark. Its length is the cell count. */
  openAreas: number[];
  /** For each cell, its greatest distance from a mark, up to the search radius. */
  radii: number[];
  /** The paper within the search radius of a mark. */
  paperPixels: Int32Array;
  markPixels: Int32Array;
}

function addCell({ radii, openAreas }: Cells, radiusPx: number, openArea: number): number {
  radii.push(radiusPx);
  return openAreas.push(openArea) - 1;
}

/** Gives one cell to each connected area that is beyond the search radius. */
function* labelOpenAreas(grid: Grid, cells: Cells, searchRadiusPx: number): Task {
  const isOpen = new Uint8Array(cells.labels.length).fill(1);
  fillBorder(grid, isOpen, 0);
  for (const pixels of [cells.paperPixels, cells.markPixels]) {
    yield* forEachChunk(pixels, chunk => clearPixels(isOpen, chunk));
  }
  for (const { runs, area } of yield* findComponents(grid, isOpen, 1)) {
    yield* paintRuns(cells.labels, runs, addCell(cells, searchRadiusPx, area));
  }
}

function clearPixels(raster: Uint8Array, indices: Int32Array): void {
  for (let position = 0, count = indices.length; position < count; position++) {
    raster[indices[position]] = 0;
  }
}

/**
 * Gives each pixel of `order`, from `end` down to `start`, the cell of a neighbour that is further
 * from the marks. A pixel with no such neighbour is on a ridge, and starts or extends a cell.
 */
function labelDownhill(
  cells: Cells,
  distances: Uint8Array,
  offsets: number[],
  start: number,
  end: number,
): void {
  const { labels, paperPixels } = cells;
  for (let position = end - 1; position >= start; position--) {
    const index = paperPixels[position];
    if (labels[index] === NO_CELL) {
      const uphill = findUphillNeighbour(distances, offsets, index);
      if (uphill === -1) {
        labelRidge(cells, distances, offsets, index);
      } else {
        labels[index] = labels[uphill];
      }
    }
  }
}

function findUphillNeighbour(distances: Uint8Array, offsets: number[], index: number): number {
  const distance = distances[index];
  // A diagonal step next to a mark could pass through a thin wall.
  for (let direction = 0, count = distance === 1 ? 4 : 8; direction < count; direction++) {
    if (distances[index + offsets[direction]] > distance) {
      return index + offsets[direction];
    }
  }
  return -1;
}

/** Gives a new cell to the level stretch of ridge that contains `seed`. */
function labelRidge(cells: Cells, distances: Uint8Array, offsets: number[], seed: number): void {
  const { labels } = cells;
  const distance = distances[seed];
  const cell = addCell(cells, distance, 0);
  const queue = [seed];
  labels[seed] = cell;
  for (let position = 0; position < queue.length && position < PIXELS_PER_CHUNK; position++) {
    for (let direction = 0; direction < (distance === 1 ? 4 : 8); direction++) {
      const neighbour = queue[position] + offsets[direction];
      if (
        distances[neighbour] === distance &&
        labels[neighbour] === NO_CELL &&
        findUphillNeighbour(distances, offsets, neighbour) === -1
      ) {
        labels[neighbour] = cell;
        queue.push(neighbour);
      }
    }
  }
}

/** Extends the cells into `ink`, from its edges inwards. */
function* labelInk(grid: Grid, ink: Uint8Array, labels: Int32Array): Task {
  const offsets = getNeighbourOffsets(grid);
  const { distances: depths, order } = yield* measureDistanceInside(grid, ink);
  yield* forEachChunk(order, chunk =>
    chunk.forEach(index => {
      const depth = depths[index];
      let label = NO_CELL;
      for (let direction = 0; direction < 8 && label !== FILL_CELL; direction++) {
        const neighbour = index + offsets[direction];
        if (depths[neighbour] < depth && (label === NO_CELL || labels[neighbour] === FILL_CELL)) {
          label = labels[neighbour];
        }
      }
      labels[index] = depth >= MIN_SOLID_DEPTH_PX && label !== FILL_CELL ? SOLID_CELL : label;
    }),
  );
}

/**
 * Splits the paper into cells by a watershed of the distance to the marks. A cell spans a passage
 * from wall to wall, and a gap in a wall becomes a short boundary between two cells.
 */
export function* splitIntoCells(
  grid: Grid,
  { marks, ink, fill }: Record<'marks' | 'ink' | 'fill', Uint8Array>,
  searchRadiusPx: number,
): Task<Cells> {
  const { distances, order } = yield* measureDistanceOutside(grid, marks, searchRadiusPx);
  const cells = {
    labels: new Int32Array(marks.length),
    openAreas: [0, 0, 0],
    radii: [0, 0, 0],
    paperPixels: order,
    markPixels: yield* listPixels(grid, marks),
  };
  yield* labelOpenAreas(grid, cells, searchRadiusPx);
  const offsets = getNeighbourOffsets(grid);
  for (let end = order.length; end > 0; end -= PIXELS_PER_CHUNK / 2) {
    labelDownhill(cells, distances, offsets, Math.max(0, end - PIXELS_PER_CHUNK / 2), end);
    yield;
  }
  yield* paintRuns(cells.labels, yield* findRuns(grid, fill, 1), FILL_CELL);
  yield* labelInk(grid, ink, cells.labels);
  return cells;
}
