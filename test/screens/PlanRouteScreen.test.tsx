import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildCaveMap, buildNode, buildPassage, buildRoute } from '../support/caveBuilders';
import { tapMap } from '../support/mapGestures';
import { buildSquareCave, openOverview, openPlanner, STATIONS } from '../support/planning';
import { enterText, pressControl } from '../support/renderApp';

jest.useFakeTimers();

/** The way from Entrance to Pool is 60 m by Hall and 140 m by Attic. */
const LOOP_PASSAGES = [
  buildPassage('Entrance', 'Hall', { lengthM: 30, note: 'Loose boulders' }),
  buildPassage('Hall', 'Pool', { lengthM: 30 }),
  buildPassage('Entrance', 'Attic', { lengthM: 70 }),
  buildPassage('Attic', 'Pool', { lengthM: 70 }),
];
const LOOP_CAVE = buildSquareCave(LOOP_PASSAGES);

describe('choosing stations', () => {
  test('two taps on the map give the totals and the time there and back', async () => {
    await openPlanner(LOOP_CAVE, 'Entrance', 'Pool');

    expect(screen.getByText('6 min · 60 m')).toBeOnTheScreen();
    expect(screen.getByText('2 steps · 12 min there and back')).toBeOnTheScreen();
  });

  test('a tap that hits no station chooses nothing', async () => {
    await openPlanner(LOOP_CAVE);
    await tapMap({ x: 500, y: 500 });

    expect(screen.getByText('Where do you start?')).toBeOnTheScreen();
  });

  test('a tap on stations that overlap asks which one', async () => {
    const nodes = [buildNode('Head', STATIONS.Hall), buildNode('Foot', STATIONS.Hall)];
    await openPlanner(buildCaveMap({ nodes, passages: [buildPassage('Head', 'Foot')] }), 'Hall');
    await pressControl('Foot');

    expect(screen.getByLabelText('Start: Foot')).toBeOnTheScreen();
  });

  test('overlapping stations are told apart by their neighbours', async () => {
    const nodes = [buildNode('Head', STATIONS.Hall), buildNode('Foot', STATIONS.Hall)];
    const passages = [buildPassage('Head', 'Foot', { type: 'pitch' })];
    await openPlanner(buildCaveMap({ nodes, passages }), 'Hall');

    expect(screen.getByText('Pitch to Foot')).toBeOnTheScreen();
  });

  test('a station can be found in the list', async () => {
    await openPlanner(LOOP_CAVE, 'Entrance');
    await pressControl('Choose end');
    enterText('Search stations', 'att');
    await pressControl('Attic');

    expect(screen.getByText('7 min · 70 m')).toBeOnTheScreen();
  });

  test('a third tap offers the station as a via point', async () => {
    await openPlanner(LOOP_CAVE, 'Entrance', 'Pool', 'Attic');
    await pressControl('Go via here');

    expect(screen.getByText('14 min · 140 m')).toBeOnTheScreen();
  });

  test('removing a via point restores the direct route', async () => {
    await openPlanner(LOOP_CAVE, 'Entrance', 'Pool');
    await pressControl('Add a via point');
    await pressControl('Attic');
    await pressControl('Remove via point 1');

    expect(screen.getByText('6 min · 60 m')).toBeOnTheScreen();
  });

  test('swapping reverses the ends and the via points', async () => {
    await openPlanner(LOOP_CAVE, 'Entrance', 'Attic', 'Hall');
    await pressControl('Go via here');
    await tapMap(STATIONS.Pool);
    await pressControl('Go via here');
    await pressControl('Swap start and end');

    const stops = screen.getAllByLabelText(/^(Start|Via point \d|End): /);
    expect(stops.map(stop => stop.props.accessibilityLabel)).toEqual([
      'Start: Attic',
      'Via point 1: Pool',
      'Via point 2: Hall',
      'End: Entrance',
    ]);
  });

  test('a route that ends where it starts needs a via point', async () => {
    await openPlanner(LOOP_CAVE, 'Entrance', 'Entrance');

    expect(screen.getByText('Planning a round trip?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Save route')).toBeDisabled();
  });
});

