import { screen } from '@testing-library/react-native';

import { buildPassage, buildRoute } from '../support/caveBuilders';
import { tapMap } from '../support/mapGestures';
import { buildSquareCave, openOverview, STATIONS } from '../support/planning';
import { pressControl } from '../support/renderApp';

jest.useFakeTimers();

test('acceptance check 10: deleting a station breaks the route through it', async () => {
  await openOverview(
    buildSquareCave(
      [buildPassage('Entrance', 'Hall'), buildPassage('Hall', 'Pool')],
      [buildRoute(['Entrance', 'Hall', 'Pool'])],
    ),
  );
  expect(screen.getByLabelText('Navigate Test route')).toBeEnabled();

  await pressControl('Edit map');
  await pressControl('Delete');
  await tapMap(STATIONS.Hall);
  await pressControl('Delete anyway');
  await pressControl('Done');

  expect(screen.getByText('Broken')).toBeOnTheScreen();
  expect(screen.getByLabelText('Navigate Test route')).toBeDisabled();
});
