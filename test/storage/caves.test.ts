import { MAX_NODE_COUNT, MAX_PASSAGE_COUNT } from '../../src/lib/cave/limits';
import type { CaveMap } from '../../src/lib/cave/types';
import { createId } from '../../src/lib/createId';
import { addNode, addNodes, addPassages, updateNode, updatePassage } from '../../src/lib/editing';
import { DiskFullError } from '../../src/services/DiskFullError';
import type { CaveStore } from '../../src/storage/CaveStore';
import type { DataStore } from '../../src/storage/DataStore';
import { buildCave, CAVE_ID } from '../support/caveBuilders';
import {
  buildRoutedCave,
  createStorage,
  launchDataStore,
  openCave,
  reloadCaveMap,
  type FakeStorage,
} from '../support/storage';

let storage: FakeStorage;
let dataStore: DataStore;

beforeEach(async () => {
  storage = await createStorage({ caveMaps: [buildRoutedCave(), buildRoutedCave('other')] });
  dataStore = await launchDataStore(storage);
});

function setLabel(caveStore: CaveStore, label: string): Promise<void> {
  caveStore.applyEdit(caveMap => updateNode(caveMap, 'B', { label }));
  return dataStore.writeQueue.flushWrites();
}

describe('launch', () => {
  test("lists the caves without reading any cave's graph", () => {
    expect(dataStore.caveList.getValue()[0]).toEqual({
      status: 'ready',
      cave: buildCave(),
      nodeCount: 3,
      routeCount: 1,
      tracedLengthM: 20,
    });
    expect(storage.keyValueStore.readLog.flat()).toEqual([
      'cave/cave-1/summary',
      'cave/other/summary',
    ]);
  });

  test('writes nothing', () => {
    expect(storage.keyValueStore.writeLog).toEqual([]);
  });

  test('the caves still open after the documents directory moves', async () => {
    storage.fileStore.documentsUri = 'file:///moved/documents';
    const { cave } = await reloadCaveMap(storage);
    expect(storage.fileStore.resolveUri(cave.imageUri)).toBe(
      'file:///moved/documents/surveys/cave-1.jpg',
    );
    expect(storage.fileStore.documents.has(cave.imageUri)).toBe(true);
  });
});

describe('createCave', () => {
  test('stores an empty map', async () => {
    const cave = buildCave({ id: 'new', metresPerPixel: null });
    await dataStore.createCave(cave);
    expect(await reloadCaveMap(storage, 'new')).toEqual({
      cave,
      nodes: [],
      passages: [],
      routes: [],
    });
  });

  test('rejects on a full disk, leaving no key and no list entry', async () => {
    const expectedValues = new Map(storage.keyValueStore.values);
    storage.keyValueStore.isDiskFull = true;
    await expect(dataStore.createCave(buildCave({ id: 'new' }))).rejects.toBeInstanceOf(
      DiskFullError,
    );
    expect(storage.keyValueStore.values).toEqual(expectedValues);
    expect(dataStore.caveList.getValue()).toHaveLength(2);
  });

  test('rejects an absolute imageUri', async () => {
    const cave = buildCave({ id: 'new', imageUri: 'file:///documents/surveys/new.jpg' });
    await expect(dataStore.createCave(cave)).rejects.toThrow('imageUri');
  });

  test('rejects the id of an existing cave', async () => {
    await expect(dataStore.createCave(buildCave())).rejects.toThrow('already exists');
  });
});

describe('renameCave', () => {
  test('writes only the summary of a cave that is not loaded', async () => {
    dataStore.renameCave(CAVE_ID, 'Ogof Draenen');
    await dataStore.writeQueue.flushWrites();
    expect(storage.keyValueStore.writeLog).toEqual([['cave/cave-1/summary']]);
    expect((await reloadCaveMap(storage)).cave.name).toBe('Ogof Draenen');
  });

  test('keeps a name given while the map is loading', async () => {
    const { keyValueStore } = storage;
    const getMany = keyValueStore.getMany.bind(keyValueStore);
    keyValueStore.getMany = keys => {
      dataStore.renameCave(CAVE_ID, 'Ogof Draenen');
      return getMany(keys);
    };
    expect((await openCave(dataStore)).getCaveMap().cave.name).toBe('Ogof Draenen');
  });
});

