import { getExcludedFlags, reverseExcludedFlags } from './arcs';
import { computeCostsFromSources } from './dijkstra';
import type { CaveGraph } from './graph';
import { computeExitCosts } from './planEscape';
import { planRoute } from './planRoute';
import type { RouteOptions, RoutePath } from './types';

const NO_OPTIONS: RouteOptions = { avoidHighFlood: false, avoidSqueeze: false };

/** The cheapest way from the end of a route back to its start. */
export type ReturnTrip =
  | { status: 'found'; cost: number }
  /** Every way back crosses passages that the route's options avoid. */
  | { status: 'avoided' }
  /** `noReturnIndex` is the first waypoint from which the start cannot be reached. */
  | { status: 'none'; noReturnIndex: number };

export interface RouteReview {
  returnTrip: ReturnTrip;
  /** The first waypoint from which no exit can be reached, or null. */
  noExitIndex: number | null;
  /** The first waypoint from which every way out crosses high flood risk, or null. */
  floodCutOffIndex: number | null;
}

/** Checks that a caver who follows `path` can get back and can get out. */
export function reviewRoute(graph: CaveGraph, path: RoutePath, options: RouteOptions): RouteReview {
  const nodeIndices = path.nodeIds.flatMap(nodeId => graph.nodeIndexById.get(nodeId) ?? []);

  function findWaypoint(predicate: (nodeIndex: number) => boolean): number | null {
    const waypointIndex = nodeIndices.findIndex(predicate);
    return waypointIndex === -1 ? null : waypointIndex;
  }

  function findReturnTrip(): ReturnTrip {
    const returnPath = planRoute(graph, {
      ...options,
      startNodeId: path.nodeIds[path.nodeIds.length - 1],
      endNodeId: path.nodeIds[0],
      viaNodeIds: [],
    });
    if (returnPath) {
      return { status: 'found', cost: returnPath.totalCost };
    }
    const excludedFlags = reverseExcludedFlags(getExcludedFlags(NO_OPTIONS));
    const returnCosts = computeCostsFromSources(graph, [nodeIndices[0]], excludedFlags);
    const noReturnIndex = findWaypoint(nodeIndex => returnCosts[nodeIndex] === Infinity);
    return noReturnIndex === null ? { status: 'avoided' } : { status: 'none', noReturnIndex };
  }

  const exitCosts = computeExitCosts(graph, false);
  const dryExitCosts = computeExitCosts(graph, true);
  return {
    returnTrip: findReturnTrip(),
    noExitIndex: findWaypoint(nodeIndex => exitCosts[nodeIndex] === Infinity),
    floodCutOffIndex: findWaypoint(
      nodeIndex => dryExitCosts[nodeIndex] === Infinity && exitCosts[nodeIndex] < Infinity,
    ),
  };
}
