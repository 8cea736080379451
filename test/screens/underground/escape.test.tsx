import { screen } from '@testing-library/react-native';
import { tapMap } from '../../support/mapGestures';
import { pressControl } from '../../support/renderApp';
import { buildTripCave } from '../../support/sessionBuilders';
import {
  advanceTime,
  chooseStation,
  expectNoText,
  expectText,
  openEscapeFromOverview,
  openNavigate,
  openNavigateWithUnreadableCave,
} from '../../support/sessionScreens';

jest.useFakeTimers();

const CONFIRM = 'Confirm and escape';
const FLOOD_WARNING = 'Every way out crosses high flood risk';
const REFUGE_AT_F = { F: { isRefuge: true } };

function expectStep(fromName: string, toName: string) {
  expect(screen.getByLabelText(`From ${fromName} to ${toName}`)).toBeOnTheScreen();
}

async function openEscape(waypoint: number, caveMap = buildTripCave()) {
  const app = await openNavigate({ waypoint, caveMap });
  await pressControl('Escape');
  return app;
}

describe('position', () => {
  test('from a session an escape takes two presses', async () => {
    await openEscape(4);
    await pressControl(CONFIRM);

    expectText('Escape to A');
    expectStep('D', 'C');
  });

  test('cancelling leaves the session as it was', async () => {
    await openEscape(4);
    await pressControl('Next waypoint: E');
    await pressControl('Cancel escape');

    expectText('Waypoint 4 of 6');
  });

  test('the next waypoint is a choice', async () => {
    await openEscape(4);
    await pressControl('Next waypoint: E');
    await pressControl(CONFIRM);

    expectStep('E', 'D');
  });

  test('the last confirmed waypoint is offered beside a timed estimate', async () => {
    await openNavigate({ waypoint: 2, settings: { handsFreeMethod: 'timed' } });
    await pressControl('Hands-free');
    await advanceTime(120_000);
    await pressControl('Escape');
    expect(screen.getByLabelText('Timer’s estimate: D')).toBeChecked();
    await pressControl('Last confirmed: B');
    await pressControl(CONFIRM);

    expectStep('B', 'A');
  });

  test('a station can be tapped on the map', async () => {
    await openEscape(4);
    await tapMap({ x: 500, y: 300 });
    await pressControl(CONFIRM);

    expectStep('X', 'B');
  });

  test('without a session nothing can be confirmed until a station is chosen', async () => {
    await openEscapeFromOverview(buildTripCave());

    expect(screen.queryByLabelText(CONFIRM)).toBeNull();
  });

  test('after the caver leaves Navigate, the last waypoint is offered but not preselected', async () => {
    await openNavigate({ waypoint: 4 });
    await pressControl('End navigation');
    await pressControl('End');
    await pressControl('Escape');

    expect(screen.getByLabelText('Last known: D')).not.toBeChecked();
  });
});

describe('outcomes', () => {
  test('a longer way that avoids high flood risk wins, and no refuge is offered', async () => {
    const passages = { 'B-C': { floodRisk: 'high', lengthM: 1 } } as const;
    await openEscape(4, buildTripCave({ nodes: REFUGE_AT_F, passages }));
    expect(screen.queryByLabelText('Go to the refuge')).toBeNull();
    await pressControl(CONFIRM);

    expectStep('D', 'X');
  });

  test('a flooded way out is warned of before and during the escape', async () => {
    await openEscape(4, buildTripCave({ passages: { 'A-B': { floodRisk: 'high' } } }));
    expectText(FLOOD_WARNING);
    await pressControl(CONFIRM);

    expectText(FLOOD_WARNING);
  });

  test('past the unavoidable flood risk, a drier way out is pointed out', async () => {
    const passages = {
      'D-E': { floodRisk: 'high' },
      'B-C': { floodRisk: 'high', lengthM: 1 },
    } as const;
    await openEscape(5, buildTripCave({ passages }));
    await pressControl(CONFIRM);
    expectText(FLOOD_WARNING);
    await pressControl('Next');

    expectNoText(FLOOD_WARNING);
    expectText(/Press Escape for a drier way/);
  });

  test('the nearest refuge is offered beside a flooded way out', async () => {
    const passages = { 'A-B': { floodRisk: 'high' } } as const;
    await openEscape(4, buildTripCave({ nodes: REFUGE_AT_F, passages }));
    expect(screen.getByLabelText(CONFIRM)).toBeEnabled();
    await pressControl('Go to the refuge');

    expectText('Refuge: F');
  });

  test('says when no exit is reachable', async () => {
    await openEscape(5, buildTripCave({ passages: { 'D-E': { oneWay: true } } }));

    expectText('No exit can be reached from here');
    expect(screen.queryByLabelText(CONFIRM)).toBeNull();
  });

  test('a cave without exits says so at once, and still offers its refuge', async () => {
    await openEscapeFromOverview(
      buildTripCave({ nodes: { ...REFUGE_AT_F, A: { type: 'junction' } } }),
    );
    expectText('No exit marked on this map');
    await chooseStation('D');

    expect(screen.getByLabelText('Go to the refuge')).toBeEnabled();
  });

  test('says when the caver is already at an exit', async () => {
    await openEscape(1);

    expectText('You are already at an exit');
    expect(screen.queryByLabelText(CONFIRM)).toBeNull();
  });

  test('the end of an escape does not offer a route back into the cave', async () => {
    await openEscape(2);
    await pressControl(CONFIRM);
    await pressControl('Next');

    expectText('You have reached the exit');
    expect(screen.queryByLabelText('Route back')).toBeNull();
  });
});