describe('applyEdit', () => {
  test.each(['Two\nlines', '"The Slot" \\ it\'s tight', '🦇 Bat 👩‍🚒 roost'])(
    'the label %j reloads',
    async label => {
      await setLabel(await openCave(dataStore), label);
      expect((await reloadCaveMap(storage)).nodes[1].label).toBe(label);
    },
  );

  test('is one transaction, with only the summary and the changed record type', async () => {
    await setLabel(await openCave(dataStore), 'Sump');
    expect(storage.keyValueStore.writeLog).toEqual([['cave/cave-1/summary', 'cave/cave-1/nodes']]);
  });

  test('moves the cave to the top of the list', async () => {
    await setLabel(await openCave(dataStore, 'other'), 'Sump');
    expect(dataStore.caveList.getValue()).toMatchObject([
      { cave: { id: 'other' } },
      { cave: { id: CAVE_ID } },
    ]);
  });

  test('an edit that returns its input is neither written nor undoable', async () => {
    const caveStore = await openCave(dataStore);
    caveStore.applyEdit(caveMap => caveMap);
    await dataStore.writeQueue.flushWrites();
    expect(storage.keyValueStore.writeLog).toEqual([]);
    expect(caveStore.mapState.getValue()).toMatchObject({ canUndo: false });
  });

  test("updates a route's stored totals", async () => {
    const caveStore = await openCave(dataStore);
    caveStore.applyEdit(map => updatePassage(map, 'A-B', { type: 'crawl', overrideLengthM: 25 }));
    await dataStore.writeQueue.flushWrites();
    expect((await reloadCaveMap(storage)).routes).toMatchObject([
      { totalLengthM: 35, estMinutes: 9 },
    ]);
  });

  test.each<[string, (caveMap: CaveMap) => CaveMap]>([
    ['a NaN coordinate', map => addNode(map, { id: 'D', x: NaN, y: 0 })],
    ['an infinite length', map => updatePassage(map, 'A-B', { overrideLengthM: Infinity })],
    ['a duplicate id', map => addNode(map, { id: 'A', x: 0, y: 0 })],
    ['a dangling passage', map => ({ ...map, nodes: map.nodes.slice(1) })],
  ])('refuses a map with %s, which could not be loaded again', async (_, edit) => {
    const caveStore = await openCave(dataStore);
    expect(() => caveStore.applyEdit(edit)).toThrow();
    expect(caveStore.getCaveMap()).toEqual(buildRoutedCave());
  });

  test('a failed write keeps the edit in memory', async () => {
    const caveStore = await openCave(dataStore);
    storage.keyValueStore.failWrites = true;
    await setLabel(caveStore, 'Sump');
    expect(dataStore.writeQueue.status.getValue()).toBe('failed');
    expect(caveStore.getCaveMap().nodes[1].label).toBe('Sump');
  });

  test('the next write includes the record types of a failed one', async () => {
    const caveStore = await openCave(dataStore);
    storage.keyValueStore.failWrites = true;
    await setLabel(caveStore, 'Sump');
    storage.keyValueStore.failWrites = false;
    caveStore.applyEdit(caveMap => ({ ...caveMap, routes: [] }));
    await dataStore.writeQueue.flushWrites();
    expect(await reloadCaveMap(storage)).toEqual(caveStore.getCaveMap());
  });

  test('10,000 stations and 12,000 passages reload through a store that rejects values over 1 MB', async () => {
    storage.keyValueStore.maxValueBytes = 1024 * 1024;
    await dataStore.createCave(buildCave({ id: 'large' }));
    const nodes = Array.from({ length: MAX_NODE_COUNT }, (_, index) => ({
      id: createId(),
      x: index / 3,
      y: index / 7,
      label: `洞 ${index} 🦇`,
    }));
    const passages = Array.from({ length: MAX_PASSAGE_COUNT }, (_, index) => ({
      id: createId(),
      fromNodeId: nodes[index % MAX_NODE_COUNT].id,
      toNodeId: nodes[(index + 1) % MAX_NODE_COUNT].id,
      bendPoints: [{ x: index / 9, y: index / 11 }],
    }));
    const caveStore = await openCave(dataStore, 'large');
    caveStore.applyEdit(caveMap => addPassages(addNodes(caveMap, nodes), passages));
    await dataStore.writeQueue.flushWrites();
    expect(await reloadCaveMap(storage, 'large')).toEqual(caveStore.getCaveMap());
  });
});
