import { screen } from '@testing-library/react-native';

import { projectPoint } from '../../src/lib/map/transform';
import { buildCaveMap, buildNode, buildPassage, buildRoute } from '../support/caveBuilders';
import { getMapTransform, tapMap } from '../support/mapGestures';
import { buildSquareCave, openOverview, STATIONS } from '../support/planning';
import { enterText, pressControl } from '../support/renderApp';

jest.useFakeTimers();

const PASSAGES = [
  buildPassage('Entrance', 'Hall', { lengthM: 30 }),
  buildPassage('Hall', 'Pool', { lengthM: 30, type: 'crawl' }),
];
const ROUTED_CAVE = buildSquareCave(PASSAGES, [buildRoute(['Entrance', 'Hall', 'Pool'])]);

describe('routes', () => {
  test('a cave without routes says so', async () => {
    await openOverview(buildSquareCave(PASSAGES));

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });

  test('a cave without passages leads to the editor', async () => {
    const app = await openOverview(buildCaveMap({ nodes: [buildNode('a')] }));
    await pressControl('Trace the survey');

    expect(app.getScreenName()).toBe('MapEditor');
  });

  test('totals come from the current map, pace and unit, not from the stored route', async () => {
    await openOverview(ROUTED_CAVE, { paceMPerMin: 5, lengthUnit: 'ft' });

    expect(screen.getByText('197 ft · 24 min')).toBeOnTheScreen();
  });

  test('Navigate starts the route', async () => {
    await openOverview(ROUTED_CAVE);
    await pressControl('Navigate Test route');

    expect(screen.getByText('Waypoint 1 of 3')).toBeOnTheScreen();
  });

  test('pressing a route shows it on the map', async () => {
    await openOverview(ROUTED_CAVE);
    await getMapTransform();
    await pressControl('Show Test route on the map');

    expect(screen.getByText('B', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  test('a route can be renamed', async () => {
    const app = await openOverview(ROUTED_CAVE);
    await pressControl('Options for Test route');
    await pressControl('Rename');
    enterText('Route name', 'Wet way');
    await pressControl('Rename');

    expect(await app.readSavedRoutes()).toMatchObject([{ name: 'Wet way' }]);
  });

  test('a route is deleted only after confirmation', async () => {
    const app = await openOverview(ROUTED_CAVE);
    await pressControl('Options for Test route');
    await pressControl('Delete');
    expect(await app.readSavedRoutes()).toHaveLength(1);

    await pressControl('Delete');
    expect(await app.readSavedRoutes()).toEqual([]);
  });

  test('a route that is still valid but no longer has a way out says so', async () => {
    const passages = [buildPassage('Entrance', 'Hall', { oneWay: true })];
    await openOverview(buildSquareCave(passages, [buildRoute(['Entrance', 'Hall'])]));

    expect(screen.getByText('No way out')).toBeOnTheScreen();
  });

  test('replanning a broken route says why it broke', async () => {
    const passages = [buildPassage('Entrance', 'Hall', { isImpassable: true })];
    await openOverview(buildSquareCave(passages, [buildRoute(['Entrance', 'Hall'])]));
    await pressControl('Replan Test route');
    await pressControl('Show route details');

    expect(screen.getByText('A passage on it is now impassable.')).toBeOnTheScreen();
  });
});

test.each([
  [['Escape'], 'Escape'],
  [['Compass'], 'Compass'],
  [['Edit map'], 'MapEditor'],
  [['Map tools', 'Calibrate'], 'Calibrate'],
])('%j opens %s', async (labels, screenName) => {
  const app = await openOverview(ROUTED_CAVE);
  for (const label of labels) {
    await pressControl(label);
  }

  expect(app.getScreenName()).toBe(screenName);
});

describe('map check', () => {
  const faultyCave = buildCaveMap({
    nodes: [
      buildNode('Entrance', { ...STATIONS.Entrance, type: 'exit' }),
      buildNode('Pool', STATIONS.Pool),
      buildNode('Attic', STATIONS.Attic),
    ],
    passages: [buildPassage('Entrance', 'Pool', { oneWay: true })],
  });

  test('a sound map has no banner', async () => {
    await openOverview(ROUTED_CAVE);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('a map without an exit leads to the editor', async () => {
    const app = await openOverview(buildSquareCave([buildPassage('Hall', 'Pool')]));
    expect(screen.getByText('No exit marked on this map')).toBeOnTheScreen();

    await pressControl('Mark one');
    expect(app.getScreenName()).toBe('MapEditor');
  });

  test('Next steps through the findings', async () => {
    await openOverview(faultyCave);
    expect(screen.getByText('1 station can’t reach an exit')).toBeOnTheScreen();

    await pressControl('Show');
    await pressControl('Next');
    expect(screen.getByText('1 station not joined to the cave')).toBeOnTheScreen();
  });

  test('each finding is brought to the same spot on the screen', async () => {
    await openOverview(faultyCave);
    await getMapTransform();

    await pressControl('Show');
    const poolPosition = projectPoint(STATIONS.Pool, await getMapTransform());
    await pressControl('Next');
    const atticPosition = projectPoint(STATIONS.Attic, await getMapTransform());

    expect(atticPosition.x).toBeCloseTo(poolPosition.x);
    expect(atticPosition.y).toBeCloseTo(poolPosition.y);
  });
});

describe('escape view', () => {
  async function openEscapeView() {
    const app = await openOverview(
      buildSquareCave([
        buildPassage('Entrance', 'Hall', { lengthM: 80 }),
        buildPassage('Hall', 'Pool', { floodRisk: 'high' }),
        buildPassage('Pool', 'Attic', { lengthM: 45 }),
      ]),
    );
    await pressControl('Map tools');
    await pressControl('Escape view');
    return app;
  }

  test('gives the longest way out and the length that a flood cuts off', async () => {
    await openEscapeView();

    expect(
      screen.getByText('Up to 8 min out, avoiding high flood risk. A flood cuts off 45 m.'),
    ).toBeOnTheScreen();
  });

  test('Back returns to the routes', async () => {
    const app = await openEscapeView();
    await app.pressBackButton();

    expect(screen.getByText('No routes yet')).toBeOnTheScreen();
  });
});

test('“Mark one” opens the editor ready to mark an exit', async () => {
  await openOverview(buildSquareCave([buildPassage('Hall', 'Pool')]));
  await pressControl('Mark one');
  await tapMap(STATIONS.Hall);
  await pressControl('Entrance/exit');
  await pressControl('Done');

  expect(screen.getByText('2 stations · 1 exit')).toBeOnTheScreen();
});
