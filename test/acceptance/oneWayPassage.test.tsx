import { screen } from '@testing-library/react-native';

import { buildPassage } from '../support/caveBuilders';
import { buildSquareCave, openPlanner } from '../support/planning';

jest.useFakeTimers();

test('acceptance check 5: there is no route against a one-way passage', async () => {
  const caveMap = buildSquareCave([buildPassage('Entrance', 'Pool', { oneWay: true })]);

  await openPlanner(caveMap, 'Pool', 'Entrance');

  expect(screen.getByText('No passable route with these settings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Save route')).toBeDisabled();
});
