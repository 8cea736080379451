import { act, screen } from '@testing-library/react-native';

import { seedStore } from '../../../dev/seedStore';
import { INITIAL_RETRY_DELAY_MS } from '../../../src/storage/WriteQueue';
import { createFakeServices, type FakeServices } from '../../fakes/createFakeServices';
import { CAVE_ID } from '../../support/caveBuilders';
import { enterText, pressControl, renderApp } from '../../support/renderApp';
import { buildRoutedCave, reloadCaveMap, startFirstRoute } from '../../support/storage';

jest.useFakeTimers();

const NODES_KEY = `cave/${CAVE_ID}/nodes`;

let services: FakeServices;

beforeEach(async () => {
  services = createFakeServices();
  await seedStore(services.keyValueStore, { caveMaps: [buildRoutedCave()] });
});

describe('a failed write', () => {
  async function renameCaveWith(fault: 'failWrites' | 'isDiskFull') {
    await renderApp({}, services);
    services.keyValueStore[fault] = true;
    await pressControl(/^Options for/);
    await pressControl('Rename');
    enterText('Cave name', 'Ogof Draenen');
    await pressControl('Rename');
    services.keyValueStore[fault] = false;
  }

  async function expectSaved() {
    expect(screen.queryByText(/^Not saved/)).toBeNull();
    expect((await reloadCaveMap(services)).cave.name).toBe('Ogof Draenen');
  }

  test('is shown, and Retry saves the edit', async () => {
    await renameCaveWith('failWrites');
    expect(screen.getByText('Not saved: storage error')).toBeOnTheScreen();
    await pressControl('Retry');
    await expectSaved();
  });

  test('names a full disk as its cause', async () => {
    await renameCaveWith('isDiskFull');
    expect(screen.getByText('Not saved: the phone is full')).toBeOnTheScreen();
  });

  test('is retried automatically', async () => {
    await renameCaveWith('failWrites');
    await act(() => jest.advanceTimersByTimeAsync(INITIAL_RETRY_DELAY_MS));
    await expectSaved();
  });

  test('is retried when the app enters the background', async () => {
    await renameCaveWith('failWrites');
    await act(async () => services.system.setForeground(false));
    await expectSaved();
  });
});

describe('opening a cave', () => {
  test('explains a damaged map and leads back to the list', async () => {
    services.keyValueStore.values.set(NODES_KEY, 'corrupt');
    const app = await renderApp({}, services);
    await pressControl(/^Test Cave/);
    expect(screen.getByText('This map is damaged')).toBeOnTheScreen();
    await pressControl('Back to caves');
    expect(app.navigationRef.getRootState().routes).toMatchObject([{ name: 'CaveList' }]);
  });

  test('asks for an update when a newer version saved the map', async () => {
    services.keyValueStore.values.set(NODES_KEY, '{"version":2}');
    await renderApp({}, services);
    await pressControl(/^Test Cave/);
    expect(screen.getByText('Update Karstway to open this cave')).toBeOnTheScreen();
  });

  test('shows the map when Try again follows a read error', async () => {
    services.keyValueStore.unreadableKeys.add(NODES_KEY);
    await renderApp({}, services);
    await pressControl(/^Test Cave/);
    services.keyValueStore.unreadableKeys.clear();
    await pressControl('Try again');
    expect(screen.getByText('Test route')).toBeOnTheScreen();
  });
});

describe('the cave list', () => {
  test('reports damaged settings until they are dismissed', async () => {
    services.keyValueStore.values.set('settings', 'corrupt');
    const app = await renderApp({}, services);
    expect(screen.getByText('Couldn’t load your settings')).toBeOnTheScreen();
    await pressControl('Dismiss');
    await app.relaunchApp();
    expect(screen.queryByText('Couldn’t load your settings')).toBeNull();
  });

  test('resumes the trip when Retry follows a read error of the session', async () => {
    services.keyValueStore.unreadableKeys.add('session');
    const app = await renderApp({ session: startFirstRoute(buildRoutedCave()) }, services);
    services.keyValueStore.unreadableKeys.clear();
    await pressControl('Retry');
    expect(app.getScreenName()).toBe('Navigate');
  });
});
