import type { NoRouteCause, RouteOptions } from '../routing';
import type { DraftPlan, FoundPlan } from '../routing/routeDraft';

export interface PlanNotice {
  tone: 'info' | 'warning' | 'danger';
  message: string;
  detail: string;
  /** The change of options that resolves the notice. */
  fix?: Partial<RouteOptions>;
}

const NO_ROUTE_NOTICES: Record<NoRouteCause, Pick<PlanNotice, 'detail' | 'fix'>> = {
  avoidHighFlood: {
    detail: 'Turn off “Avoid high flood risk”.',
    fix: { avoidHighFlood: false },
  },
  avoidSqueeze: {
    detail: 'Turn off “Avoid squeezes”.',
    fix: { avoidSqueeze: false },
  },
  eitherOption: { detail: 'Turn off either “Avoid squeezes” or “Avoid high flood risk”.' },
  bothOptions: {
    detail: 'Turn off both “Avoid high flood risk” and “Avoid squeezes”.',
    fix: { avoidHighFlood: false, avoidSqueeze: false },
  },
  oneWay: { detail: 'A one-way passage runs against you.' },
  impassable: { detail: 'An impassable passage is in the way.' },
  unconnected: { detail: 'No passages join these stations. Link them in the map editor.' },
};

function listRouteWarnings({ review, itinerary }: FoundPlan, hasExit: boolean): PlanNotice[] {
  const { returnTrip, noExitIndex, floodCutOffIndex } = review;
  const getName = (waypointIndex: number): string => itinerary.waypoints[waypointIndex].name;
  const notices: PlanNotice[] = [];

  if (!hasExit) {
    notices.push({
      tone: 'danger',
      message: 'No exit marked on this map',
      detail: 'Escape can’t lead you out until you mark one in the map editor.',
    });
  } else if (noExitIndex !== null) {
    notices.push({
      tone: 'danger',
      message: `No way out from ${getName(noExitIndex)}`,
      detail:
        noExitIndex === 0
          ? 'The map shows no way to an exit from anywhere on this route.'
          : `Once you leave ${getName(noExitIndex - 1)}, the map shows no way to an exit.`,
    });
  }
  if (returnTrip.status === 'none') {
    notices.push({
      tone: 'warning',
      message: 'No way back to the start',
      detail: `Your point of no return is the one-way passage after ${getName(returnTrip.noReturnIndex - 1)}.`,
    });
  }
  if (returnTrip.status === 'avoided') {
    notices.push({
      tone: 'warning',
      message: 'No way back with these settings',
      detail: 'Every way back to the start crosses a passage that you chose to avoid.',
    });
  }
  if (floodCutOffIndex !== null) {
    notices.push({
      tone: 'warning',
      message: 'A flood could cut you off',
      detail: `From ${getName(floodCutOffIndex)}, every way out crosses high flood risk.`,
    });
  }
  return notices;
}

/** Returns what the planner must know about `plan`, most serious first. */
export function listPlanNotices(plan: DraftPlan, hasExit: boolean): PlanNotice[] {
  if (plan.status === 'noRoute') {
    const message = 'No passable route with these settings';
    return [{ tone: 'warning', message, ...NO_ROUTE_NOTICES[plan.cause] }];
  }
  return plan.status === 'found' ? listRouteWarnings(plan, hasExit) : [];
}
