import type { ReactElement } from 'react';

import { ConfirmSheet } from '../components/common/ConfirmSheet';
import { DoublePressGuard } from '../components/common/DoublePressGuard';
import { ArrivalView } from '../components/navigate/ArrivalView';
import { GuidanceView } from '../components/navigate/GuidanceView';
import { SessionGate } from '../components/navigate/SessionGate';
import { SessionScreen } from '../components/navigate/SessionScreen';
import { useHandsFree } from '../hooks/useHandsFree';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useWakeLock } from '../hooks/useWakeLock';
import { getCurrentStep, isSessionOpen, type Session } from '../lib/session';

/** Changes whenever a press changes the step on screen or the buttons' meaning. */
function getContentKey({ id, state, log, blockedPassageIds }: Session): string {
  return [id, state, log.length, blockedPassageIds.length].join('/');
}

function NavigateContent({ session }: { session: Session }): ReactElement {
  const handsFree = useHandsFree(session);
  const leaveRequest = useLeaveGuard(session);
  useWakeLock(isSessionOpen(session) && session.state !== 'paused');
  const step = getCurrentStep(session);

  return (
    <SessionScreen session={session}>
      {step ? (
        <GuidanceView key={session.id} session={session} step={step} handsFree={handsFree} />
      ) : (
        <ArrivalView session={session} />
      )}
      {!leaveRequest && !session.isTouchLocked && <DoublePressGuard key={getContentKey(session)} />}
      {leaveRequest && (
        <ConfirmSheet
          title={session.mode === 'escape' ? 'End this escape?' : 'End this route?'}
          message="Directions will stop, and your place on the route will be lost."
          confirmLabel="End"
          cancelLabel="Keep going"
          isDestructive
          onConfirm={leaveRequest.confirm}
          onCancel={leaveRequest.cancel}
        />
      )}
    </SessionScreen>
  );
}

export function NavigateScreen(): ReactElement {
  return <SessionGate>{session => <NavigateContent session={session} />}</SessionGate>;
}
