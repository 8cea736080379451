import type { Cave } from '../lib/cave/types';
import type { CaveListEntry } from '../storage/types';
import { useDataStore, useObservable } from './DataContext';

export type { CaveListEntry, CaveMapErrorReason, CaveSummary } from '../storage/types';

export interface CavesValue {
  /** Newest edit first; unreadable caves last. */
  caves: CaveListEntry[];
  /** Rejects, leaving no key, if the write fails. */
  createCave(cave: Cave): Promise<void>;
  renameCave(caveId: string, name: string): void;
  /** Reads again a cave whose entry is `readFailed`. */
  reloadCave(caveId: string): Promise<void>;
  /** Rejects, leaving the cave intact, if storage fails. */
  deleteCave(caveId: string): Promise<void>;
}

export function useCaves(): CavesValue {
  const { caveList, createCave, renameCave, reloadCave, deleteCave } = useDataStore();
  return { caves: useObservable(caveList), createCave, renameCave, reloadCave, deleteCave };
}
