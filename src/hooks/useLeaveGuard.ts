import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';

import { isSessionOpen, type Session } from '../lib/session';
import { useSessionDispatch } from './useSessionDispatch';

export interface LeaveRequest {
  confirm(): void;
  cancel(): void;
}

/**
 * Intercepts every way off the calling screen. While `session` is locked the attempt is dropped;
 * while it is open the attempt is returned for the caver to confirm.
 */
export function useLeaveGuard(session: Session): LeaveRequest | null {
  const navigation = useNavigation();
  const dispatch = useSessionDispatch();
  const [pending, setPending] = useState<{ action: NavigationAction; sessionId: string } | null>(
    null,
  );

  usePreventRemove(isSessionOpen(session) || session.isTouchLocked, ({ data }) => {
    if (!session.isTouchLocked) {
      setPending({ action: data.action, sessionId: session.id });
    }
  });

  if (pending?.sessionId !== session.id || !isSessionOpen(session)) {
    return null;
  }
  return {
    confirm: () => {
      dispatch({ type: 'exit' });
      navigation.dispatch(pending.action);
    },
    cancel: () => setPending(null),
  };
}
