import { forEachChunk, type Task } from '../task';
import { findRuns, listPixels, paintRuns } from './components';
import { fillBorder, type Grid } from './grid';

/** The distance of a pixel that is further than `maxDistance` from every source. */
const UNREACHED = 255;

export interface DistanceField {
  distances: Uint8Array;
  /** The reached pixels, without the sources, by ascending distance. */
  order: Int32Array;
}

/** Appends the unreached neighbours of `front` to `order`, and returns its new length. */
function expandFront(
  { distances, order }: DistanceField,
  orderLength: number,
  front: Int32Array,
  offsets: number[],
  distance: number,
): number {
  const unreached = UNREACHED;
  const [first, second, third, fourth] = offsets;
  let length = orderLength;
  // Unrolled, because an inner loop doubles the time without a JIT.
  for (let position = 0, count = front.length; position < count; position++) {
    const index = front[position];
    if (distances[index + first] === unreached) {
      distances[(order[length++] = index + first)] = distance;
    }
    if (distances[index + second] === unreached) {
      distances[(order[length++] = index + second)] = distance;
    }
    if (distances[index + third] === unreached) {
      distances[(order[length++] = index + third)] = distance;
    }
    if (distances[index + fourth] === unreached) {
      distances[(order[length++] = index + fourth)] = distance;
    }
  }
  return length;
}

/** Gives distance 1 to the pixels that touch `sources`, and returns their count. */
function* seedFront(grid: Grid, field: DistanceField, sources: Int32Array): Task<number> {
  let length = 0;
  yield* forEachChunk(sources, chunk => {
    length = expandFront(field, length, chunk, [-1, 1, -grid.width, grid.width], 1);
  });
  return length;
}

/** Continues a breadth-first search whose first `seedCount` pixels have distance 1. */
function* propagateDistances(
  { width }: Grid,
  field: DistanceField,
  seedCount: number,
  maxDistance: number,
): Task<DistanceField> {
  const orthogonalOffsets = [-1, 1, -width, width];
  const diagonalOffsets = [-width - 1, -width + 1, width - 1, width + 1];
  let frontStart = 0;
  let length = seedCount;
  for (let distance = 2; distance <= maxDistance && frontStart < length; distance++) {
    const front = field.order.subarray(frontStart, length);
    frontStart = length;
    yield* forEachChunk(front, chunk => {
      length = expandFront(field, length, chunk, orthogonalOffsets, distance);
      // A diagonal step at every second distance gives an octagonal, nearly Euclidean metric.
      if (distance % 2 === 0) {
        length = expandFront(field, length, chunk, diagonalOffsets, distance);
      }
    });
  }
  return { distances: field.distances, order: field.order.subarray(0, length) };
}

/** Measures the distance to the binary `mask` from the pixels around it, up to `maxDistance`. */
export function* measureDistanceOutside(
  grid: Grid,
  mask: Uint8Array,
  maxDistance: number,
): Task<DistanceField> {
  const distances = new Uint8Array(mask.length).fill(UNREACHED);
  fillBorder(grid, distances, 0);
  yield* paintRuns(distances, yield* findRuns(grid, mask, 1), 0);
  const field = { distances, order: new Int32Array(mask.length) };
  const seedCount = yield* seedFront(grid, field, yield* listPixels(grid, mask));
  return yield* propagateDistances(grid, field, seedCount, maxDistance);
}

/** Measures the distance from each pixel of the binary `mask` to the nearest pixel outside it. */
export function* measureDistanceInside(grid: Grid, mask: Uint8Array): Task<DistanceField> {
  const { width } = grid;
  const pixels = yield* listPixels(grid, mask);
  const distances = new Uint8Array(mask.length);
  const order = new Int32Array(pixels.length);
  let seedCount = 0;
  yield* forEachChunk(pixels, chunk => {
    for (let position = 0; position < chunk.length; position++) {
      const index = chunk[position];
      if (mask[index - 1] && mask[index + 1] && mask[index - width] && mask[index + width]) {
        distances[index] = UNREACHED;
      } else {
        distances[index] = 1;
        order[seedCount++] = index;
      }
    }
  });
  return yield* propagateDistances(grid, { distances, order }, seedCount, UNREACHED - 1);
}
