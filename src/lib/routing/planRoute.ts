import { getExcludedFlags } from './arcs';
import { buildPath } from './buildPath';
import { findCheapestArcs } from './dijkstra';
import { blockPassages, type CaveGraph } from './graph';
import type { RoutePath, RouteRequest, RouteStops } from './types';

/** Chains the cheapest legs between consecutive stops; null if a leg or a stop does not exist. */
export function findChainedPath(
  graph: CaveGraph,
  stops: RouteStops,
  excludedFlags: number,
): RoutePath | null {
  const startIndex = graph.nodeIndexById.get(stops.startNodeId);
  if (startIndex === undefined) {
    return null;
  }
  let arcs: number[] = [];
  let legStartIndex = startIndex;
  for (const stopNodeId of [...stops.viaNodeIds, stops.endNodeId]) {
    const legEndIndex = graph.nodeIndexById.get(stopNodeId);
    if (legEndIndex === undefined) {
      return null;
    }
    const legArcs = findCheapestArcs(graph, legStartIndex, [legEndIndex], excludedFlags);
    if (!legArcs) {
      return null;
    }
    arcs = arcs.concat(legArcs);
    legStartIndex = legEndIndex;
  }
  return buildPath(graph, startIndex, arcs);
}

/** Returns the cheapest path that visits the via nodes in order, or null if there is none. */
export function planRoute(
  graph: CaveGraph,
  request: RouteRequest,
  blockedPassageIds: readonly string[] = [],
): RoutePath | null {
  const openGraph = blockPassages(graph, blockedPassageIds);
  return findChainedPath(openGraph, request, getExcludedFlags(request));
}
