import { screen } from '@testing-library/react-native';
import { PALETTES } from '../../src/styles/palettes';
import { buildCaveMap, buildNode, buildPassage } from '../support/caveBuilders';
import { pressControl } from '../support/renderApp';
import { chooseStation, openEscapeFromOverview } from '../support/sessionScreens';

jest.useFakeTimers();

test('acceptance check 6: Escape opens escape mode with a route to the cheaper exit', async () => {
  // The exit at cost 80 is the nearer one by length.
  const app = await openEscapeFromOverview(
    buildCaveMap({
      nodes: [
        buildNode('Chamber', { x: 500, y: 500 }),
        buildNode('Shaft Top', { x: 500, y: 400, type: 'exit' }),
        buildNode('Resurgence', { x: 900, y: 500, type: 'exit' }),
      ],
      passages: [
        buildPassage('Chamber', 'Shaft Top', { type: 'pitch', lengthM: 10 }),
        buildPassage('Chamber', 'Resurgence', { lengthM: 30 }),
      ],
    }),
  );

  await chooseStation('Chamber');
  await pressControl('Confirm and escape');

  expect(app.getScreenName()).toBe('Navigate');
  expect(screen.getByText('Escape to Resurgence')).toBeOnTheScreen();
  expect(screen.getByText('Walk 30 m, bearing 90°')).toBeOnTheScreen();
  expect(screen.getByLabelText('Next')).toHaveStyle({
    backgroundColor: PALETTES.escape.normal.accent,
  });
});

test('acceptance check 7: Escape in a cave without exits says so at once', async () => {
  await openEscapeFromOverview(
    buildCaveMap({
      nodes: [buildNode('A'), buildNode('B', { x: 200 })],
      passages: [buildPassage('A', 'B')],
    }),
  );

  expect(screen.getByText('No exit marked on this map')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Confirm and escape')).toBeNull();
});
