import FlatQueue from 'flatqueue';

import { NO_ARC, type CaveGraph } from './graph';

interface SearchTree {
  /** By node index: the cost from the nearest source, or Infinity if the node was not reached. */
  costs: Float64Array;
  /** By node index: the arc by which the search entered the node, or `NO_ARC`. */
  parentArcs: Int32Array;
  /** The cheapest target, or null if none was reached. */
  targetIndex: number | null;
}

/** Runs Dijkstra's algorithm from all sources at once, and stops at the cheapest target. */
function searchGraph(
  graph: CaveGraph,
  sourceIndices: readonly number[],
  targetIndices: readonly number[],
  excludedFlags: number,
): SearchTree {
  const { nodes, firstArcs, nextArcs, arcTargets, arcCosts, arcFlags } = graph;
  const costs = new Float64Array(nodes.length).fill(Infinity);
  const parentArcs = new Int32Array(nodes.length).fill(NO_ARC);
  const targets = new Set(targetIndices);
  const queue = new FlatQueue<number>();
  for (const sourceIndex of sourceIndices) {
    costs[sourceIndex] = 0;
    queue.push(sourceIndex, 0);
  }

  for (let node = queue.pop(); node !== undefined; node = queue.pop()) {
    if (targets.has(node)) {
      return { costs, parentArcs, targetIndex: node };
    }
    for (let arc = firstArcs[node]; arc !== NO_ARC; arc = nextArcs[arc]) {
      const neighbour = arcTargets[arc];
      const cost = costs[node] + arcCosts[arc];
      if (cost < costs[neighbour] && (arcFlags[arc] & excludedFlags) === 0) {
        costs[neighbour] = cost;
        parentArcs[neighbour] = arc;
        queue.push(neighbour, cost);
      }
    }
  }
  return { costs, parentArcs, targetIndex: null };
}

/** Returns the arcs of the cheapest path to any target in order of travel, or null. */
export function findCheapestArcs(
  graph: CaveGraph,
  sourceIndex: number,
  targetIndices: readonly number[],
  excludedFlags: number,
): number[] | null {
  const { parentArcs, targetIndex } = searchGraph(
    graph,
    [sourceIndex],
    targetIndices,
    excludedFlags,
  );
  if (targetIndex === null) {
    return null;
  }
  const arcs: number[] = [];
  for (let arc = parentArcs[targetIndex]; arc !== NO_ARC;) {
    arcs.push(arc);
    arc = parentArcs[graph.arcTargets[arc ^ 1]];
  }
  return arcs.reverse();
}

/** Returns, by node index, the cost from the nearest source; Infinity if there is no path. */
export function computeCostsFromSources(
  graph: CaveGraph,
  sourceIndices: readonly number[],
  excludedFlags: number,
): Float64Array {
  return searchGraph(graph, sourceIndices, [], excludedFlags).costs;
}
