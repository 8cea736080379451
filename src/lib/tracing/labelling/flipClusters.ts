import FlatQueue from 'flatqueue';

import { PIXELS_PER_CHUNK, type Task } from '../task';
import type { CellModel } from './cellModel';
import { flipCell, type FlipSearch } from './flipSearch';

/** A cluster starts at each boundary whose penalty is at least this. */
const MIN_SEED_PENALTY = 4;
/** A cluster stops growing after this many cells without improvement, or this far from its best. */
const MAX_NON_IMPROVING_FLIP_COUNT = 200;
const MAX_PENALTY_INCREASE = 300;
/** Bounds the time on a sheet that is all clutter. */
const MAX_TOTAL_FLIP_COUNT = 30_000;
const FLIPS_PER_CHUNK = 64;

/**
 * Flips `seed` and then always the cheapest adjacent cell, and undoes the flips after the lowest
 * total penalty. Returns the number of flips tried.
 */
function* growCluster(search: FlipSearch, seed: number): Task<number> {
  const { flipCosts, neighbours } = search;
  const queue = new FlatQueue<number>();
  const flipped = new Set<number>();
  let change = 0;
  let bestChange = 0;
  let bestCount = 0;
  queue.push(seed, flipCosts[seed]);
  while (flipped.size - bestCount < MAX_NON_IMPROVING_FLIP_COUNT) {
    const queuedCost = queue.peekValue();
    const cell = queue.pop();
    if (cell === undefined) {
      break;
    }
    if (flipped.has(cell) || queuedCost !== flipCosts[cell]) {
      continue;
    }
    change += flipCosts[cell];
    if (change - bestChange > MAX_PENALTY_INCREASE) {
      break;
    }
    flipCell(search, cell);
    flipped.add(cell);
    if (change < bestChange) {
      bestChange = change;
      bestCount = flipped.size;
    }
    neighbours[cell].forEach(next => flipped.has(next) || queue.push(next, flipCosts[next]));
    if (flipped.size % FLIPS_PER_CHUNK === 0) {
      yield;
    }
  }
  Array.from(flipped)
    .slice(bestCount)
    .forEach(cell => flipCell(search, cell));
  return flipped.size;
}

/**
 * Lowers the total penalty of `states` in place, by Kernighan-Lin moves. They repair what belief
 * propagation leaves inverted, such as rock labelled `PASSAGE` beside a passage labelled `ROCK`.
 */
export function* flipClusters(model: CellModel, search: FlipSearch): Task {
  const { firstCells, secondCells, couplings } = model;
  const { states } = search;
  const getPenalty = (edge: number): number =>
    -couplings[edge] * states[firstCells[edge]] * states[secondCells[edge]];
  let flipCount = 0;
  const seeds = new FlatQueue<number>();
  for (let edge = 0; edge < couplings.length; edge++) {
    if (getPenalty(edge) >= MIN_SEED_PENALTY) {
      seeds.push(edge, -getPenalty(edge));
    }
    if (edge % PIXELS_PER_CHUNK === 0) {
      yield;
    }
  }
  for (let edge = seeds.pop(); edge !== undefined; edge = seeds.pop()) {
    for (const cell of [firstCells[edge], secondCells[edge]]) {
      if (getPenalty(edge) > 0 && flipCount < MAX_TOTAL_FLIP_COUNT) {
        flipCount += yield* growCluster(search, cell);
        yield;
      }
    }
  }
}
