import { updateNode } from '../../src/lib/editing';
import { DEFAULT_SETTINGS } from '../../src/lib/settings';
import { buildPassage, CAVE_ID } from '../support/caveBuilders';
import {
  buildRoutedCave,
  createStorage,
  launchDataStore,
  openCave,
  reloadCaveMap,
  startFirstRoute,
  type FakeStorage,
} from '../support/storage';

const CORRUPT_VALUE = '{"version":1,"data":[{"id';
const NEWER_VALUE = '{"version":2,"data":{}}';
const UNUSABLE_VALUES = [
  ['damaged', CORRUPT_VALUE],
  ['newerVersion', NEWER_VALUE],
];

const storedSession = startFirstRoute(buildRoutedCave('other'));
let storage: FakeStorage;
let values: Map<string, string>;

beforeEach(async () => {
  storage = await createStorage({
    caveMaps: [buildRoutedCave(), buildRoutedCave('other')],
    settings: { paceMPerMin: 15 },
    session: storedSession,
  });
  values = storage.keyValueStore.values;
});

async function loadMapState() {
  return (await openCave(await launchDataStore(storage))).mapState.getValue();
}

describe('the store', () => {
  test('a read error fails the launch instead of showing no caves, until a retry', async () => {
    storage.keyValueStore.failReads = true;
    const dataStore = await launchDataStore(storage);
    expect(dataStore.launchStatus.getValue()).toBe('readFailed');

    storage.keyValueStore.failReads = false;
    await dataStore.loadData();
    expect(dataStore.launchStatus.getValue()).toBe('ready');
    expect(dataStore.caveList.getValue()).toHaveLength(2);
  });

  test('a newer key layout fails the launch and keeps every file', async () => {
    values.clear();
    values.set('layout', NEWER_VALUE);
    expect((await launchDataStore(storage)).launchStatus.getValue()).toBe('newerVersion');
    expect(storage.fileStore.documents.size).toBe(4);
  });
});

describe.each(['summary', 'nodes', 'passages', 'routes'])("a cave's %s record", recordType => {
  const key = `cave/${CAVE_ID}/${recordType}`;

  test.each(UNUSABLE_VALUES)('is reported as %s', async (reason, value) => {
    values.set(key, value);
    expect(await loadMapState()).toEqual({ status: 'error', reason });
  });

  test('is damaged, not empty, when absent', async () => {
    values.delete(key);
    expect(await loadMapState()).toEqual({ status: 'error', reason: 'damaged' });
  });

  test('when corrupt, leaves the other caves usable and is not overwritten', async () => {
    values.set(key, CORRUPT_VALUE);
    const dataStore = await launchDataStore(storage);
    await openCave(dataStore);
    dataStore.renameCave(CAVE_ID, 'Renamed');
    (await openCave(dataStore, 'other')).applyEdit(map => updateNode(map, 'B', { label: 'Sump' }));
    await dataStore.writeQueue.flushWrites();

    expect((await reloadCaveMap(storage, 'other')).nodes[1].label).toBe('Sump');
    expect(values.get(key)).toBe(CORRUPT_VALUE);
    expect(storage.fileStore.documents.size).toBe(4);
  });

  test('loads on a retry after a read error', async () => {
    storage.keyValueStore.unreadableKeys.add(key);
    const caveStore = await openCave(await launchDataStore(storage));
    expect(caveStore.mapState.getValue()).toEqual({ status: 'error', reason: 'readFailed' });

    storage.keyValueStore.unreadableKeys.clear();
    await caveStore.loadMap();
    expect(caveStore.getCaveMap()).toEqual(buildRoutedCave());
  });
});

describe('a cave', () => {
  test('with a corrupt summary is listed last, as damaged', async () => {
    values.set(`cave/${CAVE_ID}/summary`, CORRUPT_VALUE);
    expect((await launchDataStore(storage)).caveList.getValue()).toMatchObject([
      { status: 'ready' },
      { status: 'damaged', caveId: CAVE_ID },
    ]);
  });

  test('with a dangling passage is damaged', async () => {
    const data = [buildPassage('A', 'absent')];
    values.set(`cave/${CAVE_ID}/passages`, JSON.stringify({ version: 1, data }));
    expect(await loadMapState()).toEqual({ status: 'error', reason: 'damaged' });
  });

  test("with another cave's records is damaged", async () => {
    values.set(`cave/${CAVE_ID}/nodes`, String(values.get('cave/other/nodes')));
    expect(await loadMapState()).toEqual({ status: 'error', reason: 'damaged' });
  });

  test('with an unknown id is missing', async () => {
    const caveStore = await openCave(await launchDataStore(storage), 'unknown');
    expect(caveStore.mapState.getValue()).toEqual({ status: 'error', reason: 'missing' });
  });
});

