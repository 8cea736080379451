import { useEffect, useState, useSyncExternalStore } from 'react';

import { useDataStore } from './DataContext';

/** A write that ends sooner is never shown as `saving`, which would flicker on every edit. */
const SLOW_WRITE_MS = 300;

export function useSaveStatus(): 'saved' | 'saving' | 'failed' {
  const { status } = useDataStore().writeQueue;
  const hasFailed = useSaveFailure() !== null;
  const [isWriteSlow, setIsWriteSlow] = useState(false);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function updateTimer(): void {
      clearTimeout(timer);
      if (status.getValue() === 'saving') {
        timer = setTimeout(() => setIsWriteSlow(true), SLOW_WRITE_MS);
      } else if (isWriteSlow) {
        setIsWriteSlow(false);
      }
    }
    updateTimer();
    const unsubscribe = status.subscribe(updateTimer);
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [status, isWriteSlow]);

  if (hasFailed) {
    return 'failed';
  }
  return isWriteSlow ? 'saving' : 'saved';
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

/** Does not re-render for a successful write. */
export function useSaveFailure(): SaveFailure | null {
  const { status, retryWrites } = useDataStore().writeQueue;
  const failure = useSyncExternalStore(status.subscribe, () => {
    const value = status.getValue();
    return value === 'saved' || value === 'saving' ? null : value;
  });
  return failure && { ...FAILURE_TEXTS[failure], retry: retryWrites };
}
