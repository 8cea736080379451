import { estimateMinutes, HAZARD_NAMES, type BrokenReason, type HazardSummary } from '../routing';
import type { DraftPlan, FoundPlan, StopSlot } from '../routing/routeDraft';
import { formatCount, formatDuration, formatLength, type LengthUnit } from '../units';

export const BROKEN_REASON_TEXTS: Record<BrokenReason, string> = {
  missingNode: 'A station on it has been deleted.',
  missingPassage: 'A passage on it has been deleted.',
  impassable: 'A passage on it is now impassable.',
  againstOneWay: 'A passage on it is now one-way against it.',
  highFloodRisk: 'A passage on it now has high flood risk.',
  squeeze: 'A passage on it is now a squeeze.',
};

const PROMPTS: Record<Exclude<DraftPlan['status'], 'found'>, { title: string; detail: string }> = {
  needsStart: { title: 'Where do you start?', detail: 'Tap a station, or choose from the list.' },
  needsEnd: { title: 'Where are you going?', detail: 'Tap a station, or choose from the list.' },
  noSteps: { title: 'Planning a round trip?', detail: 'Add a via point, or choose another end.' },
  noRoute: { title: 'No route', detail: 'Try other stations or options.' },
};

/** Formats the time that `cost` takes: "1 h 36 min". */
export function formatCostDuration(cost: number, paceMPerMin: number): string {
  return formatDuration(estimateMinutes(cost, paceMPerMin));
}

function describeReturn({ request, path, review }: FoundPlan, paceMPerMin: number): string {
  if (request.startNodeId === request.endNodeId) {
    return 'round trip';
  }
  return review.returnTrip.status === 'found'
    ? `${formatCostDuration(path.totalCost + review.returnTrip.cost, paceMPerMin)} there and back`
    : 'one way only';
}

/** Returns the totals of a found route, or else what to do next. */
export function describePlan(
  plan: DraftPlan,
  paceMPerMin: number,
  unit: LengthUnit,
): { title: string; detail: string } {
  if (plan.status !== 'found') {
    return PROMPTS[plan.status];
  }
  const { totalCost, totalLengthM, passageIds } = plan.path;
  return {
    title: `${formatCostDuration(totalCost, paceMPerMin)} · ${formatLength(totalLengthM, unit)}`,
    detail: `${formatCount(passageIds.length, 'step')} · ${describeReturn(plan, paceMPerMin)}`,
  };
}

/** Names a hazard of a whole route: "2 pitches", "High flood risk". */
export function formatHazardName({ type, lengthsM }: HazardSummary): string {
  switch (type) {
    case 'pitch':
      return formatCount(lengthsM.length, 'pitch', 'pitches');
    case 'squeeze':
      return formatCount(lengthsM.length, 'squeeze');
    case 'oneWay':
      return formatCount(lengthsM.length, 'one-way passage');
    default:
      return HAZARD_NAMES[type];
  }
}

/** Gives each pitch's own length, since that decides the ropes, and a total for other hazards. */
export function formatHazardLengths({ type, lengthsM }: HazardSummary, unit: LengthUnit): string {
  const shownLengthsM = type === 'pitch' ? lengthsM : [lengthsM.reduce((a, b) => a + b)];
  return shownLengthsM.map(lengthM => formatLength(lengthM, unit)).join(', ');
}

export function suggestRouteName({ request, itinerary: { waypoints } }: FoundPlan): string {
  const endName = waypoints[waypoints.length - 1].name;
  return request.startNodeId === request.endNodeId ? `Round trip from ${endName}` : `To ${endName}`;
}

/** Returns what the stop's badge and its pin on the map show: "A", "B" or a via number. */
export function getStopSymbol(slot: StopSlot): string {
  if (slot.role === 'via') {
    return String(slot.index + 1);
  }
  return slot.role === 'start' ? 'A' : 'B';
}

export function getStopName(slot: StopSlot): string {
  if (slot.role === 'via') {
    return `Via point ${slot.index + 1}`;
  }
  return slot.role === 'start' ? 'Start' : 'End';
}