describe('settings', () => {
  test.each(UNUSABLE_VALUES)('that are %s give the defaults', async (reason, value) => {
    values.set('settings', value);
    const { launchStatus, settingsStore } = await launchDataStore(storage);
    expect(launchStatus.getValue()).toBe('ready');
    expect(settingsStore.settings.getValue()).toEqual(DEFAULT_SETTINGS);
    expect(settingsStore.readFailure.getValue()).toBe(reason);
  });

  test.each(UNUSABLE_VALUES)('that are %s are kept when a change is saved', async (_, value) => {
    values.set('settings', value);
    const dataStore = await launchDataStore(storage);
    dataStore.settingsStore.updateSettings({ lengthUnit: 'ft' });
    await dataStore.writeQueue.flushWrites();

    const { settingsStore } = await launchDataStore(storage);
    expect(settingsStore.settings.getValue().lengthUnit).toBe('ft');
    expect(values.get('settings')).toBe(value);
  });

  test('changed during a read error are merged with the stored ones', async () => {
    storage.keyValueStore.unreadableKeys.add('settings');
    const dataStore = await launchDataStore(storage);
    dataStore.settingsStore.updateSettings({ lengthUnit: 'ft' });
    await dataStore.writeQueue.flushWrites();
    expect(dataStore.writeQueue.status.getValue()).toBe('failed');

    storage.keyValueStore.unreadableKeys.clear();
    dataStore.writeQueue.retryWrites();
    await dataStore.writeQueue.flushWrites();
    const { settingsStore } = await launchDataStore(storage);
    expect(settingsStore.settings.getValue()).toMatchObject({ paceMPerMin: 15, lengthUnit: 'ft' });
  });
});

describe('a session', () => {
  test.each(UNUSABLE_VALUES)('that is %s leaves the maps usable', async (reason, value) => {
    values.set('session', value);
    const dataStore = await launchDataStore(storage);
    expect(dataStore.sessionStore.readFailure.getValue()).toBe(reason);
    expect((await openCave(dataStore)).getCaveMap()).toEqual(buildRoutedCave());
  });

  test.each(UNUSABLE_VALUES)('that is %s is kept, and the next is restored', async (_, value) => {
    values.set('session', value);
    const dataStore = await launchDataStore(storage);
    const nextSession = startFirstRoute(buildRoutedCave());
    dataStore.sessionStore.updateSession(() => nextSession);
    await dataStore.writeQueue.flushWrites();

    expect((await launchDataStore(storage)).sessionStore.session.getValue()).toEqual(nextSession);
    expect(values.get('session')).toBe(value);
  });

  test('that is damaged is not reported again once dismissed', async () => {
    values.set('session', CORRUPT_VALUE);
    const dataStore = await launchDataStore(storage);
    dataStore.sessionStore.dismissReadFailure();
    await dataStore.writeQueue.flushWrites();
    expect((await launchDataStore(storage)).sessionStore.readFailure.getValue()).toBeNull();
  });

  test('is restored by a retry after a read error', async () => {
    storage.keyValueStore.unreadableKeys.add('session');
    const dataStore = await launchDataStore(storage);
    storage.keyValueStore.unreadableKeys.clear();
    await dataStore.retryReads();
    expect(dataStore.sessionStore.session.getValue()).toEqual(storedSession);
  });

  test('is replaced in place when its read error was transient', async () => {
    storage.keyValueStore.unreadableKeys.add('session');
    const dataStore = await launchDataStore(storage);
    storage.keyValueStore.unreadableKeys.clear();
    dataStore.sessionStore.updateSession(() => startFirstRoute(buildRoutedCave()));
    await dataStore.writeQueue.flushWrites();
    expect(storage.keyValueStore.writeLog).toEqual([['session']]);
  });

  test('keeps its map available when storage fails after launch', async () => {
    const dataStore = await launchDataStore(storage);
    storage.keyValueStore.failReads = true;
    expect((await openCave(dataStore, 'other')).getCaveMap()).toEqual(buildRoutedCave('other'));
  });

  test('advances in memory while writes fail', async () => {
    const { sessionStore, writeQueue } = await launchDataStore(storage);
    storage.keyValueStore.failWrites = true;
    sessionStore.updateSession(session => session && { ...session, currentIndex: 1 });
    await writeQueue.flushWrites();
    expect(sessionStore.session.getValue()?.currentIndex).toBe(1);
  });
});
