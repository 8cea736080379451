import { isCurrentStepBlocked, isSessionOpen } from './progress';
import type { HandsFreeMode, Session } from './types';

export type MoveSource = 'tap' | 'shake' | 'timed';

export type SessionEvent =
  | { type: 'advance'; source: MoveSource }
  | { type: 'goBack' }
  | { type: 'jump'; index: number }
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'setHandsFreeMode'; handsFreeMode: HandsFreeMode }
  | { type: 'lock' }
  | { type: 'unlock' }
  | { type: 'exit' };

function moveToIndex(session: Session, index: number, source: MoveSource, at: string): Session {
  const { waypoints, steps } = session.itinerary;
  if (!Number.isInteger(index) || index < 0 || index >= waypoints.length) {
    return session;
  }
  const stateEnRoute = session.state === 'paused' ? 'paused' : 'active';
  return {
    ...session,
    currentIndex: index,
    state: index === steps.length ? 'completed' : stateEnRoute,
    log: [
      ...session.log,
      {
        index,
        at,
        method: source === 'tap' ? 'tap' : 'handsFree',
        isEstimate: source === 'timed',
        waypointName: waypoints[index].name,
      },
    ],
  };
}

function canAdvance(session: Session, source: MoveSource): boolean {
  const isSourceEnabled = source === 'tap' || source === session.handsFreeMode;
  return session.state === 'active' && isSourceEnabled && !isCurrentStepBlocked(session);
}

/** Returns the index from which the latest log entry moved. */
function getIndexBeforeLastMove({ log }: Session): number {
  return log.length > 1 ? log[log.length - 2].index : 0;
}

function isAllowedWhileLocked(event: SessionEvent): boolean {
  return event.type === 'unlock' || (event.type === 'advance' && event.source !== 'tap');
}

/** Returns `session` itself if `event` does not apply in its state. `at` is an ISO timestamp. */
export function applySessionEvent(session: Session, event: SessionEvent, at: string): Session {
  if (session.state === 'abandoned' || (session.isTouchLocked && !isAllowedWhileLocked(event))) {
    return session;
  }
  switch (event.type) {
    case 'advance':
      return canAdvance(session, event.source)
        ? moveToIndex(session, session.currentIndex + 1, event.source, at)
        : session;
    case 'goBack':
      if (session.state === 'completed') {
        return moveToIndex(session, getIndexBeforeLastMove(session), 'tap', at);
      }
      return session.state === 'active'
        ? moveToIndex(session, session.currentIndex - 1, 'tap', at)
        : session;
    case 'jump':
      return isSessionOpen(session) ? moveToIndex(session, event.index, 'tap', at) : session;
    case 'pause':
      return session.state === 'active' ? { ...session, state: 'paused' } : session;
    case 'resume':
      return session.state === 'paused' ? { ...session, state: 'active' } : session;
    case 'setHandsFreeMode':
      return { ...session, handsFreeMode: event.handsFreeMode };
    case 'lock':
      return { ...session, isTouchLocked: true };
    case 'unlock':
      return { ...session, isTouchLocked: false };
    case 'exit':
      return isSessionOpen(session) ? { ...session, state: 'abandoned' } : session;
  }
}
