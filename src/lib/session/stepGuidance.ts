import { computeTurnDeg } from '../angles';
import { HAZARD_NAMES, summarizeHazards, type RouteStep } from '../routing';
import { getCurrentStep } from './progress';
import type { Session } from './types';

const MAX_STRAIGHT_DEG = 20;
const MAX_BEAR_DEG = 60;
const MAX_TURN_DEG = 125;
const MAX_SHARP_DEG = 165;

/** Describes `turnDeg`, which is in [-180, 180) and positive clockwise. */
export function describeTurn(turnDeg: number): string {
  const magnitudeDeg = Math.abs(turnDeg);
  const side = turnDeg < 0 ? 'left' : 'right';
  if (magnitudeDeg <= MAX_STRAIGHT_DEG) {
    return 'Straight on';
  }
  if (magnitudeDeg <= MAX_BEAR_DEG) {
    return `Bear ${side}`;
  }
  if (magnitudeDeg <= MAX_TURN_DEG) {
    return `Turn ${side}`;
  }
  return magnitudeDeg <= MAX_SHARP_DEG ? `Sharp ${side}` : 'Double back';
}

/** Returns the turn from the previous step into the current one, or null if it is unknown. */
export function getCurrentTurnDeg(session: Session): number | null {
  const { currentIndex, itinerary, detour } = session;
  const step = getCurrentStep(session);
  // At the start of a detour the caver returns from the blocked passage, not from the previous step.
  if (!step || currentIndex === 0 || detour?.startIndex === currentIndex) {
    return null;
  }
  const { arrivalBearingDeg, passageType } = itinerary.steps[currentIndex - 1];
  // The plan of a pitch does not determine which way the caver faces on leaving the rope.
  if (passageType === 'pitch' || arrivalBearingDeg === null || step.bearingDeg === null) {
    return null;
  }
  return computeTurnDeg(arrivalBearingDeg, step.bearingDeg);
}

/**
 * Names the hazards of the `steps` that are not among `knownSteps`, as in
 * "New hazards: pitch, one-way", or returns null if they have none.
 */
export function describeNewHazards(
  steps: readonly RouteStep[],
  knownSteps: readonly RouteStep[],
): string | null {
  const knownPassageIds = new Set(knownSteps.map(step => step.passageId));
  const hazards = summarizeHazards(steps.filter(step => !knownPassageIds.has(step.passageId)));
  const labels = hazards.map(({ type }) => HAZARD_NAMES[type].toLowerCase());
  return labels.length === 0 ? null : `New hazards: ${labels.join(', ')}`;
}
