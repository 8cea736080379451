import { buildPath } from './buildPath';
import { findCheapestArcs } from './dijkstra';
import { blockPassages, getExcludedFlags, type CaveGraph } from './graph';
import type { RoutePath, RouteRequest } from './types';

/**
 * Returns the cheapest path that visits the via nodes in order, or null if a leg has no path or a
 * requested node does not exist.
 */
export function planRoute(
  graph: CaveGraph,
  request: RouteRequest,
  blockedPassageIds: readonly string[] = [],
): RoutePath | null {
  const startIndex = graph.nodeIndexById.get(request.startNodeId);
  if (startIndex === undefined) {
    return null;
  }
  const openGraph = blockPassages(graph, blockedPassageIds);
  const excludedFlags = getExcludedFlags(request);
  let arcs: number[] = [];
  let legStartIndex = startIndex;
  for (const stopNodeId of [...request.viaNodeIds, request.endNodeId]) {
    const legEndIndex = graph.nodeIndexById.get(stopNodeId);
    if (legEndIndex === undefined) {
      return null;
    }
    const legArcs = findCheapestArcs(openGraph, legStartIndex, [legEndIndex], excludedFlags);
    if (!legArcs) {
      return null;
    }
    arcs = arcs.concat(legArcs);
    legStartIndex = legEndIndex;
  }
  return buildPath(graph, startIndex, arcs);
}
