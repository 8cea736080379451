import { screen } from '@testing-library/react-native';

import { buildPassage } from '../support/caveBuilders';
import { buildSquareCave, openPlanner } from '../support/planning';
import { pressControl } from '../support/renderApp';

jest.useFakeTimers();

test('acceptance check 4: high flood risk is avoided, or else weighted three times', async () => {
  // The safe ways cost 100 to Pool and 50 to Hall. Each flooding passage costs 3 × 20.
  await openPlanner(
    buildSquareCave([
      buildPassage('Entrance', 'Pool', { lengthM: 20, floodRisk: 'high' }),
      buildPassage('Entrance', 'Hall', { lengthM: 50 }),
      buildPassage('Hall', 'Pool', { lengthM: 50 }),
      buildPassage('Entrance', 'Hall', { id: 'shortcut', lengthM: 20, floodRisk: 'high' }),
    ]),
    'Entrance',
    'Pool',
  );
  expect(screen.getByLabelText('Avoid high flood risk')).toBeChecked();
  expect(screen.getByText('10 min · 100 m')).toBeOnTheScreen();

  await pressControl('Avoid high flood risk');
  expect(screen.getByText('6 min · 20 m')).toBeOnTheScreen();

  await pressControl('End: Pool');
  await pressControl('Hall');
  expect(screen.getByText('5 min · 50 m')).toBeOnTheScreen();
});
