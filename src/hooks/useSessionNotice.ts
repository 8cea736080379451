import { useMemo } from 'react';

import { useSaveFailure } from '../context/SaveStatusContext';
import { getSessionNotice, hasDrierWayOut, type Notice, type Session } from '../lib/session';
import type { HandsFree } from './useHandsFree';
import type { SessionCaveMap } from './useSessionCaveMap';

export function useSessionNotice(
  session: Session,
  { caveMap, isCaveUnreadable }: SessionCaveMap,
  { wasSuspended, isShakeUnavailable }: HandsFree,
): Notice | null {
  const saveFailure = useSaveFailure();
  return getSessionNotice(session, {
    wasSuspended,
    isShakeUnavailable,
    isCaveUnreadable,
    hasDrierWayOut: useMemo(() => hasDrierWayOut(session, caveMap), [session, caveMap]),
    saveFailureMessage: saveFailure?.message ?? null,
  });
}
