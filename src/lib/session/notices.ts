import { hasSkippedViaNodes } from './blockages';
import type { EscapeOptions } from './escape';
import { getRemainingSteps, hasBlockedStepAhead, hasHighFloodRiskAhead } from './progress';
import { describeNewHazards } from './stepGuidance';
import type { Detour, Session } from './types';

export const NO_EXIT_MESSAGE = 'No exit marked on this map';

export interface Notice {
  tone: 'info' | 'warning' | 'danger';
  message: string;
  detail?: string;
  action?: 'undoBlockage' | 'dismissSuspension';
}

export interface NoticeConditions {
  wasSuspended: boolean;
  isShakeUnavailable: boolean;
  isCaveUnreadable: boolean;
}

/** Without the whole map, nothing is known about the other ways out. */
function getExitFloodWarning(isCaveUnreadable: boolean): string {
  return `${isCaveUnreadable ? 'This' : 'Every'} way out crosses high flood risk`;
}

function getDetourNotice(session: Session, detour: Detour): Notice {
  const newHazards = describeNewHazards(getRemainingSteps(session), detour.previousItinerary.steps);
  const skippedVia = hasSkippedViaNodes(session) ? 'It misses a via point.' : null;
  return {
    tone: newHazards ? 'warning' : 'info',
    message: `Detour from waypoint ${detour.startIndex + 1}`,
    detail: [skippedVia, newHazards].filter(Boolean).join(' ') || 'Go back there if you left it.',
    action: 'undoBlockage',
  };
}

function getStatusNotice(session: Session, conditions: NoticeConditions): Notice | null {
  if (conditions.wasSuspended) {
    return {
      tone: 'warning',
      message: 'Hands-free stopped while away',
      detail: 'Check your waypoint.',
      action: 'dismissSuspension',
    };
  }
  if (session.detour?.startIndex === session.currentIndex) {
    return getDetourNotice(session, session.detour);
  }
  if (conditions.isShakeUnavailable) {
    return { tone: 'warning', message: 'This phone can’t detect a shake' };
  }
  return conditions.isCaveUnreadable
    ? { tone: 'info', message: 'Map unreadable: showing your route only' }
    : null;
}

/** Returns the most urgent notice; Navigate has room for one. A flood warning is never displaced. */
export function getSessionNotice(session: Session, conditions: NoticeConditions): Notice | null {
  if (hasBlockedStepAhead(session)) {
    return {
      tone: 'danger',
      message: conditions.isCaveUnreadable ? 'Blocked, and the map is unreadable' : 'No way round',
      detail: 'Try Escape instead.',
      action: 'undoBlockage',
    };
  }
  const statusNotice = getStatusNotice(session, conditions);
  if (session.goal.type === 'node' || !hasHighFloodRiskAhead(session)) {
    return statusNotice;
  }
  return {
    tone: 'warning',
    message:
      session.goal.type === 'exit'
        ? getExitFloodWarning(conditions.isCaveUnreadable)
        : 'The way to the refuge crosses high flood risk',
    detail: statusNotice?.message,
    action: statusNotice?.action,
  };
}

function getShelterAdvice({ isAtRefuge, offers }: EscapeOptions): string | undefined {
  if (isAtRefuge) {
    return 'You are at a refuge. You can wait here.';
  }
  return offers.length === 0
    ? 'If water is rising, climb to a high, dry place and wait.'
    : undefined;
}

/** Returns what the Escape screen says about `options`, or null if the offer speaks for itself. */
export function getEscapeNotice(options: EscapeOptions, isCaveUnreadable: boolean): Notice | null {
  const detail = getShelterAdvice(options);
  switch (options.status) {
    case 'noPosition':
    case 'safe':
      return null;
    case 'atExit':
      return { tone: 'info', message: 'You are already at an exit' };
    case 'highFloodRisk':
      return { tone: 'warning', message: getExitFloodWarning(isCaveUnreadable), detail };
    case 'unreachable':
    case 'noExit': {
      const message =
        options.status === 'noExit' ? NO_EXIT_MESSAGE : 'No exit can be reached from here';
      return {
        tone: 'warning',
        message: isCaveUnreadable ? 'No way out along your route' : message,
        detail,
      };
    }
  }
}
