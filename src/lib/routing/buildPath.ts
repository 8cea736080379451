import type { CaveGraph } from './graph';
import type { RoutePath } from './types';

/** Converts consecutive `arcs`, the first of which leaves `sourceIndex`, to ids and totals. */
export function buildPath(
  graph: CaveGraph,
  sourceIndex: number,
  arcs: readonly number[],
): RoutePath {
  const { nodes, passages, arcTargets, arcCosts } = graph;
  const nodeIds = [nodes[sourceIndex].id];
  const passageIds: string[] = [];
  let totalLengthM = 0;
  let totalCost = 0;
  for (const arc of arcs) {
    const passage = passages[arc >> 1];
    nodeIds.push(nodes[arcTargets[arc]].id);
    passageIds.push(passage.id);
    totalLengthM += passage.lengthM;
    totalCost += arcCosts[arc];
  }
  return { nodeIds, passageIds, totalLengthM, totalCost };
}
