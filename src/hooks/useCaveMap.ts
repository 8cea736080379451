import { useEffect, useMemo } from 'react';

import type { CaveMapErrorReason } from '../context/CavesContext';
import { useDataStore, useObservable } from '../context/DataContext';
import type { CaveMapEdit } from '../lib/cave/editHistory';
import type { CaveMap } from '../lib/cave/types';

export interface ReadyCaveMap {
  status: 'ready';
  caveMap: CaveMap;
  /**
   * Calls `edit` at once with the latest map, and saves the result. A change of nodes, passages or
   * calibration is one undo step; a change of routes alone is none, and undo keeps it.
   */
  applyEdit(edit: CaveMapEdit): void;
  /** Applies `edit` to the map and to every undo and redo state, without adding an undo step. */
  amendHistory(edit: CaveMapEdit): void;
  /** Returns the latest map, which can be newer than the rendered `caveMap`. */
  getCaveMap(): CaveMap;
  undo(): void;
  redo(): void;
  canUndo: boolean;
  canRedo: boolean;
}

/** `retry` has no effect while a read is in progress. */
export type UnavailableCaveMapResult =
  | { status: 'loading'; retry(): void }
  | { status: 'error'; reason: CaveMapErrorReason; retry(): void };

export type CaveMapResult = ReadyCaveMap | UnavailableCaveMapResult;

/** All callers share one copy of the map, which stays in memory once it is loaded. */
export function useCaveMap(caveId: string): CaveMapResult {
  const dataStore = useDataStore();
  const caveStore = useMemo(() => dataStore.getCaveStore(caveId), [dataStore, caveId]);
  const state = useObservable(caveStore.mapState);

  useEffect(() => {
    caveStore.loadMap();
  }, [caveStore]);

  return useMemo(() => {
    const { applyEdit, amendHistory, getCaveMap, undo, redo, loadMap } = caveStore;
    return state.status === 'ready'
      ? { ...state, applyEdit, amendHistory, getCaveMap, undo, redo }
      : { ...state, retry: loadMap };
  }, [caveStore, state]);
}
