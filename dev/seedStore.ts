import type { CaveMap } from '../src/lib/cave/types';
import type { Session } from '../src/lib/session/types';
import { DEFAULT_SETTINGS, type Settings } from '../src/lib/settings';
import type { KeyValueStore } from '../src/services/keyValueStore';
import { writeCaveMap } from '../src/storage/caveRepository';
import { parseData } from '../src/storage/records';
import { settingsSchema } from '../src/storage/schemas';
import { sessionSchema } from '../src/storage/sessionSchema';
import {
  createSessionRepository,
  createSettingsRepository,
} from '../src/storage/SingletonRepository';
import { assertValidCaveMap } from '../src/storage/validateCaveMap';

export interface StoreSeed {
  caveMaps?: CaveMap[];
  settings?: Partial<Settings>;
  session?: Session | null;
}

/** Writes `seed` as the app would. Rejects, naming the field, if the app could not load it. */
export async function seedStore(store: KeyValueStore, seed: StoreSeed): Promise<void> {
  for (const caveMap of seed.caveMaps ?? []) {
    assertValidCaveMap(caveMap);
    await writeCaveMap(store, caveMap);
  }
  if (seed.settings) {
    const settings = { ...DEFAULT_SETTINGS, ...seed.settings };
    await createSettingsRepository(store).writeData(
      parseData(settingsSchema, settings, 'settings'),
    );
  }
  if (seed.session) {
    await createSessionRepository(store).writeData(
      parseData(sessionSchema, seed.session, 'session'),
    );
  }
}
