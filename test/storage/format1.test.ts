import { findBrokenRoutes } from '../../src/lib/routing';
import type { DataStore } from '../../src/storage/DataStore';
import storedData from '../fixtures/storedDataFormat1.json';
import { createStorage, launchDataStore, openCave } from '../support/storage';

// The fixture stands for data on users' phones. A change that fails these tests needs a migration.

const FIXTURE_CAVE_ID = '6f1c2b7e-3d54-4a8f-9c10-2e7b5a9d4c31';

let dataStore: DataStore;

beforeEach(async () => {
  const storage = await createStorage();
  await storage.keyValueStore.setMany(storedData);
  dataStore = await launchDataStore(storage);
});

test('a cave of format 1 opens, with its split passages record', async () => {
  const caveMap = (await openCave(dataStore, FIXTURE_CAVE_ID)).getCaveMap();
  expect(caveMap).toMatchObject({
    cave: { name: 'Ogof Tŷ Du', metresPerPixel: 0.05, northOffsetDeg: 15, declinationDeg: -1.5 },
    nodes: [
      { type: 'exit' },
      { label: '' },
      { label: '"Bat" roost 🦇', isRefuge: true },
      { x: 900 },
    ],
    passages: [
      { type: 'crawl', lengthM: 20, note: 'Flat out\nKeep left' },
      { type: 'pitch', lengthM: 12, oneWay: true },
      { floodRisk: 'high', bendPoints: [{ x: 900, y: 400 }] },
      { isImpassable: true },
    ],
    routes: [{ name: 'To the roost', passageIds: ['crawl', 'pitch'] }],
  });
  expect(findBrokenRoutes(caveMap)).toEqual([]);
});

test('settings of format 1 load', () => {
  expect(dataStore.settingsStore.settings.getValue()).toMatchObject({
    paceMPerMin: 12,
    handsFreeMethod: 'timed',
    shakeThresholdG: 2.6,
    highContrast: true,
    theme: 'dark',
    lengthUnit: 'ft',
  });
});

test('a session of format 1 is restored on its detour', () => {
  expect(dataStore.sessionStore.session.getValue()).toMatchObject({
    state: 'active',
    currentIndex: 1,
    blockedPassageIds: ['pitch'],
    itinerary: { steps: [{ passageId: 'crawl' }, { passageId: 'oxbow' }] },
  });
});