describe('state that carries into an escape', () => {
  async function openEscapeAfterBlockage() {
    await openNavigate({ waypoint: 2 });
    await pressControl('Way blocked');
    await pressControl('Next');
    await pressControl('Next');
    await pressControl('Escape');
  }

  test('a passage reported blocked is avoided', async () => {
    await openEscapeAfterBlockage();
    await pressControl(CONFIRM);

    expectStep('D', 'X');
  });

  test('the caver can choose to use a passage reported blocked', async () => {
    await openEscapeAfterBlockage();
    await pressControl('Avoid 1 blocked passage');
    await pressControl(CONFIRM);

    expectStep('D', 'C');
  });

  test.each([
    ['shake', 'Hands-free: shake'],
    ['timed', 'Hands-free: off'],
  ] as const)('%s advance becomes "%s"', async (handsFreeMethod, expectedText) => {
    await openNavigate({ waypoint: 4, settings: { handsFreeMethod } });
    await pressControl('Hands-free');
    await pressControl('Escape');
    await pressControl(CONFIRM);

    expectText(expectedText);
  });
});

describe('failures', () => {
  test('a kill during an escape restores that escape', async () => {
    const app = await openEscape(4);
    await pressControl(CONFIRM);
    await pressControl('Next');
    await app.relaunchApp();

    expectText('Escape to A');
    expectStep('C', 'B');
  });

  test('an escape starts while every read and write fails', async () => {
    const { services } = await openNavigate({ waypoint: 4 });
    Object.assign(services.keyValueStore, { failReads: true, failWrites: true });
    await pressControl('Escape');
    await pressControl(CONFIRM);
    await pressControl('Next');

    expectStep('C', 'B');
  });

  test('with the cave unreadable, the escape retraces the route', async () => {
    await openNavigateWithUnreadableCave(4);
    await pressControl('Escape');
    expectText('Map unreadable: only your route is known');
    await pressControl(CONFIRM);

    expectText('Escape to A');
    expectText('Walk 10 m, bearing 270°');
  });

  test('an escape starts while a read of the cave never completes', async () => {
    const { services } = await openNavigateWithUnreadableCave(4);
    services.keyValueStore.getMany = () => new Promise(() => {});
    await pressControl('Escape');
    await pressControl(CONFIRM);

    expectStep('D', 'C');
  });

  test('Retry keeps the position that the caver chose', async () => {
    const { services } = await openNavigateWithUnreadableCave(4);
    await pressControl('Escape');
    await pressControl('Next waypoint: E');
    services.keyValueStore.unreadableKeys.clear();
    await pressControl('Retry');

    expect(screen.getByLabelText('Next waypoint: E')).toBeChecked();
  });

  test('Retry loads the whole cave once storage recovers', async () => {
    const { services } = await openNavigateWithUnreadableCave(4);
    await pressControl('Escape');
    services.keyValueStore.unreadableKeys.clear();
    await pressControl('Retry');
    await chooseStation('X');

    expectNoText(/Map unreadable/);
    expectText('35 m · 4 min to A');
  });
});
