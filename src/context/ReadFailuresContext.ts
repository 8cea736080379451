import type { Session } from '../lib/session/types';
import type { ReadFailureReason } from '../storage/RecordError';
import { useDataStore, useObservable } from './DataContext';

export interface ReadFailure {
  reason: ReadFailureReason;
  /** Continues without the record, which stays in storage. */
  dismiss(): void;
}

export interface ReadFailuresValue {
  settingsFailure: ReadFailure | null;
  sessionFailure: ReadFailure | null;
  /** Repeats the reads that ended in `readFailed`. Resolves to the current session. */
  retryReads(): Promise<Session | null>;
}

/** Reports stored settings or a stored session that launch could not read. */
export function useReadFailures(): ReadFailuresValue {
  const { settingsStore, sessionStore, retryReads } = useDataStore();
  const settingsReason = useObservable(settingsStore.readFailure);
  const sessionReason = useObservable(sessionStore.readFailure);
  return {
    settingsFailure: settingsReason && {
      reason: settingsReason,
      dismiss: settingsStore.dismissReadFailure,
    },
    sessionFailure: sessionReason && {
      reason: sessionReason,
      dismiss: sessionStore.dismissReadFailure,
    },
    retryReads: () => retryReads().then(sessionStore.session.getValue),
  };
}
