import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('acceptance check 1: a fresh install shows the empty state', async () => {
  await renderApp();

  expect(screen.getByText('No caves yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import survey' })).toBeEnabled();
});
