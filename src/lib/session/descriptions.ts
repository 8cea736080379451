import { estimateMinutes, type RoutePath } from '../routing';
import type { Settings } from '../settings';
import { formatDuration, formatLength } from '../units';
import { getFinalWaypoint } from './progress';
import type { Session } from './types';

const DESTINATION_PREFIXES = { node: 'To', exit: 'Escape to', refuge: 'Refuge:' };

/** Above this count, the word "Waypoint" would push the figures out of the header. */
const MAX_LABELLED_WAYPOINT_COUNT = 99;

export function describeProgress({ currentIndex, itinerary }: Session): string {
  const waypointCount = itinerary.waypoints.length;
  const figures = `${currentIndex + 1} of ${waypointCount}`;
  return waypointCount > MAX_LABELLED_WAYPOINT_COUNT ? figures : `Waypoint ${figures}`;
}

export function describeDestination(session: Session): string {
  return `${DESTINATION_PREFIXES[session.goal.type]} ${getFinalWaypoint(session).name}`;
}

/** Formats as "216 m · 35 min". */
export function describePathTotals(
  { totalLengthM, totalCost }: RoutePath,
  { lengthUnit, paceMPerMin }: Settings,
): string {
  const duration = formatDuration(estimateMinutes(totalCost, paceMPerMin));
  return `${formatLength(totalLengthM, lengthUnit)} · ${duration}`;
}
