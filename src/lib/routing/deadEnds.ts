import { NO_ARC, type Adjacency } from './arcs';

/**
 * Removes leaves until only cycles and the paths between them remain. Returns, by node index, the
 * arc into each removed node from the neighbour that outlasted it, and `NO_ARC` for other nodes.
 */
export function findDeadEndArcs({
  degrees,
  firstArcs,
  nextArcs,
  arcTargets,
}: Adjacency): Int32Array {
  const remainingDegrees = degrees.slice();
  const deadEndArcs = new Int32Array(degrees.length).fill(NO_ARC);
  for (let nodeIndex = 0; nodeIndex < degrees.length; nodeIndex++) {
    let leaf = nodeIndex;
    while (remainingDegrees[leaf] === 1) {
      let arc = firstArcs[leaf];
      while (remainingDegrees[arcTargets[arc]] === 0) {
        arc = nextArcs[arc];
      }
      deadEndArcs[leaf] = arc ^ 1;
      remainingDegrees[leaf] = 0;
      leaf = arcTargets[arc];
      remainingDegrees[leaf]--;
    }
  }
  return deadEndArcs;
}
