import { useSyncExternalStore } from 'react';

import { useDataStore, useObservable } from './DataContext';

export function useSaveStatus(): { status: 'saved' | 'saving' | 'failed' } {
  const status = useObservable(useDataStore().writeQueue.status);
  return { status: status === 'diskFull' ? 'failed' : status };
}

const FAILURE_TEXTS = {
  diskFull: { message: 'Not saved: the phone is full', advice: 'Free some space.' },
  failed: { message: 'Not saved: storage error', advice: 'Keep the app open.' },
};

export interface SaveFailure {
  message: string;
  advice: string;
  retry(): void;
}

/** Unlike useSaveStatus, does not re-render for a successful write. */
export function useSaveFailure(): SaveFailure | null {
  const { status, retryWrites } = useDataStore().writeQueue;
  const failure = useSyncExternalStore(status.subscribe, () => {
    const value = status.getValue();
    return value === 'saved' || value === 'saving' ? null : value;
  });
  return failure && { ...FAILURE_TEXTS[failure], retry: retryWrites };
}
