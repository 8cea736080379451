import type { CaveMap } from '../cave/types';
import {
  buildCaveGraph,
  buildItinerary,
  findNearestRefuge,
  planEscape,
  planRoute,
  type RoutePath,
  type Waypoint,
} from '../routing';
import { getCurrentStep, getCurrentWaypoint, isCurrentStepBlocked } from './progress';
import type { Session } from './types';

/** Returns the tail of `viaNodeIds` that `waypoints` do not visit in order. */
function getUnvisitedViaNodeIds(viaNodeIds: string[], waypoints: Waypoint[]): string[] {
  let visitedCount = 0;
  for (const { nodeId } of waypoints) {
    while (viaNodeIds[visitedCount] === nodeId) {
      visitedCount++;
    }
  }
  return viaNodeIds.slice(visitedCount);
}

/** True if a detour left out a via node because no passable way visits it. */
export function hasSkippedViaNodes({ goal, itinerary }: Session): boolean {
  return (
    goal.type === 'node' && getUnvisitedViaNodeIds(goal.viaNodeIds, itinerary.waypoints).length > 0
  );
}

function planRemainingPath(session: Session, caveMap: CaveMap): RoutePath | null {
  const { goal, blockedPassageIds, itinerary, currentIndex } = session;
  const graph = buildCaveGraph(caveMap.nodes, caveMap.passages);
  const startNodeId = getCurrentWaypoint(session).nodeId;
  switch (goal.type) {
    case 'exit': {
      const plan = planEscape(graph, startNodeId, blockedPassageIds);
      return plan.status === 'found' ? plan.path : null;
    }
    case 'refuge':
      return findNearestRefuge(graph, startNodeId, blockedPassageIds)?.path ?? null;
    case 'node': {
      const visitedWaypoints = itinerary.waypoints.slice(0, currentIndex + 1);
      const viaNodeIds = getUnvisitedViaNodeIds(goal.viaNodeIds, visitedWaypoints);
      return (
        planRoute(graph, { ...goal, startNodeId, viaNodeIds }, blockedPassageIds) ??
        planRoute(graph, { ...goal, startNodeId, viaNodeIds: [] }, blockedPassageIds)
      );
    }
  }
}

/** Replaces the steps from `currentIndex` on. Keeps them if the goal is unreachable. */
function rerouteSession(session: Session, caveMap: CaveMap): Session {
  const path = planRemainingPath(session, caveMap);
  if (!path || path.passageIds.length === 0) {
    return session;
  }
  const { itinerary, currentIndex } = session;
  const remainder = buildItinerary(caveMap, path);
  return {
    ...session,
    itinerary: {
      waypoints: itinerary.waypoints.slice(0, currentIndex).concat(remainder.waypoints),
      steps: itinerary.steps.slice(0, currentIndex).concat(remainder.steps),
    },
  };
}

function canChangeBlockages(session: Session): boolean {
  return (session.state === 'active' || session.state === 'paused') && !session.isTouchLocked;
}

/** Excludes the current step's passage for this trip, and reroutes from the current waypoint. */
export function reportBlockage(session: Session, caveMap: CaveMap): Session {
  const step = getCurrentStep(session);
  if (!step || !canChangeBlockages(session) || isCurrentStepBlocked(session)) {
    return session;
  }
  const detour = { startIndex: session.currentIndex, previousItinerary: session.itinerary };
  const blockedPassageIds = [...session.blockedPassageIds, step.passageId];
  return rerouteSession({ ...session, blockedPassageIds, detour }, caveMap);
}

/** Looks again for a way round a blockage that had none, as on the snapshot of an unreadable cave. */
export function retryDetour(session: Session, caveMap: CaveMap): Session {
  return isCurrentStepBlocked(session) ? rerouteSession(session, caveMap) : session;
}

/**
 * Withdraws the latest report. Restores the previous itinerary unless the caver has entered the
 * detour, in which case it reroutes from the current waypoint.
 */
export function undoBlockage(session: Session, caveMap: CaveMap): Session {
  const { detour, blockedPassageIds, currentIndex } = session;
  if (blockedPassageIds.length === 0 || !canChangeBlockages(session)) {
    return session;
  }
  const reopened = { ...session, blockedPassageIds: blockedPassageIds.slice(0, -1), detour: null };
  return detour && currentIndex <= detour.startIndex
    ? { ...reopened, itinerary: detour.previousItinerary }
    : rerouteSession(reopened, caveMap);
}
