import { useMemo } from 'react';

import type { CaveMap } from '../lib/cave/types';
import { buildSnapshotMap, type Session } from '../lib/session';
import { useCaveMap } from './useCaveMap';

export interface SessionCaveMap {
  /** Holds only the session's own route if `isCaveUnreadable`. */
  caveMap: CaveMap;
  /** Stays true while a failed read is repeated. */
  isCaveUnreadable: boolean;
}

export function useSessionCaveMap(session: Session): SessionCaveMap {
  const loadResult = useCaveMap(session.caveId);
  return useMemo(
    () =>
      loadResult.status === 'ready'
        ? { caveMap: loadResult.caveMap, isCaveUnreadable: false }
        : { caveMap: buildSnapshotMap(session), isCaveUnreadable: true },
    [loadResult, session],
  );
}
