import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';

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
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isOpen = isSessionOpen(session);

  usePreventRemove(isOpen || session.isTouchLocked, ({ data }) => {
    if (!session.isTouchLocked) {
      setPendingAction(data.action);
    }
  });
  // An arrival or an escape withdraws the question.
  useEffect(() => setPendingAction(null), [isOpen, session.id]);

  if (!pendingAction) {
    return null;
  }
  return {
    confirm: () => {
      dispatch({ type: 'exit' });
      navigation.dispatch(pendingAction);
    },
    cancel: () => setPendingAction(null),
  };
}
