import { screen } from '@testing-library/react-native';
import { pressControl, renderApp } from '../support/renderApp';

jest.useFakeTimers();

test('acceptance check 11: Compass says when the device has no magnetometer', async () => {
  const { services } = await renderApp();
  services.motionSensors.magnetometer.isAvailable = false;

  await pressControl('Compass');

  expect(screen.getByText('Compass unavailable on this device')).toBeOnTheScreen();
});
