import type { Task } from '../task';
import { flipCell, type FlipSearch } from './flipSearch';

/** Adopts `proposal` in each connected region where it differs and has the lower penalty. */
export function* fuseProposal(search: FlipSearch, proposal: Int8Array): Task {
  const { states, flipCosts, neighbours } = search;
  const isPending = proposal.map((state, cell) => (state === states[cell] ? 0 : 1));
  for (let seed = isPending.indexOf(1); seed !== -1; seed = isPending.indexOf(1, seed)) {
    const region = [seed];
    isPending[seed] = 0;
    let change = 0;
    for (const cell of region) {
      change += flipCosts[cell];
      flipCell(search, cell);
      for (const next of neighbours[cell]) {
        if (isPending[next]) {
          isPending[next] = 0;
          region.push(next);
        }
      }
      yield;
    }
    for (const cell of change < 0 ? [] : region) {
      flipCell(search, cell);
      yield;
    }
  }
}