describe('before the trip', () => {
  test('the details list each step with its note', async () => {
    await openPlanner(LOOP_CAVE, 'Entrance', 'Pool');
    await pressControl('Show route details');

    expect(screen.getByText('Walk 30 m, bearing 90°')).toBeOnTheScreen();
    expect(screen.getByText('Loose boulders')).toBeOnTheScreen();
    expect(screen.getByText('Walk 30 m, bearing 180°')).toBeOnTheScreen();
  });

  test('the details give the length of each pitch', async () => {
    const caveMap = buildSquareCave([
      buildPassage('Entrance', 'Hall', { type: 'pitch', lengthM: 18 }),
      buildPassage('Hall', 'Pool', { type: 'pitch', lengthM: 7 }),
    ]);
    await openPlanner(caveMap, 'Entrance', 'Pool');
    await pressControl('Show route details');

    expect(screen.getByText('2 pitches')).toBeOnTheScreen();
    expect(screen.getByText('18 m, 7 m')).toBeOnTheScreen();
  });

  test('Back collapses the details instead of leaving', async () => {
    const app = await openPlanner(LOOP_CAVE, 'Entrance', 'Pool');
    await pressControl('Show route details');
    await app.pressBackButton();

    expect(screen.getByLabelText('Show route details')).toBeOnTheScreen();
  });

  test('a route with no way back names its point of no return', async () => {
    const caveMap = buildSquareCave([
      buildPassage('Pool', 'Hall'),
      buildPassage('Hall', 'Entrance', { oneWay: true }),
    ]);
    await openPlanner(caveMap, 'Pool', 'Entrance');
    expect(screen.getByText('No way back to the start')).toBeOnTheScreen();

    await pressControl('Details');
    expect(screen.getByText(/point of no return .* after Hall/)).toBeOnTheScreen();
  });

  test('a station with no way out is the first warning', async () => {
    const caveMap = buildSquareCave([buildPassage('Entrance', 'Pool', { oneWay: true })]);
    await openPlanner(caveMap, 'Entrance', 'Pool');

    expect(screen.getByText('No way out from Pool')).toBeOnTheScreen();
  });

  test('the option that excludes every route is named, and one press turns it off', async () => {
    const caveMap = buildSquareCave([buildPassage('Entrance', 'Pool', { type: 'squeeze' })]);
    await openPlanner(caveMap, 'Entrance', 'Pool');
    await pressControl('Avoid squeezes');
    expect(screen.getByText('Turn off “Avoid squeezes”.')).toBeOnTheScreen();

    await pressControl('Turn off');
    expect(screen.getByText('5 min · 10 m')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  async function saveRouteAs(name: string) {
    await pressControl('Save route');
    enterText('Route name', name);
    await pressControl('Save and navigate');
  }

  test('needs a name', async () => {
    const app = await openPlanner(LOOP_CAVE, 'Entrance', 'Pool');
    await saveRouteAs('  ');

    expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
    expect(await app.readSavedRoutes()).toEqual([]);
  });

  test('stores the route', async () => {
    const app = await openPlanner(LOOP_CAVE, 'Entrance', 'Pool');
    await saveRouteAs('Sunday trip');

    expect(await app.readSavedRoutes()).toMatchObject([
      {
        name: 'Sunday trip',
        nodeIds: ['Entrance', 'Hall', 'Pool'],
        passageIds: ['Entrance-Hall', 'Hall-Pool'],
        avoidHighFlood: true,
        totalLengthM: 60,
        estMinutes: 6,
      },
    ]);
  });

  test('stores one route after a double press', async () => {
    const app = await openPlanner(LOOP_CAVE, 'Entrance', 'Pool');
    await pressControl('Save route');
    const button = screen.getByLabelText('Save and navigate');
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });

    expect(await app.readSavedRoutes()).toHaveLength(1);
  });

  test('opens Navigate directly above the overview', async () => {
    const app = await openPlanner(LOOP_CAVE, 'Entrance', 'Pool');
    await saveRouteAs('Sunday trip');

    expect(screen.getByText('Waypoint 1 of 3')).toBeOnTheScreen();
    expect(app.navigationRef.getRootState()?.routes.map(route => route.name)).toEqual([
      'CaveList',
      'CaveOverview',
      'Navigate',
    ]);
  });

  test('replaces a broken route once it is replanned', async () => {
    const brokenRoute = buildRoute(['Entrance', 'Gone', 'Pool'], { viaNodeIds: ['Gone'] });
    const app = await openOverview(buildSquareCave(LOOP_PASSAGES, [brokenRoute]));
    await pressControl('Replan Test route');
    await pressControl('Save route');
    await pressControl('Save and navigate');

    expect(await app.readSavedRoutes()).toMatchObject([
      {
        id: brokenRoute.id,
        name: brokenRoute.name,
        viaNodeIds: [],
        nodeIds: ['Entrance', 'Hall', 'Pool'],
      },
    ]);
  });
});
