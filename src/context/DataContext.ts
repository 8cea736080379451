import { useSyncExternalStore } from 'react';

import type { DataStore } from '../storage/DataStore';
import type { Observable } from '../storage/Observable';
import { createRequiredContext } from './createRequiredContext';

export const [DataContext, useDataStore] = createRequiredContext<DataStore>('DataContext');

/** Re-renders the calling component only when `observable` changes. */
export function useObservable<Value>(observable: Observable<Value>): Value {
  return useSyncExternalStore(observable.subscribe, observable.getValue);
}
