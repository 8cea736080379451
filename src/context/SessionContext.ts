import type { Session } from '../lib/session/types';
import type { SessionUpdate } from '../storage/SessionStore';
import { useDataStore, useObservable } from './DataContext';

export interface SessionValue {
  session: Session | null;
  /** Calls `update` at once with the latest session. A failed write never blocks it. */
  updateSession(update: SessionUpdate): void;
}

export function useSession(): SessionValue {
  const { session, updateSession } = useDataStore().sessionStore;
  return { session: useObservable(session), updateSession };
}
