import { act, screen } from '@testing-library/react-native';

import type { CaveMap } from '../../src/lib/cave/types';
import type { Settings } from '../../src/lib/settings';
import { buildCaveMap } from './caveBuilders';
import { flushPromises, renderApp } from './renderApp';
import { reloadCaveMap } from './storage';

/** Opens Map Editor on `caveMap`, over the cave list. Requires fake timers. */
export async function openEditor(caveMap: CaveMap = buildCaveMap(), settings?: Partial<Settings>) {
  const app = await renderApp({ caveMaps: [caveMap], settings });
  await act(async () => app.navigationRef.navigate('MapEditor', { caveId: caveMap.cave.id }));
  return {
    ...app,
    /** Returns the map that a launch after a kill would load. */
    async readSavedMap() {
      await flushPromises();
      return reloadCaveMap(app.services, caveMap.cave.id);
    },
  };
}

/** Runs the tracer until no line is waiting for it. */
export async function finishFollowing() {
  do {
    await act(() => jest.advanceTimersByTimeAsync(50));
  } while (screen.queryByRole('progressbar'));
}
