import type { CaveMap } from '../cave/types';
import { buildCaveGraph, planRoute } from '../routing';
import { createSession } from './createSession';
import { getCurrentWaypoint } from './progress';
import type { Session } from './types';

/**
 * Starts a session from the current waypoint to the first, with the same options. It keeps the via
 * nodes, in reverse order, if it can. Returns null for an escape, and if no way back exists.
 */
export function createReturnSession(
  session: Session,
  caveMap: CaveMap,
  startedAt: string,
): Session | null {
  const { goal, blockedPassageIds, handsFreeMode } = session;
  if (goal.type !== 'node') {
    return null;
  }
  const graph = buildCaveGraph(caveMap.nodes, caveMap.passages);
  const startNodeId = getCurrentWaypoint(session).nodeId;
  const endNodeId = session.itinerary.waypoints[0].nodeId;
  for (const viaNodeIds of [[...goal.viaNodeIds].reverse(), []]) {
    const returnGoal = { ...goal, endNodeId, viaNodeIds };
    const path = planRoute(graph, { ...returnGoal, startNodeId }, blockedPassageIds);
    if (path) {
      return createSession(caveMap, path, {
        goal: returnGoal,
        startedAt,
        blockedPassageIds,
        handsFreeMode,
      });
    }
  }
  return null;
}
