import { screen } from '@testing-library/react-native';
import { listDegrees } from '../../support/listDegrees';
import { tapMap } from '../../support/mapGestures';
import { enterText, pressControl } from '../../support/renderApp';
import {
  acceptAllPieces,
  ON_CROSSING,
  ON_MAIN_PASSAGE,
  ON_SIDE_PASSAGE,
  openReview,
} from './openSuggestions';

jest.useFakeTimers();

async function openSheetForSidePassage() {
  const app = await openReview();
  await tapMap(ON_SIDE_PASSAGE);
  await pressControl('Accept 1 selected piece');
  return app;
}

describe('accepting everything', () => {
  test('returns to the editor', async () => {
    const app = await openReview();
    await acceptAllPieces('They meet');
    expect(app.getScreenName()).toBe('MapEditor');
  });

  test('is one undo step', async () => {
    const app = await openReview();
    await acceptAllPieces('They meet');
    await pressControl('Undo');
    expect(await app.readSavedMap()).toMatchObject({ nodes: [], passages: [] });
  });

  test('leaves out a dropped piece and its junction', async () => {
    const app = await openReview();
    await tapMap(ON_SIDE_PASSAGE);
    await pressControl('Drop');
    await acceptAllPieces('They meet');
    expect(listDegrees(await app.readSavedMap())).toEqual([1, 1, 1, 1, 4]);
  });

  test('as pitches is refused, because each needs its own length', async () => {
    const app = await openReview();
    await pressControl('Accept all');
    await pressControl('Later');
    await pressControl('Pitch');
    await pressControl('Add to map');
    expect(screen.getByText(/Each pitch needs its own length/)).toBeOnTheScreen();
    expect((await app.readSavedMap()).passages).toEqual([]);
  });
});

test('a dropped piece can be restored', async () => {
  await openReview();
  await tapMap(ON_SIDE_PASSAGE);
  await pressControl('Drop');
  await tapMap(ON_SIDE_PASSAGE);
  await pressControl('Restore');
  expect(screen.getByText(/^6 pieces suggested/)).toBeOnTheScreen();
});

test('Select connected extends the selection, but not into a passage that crosses it', async () => {
  await openReview();
  await tapMap(ON_MAIN_PASSAGE);
  await pressControl('Select connected');
  expect(screen.getByText(/^4 selected/)).toBeOnTheScreen();
});

test('a hidden suggestion cannot be selected', async () => {
  await openReview();
  await pressControl('Hide the suggestion');
  await tapMap(ON_SIDE_PASSAGE);
  expect(screen.queryByLabelText('Drop')).toBeNull();
});

describe('accepting a selection', () => {
  test('stores only that piece, with the chosen type and flood risk', async () => {
    const app = await openSheetForSidePassage();
    await pressControl('Crawl');
    await pressControl('High');
    await pressControl('Add to map');
    const { passages } = await app.readSavedMap();
    expect(passages).toMatchObject([{ type: 'crawl', floodRisk: 'high' }]);
  });

  test('as a pitch requires a length', async () => {
    const app = await openSheetForSidePassage();
    await pressControl('Pitch');
    await pressControl('Add to map');
    expect((await app.readSavedMap()).passages).toEqual([]);
  });

  test('as a pitch stores the typed length', async () => {
    const app = await openSheetForSidePassage();
    await pressControl('Pitch');
    enterText('Length', '18');
    await pressControl('Add to map');
    expect((await app.readSavedMap()).passages).toMatchObject([{ type: 'pitch', lengthM: 18 }]);
  });

  test('as water requires an answer about a sump', async () => {
    await openSheetForSidePassage();
    await pressControl('Water');
    await pressControl('Add to map');
    expect(screen.getByText('Say whether it is a sump.')).toBeOnTheScreen();
  });

  test('as a sump stores it as impassable', async () => {
    const app = await openSheetForSidePassage();
    await pressControl('Water');
    await pressControl('Sump');
    await pressControl('Add to map');
    expect((await app.readSavedMap()).passages).toMatchObject([{ isImpassable: true }]);
  });
});

describe('a crossing', () => {
  test('stays unjoined if one passage is above', async () => {
    const app = await openReview();
    await acceptAllPieces('One is above');
    expect(listDegrees(await app.readSavedMap())).not.toContain(4);
  });

  test('that is left for later stays unjoined, and is still offered', async () => {
    const app = await openReview();
    await acceptAllPieces('Later');
    expect(listDegrees(await app.readSavedMap())).not.toContain(4);
    expect(screen.getByText('1 crossing not joined yet')).toBeOnTheScreen();
  });

  test('that is left for later can be joined after accepting', async () => {
    const app = await openReview();
    await acceptAllPieces('Later');
    await pressControl('Answer');
    await pressControl('They meet');
    expect(listDegrees(await app.readSavedMap())).toContain(4);
  });

  test('can be given another answer from its marker', async () => {
    const app = await openReview();
    await tapMap(ON_CROSSING);
    await pressControl('They meet');
    await tapMap(ON_CROSSING);
    await pressControl('One is above');
    await pressControl('Accept all');
    await pressControl('Add to map');
    expect(listDegrees(await app.readSavedMap())).not.toContain(4);
  });
});

describe('leaving an unaccepted review', () => {
  test('asks first, and Stay keeps it', async () => {
    const app = await openReview();
    await app.pressBackButton();
    await pressControl('Stay');
    expect(screen.getByText(/^6 pieces suggested/)).toBeOnTheScreen();
  });

  test('returns to the editor after Discard', async () => {
    const app = await openReview();
    await pressControl('Go back');
    await pressControl('Discard');
    expect(app.getScreenName()).toBe('MapEditor');
  });
});
