import { act, screen } from '@testing-library/react-native';

import { buildCaveMap, buildNode, buildPoints } from '../../support/caveBuilders';
import { tapMap, tapMapQuickly } from '../../support/mapGestures';
import { openEditor } from '../../support/openEditor';
import { enterText, pressControl } from '../../support/renderApp';

jest.useFakeTimers();

const FIVE_POINTS = buildPoints([100, 100], [300, 100], [300, 300], [500, 300], [500, 500]);
const [FIRST, SECOND, THIRD] = FIVE_POINTS;

async function openForDrawingByHand() {
  const app = await openEditor();
  await pressControl('Add passage');
  await pressControl('Follow passage');
  return app;
}

test('an empty map says how to start', async () => {
  await openEditor();
  expect(screen.getByText(/tap an entrance to place the first station/)).toBeOnTheScreen();
});

test('choosing Entrance/exit for a new station clears the no-exit banner', async () => {
  await openEditor();
  await tapMap(FIRST);
  expect(screen.getByText(/No exit marked on this map/)).toBeOnTheScreen();
  await pressControl('Entrance/exit');
  expect(screen.queryByText(/No exit marked on this map/)).toBeNull();
});

test('five traced stations survive three presses of Back and a kill', async () => {
  const app = await openEditor();
  await pressControl('Add passage');
  await tapMapQuickly(FIVE_POINTS);

  await app.pressBackButton();
  await app.pressBackButton();
  await app.pressBackButton();
  await app.relaunchApp();

  const { nodes, passages } = await app.readSavedMap();
  expect([nodes.length, passages.length]).toEqual([5, 4]);
});

test('the bends of an unfinished line are saved', async () => {
  const app = await openForDrawingByHand();
  await pressControl('Bend');
  await tapMapQuickly(FIVE_POINTS);
  const { passages } = await app.readSavedMap();
  expect(passages.map(passage => passage.bendPoints.length)).toEqual([3]);
});

test('the flood risk is remembered across lines and tools', async () => {
  const app = await openForDrawingByHand();
  await pressControl('Flood risk: None');
  await pressControl('Edit');
  await pressControl('Add passage');
  await tapMapQuickly([FIRST, SECOND]);
  expect((await app.readSavedMap()).passages).toMatchObject([{ floodRisk: 'low' }]);
});

test('after undo the line continues from the previous station', async () => {
  const app = await openForDrawingByHand();
  await tapMapQuickly([FIRST, SECOND]);
  await pressControl('Undo');
  await tapMap(THIRD);
  const { nodes, passages } = await app.readSavedMap();
  expect(passages).toMatchObject([{ fromNodeId: nodes[0].id, toNodeId: nodes[1].id }]);
});

test('redo restores what undo removed', async () => {
  const app = await openForDrawingByHand();
  await tapMapQuickly([FIRST, SECOND]);
  await pressControl('Undo');
  await pressControl('Redo');
  expect((await app.readSavedMap()).passages).toHaveLength(1);
});

test.each([
  ['Sump', true],
  ['Not a sump', false],
])('water answered with "%s" is drawn with isImpassable %s', async (answer, isImpassable) => {
  const app = await openForDrawingByHand();
  await pressControl('Water');
  await pressControl(answer);
  await tapMapQuickly([FIRST, SECOND]);
  expect((await app.readSavedMap()).passages).toMatchObject([{ type: 'water', isImpassable }]);
});

test('a passage drawn after a sump is passable', async () => {
  const app = await openForDrawingByHand();
  await pressControl('Water');
  await pressControl('Sump');
  await pressControl('Walk');
  await tapMapQuickly([FIRST, SECOND]);
  expect((await app.readSavedMap()).passages).toMatchObject([{ isImpassable: false }]);
});

test('a drawn pitch is added only with a typed length', async () => {
  const app = await openForDrawingByHand();
  await pressControl('Pitch');
  await tapMapQuickly([FIRST, SECOND]);
  await pressControl('Add pitch');
  expect(screen.getByText('Enter a length.')).toBeOnTheScreen();

  enterText('Length', '18');
  await pressControl('Add pitch');
  expect((await app.readSavedMap()).passages).toMatchObject([{ type: 'pitch', lengthM: 18 }]);
});

test('the line starts at whichever stacked station is chosen', async () => {
  const nodes = [buildNode('Top', FIRST), buildNode('Bottom', FIRST)];
  const app = await openEditor(buildCaveMap({ nodes }));
  await pressControl('Add passage');
  await pressControl('Follow passage');
  await tapMap(FIRST);
  await pressControl('Bottom');
  await tapMap(SECOND);
  expect((await app.readSavedMap()).passages).toMatchObject([{ fromNodeId: 'Bottom' }]);
});

test('Done leads to Cave Overview', async () => {
  const app = await openEditor();
  await tapMap(FIRST);
  await pressControl('Done');
  expect(app.getScreenName()).toBe('CaveOverview');
});

test.each([
  ['Calibrate', 'Calibrate'],
  ['Suggest passages', 'SuggestPassages'],
])('"%s" in the map tools opens %s', async (label, screenName) => {
  const app = await openEditor(buildCaveMap({ nodes: [buildNode('A', FIRST)] }));
  await pressControl('Map tools');
  await pressControl(label);
  expect(app.getScreenName()).toBe(screenName);
});

test('the header says when an edit is not saved', async () => {
  const app = await openEditor();
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  app.services.keyValueStore.failWrites = true;
  await tapMap(FIRST);
  expect(screen.getByText('Not saved')).toBeOnTheScreen();
});

test('the header says "Saving…" only while a write is slow', async () => {
  const app = await openEditor();
  let finishWrite = () => {};
  jest
    .spyOn(app.services.keyValueStore, 'setMany')
    .mockReturnValue(new Promise(resolve => (finishWrite = resolve)));

  await tapMap(FIRST);
  act(() => jest.advanceTimersByTime(300));
  expect(screen.getByText('Saving…')).toBeOnTheScreen();

  await act(async () => finishWrite());
  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
