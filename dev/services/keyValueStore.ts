import { createStore, delMany, getMany, keys as getKeys, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../../src/services/keyValueStore';
import type { Simulator } from '../simulator/Simulator';

export function createKeyValueStore(simulator: Simulator): KeyValueStore {
  const store = createStore('karstway-records', 'records');
  return {
    async getMany(keys) {
      const values = await getMany<string | undefined>(keys, store);
      return Object.fromEntries(keys.map((key, index) => [key, values[index] ?? null]));
    },
    async setMany(entries) {
      simulator.assertDiskHasSpace();
      await setMany(Object.entries(entries), store);
    },
    removeMany: keys => delMany(keys, store),
    getAllKeys: () => getKeys<string>(store),
  };
}
