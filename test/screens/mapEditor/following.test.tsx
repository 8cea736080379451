import { act, screen } from '@testing-library/react-native';

import { buildCave, buildCaveMap, buildPoints } from '../../support/caveBuilders';
import { drawSurveyPixels } from '../../support/drawSurveyPixels';
import { tapMapQuickly } from '../../support/mapGestures';
import { finishFollowing, openEditor } from '../../support/openEditor';
import { pressControl } from '../../support/renderApp';

jest.useFakeTimers();

const IMAGE_EDGE_PX = 500;
const METRES_PER_PIXEL = 0.1;
/** A passage that turns one corner, 700 px long, with a side passage from its first leg. */
const [ENTRANCE, CORNER, FAR_END] = buildPoints([60, 80], [420, 80], [420, 420]);
const [FORK, SIDE_END] = buildPoints([240, 80], [240, 320]);
const BLANK_PAPER = { x: 70, y: 430 };

const SURVEY_PIXELS = drawSurveyPixels(IMAGE_EDGE_PX, [
  [ENTRANCE, CORNER, FAR_END],
  [FORK, SIDE_END],
]);

type EditorApp = Awaited<ReturnType<typeof openEditor>>;

async function openForFollowing() {
  const size = { imageWidth: IMAGE_EDGE_PX, imageHeight: IMAGE_EDGE_PX };
  const cave = buildCave({ ...size, metresPerPixel: METRES_PER_PIXEL });
  const app = await openEditor(buildCaveMap({ cave }));
  app.services.images.pixels = SURVEY_PIXELS;
  await pressControl('Add passage');
  return app;
}

async function followMainPassage() {
  const app = await openForFollowing();
  await tapMapQuickly([ENTRANCE, FAR_END]);
  await finishFollowing();
  return app;
}

test('the line between two taps follows the drawn passage', async () => {
  const [passage] = (await (await followMainPassage()).readSavedMap()).passages;
  expect(passage.lengthM / 70).toBeCloseTo(1, 1);
});

test('one tap straightens a followed line', async () => {
  const app = await followMainPassage();
  await pressControl('Straighten');
  expect((await app.readSavedMap()).passages).toMatchObject([{ bendPoints: [] }]);
});

test('one undo removes a followed line', async () => {
  const app = await followMainPassage();
  await pressControl('Undo');
  expect((await app.readSavedMap()).passages).toEqual([]);
});

test('a line along an existing passage branches from it', async () => {
  const app = await followMainPassage();
  await pressControl('End line');
  await tapMapQuickly([ENTRANCE, SIDE_END]);
  await finishFollowing();
  const { nodes, passages } = await app.readSavedMap();
  expect([nodes.length, passages.length]).toEqual([4, 3]);
  expect(Math.abs(nodes[3].x - FORK.x)).toBeLessThan(15);
});

test('a flood risk drawn along an existing passage is reported as not applied to it', async () => {
  await followMainPassage();
  await pressControl('End line');
  await pressControl('Flood risk: None');
  await tapMapQuickly([ENTRANCE, SIDE_END]);
  await finishFollowing();
  expect(screen.getByText(/keeps its own type and flood risk/)).toBeOnTheScreen();
});

test('quick taps are all followed, and undoing the last keeps the bends of the first', async () => {
  const app = await openForFollowing();
  await tapMapQuickly([SIDE_END, { x: 340, y: 80 }, FAR_END]);
  await finishFollowing();
  const readHasBends = async () =>
    (await app.readSavedMap()).passages.map(passage => passage.bendPoints.length > 0);
  expect(await readHasBends()).toEqual([true, true]);
  await pressControl('Undo');
  expect(await readHasBends()).toEqual([true]);
});

test('a declined line stays straight and says so', async () => {
  const app = await openForFollowing();
  await tapMapQuickly([ENTRANCE, BLANK_PAPER]);
  await finishFollowing();
  expect(screen.getByText(/^Couldn’t find .*line is straight/)).toBeOnTheScreen();
  expect((await app.readSavedMap()).passages).toMatchObject([{ bendPoints: [] }]);
});

test('Cancel leaves the line straight', async () => {
  const app = await openForFollowing();
  await tapMapQuickly([ENTRANCE, FAR_END]);
  await pressControl('Cancel following');
  await act(() => jest.runAllTimersAsync());
  expect((await app.readSavedMap()).passages).toMatchObject([{ bendPoints: [] }]);
});

test('Done waits for the lines that are being followed', async () => {
  const app = await openForFollowing();
  await tapMapQuickly([ENTRANCE, FAR_END]);
  await pressControl('Done');
  await finishFollowing();
  expect(app.getScreenName()).toBe('CaveOverview');
  expect((await app.readSavedMap()).passages[0].bendPoints).not.toEqual([]);
});

test.each<[string, (app: EditorApp) => Promise<void>]>([
  ['the header’s Back', () => pressControl('Go back')],
  ['Android’s Back', app => app.pressBackButton()],
])('%s waits for the lines that are being followed', async (_, pressBack) => {
  const app = await openForFollowing();
  await tapMapQuickly([ENTRANCE, FAR_END]);
  await pressBack(app);
  await finishFollowing();
  expect(app.getScreenName()).toBe('CaveList');
  expect((await app.readSavedMap()).passages[0].bendPoints).not.toEqual([]);
});

test('a line left straight keeps the editor open after Back', async () => {
  const app = await openForFollowing();
  await tapMapQuickly([ENTRANCE, BLANK_PAPER]);
  await app.pressBackButton();
  await finishFollowing();
  expect(app.getScreenName()).toBe('MapEditor');
});

test('an unreadable survey leaves the line straight, and the next line tries again', async () => {
  const app = await openForFollowing();
  jest.spyOn(app.services.images, 'readPixels').mockRejectedValueOnce(new Error('Decode failed'));
  await tapMapQuickly([SIDE_END, { x: 340, y: 80 }, FAR_END]);
  await finishFollowing();
  await act(() => jest.runAllTimersAsync());
  expect(screen.getByText(/Couldn’t read the survey/)).toBeOnTheScreen();
  const { passages } = await app.readSavedMap();
  expect(passages.map(passage => passage.bendPoints.length > 0)).toEqual([false, true]);
});

test('the survey is decoded once for all lines', async () => {
  const app = await openForFollowing();
  const readPixels = jest.spyOn(app.services.images, 'readPixels');
  await tapMapQuickly([ENTRANCE, CORNER, FAR_END]);
  await finishFollowing();
  expect(readPixels).toHaveBeenCalledTimes(1);
});

test('Straighten is not offered after a visit to another screen', async () => {
  const app = await followMainPassage();
  await pressControl('Compass');
  await app.pressBackButton();
  expect(screen.queryByLabelText('Straighten')).toBeNull();
});
