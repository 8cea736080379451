import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCave,
  buildCaveMap,
  buildNode,
  buildPassage,
  buildRoute,
} from '../support/caveBuilders';
import { enterText, pressControl, renderApp } from '../support/renderApp';

jest.useFakeTimers();

const tracedCaveMap = buildCaveMap({
  nodes: [buildNode('A', { type: 'exit' }), buildNode('B', { x: 200 })],
  passages: [buildPassage('A', 'B', { lengthM: 640 })],
  routes: [buildRoute(['A', 'B'])],
});

async function renderWithMenuItem(label: string) {
  const app = await renderApp({ caveMaps: [tracedCaveMap] });
  fireEvent(screen.getByLabelText('Test Cave'), 'longPress');
  await pressControl(label);
  return app;
}

test('a card shows the route count and the traced length', async () => {
  await renderApp({ caveMaps: [tracedCaveMap] });

  expect(screen.getByText('1 route · 640 m traced')).toBeOnTheScreen();
});

test.each([
  ['Calibrate', buildCaveMap({ cave: buildCave({ metresPerPixel: null }) })],
  ['MapEditor', buildCaveMap()],
  ['CaveOverview', tracedCaveMap],
])('a card opens %s when that is the next set-up step', async (screenName, caveMap) => {
  const app = await renderApp({ caveMaps: [caveMap] });

  await pressControl('Test Cave');

  expect(app.getScreenName()).toBe(screenName);
});

test('a new name is trimmed and survives a relaunch', async () => {
  const app = await renderWithMenuItem('Rename');

  enterText('Cave name', '  Jaskinia Śnieżna ');
  await pressControl('Rename');
  await app.relaunchApp();

  expect(screen.getByLabelText('Jaskinia Śnieżna')).toBeOnTheScreen();
});

test('a name over 60 characters is refused, not truncated', async () => {
  await renderWithMenuItem('Rename');

  enterText('Cave name', 'x'.repeat(61));
  await pressControl('Rename');

  expect(screen.getByText('Use at most 60 characters. This has 61.')).toBeOnTheScreen();
});

test('Back asks before it discards a typed name', async () => {
  const app = await renderWithMenuItem('Rename');
  enterText('Cave name', 'Otter Sink');

  await app.pressBackButton();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Otter Sink')).toBeOnTheScreen();
});

test('cancelling the deletion keeps the cave', async () => {
  await renderWithMenuItem('Delete');

  await pressControl('Cancel');

  expect(screen.getByLabelText('Test Cave')).toBeOnTheScreen();
});

test('confirming the deletion removes the cave and its files', async () => {
  const { services } = await renderWithMenuItem('Delete');

  await pressControl('Delete');

  expect(screen.getByText('No caves yet')).toBeOnTheScreen();
  expect(await services.fileStore.listFiles()).toEqual([]);
});

test('a failed deletion is reported', async () => {
  const { services } = await renderWithMenuItem('Delete');
  services.keyValueStore.failWrites = true;

  await pressControl('Delete');

  expect(screen.getByText('Couldn’t delete the cave')).toBeOnTheScreen();
});
