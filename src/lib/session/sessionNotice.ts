import { hasSkippedViaNodes } from './blockages';
import { getExitFloodWarning } from './escapeNotice';
import { getRemainingSteps, hasBlockedStepAhead, hasHighFloodRiskAhead } from './progress';
import { describeNewHazards } from './stepGuidance';
import type { Detour, Notice, Session } from './types';

export interface NoticeConditions {
  wasSuspended: boolean;
  isShakeUnavailable: boolean;
  isCaveUnreadable: boolean;
  isSnapshotOutdated: boolean;
  hasDrierWayOut: boolean;
  /** Null unless a write has failed. */
  saveFailureMessage: string | null;
}

function getFloodWarning({ goal }: Session, conditions: NoticeConditions): string {
  if (goal.type === 'refuge') {
    return 'The way to the refuge crosses high flood risk';
  }
  return conditions.hasDrierWayOut
    ? 'High flood risk ahead. Press Escape for a drier way.'
    : getExitFloodWarning(conditions.isCaveUnreadable);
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
  if (conditions.isSnapshotOutdated) {
    return {
      tone: 'warning',
      message: 'The map has changed since you set off',
      detail: 'These directions may be wrong.',
    };
  }
  if (conditions.saveFailureMessage !== null) {
    return { tone: 'warning', message: conditions.saveFailureMessage, action: 'retrySave' };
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
    message: getFloodWarning(session, conditions),
    detail: statusNotice?.message,
    action: statusNotice?.action,
  };
}
