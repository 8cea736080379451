import { act } from '@testing-library/react-native';
import { pressControl } from '../../support/renderApp';
import { buildTripCave } from '../../support/sessionBuilders';
import { advanceTime, expectNoText, expectText, openNavigate } from '../../support/sessionScreens';

jest.useFakeTimers();

/** A 10 m walk at the default pace. */
const STEP_DURATION_MS = 60_000;
const SUSPENSION_MESSAGE = 'Hands-free stopped while away';

type App = Awaited<ReturnType<typeof openNavigate>>;

async function startHandsFree(handsFreeMethod: 'shake' | 'timed', options = {}) {
  const app = await openNavigate({ settings: { handsFreeMethod }, ...options });
  await pressControl('Hands-free');
  return app;
}

async function shakePhone({ services }: App) {
  await act(async () => services.motionSensors.replaySpikes([Date.now(), Date.now() + 500]));
}

async function setForeground({ services }: App, isInForeground: boolean) {
  await act(async () => services.system.setForeground(isInForeground));
}

describe('shake', () => {
  test('does nothing until hands-free is turned on', async () => {
    await shakePhone(await openNavigate());

    expectText('Waypoint 1 of 6');
  });

  test('does nothing while paused', async () => {
    const app = await startHandsFree('shake');
    await pressControl('Pause');
    await shakePhone(app);

    expectText('Waypoint 1 of 6');
  });

  test('keeps working on the full map', async () => {
    const app = await startHandsFree('shake');
    await pressControl('Open the full map');
    await shakePhone(app);

    expectText('Waypoint 2 of 6');
  });

  test('says when the phone has no accelerometer', async () => {
    const { services } = await openNavigate();
    services.motionSensors.accelerometer.isAvailable = false;
    await pressControl('Hands-free');

    expectText('This phone can’t detect a shake');
  });
});

describe('timer', () => {
  test('counts down', async () => {
    await startHandsFree('timed');
    await advanceTime(15_000);

    expectText('Next in 0:45');
  });

  test('vibrates 10 s before it advances', async () => {
    const { services } = await startHandsFree('timed');
    await advanceTime(STEP_DURATION_MS - 10_001);
    expect(services.feedback.vibrations).toEqual([]);
    await advanceTime(1);

    expect(services.feedback.vibrations).toEqual(['warning']);
  });

  test('advances after the unrounded time of the step, as an estimate', async () => {
    await startHandsFree('timed', {
      caveMap: buildTripCave({ passages: { 'A-B': { lengthM: 2.75 } } }),
    });
    await advanceTime(16_499);
    expectText('Waypoint 1 of 6');
    await advanceTime(1);

    expectText('Waypoint 2 of 6');
    expectText('Position estimated by the timer');
  });

  test('restarts when the caver presses Next', async () => {
    await startHandsFree('timed');
    await advanceTime(40_000);
    await pressControl('Next');

    expectText('Next in 1:00');
  });

  test('keeps its remaining time through a pause', async () => {
    await startHandsFree('timed');
    await advanceTime(20_000);
    await pressControl('Pause');
    await advanceTime(2 * STEP_DURATION_MS);
    await pressControl('Resume');

    expectText('Waypoint 1 of 6');
    expectText('Next in 0:40');
  });

  test('gives a full warning again when resumed in the last seconds', async () => {
    const { services } = await startHandsFree('timed');
    await advanceTime(STEP_DURATION_MS - 1000);
    await pressControl('Pause');
    await pressControl('Resume');
    await advanceTime(9000);

    expectText('Waypoint 1 of 6');
    expect(services.feedback.vibrations).toEqual(['warning', 'warning']);
  });

  test('stops while Escape is open', async () => {
    await startHandsFree('timed');
    await pressControl('Escape');
    await advanceTime(2 * STEP_DURATION_MS);
    await pressControl('Cancel escape');

    expectText('Waypoint 1 of 6');
  });

  test('never advances into a blocked passage', async () => {
    await startHandsFree('timed');
    await pressControl('Way blocked');
    await advanceTime(2 * STEP_DURATION_MS);

    expectText('Waypoint 1 of 6');
  });
});

