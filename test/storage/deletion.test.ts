import { updateNode } from '../../src/lib/editing';
import { CAVE_ID } from '../support/caveBuilders';
import {
  buildRoutedCave,
  createStorage,
  launchDataStore,
  openCave,
  reloadCaveMap,
  startFirstRoute,
  type FakeStorage,
} from '../support/storage';

/** Starts with CAVE_ID, so that a careless prefix match would delete it too. */
const OTHER_CAVE_ID = `${CAVE_ID}0`;

let storage: FakeStorage;

beforeEach(async () => {
  storage = await createStorage({
    caveMaps: [buildRoutedCave(), buildRoutedCave(OTHER_CAVE_ID)],
    session: startFirstRoute(buildRoutedCave()),
  });
});

function listContents({ keyValueStore, fileStore }: FakeStorage): string[] {
  return [...keyValueStore.values.keys(), ...fileStore.documents.keys()].sort();
}

async function expectOnlyOtherCave(): Promise<void> {
  const expectedStorage = await createStorage({ caveMaps: [buildRoutedCave(OTHER_CAVE_ID)] });
  expect(listContents(storage)).toEqual(listContents(expectedStorage));
}

/** Returns a view of `storage` whose mutations all fail after the first `mutationCount`. */
function createInterruptedStorage(mutationCount: number): FakeStorage {
  let remainingCount = mutationCount;
  function limitCalls<Argument>(mutate: (argument: Argument) => Promise<void>) {
    return (argument: Argument) =>
      remainingCount-- > 0 ? mutate(argument) : Promise.reject(new Error('Simulated kill'));
  }
  const { keyValueStore, fileStore } = storage;
  return {
    keyValueStore: Object.assign(Object.create(keyValueStore), {
      setMany: limitCalls(keyValueStore.setMany.bind(keyValueStore)),
      removeMany: limitCalls(keyValueStore.removeMany.bind(keyValueStore)),
    }),
    fileStore: Object.assign(Object.create(fileStore), {
      deleteFile: limitCalls(fileStore.deleteFile.bind(fileStore)),
    }),
  };
}

test('deleting a cave leaves no key, session or file of it', async () => {
  await (await launchDataStore(storage)).deleteCave(CAVE_ID);
  await expectOnlyOtherCave();
});

test("deleting a cave keeps another cave's session", async () => {
  await (await launchDataStore(storage)).deleteCave(OTHER_CAVE_ID);
  expect((await launchDataStore(storage)).sessionStore.session.getValue()?.caveId).toBe(CAVE_ID);
});

test('a cave can be deleted when the disk is full', async () => {
  storage.keyValueStore.isDiskFull = true;
  await (await launchDataStore(storage)).deleteCave(CAVE_ID);
  await expectOnlyOtherCave();
});

test('a damaged cave can be deleted with its files', async () => {
  storage.keyValueStore.values.set(`cave/${CAVE_ID}/summary`, 'corrupt');
  await (await launchDataStore(storage)).deleteCave(CAVE_ID);
  await expectOnlyOtherCave();
});

test('an unsaved edit does not recreate a deleted cave', async () => {
  const dataStore = await launchDataStore(storage);
  storage.keyValueStore.isDiskFull = true;
  (await openCave(dataStore)).applyEdit(map => updateNode(map, 'B', { label: 'Sump' }));
  await dataStore.writeQueue.flushWrites();
  storage.keyValueStore.isDiskFull = false;
  await dataStore.deleteCave(CAVE_ID);
  expect(dataStore.writeQueue.status.getValue()).toBe('saved');
  await expectOnlyOtherCave();
});

test('the open map of a deleted cave becomes missing', async () => {
  const dataStore = await launchDataStore(storage);
  const caveStore = await openCave(dataStore);
  await dataStore.deleteCave(CAVE_ID);
  expect(caveStore.mapState.getValue()).toEqual({ status: 'error', reason: 'missing' });
});

test.each([0, 1])('a deletion that fails after %i steps leaves the cave intact', async count => {
  const expectedContents = listContents(storage);
  const dataStore = await launchDataStore(createInterruptedStorage(count));
  await expect(dataStore.deleteCave(CAVE_ID)).rejects.toThrow('Simulated kill');
  expect(await reloadCaveMap(storage)).toEqual(buildRoutedCave());
  expect(listContents(storage)).toEqual(expectedContents);
});

test.each([2, 3, 4, 5])('launch finishes a deletion killed after %i steps', async count => {
  // A damaged cave disables the removal of stray files, so only the deletion record can help.
  storage.keyValueStore.values.set(`cave/${OTHER_CAVE_ID}/summary`, 'corrupt');
  await (await launchDataStore(createInterruptedStorage(count))).deleteCave(CAVE_ID);
  await launchDataStore(storage);
  await expectOnlyOtherCave();
});

test('launch deletes a file that no cave references', async () => {
  const expectedContents = listContents(storage);
  storage.fileStore.documents.set('surveys/stray.jpg', 'image');
  await launchDataStore(storage);
  expect(listContents(storage)).toEqual(expectedContents);
});

test('launch keeps every file while a cave is unreadable', async () => {
  storage.fileStore.documents.set('surveys/stray.jpg', 'image');
  storage.keyValueStore.unreadableKeys.add(`cave/${OTHER_CAVE_ID}/summary`);
  await launchDataStore(storage);
  expect(storage.fileStore.documents.size).toBe(5);
});
