import { act, screen } from '@testing-library/react-native';
import { PALETTES } from '../../../src/styles/palettes';
import { pressControl, renderApp } from '../../support/renderApp';
import { buildLinearCave, buildSessionAt, buildTripCave } from '../../support/sessionBuilders';
import {
  expectNoText,
  expectText,
  openNavigate,
  openNavigateWithUnreadableCave,
} from '../../support/sessionScreens';

jest.useFakeTimers();

describe('guidance', () => {
  test('shows the step, its waypoints and what is left of the route', async () => {
    const caveMap = buildTripCave({ passages: { 'D-E': { type: 'crawl', lengthM: 14 } } });
    await openNavigate({ waypoint: 4, caveMap });

    expectText('Crawl 14 m, bearing 180°');
    expect(screen.getByLabelText('From D to E')).toBeOnTheScreen();
    expectText('24 m');
    expectText('6 min');
  });

  test('shows the turn, the hazards and the note of the step', async () => {
    const passage = { floodRisk: 'high', oneWay: true, note: 'Mind the hole.' } as const;
    await openNavigate({ waypoint: 4, caveMap: buildTripCave({ passages: { 'D-E': passage } }) });

    expectText('Turn right · High flood risk · One-way · Mind the hole.');
  });

  test('uses the length unit of the settings', async () => {
    await openNavigate({ settings: { lengthUnit: 'ft' } });

    expectText('Walk 33 ft, bearing 90°');
  });

  test('is dark when the theme setting is light', async () => {
    await openNavigate({ settings: { theme: 'light' } });

    expect(screen.getByText('Waypoint 1 of 6')).toHaveStyle({ color: PALETTES.dark.normal.text });
  });

  test('Next confirms the advance with a vibration and a tone', async () => {
    const { services } = await openNavigate();
    await pressControl('Next');

    expectText('Waypoint 2 of 6');
    expect(services.feedback).toMatchObject({ vibrations: ['advance'], toneCount: 1 });
  });

  test('Back returns to the previous waypoint', async () => {
    await openNavigate({ waypoint: 3 });
    await pressControl('Back');

    expectText('Waypoint 2 of 6');
  });

  test('"I am here" moves to a waypoint that the step list hid at first', async () => {
    await openNavigate({ waypoint: 5 });
    await pressControl('Steps');
    await pressControl('Show earlier steps');
    await pressControl('I am here: waypoint 2, B');

    expectText('Waypoint 2 of 6');
    expectNoText('I am here');
  });

  test('earlier steps of a long route are shown from the nearest', async () => {
    await openNavigate({ waypoint: 300, caveMap: buildLinearCave(400) });
    await pressControl('Steps');
    await pressControl('Show earlier steps');
    await pressControl('I am here: waypoint 297, Station 297');

    expectText('297 of 400');
  });

  test('a paused session is restored paused', async () => {
    const app = await openNavigate({ waypoint: 2 });
    await pressControl('Pause');
    await app.relaunchApp();

    expect(screen.getByLabelText('Resume')).toBeEnabled();
  });

  test('the dial opens the full map', async () => {
    const app = await openNavigate();
    await pressControl('Open the full map');

    expect(app.getScreenName()).toBe('SessionMap');
  });

  test('advances while writes fail', async () => {
    const { services } = await openNavigate();
    services.keyValueStore.failWrites = true;
    await pressControl('Next');

    expectText('Waypoint 2 of 6');
    expectText(/Not saved/);
  });

  test('a failed write can be retried from its notice', async () => {
    const { services } = await openNavigate();
    services.keyValueStore.failWrites = true;
    await pressControl('Next');
    services.keyValueStore.failWrites = false;
    await pressControl('Retry');

    expectNoText(/Not saved/);
  });

  test('warns when a restored session is older than an edit of the way ahead', async () => {
    const editedMap = buildTripCave({ passages: { 'D-E': { isImpassable: true } } });
    await renderApp({ caveMaps: [editedMap], session: buildSessionAt(1) });

    expectText('The map has changed since you set off');
  });

  test('advances while the cave is unreadable', async () => {
    await openNavigateWithUnreadableCave(3);
    await pressControl('Next');

    expectText('Walk 10 m, bearing 180°');
    expectText('Map unreadable: showing your route only');
  });
});

