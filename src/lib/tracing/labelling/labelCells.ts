import type { Boundary } from '../segmentation/measureBoundaries';
import type { Cells } from '../segmentation/splitIntoCells';
import type { Task } from '../task';
import { buildCellModel } from './cellModel';
import { flipClusters } from './flipClusters';
import { createFlipSearch } from './flipSearch';
import { fuseProposal } from './fuseProposal';
import { preferFill } from './preferFill';
import { propagateBeliefs } from './propagateBeliefs';

/** Belief propagation finds a different local minimum for each initial weight of the width bias. */
const INITIAL_WIDTH_WEIGHTS = [0, 3];

/** Returns `PASSAGE` or `ROCK` for each cell, approximately minimising the model's penalties. */
export function* labelCells(
  cells: Cells,
  boundaries: Boundary[],
  searchRadiusPx: number,
): Task<Int8Array> {
  const model = yield* buildCellModel(boundaries, cells, searchRadiusPx);
  const [firstWeight, ...otherWeights] = INITIAL_WIDTH_WEIGHTS;
  const search = yield* createFlipSearch(model, yield* propagateBeliefs(model, firstWeight));
  for (const weight of otherWeights) {
    yield* fuseProposal(search, yield* propagateBeliefs(model, weight));
  }
  yield* flipClusters(model, search);
  preferFill(boundaries, search.states);
  return search.states;
}
