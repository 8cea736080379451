import { differenceInHours } from 'date-fns/differenceInHours';

import { getNodeName } from '../cave/names';
import type { CaveMap, CaveNode } from '../cave/types';
import {
  buildCaveGraph,
  findNearestRefuge,
  planEscape,
  type CaveGraph,
  type EscapePath,
  type Waypoint,
} from '../routing';
import { createSession, type SessionOptions } from './createSession';
import {
  getConfirmedIndex,
  getCurrentWaypoint,
  getLastMoveAt,
  hasHighFloodRiskAhead,
  isPositionEstimated,
} from './progress';
import type { Session } from './types';

/** An ended session counts as part of the current trip for this long after its last move. */
const TRIP_TIMEOUT_HOURS = 12;

export interface PositionChoice {
  role: 'current' | 'estimated' | 'next' | 'confirmed' | 'lastKnown';
  waypoint: Waypoint;
}

export interface EscapeOffer extends EscapePath {
  goalType: 'exit' | 'refuge';
  destinationName: string;
}

export interface EscapeOptions {
  status: 'noPosition' | 'atExit' | 'safe' | 'highFloodRisk' | 'unreachable' | 'noExit';
  isAtRefuge: boolean;
  /** The way to the exit, then the way to a refuge if no exit is safely reachable. */
  offers: EscapeOffer[];
}

/** A session whose blocked passages apply to an escape. */
export interface Trip {
  session: Session;
  /** False once the caver has left Navigate, after which the session's position is out of date. */
  isPositionCurrent: boolean;
}

export function getTrip(
  session: Session | null,
  caveId: string,
  { isNavigating, now }: { isNavigating: boolean; now: Date },
): Trip | null {
  if (session?.caveId !== caveId) {
    return null;
  }
  const isRecent = differenceInHours(now, getLastMoveAt(session)) < TRIP_TIMEOUT_HOURS;
  return isNavigating || isRecent ? { session, isPositionCurrent: isNavigating } : null;
}

/** Lists the waypoints at which the caver most probably is, the current one first. */
export function listPositionChoices({ session, isPositionCurrent }: Trip): PositionChoice[] {
  const { currentIndex, itinerary } = session;
  if (!isPositionCurrent) {
    return [{ role: 'lastKnown', waypoint: itinerary.waypoints[getConfirmedIndex(session)] }];
  }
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

function createOffer(
  graph: CaveGraph,
  goalType: EscapeOffer['goalType'],
  { path, crossesHighFloodRisk }: EscapePath,
): EscapeOffer {
  const destinationId = path.nodeIds[path.passageIds.length];
  const destination = graph.nodes.find(node => node.id === destinationId);
  const destinationName = destination ? getNodeName(destination) : '';
  return { goalType, path, crossesHighFloodRisk, destinationName };
}

export function planEscapeOptions(
  graph: CaveGraph,
  startNode: CaveNode | undefined,
  blockedPassageIds: readonly string[],
): EscapeOptions {
  if (!startNode) {
    const status = graph.exitIndices.length === 0 ? 'noExit' : 'noPosition';
    return { status, isAtRefuge: false, offers: [] };
  }
  const isAtRefuge = startNode.isRefuge;
  if (startNode.type === 'exit') {
    return { status: 'atExit', isAtRefuge, offers: [] };
  }
  const exitPlan = planEscape(graph, startNode.id, blockedPassageIds);
  const offers = exitPlan.status === 'found' ? [createOffer(graph, 'exit', exitPlan)] : [];
  if (exitPlan.status === 'found' && !exitPlan.crossesHighFloodRisk) {
    return { status: 'safe', isAtRefuge, offers };
  }
  const refugePath = isAtRefuge ? null : findNearestRefuge(graph, startNode.id, blockedPassageIds);
  return {
    status: exitPlan.status === 'found' ? 'highFloodRisk' : exitPlan.status,
    isAtRefuge,
    offers: refugePath ? [...offers, createOffer(graph, 'refuge', refugePath)] : offers,
  };
}

/**
 * True if an escape has high flood risk ahead that a new escape from the current waypoint would
 * avoid. That can happen once the caver is past the passage that made the risk unavoidable.
 */
export function hasDrierWayOut(session: Session, { nodes, passages }: CaveMap): boolean {
  if (session.goal.type !== 'exit' || !hasHighFloodRiskAhead(session)) {
    return false;
  }
  const { nodeId } = getCurrentWaypoint(session);
  const plan = planEscape(buildCaveGraph(nodes, passages), nodeId, session.blockedPassageIds);
  return plan.status === 'found' && !plan.crossesHighFloodRisk;
}

/** `options.handsFreeMode` is that of the previous session. Timed advance does not carry over. */
export function createEscapeSession(
  caveMap: CaveMap,
  { goalType, path }: EscapeOffer,
  options: Omit<SessionOptions, 'goal' | 'routeId'>,
): Session {
  return createSession(caveMap, path, {
    ...options,
    goal: { type: goalType },
    handsFreeMode: options.handsFreeMode === 'shake' ? 'shake' : 'off',
  });
}
