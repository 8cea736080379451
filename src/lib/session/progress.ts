import type { RouteStep, Waypoint } from '../routing/types';
import type { Session } from './types';

/** True while the caver may be on the way, which includes an arrival that the timer estimated. */
export function isSessionOpen(session: Session): boolean {
  return session.state === 'completed'
    ? isPositionEstimated(session)
    : session.state !== 'abandoned';
}

export function getCurrentWaypoint(session: Session): Waypoint {
  return session.itinerary.waypoints[session.currentIndex];
}

export function getFinalWaypoint({ itinerary }: Session): Waypoint {
  return itinerary.waypoints[itinerary.steps.length];
}

/** Returns the step that leaves the current waypoint, or undefined at the final waypoint. */
export function getCurrentStep(session: Session): RouteStep | undefined {
  return session.itinerary.steps[session.currentIndex];
}

export function getRemainingSteps(session: Session): RouteStep[] {
  return session.itinerary.steps.slice(session.currentIndex);
}

export function sumSteps(steps: readonly RouteStep[]): { lengthM: number; cost: number } {
  return steps.reduce(
    (sum, step) => ({ lengthM: sum.lengthM + step.lengthM, cost: sum.cost + step.cost }),
    { lengthM: 0, cost: 0 },
  );
}

export function getLastMoveAt({ log, startedAt }: Session): string {
  return log[log.length - 1]?.at ?? startedAt;
}

/** True if the timer, and not the caver, set `currentIndex`. */
export function isPositionEstimated({ log }: Session): boolean {
  return log.length > 0 && log[log.length - 1].isEstimate;
}

/** Returns the index of the last waypoint that the caver confirmed by a tap or a shake. */
export function getConfirmedIndex(session: Session): number {
  return session.log.filter(entry => !entry.isEstimate).pop()?.index ?? 0;
}

/** True if the current step was reported blocked and no detour replaced it. */
export function isCurrentStepBlocked(session: Session): boolean {
  const step = getCurrentStep(session);
  return step !== undefined && session.blockedPassageIds.includes(step.passageId);
}

export function hasHighFloodRiskAhead(session: Session): boolean {
  return getRemainingSteps(session).some(step => step.floodRisk === 'high');
}

export function hasBlockedStepAhead(session: Session): boolean {
  return getRemainingSteps(session).some(step =>
    session.blockedPassageIds.includes(step.passageId),
  );
}
