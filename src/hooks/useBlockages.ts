import { useEffect } from 'react';

import { useSession } from '../context/SessionContext';
import { reportBlockage, retryDetour, undoBlockage } from '../lib/session';
import type { SessionCaveMap } from './useSessionCaveMap';

export interface BlockageActions {
  report(): void;
  undo(): void;
}

/** Handles "Way blocked". A report made while the cave is unreadable is rerouted when it loads. */
export function useBlockages({ caveMap, isCaveUnreadable }: SessionCaveMap): BlockageActions {
  const { updateSession } = useSession();

  useEffect(() => {
    if (!isCaveUnreadable) {
      updateSession(session => session && retryDetour(session, caveMap));
    }
  }, [caveMap, isCaveUnreadable, updateSession]);

  return {
    report: () => updateSession(session => session && reportBlockage(session, caveMap)),
    undo: () => updateSession(session => session && undoBlockage(session, caveMap)),
  };
}
