import { screen } from '@testing-library/react-native';
import { buildCaveMap, buildNode, buildPassage, buildRoute } from '../../support/caveBuilders';
import { enterText, pressControl, renderApp } from '../../support/renderApp';

jest.useFakeTimers();

async function renderRenameSheet() {
  const caveMap = buildCaveMap({
    nodes: [buildNode('A', { type: 'exit' }), buildNode('B', { x: 200 })],
    passages: [buildPassage('A', 'B')],
    routes: [buildRoute(['A', 'B'])],
  });
  const app = await renderApp({ caveMaps: [caveMap] });
  await pressControl('Test Cave');
  await pressControl(/^Options for Test route/);
  await pressControl('Rename');
  return app;
}

test('the header’s back button asks before it discards a sheet’s text', async () => {
  await renderRenameSheet();
  enterText('Route name', 'Round trip');

  await pressControl('Go back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('the header’s back button leaves the screen once the sheet is closed', async () => {
  const app = await renderRenameSheet();

  await pressControl('Go back');
  expect(app.getScreenName()).toBe('CaveOverview');

  await pressControl('Go back');
  expect(app.getScreenName()).toBe('CaveList');
});

test('Escape stays usable while a sheet holds unsaved text', async () => {
  const app = await renderRenameSheet();
  enterText('Route name', 'Round trip');

  await pressControl('Escape');

  expect(app.getScreenName()).toBe('Escape');
});
