import type { CaveMap } from '../cave/types';
import { buildCaveGraph, buildItinerary, planRoute, type RoutePath } from '../routing';
import { getCurrentWaypoint } from './progress';
import { describeNewHazards } from './stepGuidance';
import type { Session, SessionGoal } from './types';

export interface ReturnPlan {
  goal: SessionGoal;
  path: RoutePath;
  /** True if `path` uses only passages that the caver came through. */
  isSameWay: boolean;
  newHazards: string | null;
}

/**
 * Plans from the current waypoint to the first, with the same options. It keeps the via nodes, in
 * reverse order, if it can. Returns null for an escape, and if no way back exists.
 */
export function planReturn(session: Session, caveMap: CaveMap): ReturnPlan | null {
  const { goal, itinerary, blockedPassageIds } = session;
  if (goal.type !== 'node') {
    return null;
  }
  const graph = buildCaveGraph(caveMap.nodes, caveMap.passages);
  const startNodeId = getCurrentWaypoint(session).nodeId;
  const travelledPassageIds = new Set(itinerary.steps.map(step => step.passageId));
  for (const viaNodeIds of [[...goal.viaNodeIds].reverse(), []]) {
    const returnGoal = { ...goal, endNodeId: itinerary.waypoints[0].nodeId, viaNodeIds };
    const path = planRoute(graph, { ...returnGoal, startNodeId }, blockedPassageIds);
    if (path) {
      const isSameWay = path.passageIds.every(passageId => travelledPassageIds.has(passageId));
      const newHazards = describeNewHazards(buildItinerary(caveMap, path).steps, itinerary.steps);
      return { goal: returnGoal, path, isSameWay, newHazards };
    }
  }
  return null;
}
