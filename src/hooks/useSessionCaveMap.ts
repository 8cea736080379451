import { useMemo } from 'react';

import type { CaveMap } from '../lib/cave/types';
import { buildSnapshotMap, type Session } from '../lib/session';
import { useCaveMap, type CaveMapResult } from './useCaveMap';

export interface SessionCaveMap {
  /** Holds only the session's own route unless `loadResult.status` is `ready`. */
  caveMap: CaveMap;
  loadResult: CaveMapResult;
}

export function useSessionCaveMap(session: Session): SessionCaveMap {
  const loadResult = useCaveMap(session.caveId);
  return useMemo(
    () => ({
      caveMap: loadResult.status === 'ready' ? loadResult.caveMap : buildSnapshotMap(session),
      loadResult,
    }),
    [loadResult, session],
  );
}
