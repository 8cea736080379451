import { act, screen } from '@testing-library/react-native';
import { MAX_NODE_COUNT } from '../../../src/lib/cave/limits';
import { buildNode } from '../../support/caveBuilders';
import { layOutMap, tapMap, tapMapQuickly } from '../../support/mapGestures';
import { pressControl } from '../../support/renderApp';
import {
  BLANK_PAPER,
  ON_MAIN_PASSAGE,
  ON_SEPARATE_CAVE,
  openReview,
  openSuggestions,
  traceFromSeed,
} from './openSuggestions';

jest.useFakeTimers();

test('one tap suggests the connected passages', async () => {
  await openReview();
  expect(screen.getByText(/^6 pieces suggested/)).toBeOnTheScreen();
});

test('a tap that just misses a passage on a small map still finds it', async () => {
  await openSuggestions();
  await layOutMap({ width: 300, height: 324 });
  await traceFromSeed({ x: ON_MAIN_PASSAGE.x, y: ON_MAIN_PASSAGE.y - 30 });
  expect(screen.getByText(/^6 pieces suggested/)).toBeOnTheScreen();
});

test('a suggestion is not stored', async () => {
  const app = await openReview();
  expect(await app.readSavedMap()).toMatchObject({ nodes: [], passages: [] });
});

test('cancelling the tracer returns to the prompt', async () => {
  await openSuggestions();
  await tapMapQuickly([ON_MAIN_PASSAGE]);
  await pressControl('Cancel');
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(screen.getByText('Tap inside a passage')).toBeOnTheScreen();
});

test('a tap on blank paper says that no passage was found', async () => {
  await openSuggestions();
  await traceFromSeed(BLANK_PAPER);
  expect(screen.getByText('Couldn’t find a passage here')).toBeOnTheScreen();
});

test('an unreadable survey image is reported', async () => {
  const app = await openSuggestions();
  app.services.fileStore.documents.clear();
  await traceFromSeed();
  expect(screen.getByText('Couldn’t read the survey image')).toBeOnTheScreen();
});

test('a suggestion that would exceed the station limit is refused with the limit', async () => {
  const nodes = Array.from({ length: MAX_NODE_COUNT }, (_, index) => buildNode(`node-${index}`));
  await openSuggestions({ nodes });
  await traceFromSeed();
  expect(screen.getByText(/A cave can hold 10,000 stations/)).toBeOnTheScreen();
});

test('a part that was missed joins the review', async () => {
  await openReview();
  await pressControl('Add more');
  await traceFromSeed(ON_SEPARATE_CAVE);
  expect(screen.getByText(/^7 pieces suggested/)).toBeOnTheScreen();
});

test('a part that is already suggested is not suggested twice', async () => {
  await openReview();
  await pressControl('Add more');
  await traceFromSeed();
  expect(screen.getByText('Nothing new here')).toBeOnTheScreen();
});

test('a tap that misses every piece starts no trace', async () => {
  await openReview();
  await tapMap(BLANK_PAPER);
  expect(screen.getByText(/^6 pieces suggested/)).toBeOnTheScreen();
});

test('Escape is absent while the cave has no station', async () => {
  await openSuggestions();
  expect(screen.queryByLabelText('Escape')).toBeNull();
});

test('Escape opens at once during a review', async () => {
  const app = await openSuggestions({ nodes: [buildNode('entrance', ON_MAIN_PASSAGE)] });
  await traceFromSeed();
  await pressControl('Escape');
  expect(app.getScreenName()).toBe('Escape');
});
