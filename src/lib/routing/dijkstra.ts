import FlatQueue from 'flatqueue';

import { ArcFlag, NO_ARC } from './arcs';
import type { CaveGraph } from './graph';

interface SearchTree {
  /** By node index: the cost from the nearest source, or Infinity if the node was not reached. */
  costs: Float64Array;
  /** By node index: the arc by which the search entered the node, or `NO_ARC`. */
  parentArcs: Int32Array;
  /** The cheapest target, or null if none was reached. */
  targetIndex: number | null;
}

/**
 * Runs Dijkstra's algorithm from all sources at once, and stops at the cheapest target. A node
 * with two passages offers no choice, so the search passes through it without queueing it.
 */
function searchGraph(
  graph: CaveGraph,
  sourceIndices: readonly number[],
  targetIndices: readonly number[],
  excludedFlags: number,
): SearchTree {
  const { nodes, degrees, firstArcs, nextArcs, arcTargets, arcCosts, arcFlags } = graph;
  const costs = new Float64Array(nodes.length).fill(Infinity);
  const parentArcs = new Int32Array(nodes.length).fill(NO_ARC);
  const isTarget = new Uint8Array(nodes.length);
  const queue = new FlatQueue<number>();
  for (const targetIndex of targetIndices) {
    isTarget[targetIndex] = 1;
  }
  for (const sourceIndex of sourceIndices) {
    costs[sourceIndex] = 0;
    queue.push(sourceIndex, 0);
  }

  for (let node = queue.pop(); node !== undefined; node = queue.pop()) {
    if (isTarget[node]) {
      return { costs, parentArcs, targetIndex: node };
    }
    for (let branch = firstArcs[node]; branch !== NO_ARC; branch = nextArcs[branch]) {
      let arc = branch;
      let cost = costs[node];
      while ((arcFlags[arc] & excludedFlags) === 0) {
        const neighbour = arcTargets[arc];
        cost += arcCosts[arc];
        if (cost >= costs[neighbour]) {
          break;
        }
        costs[neighbour] = cost;
        parentArcs[neighbour] = arc;
        if (degrees[neighbour] !== 2 || isTarget[neighbour]) {
          queue.push(neighbour, cost);
          break;
        }
        // Continue along the one arc that does not lead back.
        const firstArc = firstArcs[neighbour];
        arc = firstArc === (arc ^ 1) ? nextArcs[firstArc] : firstArc;
      }
    }
  }
  return { costs, parentArcs, targetIndex: null };
}

/** Returns a graph in which only the dead ends that hold no target have `entersDeadEnd`. */
function openDeadEnds(graph: CaveGraph, targetIndices: readonly number[]): CaveGraph {
  const { deadEndArcs, arcTargets } = graph;
  const arcFlags = graph.arcFlags.slice();
  for (const targetIndex of targetIndices) {
    let arc = deadEndArcs[targetIndex];
    while (arc !== NO_ARC && arcFlags[arc] & ArcFlag.entersDeadEnd) {
      arcFlags[arc] &= ~ArcFlag.entersDeadEnd;
      arc = deadEndArcs[arcTargets[arc ^ 1]];
    }
  }
  return { ...graph, arcFlags };
}

/** Returns the arcs of the cheapest path to any target in order of travel, or null. */
export function findCheapestArcs(
  graph: CaveGraph,
  sourceIndex: number,
  targetIndices: readonly number[],
  excludedFlags: number,
): number[] | null {
  const { parentArcs, targetIndex } = searchGraph(
    openDeadEnds(graph, targetIndices),
    [sourceIndex],
    targetIndices,
    excludedFlags | ArcFlag.entersDeadEnd,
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
