import { act, screen, userEvent } from '@testing-library/react-native';
import type { CaveMap } from '../../src/lib/cave/types';
import type { Settings } from '../../src/lib/settings';
import { getCaveKey } from '../../src/storage/keys';
import { createFakeServices } from '../fakes/createFakeServices';
import { pressControl, renderApp } from './renderApp';
import { buildSessionAt, buildTripCave } from './sessionBuilders';

interface NavigateOptions {
  /** One-based, as on screen. */
  waypoint?: number;
  caveMap?: CaveMap;
  settings?: Partial<Settings>;
  services?: ReturnType<typeof createFakeServices>;
}

/** Launches the app into Navigate, on the first route of `caveMap`. */
export function openNavigate({
  waypoint = 1,
  caveMap = buildTripCave(),
  settings,
  services,
}: NavigateOptions = {}) {
  const session = buildSessionAt(waypoint - 1, caveMap);
  return renderApp({ caveMaps: [caveMap], settings, session }, services);
}

export async function openNavigateWithUnreadableCave(waypoint: number) {
  const app = await openNavigate({ waypoint });
  app.services.keyValueStore.unreadableKeys.add(getCaveKey(buildTripCave().cave.id, 'passages'));
  return app.relaunchApp();
}

/** Launches the app without a session, and presses Escape on the cave's overview. */
export async function openEscapeFromOverview(caveMap: CaveMap) {
  const app = await renderApp({ caveMaps: [caveMap] });
  await pressControl(caveMap.cave.name);
  await pressControl('Escape');
  return app;
}

export async function chooseStation(name: string) {
  await pressControl('Choose a station');
  await pressControl(name);
}

/** Advances the fake clock a second at a time, so that React renders between timers. */
export async function advanceTime(durationMs: number) {
  let remainingMs = durationMs;
  do {
    const stepMs = Math.min(1000, remainingMs);
    await act(async () => jest.advanceTimersByTime(stepMs));
    remainingMs -= stepMs;
  } while (remainingMs > 0);
}

export async function holdControl(label: string, durationMs = 1100) {
  await userEvent
    .setup({ advanceTimers: advanceTime })
    .longPress(screen.getByLabelText(label), { duration: durationMs });
}

export function expectText(text: string | RegExp) {
  expect(screen.getByText(text)).toBeOnTheScreen();
}

export function expectNoText(text: string | RegExp) {
  expect(screen.queryByText(text)).toBeNull();
}
