import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { DataStore } from '../storage/DataStore';
import { DataContext, useDataStore, useObservable } from './DataContext';
import { useServices } from './ServicesContext';

export type LaunchState =
  | { status: 'loading' }
  | { status: 'ready' }
  | { status: 'error'; reason: 'readFailed' | 'newerVersion'; retry(): void };

/** Loads the settings, the cave list and the session. Renders `children` while it does. */
export function DataProvider({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const { system } = services;
  const [dataStore] = useState(() => new DataStore(services));

  useEffect(() => {
    const { writeQueue } = dataStore;
    dataStore.loadData();
    writeQueue.setAutoRetry(true);
    // Timers stop in the background, where the system may also kill the app.
    const unsubscribe = system.subscribeToForeground(writeQueue.retryWrites);
    return () => {
      unsubscribe();
      writeQueue.setAutoRetry(false);
    };
  }, [dataStore, system]);

  return <DataContext value={dataStore}>{children}</DataContext>;
}

export function useLaunchState(): LaunchState {
  const { launchStatus, loadData } = useDataStore();
  const status = useObservable(launchStatus);
  return status === 'loading' || status === 'ready'
    ? { status }
    : { status: 'error', reason: status, retry: loadData };
}
