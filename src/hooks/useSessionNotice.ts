import { useMemo } from 'react';

import { useSaveFailure } from '../context/SaveStatusContext';
import {
  getSessionNotice,
  hasDrierWayOut,
  isSnapshotOutdated,
  type Notice,
  type Session,
} from '../lib/session';
import type { HandsFree } from './useHandsFree';
import type { SessionCaveMap } from './useSessionCaveMap';

export function useSessionNotice(
  session: Session,
  { caveMap, isCaveUnreadable }: SessionCaveMap,
  { wasSuspended, isShakeUnavailable }: HandsFree,
): Notice | null {
  const saveFailure = useSaveFailure();
  const mapConditions = useMemo(
    () => ({
      isSnapshotOutdated: isSnapshotOutdated(session, caveMap),
      hasDrierWayOut: hasDrierWayOut(session, caveMap),
    }),
    [session, caveMap],
  );
  return getSessionNotice(session, {
    ...mapConditions,
    wasSuspended,
    isShakeUnavailable,
    isCaveUnreadable,
    saveFailureMessage: saveFailure?.message ?? null,
  });
}
