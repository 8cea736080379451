import { getEndNodeIds } from '../../src/lib/cave/links';
import type { CaveMap, Passage, Route } from '../../src/lib/cave/types';
import type { Settings } from '../../src/lib/settings';
import { buildCaveMap, buildNode } from './caveBuilders';
import { tapMap } from './mapGestures';
import { flushPromises, pressControl, renderApp } from './renderApp';
import { reloadCaveMap } from './storage';

/** The corners of a square. Entrance is the only exit. */
export const STATIONS = {
  Entrance: { x: 100, y: 100 },
  Hall: { x: 900, y: 100 },
  Pool: { x: 900, y: 900 },
  Attic: { x: 100, y: 900 },
};

/** Builds a cave of the `STATIONS` that `passages` use. */
export function buildSquareCave(passages: Passage[], routes: Route[] = []): CaveMap {
  const usedIds = passages.flatMap(getEndNodeIds);
  const nodes = Object.entries(STATIONS)
    .filter(([id]) => usedIds.includes(id))
    .map(([id, point]) =>
      buildNode(id, { ...point, type: id === 'Entrance' ? 'exit' : 'junction' }),
    );
  return buildCaveMap({ nodes, passages, routes });
}

export async function openOverview(caveMap: CaveMap, settings?: Partial<Settings>) {
  const app = await renderApp({ caveMaps: [caveMap], settings });
  await pressControl(caveMap.cave.name);
  return {
    ...app,
    /** Returns the routes that a launch after a kill would load. */
    async readSavedRoutes() {
      await flushPromises();
      return (await reloadCaveMap(app.services, caveMap.cave.id)).routes;
    },
  };
}

/** Opens Plan Route and taps the given stations on the map. */
export async function openPlanner(caveMap: CaveMap, ...stationNames: (keyof typeof STATIONS)[]) {
  const app = await openOverview(caveMap);
  await pressControl('Plan Route');
  for (const name of stationNames) {
    await tapMap(STATIONS[name]);
  }
  return app;
}
