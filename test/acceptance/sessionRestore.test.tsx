import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';
import { buildTripCave } from '../support/sessionBuilders';

jest.useFakeTimers();

test('acceptance check 9: Navigate resumes at waypoint 5 after a force-quit', async () => {
  const app = await renderApp({ caveMaps: [buildTripCave()] });
  await pressControl('Test Cave');
  await pressControl('Navigate Test route');
  for (let pressCount = 0; pressCount < 4; pressCount++) {
    await pressControl('Next');
  }

  const relaunchedApp = await app.relaunchApp();

  expect(relaunchedApp.getScreenName()).toBe('Navigate');
  expect(screen.getByText('Waypoint 5 of 6')).toBeOnTheScreen();
});
