import { measureDistanceInside } from '../raster/distanceField';
import type { Grid } from '../raster/grid';
import { forEachChunk, type Task } from '../task';

/** Returns the eight neighbours as bits, anticlockwise from the east. */
function readNeighbourhood(mask: Uint8Array, width: number, index: number): number {
  return (
    mask[index + 1] |
    (mask[index - width + 1] << 1) |
    (mask[index - width] << 2) |
    (mask[index - width - 1] << 3) |
    (mask[index - 1] << 4) |
    (mask[index + width - 1] << 5) |
    (mask[index + width] << 6) |
    (mask[index + width + 1] << 7)
  );
}

/** A pixel is simple, so that deleting it keeps the topology, if its Yokoi number is 1. */
function isSimple(neighbourhood: number): boolean {
  const isEmpty = (bit: number): boolean => ((neighbourhood >> (bit % 8)) & 1) === 0;
  return (
    [0, 2, 4, 6].filter(bit => isEmpty(bit) && !(isEmpty(bit + 1) && isEmpty(bit + 2))).length === 1
  );
}

function isLineEnd(neighbourhood: number): boolean {
  return (neighbourhood & (neighbourhood - 1)) === 0;
}

const IS_DELETABLE = Uint8Array.from({ length: 256 }, (_, neighbourhood) =>
  isSimple(neighbourhood) && !isLineEnd(neighbourhood) ? 1 : 0,
);

/**
 * Deletes what it can of `candidates`, and returns the rest. Peeling one side at a time keeps a
 * stroke two pixels wide from being consumed lengthwise.
 */
function* peelLayer(mask: Uint8Array, width: number, candidates: Int32Array): Task<Int32Array> {
  let remaining = candidates;
  for (const side of [-width, width, -1, 1]) {
    const exposed: number[] = [];
    yield* forEachChunk(remaining, chunk =>
      chunk.forEach(index => mask[index + side] === 0 && exposed.push(index)),
    );
    yield* forEachChunk(new Int32Array(exposed), chunk =>
      chunk.forEach(index => {
        if (IS_DELETABLE[readNeighbourhood(mask, width, index)]) {
          mask[index] = 0;
        }
      }),
    );
    remaining = remaining.filter(index => mask[index] === 1);
  }
  return remaining;
}

/** Thins the binary `mask` in place to its skeleton, from the walls inwards, and returns its pixels. */
export function* thinMask(grid: Grid, mask: Uint8Array): Task<Int32Array> {
  const { distances, order } = yield* measureDistanceInside(grid, mask);
  let start = 0;
  const retained: number[] = [];
  while (start < order.length) {
    let end = start;
    while (end < order.length && distances[order[end]] === distances[order[start]]) {
      end++;
    }
    const layer = yield* peelUntilStable(mask, grid.width, order.subarray(start, end));
    layer.forEach(index => retained.push(index));
    start = end;
  }
  return yield* peelUntilStable(mask, grid.width, new Int32Array(retained));
}

function* peelUntilStable(mask: Uint8Array, width: number, pixels: Int32Array): Task<Int32Array> {
  let remaining = pixels;
  let previousCount;
  do {
    previousCount = remaining.length;
    remaining = yield* peelLayer(mask, width, remaining);
  } while (remaining.length < previousCount);
  return remaining;
}
