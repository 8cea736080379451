import * as v from 'valibot';

import type { Cave } from '../lib/cave/types';
import {
  deleteStoredCave,
  deleteStrayFiles,
  resumeDeletions,
  type StorageServices,
} from './caveDeletion';
import { writeCaveMap } from './caveRepository';
import { CaveStore } from './CaveStore';
import { findCaveIds, LAYOUT_KEY } from './keys';
import { Observable } from './Observable';
import { getReadFailureReason } from './RecordError';
import { readRecord } from './records';
import { SessionStore } from './SessionStore';
import { SettingsStore } from './SettingsStore';
import type { CaveListEntry, LaunchStatus } from './types';
import { assertValidCaveMap } from './validateCaveMap';
import { WriteQueue } from './WriteQueue';

function getEditTimeMs(entry: CaveListEntry): number {
  return entry.status === 'ready' ? Date.parse(entry.cave.updatedAt) : 0;
}

/** All of the app's data. Memory changes first; the write queue then brings storage up to date. */
export class DataStore {
  readonly launchStatus = new Observable<LaunchStatus>('loading');
  /** Newest edit first; unreadable caves last. */
  readonly caveList = new Observable<CaveListEntry[]>([]);
  readonly writeQueue = new WriteQueue();
  readonly settingsStore: SettingsStore;
  readonly sessionStore: SessionStore;

  private readonly services: StorageServices;
  private readonly caveStores = new Map<string, CaveStore>();

  constructor(services: StorageServices) {
    this.services = services;
    this.settingsStore = new SettingsStore(services.keyValueStore, this.writeQueue);
    this.sessionStore = new SessionStore(services.keyValueStore, this.writeQueue);
  }

  /** Never rejects: a failure is published in `launchStatus`. */
  readonly loadData = (): Promise<void> =>
    this.writeQueue.runTask(async () => {
      if (this.launchStatus.getValue() === 'ready') {
        return;
      }
      this.launchStatus.setValue('loading');
      try {
        await this.readLaunchData();
        this.launchStatus.setValue('ready');
      } catch (error) {
        const isNewer = getReadFailureReason(error) === 'newerVersion';
        this.launchStatus.setValue(isNewer ? 'newerVersion' : 'readFailed');
      }
    });

  /** Reads again the settings and the session, if their last read ended in a read error. */
  readonly retryReads = async (): Promise<void> => {
    const read = this.writeQueue.runTask(async () => {
      const keys = await this.services.keyValueStore.getAllKeys();
      if (this.settingsStore.readFailure.getValue() === 'readFailed') {
        await this.settingsStore.loadSettings(keys);
      }
      if (this.sessionStore.readFailure.getValue() === 'readFailed') {
        await this.sessionStore.loadSession(keys);
        this.discardOrphanedSession();
        await this.preloadSessionCave();
      }
    });
    // If getAllKeys rejects, each `readFailure` keeps its value.
    await Promise.allSettled([read]);
  };

  /** For an unknown `caveId`, returns a store whose map is `missing`. */
  getCaveStore(caveId: string): CaveStore {
    const knownStore = this.caveStores.get(caveId);
    if (knownStore) {
      return knownStore;
    }
    const missingStore = this.createCaveStore(caveId);
    missingStore.markDeleted();
    return missingStore;
  }

  /** Rejects, leaving no key, if the write fails. */
  readonly createCave = (cave: Cave): Promise<void> =>
    this.writeQueue.runTask(async () => {
      if (this.caveStores.has(cave.id)) {
        throw new Error(`A cave with id ${cave.id} already exists`);
      }
      const caveMap = { cave, nodes: [], passages: [], routes: [] };
      assertValidCaveMap(caveMap);
      await writeCaveMap(this.services.keyValueStore, caveMap);
      this.addCaveStore(cave.id).setStoredMap(caveMap);
    });

  readonly renameCave = (caveId: string, name: string): void =>
    this.getCaveStore(caveId).renameCave(name);

  /** Reads again the summary of a cave whose list entry is `readFailed`. */
  readonly reloadCave = (caveId: string): Promise<void> => this.getCaveStore(caveId).loadSummary();

  /** Rejects, leaving the cave intact, if its keys cannot be removed. */
  readonly deleteCave = async (caveId: string): Promise<void> => {
    await this.writeQueue.runTask(async () => {
      const caveStore = this.getCaveStore(caveId);
      const entry = caveStore.listEntry.getValue();
      await deleteStoredCave(this.services, caveId, entry.status === 'ready' ? entry.cave : null);
      caveStore.markDeleted();
      this.caveStores.delete(caveId);
      this.publishCaveList();
      this.discardOrphanedSession();
    });
    // The deletion may have freed the space that failed writes need.
    this.writeQueue.retryWrites();
    await this.writeQueue.flushWrites();
  };

  private async readLaunchData(): Promise<void> {
    const store = this.services.keyValueStore;
    const keys = await store.getAllKeys();
    if (keys.includes(LAYOUT_KEY)) {
      await readRecord(store, LAYOUT_KEY, v.unknown());
    }
    await Promise.all([
      this.settingsStore.loadSettings(keys),
      this.sessionStore.loadSession(keys),
      resumeDeletions(this.services, keys),
      ...findCaveIds(keys).map(caveId => this.addCaveStore(caveId).loadSummary()),
    ]);
    this.publishCaveList();
    this.discardOrphanedSession();
    // Stray files that remain are deleted on a later launch.
    await Promise.allSettled([this.preloadSessionCave(), this.deleteStrayFilesIfSafe()]);
  }

  /** With the session's map in memory, Escape works even if storage fails later. */
  private async preloadSessionCave(): Promise<void> {
    const session = this.sessionStore.session.getValue();
    if (session) {
      await this.getCaveStore(session.caveId).loadMap();
    }
  }

  private async deleteStrayFilesIfSafe(): Promise<void> {
    const entries = this.caveList.getValue();
    const caves = entries.flatMap(entry => (entry.status === 'ready' ? [entry.cave] : []));
    // Any file could belong to an unreadable cave.
    if (caves.length === entries.length) {
      await deleteStrayFiles(this.services, caves);
    }
  }

  private discardOrphanedSession(): void {
    this.sessionStore.updateSession(session =>
      session && this.caveStores.has(session.caveId) ? session : null,
    );
  }

  private createCaveStore(caveId: string): CaveStore {
    const { settings } = this.settingsStore;
    return new CaveStore(this.services.keyValueStore, this.writeQueue, settings, caveId);
  }

  private addCaveStore(caveId: string): CaveStore {
    const caveStore = this.createCaveStore(caveId);
    this.caveStores.set(caveId, caveStore);
    caveStore.listEntry.subscribe(() => this.publishCaveList());
    return caveStore;
  }

  private publishCaveList(): void {
    const entries = [...this.caveStores.values()].map(({ listEntry }) => listEntry.getValue());
    this.caveList.setValue(entries.sort((a, b) => getEditTimeMs(b) - getEditTimeMs(a)));
  }
}
