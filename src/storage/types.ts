import type { Cave, CaveMap } from '../lib/cave/types';
import type { ReadFailureReason } from './RecordError';

/** What the cave list shows. Stored apart from the graph, so that launch reads no graph. */
export interface CaveSummary {
  cave: Cave;
  nodeCount: number;
  routeCount: number;
  tracedLengthM: number;
}

export type CaveListEntry =
  ({ status: 'ready' } & CaveSummary) | { status: ReadFailureReason; caveId: string };

export type CaveMapErrorReason = ReadFailureReason | 'missing';

export type CaveMapState =
  | { status: 'loading' }
  | { status: 'error'; reason: CaveMapErrorReason }
  | { status: 'ready'; caveMap: CaveMap; canUndo: boolean; canRedo: boolean };

export type LaunchStatus = 'loading' | 'ready' | 'readFailed' | 'newerVersion';

export type SaveStatus = 'saved' | 'saving' | 'failed' | 'diskFull';
