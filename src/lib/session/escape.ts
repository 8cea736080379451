import { differenceInHours } from 'date-fns/differenceInHours';

import type { CaveMap } from '../cave/types';
import {
  findNearestRefuge,
  planEscape,
  type CaveGraph,
  type EscapePath,
  type EscapePlan,
  type RoutePath,
  type Waypoint,
} from '../routing';
import { createSession } from './createSession';
import { getConfirmedIndex, isPositionEstimated, isSessionOpen } from './progress';
import type { Session } from './types';

/** An ended session counts as part of the current trip for this long after its last move. */
const TRIP_TIMEOUT_HOURS = 12;

export interface PositionChoice {
  role: 'current' | 'estimated' | 'next' | 'confirmed';
  waypoint: Waypoint;
}

export interface EscapeOptions {
  exitPlan: EscapePlan;
  /** Set only if no exit is reachable without high flood risk. */
  refugePlan: EscapePath | null;
}

/** Returns `session` if its position and its blocked passages apply to an escape from `caveId`. */
export function getTripSession(session: Session | null, caveId: string, now: Date): Session | null {
  if (session?.caveId !== caveId) {
    return null;
  }
  const lastMoveAt = session.log[session.log.length - 1]?.at ?? session.startedAt;
  const isRecent = differenceInHours(now, lastMoveAt) < TRIP_TIMEOUT_HOURS;
  return isSessionOpen(session) || isRecent ? session : null;
}

/** Lists the waypoints at which the caver most probably is, the current one first. */
export function listPositionChoices(session: Session): PositionChoice[] {
  const { currentIndex, itinerary } = session;
  const isEstimated = isPositionEstimated(session);
  const candidates: [PositionChoice['role'], number][] = [
    [isEstimated ? 'estimated' : 'current', currentIndex],
    ['confirmed', getConfirmedIndex(session)],
    ['next', currentIndex + 1],
  ];
  const choices: PositionChoice[] = [];
  for (const [role, index] of candidates) {
    const waypoint = itinerary.waypoints[index];
    if (waypoint && !choices.some(choice => choice.waypoint.nodeId === waypoint.nodeId)) {
      choices.push({ role, waypoint });
    }
  }
  return choices;
}

export function planEscapeOptions(
  graph: CaveGraph,
  startNodeId: string,
  blockedPassageIds: readonly string[],
): EscapeOptions {
  const exitPlan = planEscape(graph, startNodeId, blockedPassageIds);
  const hasSafeExit = exitPlan.status === 'found' && !exitPlan.crossesHighFloodRisk;
  return {
    exitPlan,
    refugePlan: hasSafeExit ? null : findNearestRefuge(graph, startNodeId, blockedPassageIds),
  };
}

interface EscapeRequest {
  goalType: 'exit' | 'refuge';
  path: RoutePath;
  blockedPassageIds: string[];
  startedAt: string;
}

/** Shake advance carries over from `previousSession`; timed advance does not. */
export function createEscapeSession(
  caveMap: CaveMap,
  { goalType, path, blockedPassageIds, startedAt }: EscapeRequest,
  previousSession: Session | null,
): Session {
  return createSession(caveMap, path, {
    goal: { type: goalType },
    startedAt,
    blockedPassageIds,
    handsFreeMode: previousSession?.handsFreeMode === 'shake' ? 'shake' : 'off',
  });
}
