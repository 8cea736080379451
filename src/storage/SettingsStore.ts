import { DEFAULT_SETTINGS, type Settings } from '../lib/settings';
import type { KeyValueStore } from '../services/keyValueStore';
import { Observable } from './Observable';
import { getReadFailureReason, type ReadFailureReason } from './RecordError';
import { parseData } from './records';
import { settingsSchema } from './schemas';
import { createSettingsRepository, type SingletonRepository } from './SingletonRepository';
import type { WriteQueue } from './WriteQueue';

export class SettingsStore {
  readonly settings = new Observable(DEFAULT_SETTINGS);
  /** Why the defaults are in use instead of the stored settings. */
  readonly readFailure = new Observable<ReadFailureReason | null>(null);

  private readonly store: KeyValueStore;
  private readonly queue: WriteQueue;
  private readonly repository: SingletonRepository<Settings>;
  private changesSinceLaunch: Partial<Settings> = {};

  constructor(store: KeyValueStore, queue: WriteQueue) {
    this.store = store;
    this.queue = queue;
    this.repository = createSettingsRepository(store);
  }

  async loadSettings(keys: readonly string[]): Promise<void> {
    try {
      const storedSettings = await this.repository.readData(keys);
      this.settings.setValue({
        ...DEFAULT_SETTINGS,
        ...storedSettings,
        ...this.changesSinceLaunch,
      });
      this.readFailure.setValue(null);
    } catch (error) {
      this.readFailure.setValue(getReadFailureReason(error));
    }
  }

  readonly updateSettings = (changes: Partial<Settings>): void => {
    const settings = { ...this.settings.getValue(), ...changes };
    this.settings.setValue(parseData(settingsSchema, settings, this.repository.name));
    this.changesSinceLaunch = { ...this.changesSinceLaunch, ...changes };
    this.queue.scheduleWrite(this.repository.name, () => this.writeSettings());
  };

  /** Continues without the unreadable settings, which stay in storage. */
  readonly dismissReadFailure = (): void => {
    this.readFailure.setValue(null);
    this.updateSettings({});
  };

  private async writeSettings(): Promise<void> {
    // After a read error the stored settings may be intact, and the defaults must not replace them.
    if (this.readFailure.getValue() === 'readFailed') {
      await this.loadSettings(await this.store.getAllKeys());
    }
    if (this.readFailure.getValue() === 'readFailed') {
      throw new Error('Cannot merge changesSinceLaunch: reading the stored settings failed');
    }
    await this.repository.writeData(this.settings.getValue());
    this.readFailure.setValue(null);
  }
}