describe('leaving', () => {
  test('Android Back asks first, and declining keeps the session', async () => {
    const app = await openNavigate({ waypoint: 2 });
    await app.pressBackButton();
    expectText('End this route?');
    await pressControl('Keep going');

    expect((await app.relaunchApp()).getScreenName()).toBe('Navigate');
  });

  test('confirming abandons the session', async () => {
    const app = await openNavigate({ waypoint: 2 });
    await pressControl('End navigation');
    await pressControl('End');

    expect(app.getScreenName()).toBe('CaveOverview');
    expect((await app.relaunchApp()).getScreenName()).toBe('CaveList');
  });

  test('an unanswered question does not return after an arrival is taken back', async () => {
    const { services } = await openNavigate({ waypoint: 5 });
    await pressControl('Hands-free');
    await pressControl('End navigation');
    await act(async () => services.motionSensors.replaySpikes([0, 500]));
    await pressControl('Back');

    expectNoText('End this route?');
  });
});

describe('way blocked', () => {
  test('reroutes at once', async () => {
    await openNavigate({ waypoint: 2 });
    await pressControl('Way blocked');

    expect(screen.getByLabelText('From B to X')).toBeOnTheScreen();
    expectText('Detour from waypoint 2');
  });

  test('names the hazards that the detour adds', async () => {
    const caveMap = buildTripCave({ passages: { 'X-D': { type: 'pitch', oneWay: true } } });
    await openNavigate({ waypoint: 2, caveMap });
    await pressControl('Way blocked');

    expectText('New hazards: pitch, one-way');
  });

  test('can be undone after a relaunch', async () => {
    const app = await openNavigate({ waypoint: 2 });
    await pressControl('Way blocked');
    await app.relaunchApp();
    await pressControl('Undo');

    expect(screen.getByLabelText('From B to C')).toBeOnTheScreen();
  });

  test('can be undone from the step list once the detour is under way', async () => {
    await openNavigate({ waypoint: 2 });
    await pressControl('Way blocked');
    await pressControl('Next');
    await pressControl('Steps');
    await pressControl('Undo last “Way blocked”');
    await pressControl('Escape');

    expectNoText(/blocked passage/);
  });

  test('reported while the cave is unreadable, reroutes once the cave loads', async () => {
    const app = await openNavigateWithUnreadableCave(2);
    await pressControl('Way blocked');
    app.services.keyValueStore.unreadableKeys.clear();
    await app.relaunchApp();

    expect(screen.getByLabelText('From B to X')).toBeOnTheScreen();
  });

  test('without a way round, says so and disables Next', async () => {
    await openNavigate({ waypoint: 5 });
    await pressControl('Way blocked');

    expectText('No way round');
    expect(screen.getByLabelText('Next')).toBeDisabled();
  });
});

describe('arrival', () => {
  async function completeRoute(caveMap = buildTripCave()) {
    const app = await openNavigate({ waypoint: 5, caveMap });
    await pressControl('Next');
    return app;
  }

  test('logs every advance', async () => {
    await completeRoute();

    expectText('You have arrived');
    expect(screen.getAllByText('Tap')).toHaveLength(5);
  });

  test('Back takes back the last advance', async () => {
    await completeRoute();
    await pressControl('Back');

    expectText('Waypoint 5 of 6');
  });

  test('Finish leaves without a question', async () => {
    const app = await completeRoute();
    await pressControl('Finish');

    expect(app.getScreenName()).toBe('CaveOverview');
  });

  test('Route back leads to the first waypoint', async () => {
    await completeRoute();
    await pressControl('Route back');

    expectText('To A');
    expectText('Walk 10 m, bearing 270°');
  });

  test('Route back says when a one-way passage forces another way', async () => {
    await completeRoute(buildTripCave({ passages: { 'B-C': { oneWay: true } } }));

    expectText(/not the way you came/);
  });

  test('Route back is not offered when there is no way back', async () => {
    await completeRoute(buildTripCave({ passages: { 'D-E': { oneWay: true } } }));

    expectText('No route back to A');
    expect(screen.queryByLabelText('Route back')).toBeNull();
  });
});
