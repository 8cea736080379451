import { act, screen } from '@testing-library/react-native';
import { pressControl } from '../support/renderApp';
import { openNavigate } from '../support/sessionScreens';

jest.useFakeTimers();

test('acceptance check 8: a shake advances one waypoint, and another within 3 s does nothing', async () => {
  const { services } = await openNavigate({ waypoint: 2 });
  await pressControl('Hands-free');

  await act(async () => services.motionSensors.replaySpikes([0, 500]));
  expect(screen.getByText('Waypoint 3 of 6')).toBeOnTheScreen();
  expect(services.feedback.vibrations).toEqual(['advance']);

  await act(async () => services.motionSensors.replaySpikes([2500, 3000]));
  expect(screen.getByText('Waypoint 3 of 6')).toBeOnTheScreen();
  expect(services.feedback.vibrations).toEqual(['advance']);
});
