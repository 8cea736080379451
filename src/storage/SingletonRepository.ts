import * as v from 'valibot';

import type { Session } from '../lib/session/types';
import type { Settings } from '../lib/settings';
import type { KeyValueStore } from '../services/keyValueStore';
import { getGenerationKey } from './keys';
import { readRecord, removeRecord, writeRecords } from './records';
import { settingsSchema } from './schemas';
import { sessionSchema } from './sessionSchema';

/**
 * Stores the settings or the session. An unreadable value is never overwritten and must not stop
 * later values from being saved, so writes then go to the next generation of the key.
 */
export class SingletonRepository<Data> {
  readonly name: string;

  private readonly store: KeyValueStore;
  private readonly schema: v.GenericSchema<Data | null>;
  private generation = 0;
  /** False while the value of `generation` exists and has not been read successfully. */
  private isOverwritable = true;

  constructor(store: KeyValueStore, name: string, schema: v.GenericSchema<Data>) {
    this.store = store;
    this.name = name;
    this.schema = v.nullable(schema);
  }

  /** Reads the latest generation among `keys`. Returns null if there is none. */
  async readData(keys: readonly string[]): Promise<Data | null> {
    let generation = 0;
    while (keys.includes(getGenerationKey(this.name, generation + 1))) {
      generation++;
    }
    const key = getGenerationKey(this.name, generation);
    this.generation = generation;
    this.isOverwritable = false;
    const data = keys.includes(key) ? await readRecord(this.store, key, this.schema) : null;
    this.isOverwritable = true;
    return data;
  }

  async writeData(data: Data | null): Promise<void> {
    if (!this.isOverwritable) {
      // A transient read error needs no new generation.
      await Promise.allSettled([this.store.getAllKeys().then(keys => this.readData(keys))]);
    }
    const generation = this.isOverwritable ? this.generation : this.generation + 1;
    const key = getGenerationKey(this.name, generation);
    // Removing a later generation would expose the unreadable one before it.
    if (data === null && generation === 0) {
      await removeRecord(this.store, key);
    } else {
      await writeRecords(this.store, { [key]: data });
    }
    this.generation = generation;
    this.isOverwritable = true;
  }
}

export function createSettingsRepository(store: KeyValueStore): SingletonRepository<Settings> {
  return new SingletonRepository(store, 'settings', settingsSchema);
}

export function createSessionRepository(store: KeyValueStore): SingletonRepository<Session> {
  return new SingletonRepository(store, 'session', sessionSchema);
}
