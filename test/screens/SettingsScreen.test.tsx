import { act, screen } from '@testing-library/react-native';
import { version } from '../../package.json';
import { pressControl, renderApp } from '../support/renderApp';

async function renderSettings(settings = {}) {
  const app = await renderApp({ settings });
  await pressControl('Settings');
  return app;
}

test('a changed pace survives a relaunch', async () => {
  const app = await renderSettings();

  await pressControl('Increase walking pace');
  await app.relaunchApp();
  await pressControl('Settings');

  expect(screen.getByText('11 m a minute')).toBeOnTheScreen();
});

test('the pace cannot go below its minimum', async () => {
  await renderSettings({ paceMPerMin: 2 });

  expect(screen.getByLabelText('Decrease walking pace')).toBeDisabled();
});

test('choosing feet converts the displayed pace', async () => {
  await renderSettings();

  await pressControl('Feet');

  expect(screen.getByText('33 ft a minute')).toBeOnTheScreen();
});

test('the test button vibrates and plays the tone', async () => {
  const { services } = await renderSettings();

  await pressControl('Test vibration and tone');

  expect(services.feedback).toMatchObject({ vibrations: ['advance'], toneCount: 1 });
});

test('the meter counts a shake above the chosen threshold only', async () => {
  const { services } = await renderSettings({ shakeThresholdG: 2.8 });
  await pressControl('Try the sensitivity');

  act(() => {
    services.motionSensors.replaySpikes([0, 500], 2.5);
    services.motionSensors.replaySpikes([5000, 5500], 3);
  });

  expect(screen.getByText('1 shake detected')).toBeOnTheScreen();
});

test('the accelerometer runs only while the meter is on', async () => {
  const { observers } = (await renderSettings()).services.motionSensors.accelerometer;
  expect(observers.size).toBe(0);

  await pressControl('Try the sensitivity');
  expect(observers.size).toBe(1);

  await pressControl('Try the sensitivity');
  expect(observers.size).toBe(0);
});

test('About shows the version', async () => {
  await renderSettings();

  await pressControl('About Karstway');

  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});
