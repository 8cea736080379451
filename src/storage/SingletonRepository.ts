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
  private readonly store: KeyValueStore;
  readonly name: string;
  private readonly schema: v.GenericSchema<Data | null>;
  private writableGeneration = 0;

  constructor(store: KeyValueStore, name: string, schema: v.GenericSchema<Data>) {
    this.store = store;
    this.name = name;
    this.schema = v.nullable(schema);
  }

  /** Reads the latest generation among `keys`. Returns null if there is none. */
  async readData(keys: readonly string[]): Promise<Data | null> {
    let generationCount = 0;
    while (keys.includes(getGenerationKey(this.name, generationCount))) {
      generationCount++;
    }
    this.writableGeneration = generationCount;
    if (generationCount === 0) {
      return null;
    }
    const latestKey = getGenerationKey(this.name, generationCount - 1);
    const data = await readRecord(this.store, latestKey, this.schema);
    this.writableGeneration = generationCount - 1;
    return data;
  }

  writeData(data: Data | null): Promise<void> {
    const key = getGenerationKey(this.name, this.writableGeneration);
    // Removing a later generation would expose the unreadable one before it.
    return data === null && this.writableGeneration === 0
      ? removeRecord(this.store, key)
      : writeRecords(this.store, { [key]: data });
  }
}

export function createSettingsRepository(store: KeyValueStore): SingletonRepository<Settings> {
  return new SingletonRepository(store, 'settings', settingsSchema);
}

export function createSessionRepository(store: KeyValueStore): SingletonRepository<Session> {
  return new SingletonRepository(store, 'session', sessionSchema);
}
