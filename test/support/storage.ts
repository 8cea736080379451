import { seedStore, type StoreSeed } from '../../dev/seedStore';
import type { CaveMap } from '../../src/lib/cave/types';
import { createRouteSession } from '../../src/lib/session';
import type { Session } from '../../src/lib/session/types';
import type { CaveStore } from '../../src/storage/CaveStore';
import { DataStore } from '../../src/storage/DataStore';
import { FakeFileStore } from '../fakes/FakeFileStore';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';
import {
  buildCave,
  buildCaveMap,
  buildNode,
  buildPassage,
  buildRoute,
  CAVE_ID,
} from './caveBuilders';

export interface FakeStorage {
  keyValueStore: FakeKeyValueStore;
  fileStore: FakeFileStore;
}

/** A-B-C, with an exit at A and a saved route from A to C. */
export function buildRoutedCave(caveId = CAVE_ID): CaveMap {
  return buildCaveMap({
    cave: buildCave({ id: caveId }),
    nodes: [
      buildNode('A', { type: 'exit' }),
      buildNode('B', { x: 200 }),
      buildNode('C', { x: 400 }),
    ],
    passages: [buildPassage('A', 'B'), buildPassage('B', 'C')],
    routes: [buildRoute(['A', 'B', 'C'])],
  });
}

export function startFirstRoute(caveMap: CaveMap): Session {
  return createRouteSession(caveMap, caveMap.routes[0], '2026-03-02T09:00:00.000Z');
}

/** Holds `seed` and each cave's image files. */
export async function createStorage(seed: StoreSeed = {}): Promise<FakeStorage> {
  const storage = { keyValueStore: new FakeKeyValueStore(), fileStore: new FakeFileStore() };
  await seedStore(storage.keyValueStore, seed);
  for (const { cave } of seed.caveMaps ?? []) {
    storage.fileStore.documents.set(cave.imageUri, 'image');
    storage.fileStore.documents.set(cave.thumbnailUri, 'thumbnail');
  }
  storage.keyValueStore.writeLog.length = 0;
  return storage;
}

/** A second call with the same `storage` is a relaunch after a kill. */
export async function launchDataStore(storage: FakeStorage): Promise<DataStore> {
  const dataStore = new DataStore(storage);
  await dataStore.loadData();
  await dataStore.writeQueue.flushWrites();
  return dataStore;
}

export async function openCave(dataStore: DataStore, caveId = CAVE_ID): Promise<CaveStore> {
  const caveStore = dataStore.getCaveStore(caveId);
  await caveStore.loadMap();
  return caveStore;
}

/** Returns the map that the next launch loads. */
export async function reloadCaveMap(storage: FakeStorage, caveId = CAVE_ID): Promise<CaveMap> {
  return (await openCave(await launchDataStore(storage), caveId)).getCaveMap();
}
