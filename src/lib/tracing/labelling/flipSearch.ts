import { PIXELS_PER_CHUNK, type Task } from '../task';
import type { CellModel } from './cellModel';

/** The states of the cells, with what a local search needs to change them one at a time. */
export interface FlipSearch {
  states: Int8Array;
  /** Per cell: the change in the total penalty if it alone were flipped. */
  flipCosts: Float64Array;
  neighbours: number[][];
  /** The coupling to each of `neighbours`. */
  neighbourCouplings: number[][];
}

export function* createFlipSearch(model: CellModel, states: Int8Array): Task<FlipSearch> {
  const { priors, wallBiases, widthBiases, firstCells, secondCells, couplings } = model;
  const flipCosts = new Float64Array(states.length);
  const neighbours: number[][] = [];
  const neighbourCouplings: number[][] = [];
  for (let cell = 0; cell < states.length; cell++) {
    flipCosts[cell] = (priors[cell] + wallBiases[cell] + widthBiases[cell]) * states[cell];
    neighbours.push([]);
    neighbourCouplings.push([]);
    if (cell % PIXELS_PER_CHUNK === 0) {
      yield;
    }
  }
  function addCoupling(cell: number, neighbour: number, coupling: number): void {
    neighbours[cell].push(neighbour);
    neighbourCouplings[cell].push(coupling);
    flipCosts[cell] += coupling * states[cell] * states[neighbour];
  }
  for (let edge = 0; edge < couplings.length; edge++) {
    addCoupling(firstCells[edge], secondCells[edge], couplings[edge]);
    addCoupling(secondCells[edge], firstCells[edge], couplings[edge]);
    if (edge % PIXELS_PER_CHUNK === 0) {
      yield;
    }
  }
  return { states, flipCosts, neighbours, neighbourCouplings };
}

export function flipCell(search: FlipSearch, cell: number): void {
  const { states, flipCosts } = search;
  states[cell] = -states[cell];
  flipCosts[cell] = -flipCosts[cell];
  const cells = search.neighbours[cell];
  const couplings = search.neighbourCouplings[cell];
  for (let position = 0; position < cells.length; position++) {
    flipCosts[cells[position]] += 2 * couplings[position] * states[cell] * states[cells[position]];
  }
}
