import { act, screen, userEvent } from '@testing-library/react-native';
import fc from 'fast-check';
import { pressControl } from '../../support/renderApp';
import { advanceTime, expectText, holdControl, openNavigate } from '../../support/sessionScreens';

jest.useFakeTimers();

async function openLocked(waypoint = 3) {
  const app = await openNavigate({ waypoint });
  await pressControl('Hands-free');
  await pressControl('Lock the screen');
  return app;
}

test('200 random taps while locked change nothing', async () => {
  const app = await openLocked();
  const { keyValueStore, feedback } = app.services;
  const storedValues = new Map(keyValueStore.values);
  const controls = screen.getAllByRole(/button|switch/);
  const user = userEvent.setup({ advanceTimers: advanceTime });

  for (const controlIndex of fc.sample(fc.noBias(fc.nat(controls.length - 1)), 200)) {
    await user.press(controls[controlIndex]);
  }

  expect(app.getScreenName()).toBe('Navigate');
  expect(screen.getAllByRole(/button|switch/)).toHaveLength(controls.length);
  expect(keyValueStore.values).toEqual(storedValues);
  expect(feedback.vibrations).toEqual([]);
});

test('Android Back neither leaves nor asks', async () => {
  const app = await openLocked();
  await app.pressBackButton();

  expect(app.getScreenName()).toBe('Navigate');
  expect(screen.queryByText('End this route?')).toBeNull();
});

test('hands-free keeps working', async () => {
  const { services } = await openLocked();
  await act(async () => services.motionSensors.replaySpikes([0, 500]));

  expectText('Waypoint 4 of 6');
});

test('a press and hold unlocks', async () => {
  await openLocked();
  await holdControl('Hold to unlock');

  expect(screen.getByLabelText('Next')).toBeEnabled();
});

test('two interrupted holds do not add up', async () => {
  await openLocked();
  await holdControl('Hold to unlock', 900);
  await holdControl('Hold to unlock', 900);
  await advanceTime(2000);

  expect(screen.queryByLabelText('Next')).toBeNull();
});

test('a press and hold opens Escape', async () => {
  const app = await openLocked();
  await holdControl('Hold to escape');

  expect(app.getScreenName()).toBe('Escape');
});

test('an escape starts unlocked', async () => {
  await openLocked();
  await holdControl('Hold to escape');
  await pressControl('Confirm and escape');

  expect(screen.getByLabelText('Next')).toBeEnabled();
});

test('the lock outlasts a hands-free arrival', async () => {
  const app = await openLocked(5);
  await act(async () => app.services.motionSensors.replaySpikes([0, 500]));
  await app.pressBackButton();

  expectText('You have arrived');
  expect(screen.queryByLabelText('Finish')).toBeNull();
});
