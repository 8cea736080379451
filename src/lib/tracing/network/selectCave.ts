import FlatQueue from 'flatqueue';

import { type Component, findComponents, measureDiagonalPx, paintRuns } from '../raster/components';
import { getNeighbourOffsets, getPixelIndex, getPixelPoint, getSheetSizePx } from '../raster/grid';
import type { Task } from '../task';
import type { PreparedSurvey } from '../types';

// Costs per pixel of a bridge between two pieces of passage.
const INK_COST = 1;
const PAPER_COST = 4;
/** The most that a bridge may cost, per pixel of the sheet's size. */
const MAX_BRIDGE_COST = 0.05;
/** A piece must be this much longer than its bridge's cost, which excludes labels and sections. */
const MIN_EXTENT_TO_COST_RATIO = 3;
const MIN_PIECE_EXTENT_FRACTION = 0.012;
const EXPANSIONS_PER_CHUNK = 256;

interface Search {
  queue: FlatQueue<number>;
  /** One more than the cost of the cheapest known bridge to the pixel; 0 if there is none. */
  costs: Uint16Array;
  predecessors: Int32Array;
  /** One more than the index of the pixel's piece; 0 outside the passages. */
  pieceNumbers: Int32Array;
  pieces: Component[];
  reachedPieces: Set<Component>;
  /** The result: 1 for the accepted pieces and their bridges. */
  cave: Uint8Array;
}

/** Continues the search from the whole outline of `piece`, which it entered at the pixel `entry`. */
function* enqueueOutline(
  survey: PreparedSurvey,
  search: Search,
  piece: Component,
  entry: number,
  cost: number,
): Task {
  search.reachedPieces.add(piece);
  for (const { start, end } of piece.runs) {
    for (let index = start; index < end; index++) {
      if (survey.clearances[index] === 1) {
        search.costs[index] = cost;
        search.queue.push(index, cost);
        if (index !== entry) {
          search.predecessors[index] = entry;
        }
      }
    }
    yield;
  }
}

/** Adds the piece at `entry` to the cave, with the bridge and the small pieces that lead to it. */
function* acceptBridge({ cave, pieces, pieceNumbers, predecessors }: Search, entry: number): Task {
  const bridge: number[] = [];
  for (let index = entry; index !== 0 && !cave[index]; index = predecessors[index]) {
    bridge.push(index);
  }
  for (const index of bridge) {
    if (pieceNumbers[index] > 0 && !cave[index]) {
      yield* paintRuns(cave, pieces[pieceNumbers[index] - 1].runs, 1);
    }
    cave[index] = 1;
  }
}

/**
 * Returns the binary mask of the passages connected to the pixel `seed`. Pieces that a squeeze, a
 * label or a break in the drawing separates are joined by bridges, found by Dijkstra's algorithm.
 */
export function* selectCave(survey: PreparedSurvey, seed: number): Task<Uint8Array> {
  const pixelCount = survey.passageMask.length;
  const search: Search = {
    queue: new FlatQueue<number>(),
    costs: new Uint16Array(pixelCount),
    predecessors: new Int32Array(pixelCount),
    pieceNumbers: new Int32Array(pixelCount),
    pieces: yield* findComponents(survey, survey.passageMask, 1),
    reachedPieces: new Set(),
    cave: new Uint8Array(pixelCount),
  };
  const { queue, costs, predecessors, pieceNumbers, pieces } = search;
  for (const [pieceIndex, piece] of pieces.entries()) {
    yield* paintRuns(pieceNumbers, piece.runs, pieceIndex + 1);
  }
  const sheetSizePx = getSheetSizePx(survey);
  const offsets = getNeighbourOffsets(survey);

  function expandPixel(index: number): void {
    if (getPixelIndex(survey, getPixelPoint(survey, index)) !== index) {
      return;
    }
    for (const offset of offsets) {
      const next = index + offset;
      const isPaper = !survey.ink[next] && pieceNumbers[next] === 0;
      const cost = costs[index] + (isPaper ? PAPER_COST : INK_COST);
      if (
        (costs[next] === 0 || cost < costs[next]) &&
        cost <= MAX_BRIDGE_COST * sheetSizePx &&
        !search.reachedPieces.has(pieces[pieceNumbers[next] - 1])
      ) {
        costs[next] = cost;
        predecessors[next] = index;
        queue.push(next, cost);
      }
    }
  }

  yield* acceptBridge(search, seed);
  yield* enqueueOutline(survey, search, pieces[pieceNumbers[seed] - 1], seed, 1);
  let expansionCount = 0;
  for (let index = queue.pop(); index !== undefined; index = queue.pop()) {
    const piece = pieceNumbers[index] > 0 ? pieces[pieceNumbers[index] - 1] : null;
    if (piece && !search.reachedPieces.has(piece)) {
      const isAccepted =
        measureDiagonalPx(piece) >=
        Math.max(MIN_PIECE_EXTENT_FRACTION * sheetSizePx, MIN_EXTENT_TO_COST_RATIO * costs[index]);
      if (isAccepted) {
        yield* acceptBridge(search, index);
      }
      yield* enqueueOutline(survey, search, piece, index, isAccepted ? 1 : costs[index]);
    }
    expandPixel(index);
    if (++expansionCount % EXPANSIONS_PER_CHUNK === 0) {
      yield;
    }
  }
  return search.cave;
}