describe('an arrival by the timer', () => {
  async function completeRouteByTimer() {
    const app = await startHandsFree('timed', { waypoint: 5 });
    await advanceTime(STEP_DURATION_MS);
    return app;
  }

  test('is reported as an estimate', async () => {
    await completeRouteByTimer();

    expectText('This is an estimate');
  });

  test('is restored after a kill', async () => {
    await (await completeRouteByTimer()).relaunchApp();

    expectText('This is an estimate');
  });

  test('keeps the screen on', async () => {
    const { services } = await completeRouteByTimer();

    expect(services.system.wakeLockCount).toBe(1);
  });

  test('offers the route back only once the caver confirms it', async () => {
    await completeRouteByTimer();
    expectNoText('Route back');
    await pressControl('I am here');

    expectText('Route back');
  });

  test('is not restored once the caver confirms it', async () => {
    const app = await completeRouteByTimer();
    await pressControl('I am here');

    expect((await app.relaunchApp()).getScreenName()).toBe('CaveList');
  });

  test('is not restored once the caver ends it', async () => {
    const app = await completeRouteByTimer();
    await pressControl('End navigation');
    await pressControl('End');

    expect((await app.relaunchApp()).getScreenName()).toBe('CaveList');
  });
});

describe('suspension', () => {
  test('ten minutes in the background in timed mode advances nothing', async () => {
    const app = await startHandsFree('timed');
    await advanceTime(20_000);
    await setForeground(app, false);
    await advanceTime(10 * 60_000);
    await setForeground(app, true);

    expectText('Waypoint 1 of 6');
    expectText('Next in 0:40');
    expect(app.services.feedback.vibrations).toEqual([]);
  });

  test('is reported on return, until dismissed', async () => {
    const app = await startHandsFree('shake');
    await setForeground(app, false);
    await setForeground(app, true);
    expectText(SUSPENSION_MESSAGE);
    await pressControl('OK');

    expectNoText(SUSPENSION_MESSAGE);
  });

  test('is reported after a kill', async () => {
    await (await startHandsFree('timed')).relaunchApp();

    expectText(SUSPENSION_MESSAGE);
  });

  test('is still reported after the timer advances, because the estimate lags', async () => {
    await (await startHandsFree('timed')).relaunchApp();
    await advanceTime(STEP_DURATION_MS);

    expectText(SUSPENSION_MESSAGE);
  });

  test('is not reported while hands-free is off', async () => {
    const app = await openNavigate();
    await setForeground(app, false);
    await setForeground(app, true);

    expectNoText(SUSPENSION_MESSAGE);
  });
});

describe('battery', () => {
  function countResources({ services: { motionSensors, system } }: App) {
    return {
      accelerometer: motionSensors.accelerometer.observers.size,
      magnetometer: motionSensors.magnetometer.observers.size,
      wakeLock: system.wakeLockCount,
    };
  }

  async function leaveNavigate() {
    await pressControl('End navigation');
    await pressControl('End');
  }

  test.each<[string, (app: App) => Promise<void>]>([
    ['on pause', () => pressControl('Pause')],
    ['in the background', app => setForeground(app, false)],
    ['on arrival', () => pressControl('Next')],
    ['on leaving', leaveNavigate],
  ])('the sensors and the wake lock are released %s', async (_, stopNavigating) => {
    const app = await startHandsFree('shake', { waypoint: 5 });
    expect(countResources(app)).toEqual({ accelerometer: 2, magnetometer: 1, wakeLock: 1 });
    await stopNavigating(app);

    expect(countResources(app)).toEqual({ accelerometer: 0, magnetometer: 0, wakeLock: 0 });
  });

  test('the full map keeps the screen on without the compass', async () => {
    const app = await openNavigate();
    await pressControl('Open the full map');

    expect(countResources(app)).toEqual({ accelerometer: 0, magnetometer: 0, wakeLock: 1 });
  });
});
