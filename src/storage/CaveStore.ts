import {
  amendHistory,
  createHistory,
  recordEdit,
  redoEdit,
  undoEdit,
  type CaveMapEdit,
  type EditHistory,
} from '../lib/cave/editHistory';
import type { CaveMap } from '../lib/cave/types';
import { refreshRouteTotals } from '../lib/routing/routeTotals';
import type { Settings } from '../lib/settings';
import type { KeyValueStore } from '../services/keyValueStore';
import {
  readCaveMap,
  readCaveSummary,
  summarizeCave,
  writeCaveMap,
  writeCaveSummary,
} from './caveRepository';
import { getCaveKeyPrefix, GRAPH_RECORD_TYPES, type GraphRecordType } from './keys';
import { Observable } from './Observable';
import { getReadFailureReason, type ReadFailureReason } from './RecordError';
import type { CaveListEntry, CaveMapState, CaveSummary } from './types';
import { assertValidCaveMap } from './validateCaveMap';
import type { WriteQueue } from './WriteQueue';

function applyValidatedEdit(caveMap: CaveMap, edit: CaveMapEdit): CaveMap {
  const editedMap = edit(caveMap);
  if (editedMap !== caveMap) {
    assertValidCaveMap(editedMap, caveMap);
  }
  return editedMap;
}

/** The one in-memory copy of a cave: its summary from launch, and its map once it is opened. */
export class CaveStore {
  readonly caveId: string;
  readonly listEntry: Observable<CaveListEntry>;
  readonly mapState = new Observable<CaveMapState>({ status: 'loading' });

  private readonly store: KeyValueStore;
  private readonly queue: WriteQueue;
  private readonly settings: Observable<Settings>;
  private readonly unsavedRecordTypes = new Set<GraphRecordType>();
  private summary: CaveSummary | null = null;
  private history: EditHistory | null = null;
  private pendingLoad: Promise<void> | null = null;
  private isDeleted = false;

  constructor(
    store: KeyValueStore,
    queue: WriteQueue,
    settings: Observable<Settings>,
    caveId: string,
  ) {
    this.store = store;
    this.queue = queue;
    this.settings = settings;
    this.caveId = caveId;
    this.listEntry = new Observable<CaveListEntry>({ status: 'readFailed', caveId });
  }

  async loadSummary(): Promise<void> {
    try {
      this.setSummary(this.summary ?? (await readCaveSummary(this.store, this.caveId)));
    } catch (error) {
      this.listEntry.setValue({ status: getReadFailureReason(error), caveId: this.caveId });
    }
  }

  /** Reads the map unless it is in memory. Never rejects: a failure is published in `mapState`. */
  readonly loadMap = async (): Promise<void> => {
    if (this.history || this.isDeleted) {
      return;
    }
    this.pendingLoad ??= this.readMap().finally(() => {
      this.pendingLoad = null;
    });
    await this.pendingLoad;
  };

  /** Takes a map that is already stored. */
  setStoredMap(caveMap: CaveMap): void {
    this.setHistory(createHistory(caveMap));
  }

  /** Throws, changing nothing, if `edit` returns a map that could not be loaded again. */
  readonly applyEdit = (edit: CaveMapEdit): void => {
    this.updateHistory(history => recordEdit(history, applyValidatedEdit(history.caveMap, edit)));
  };

  readonly amendHistory = (edit: CaveMapEdit): void => {
    this.updateHistory(history => amendHistory(history, map => applyValidatedEdit(map, edit)));
  };

  readonly getCaveMap = (): CaveMap => this.getHistory().caveMap;

  readonly undo = (): void => this.updateHistory(undoEdit);

  readonly redo = (): void => this.updateHistory(redoEdit);

  renameCave(name: string): void {
    if (this.history) {
      this.applyEdit(caveMap => ({ ...caveMap, cave: { ...caveMap.cave, name } }));
    } else if (this.summary) {
      const cave = { ...this.summary.cave, name, updatedAt: new Date().toISOString() };
      this.setSummary({ ...this.summary, cave });
      this.scheduleWrite();
    }
  }

  markDeleted(): void {
    this.isDeleted = true;
    this.summary = null;
    this.history = null;
    this.queue.cancelWrite(getCaveKeyPrefix(this.caveId));
    this.mapState.setValue({ status: 'error', reason: 'missing' });
  }

  private async readMap(): Promise<void> {
    if (this.mapState.getValue().status !== 'loading') {
      this.mapState.setValue({ status: 'loading' });
    }
    await this.loadSummary();
    const entry = this.listEntry.getValue();
    if (entry.status !== 'ready') {
      this.publishFailure(entry.status);
      return;
    }
    try {
      const caveMap = await readCaveMap(this.store, entry.cave);
      // The cave may have been renamed or deleted during the read.
      if (this.summary && !this.isDeleted) {
        this.setStoredMap({ ...caveMap, cave: this.summary.cave });
      }
    } catch (error) {
      this.publishFailure(getReadFailureReason(error));
    }
  }

  private publishFailure(reason: ReadFailureReason): void {
    this.mapState.setValue({ status: 'error', reason: this.isDeleted ? 'missing' : reason });
  }

  private getHistory(): EditHistory {
    if (!this.history) {
      throw new Error(`The map of cave ${this.caveId} is not loaded`);
    }
    return this.history;
  }

  private updateHistory(update: (history: EditHistory) => EditHistory): void {
    const previous = this.getHistory();
    const history = update(previous);
    if (history.caveMap === previous.caveMap) {
      this.history = history;
      return;
    }
    const cave = { ...history.caveMap.cave, updatedAt: new Date().toISOString() };
    const routes =
      history.caveMap.passages === previous.caveMap.passages
        ? history.caveMap.routes
        : refreshRouteTotals(history.caveMap, this.settings.getValue().paceMPerMin);
    const caveMap = { ...history.caveMap, cave, routes };
    for (const recordType of GRAPH_RECORD_TYPES) {
      if (caveMap[recordType] !== previous.caveMap[recordType]) {
        this.unsavedRecordTypes.add(recordType);
      }
    }
    this.setHistory({ ...history, caveMap });
    this.scheduleWrite();
  }

  private setHistory(history: EditHistory): void {
    this.history = history;
    this.setSummary(summarizeCave(history.caveMap));
    this.mapState.setValue({
      status: 'ready',
      caveMap: history.caveMap,
      canUndo: history.undoSteps.length > 0,
      canRedo: history.redoSteps.length > 0,
    });
  }

  private setSummary(summary: CaveSummary): void {
    if (summary !== this.summary) {
      this.summary = summary;
      this.listEntry.setValue({ status: 'ready', ...summary });
    }
  }

  private scheduleWrite(): void {
    this.queue.scheduleWrite(getCaveKeyPrefix(this.caveId), () => this.writeChanges());
  }

  private async writeChanges(): Promise<void> {
    const recordTypes = [...this.unsavedRecordTypes];
    this.unsavedRecordTypes.clear();
    try {
      if (this.history) {
        await writeCaveMap(this.store, this.history.caveMap, recordTypes);
      } else if (this.summary) {
        await writeCaveSummary(this.store, this.summary);
      }
    } catch (error) {
      recordTypes.forEach(recordType => this.unsavedRecordTypes.add(recordType));
      throw error;
    }
  }
}
