import type { Page } from '@playwright/test';
import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import { openEditor, tapRadio } from '../support/editor';
import { tapMap } from '../support/mapGestures';
import type { Preview } from '../support/Preview';
import { registerScreenshot } from '../support/screenshots';
import {
  answerCrossings,
  ON_BADGER_RUN,
  ON_GALLERY,
  openSuggestions,
  traceFromSeed,
} from '../support/suggestions';

const BLANK_PAPER = { x: 1200, y: 1000 };

function registerReviewScreenshot(
  name: string,
  reachState: (page: Page, preview: Preview) => Promise<void>,
): void {
  registerScreenshot(name, async ({ page, preview }) => {
    await openSuggestions(page, preview);
    await traceFromSeed(page);
    await reachState(page, preview);
  });
}

registerScreenshot('suggestions-prompt', ({ page, preview }) => openSuggestions(page, preview));

registerScreenshot('suggestions-progress', async ({ page, preview }) => {
  await openSuggestions(page, preview);
  await page.evaluate(() => {
    window.createImageBitmap = () => new Promise(() => {});
  });
  await tapMap(page, ON_GALLERY);
});

registerScreenshot('suggestions-no-passage', async ({ page, preview }) => {
  await openSuggestions(page, preview);
  await traceFromSeed(page, BLANK_PAPER);
});

registerScreenshot('suggestions-unreadable-image', async ({ page, preview }) => {
  await openSuggestions(page, preview);
  await page.evaluate(() => {
    window.createImageBitmap = () => Promise.reject(new Error('The image cannot be decoded'));
  });
  await traceFromSeed(page);
});

registerScreenshot('suggestions-already-traced', async ({ page, preview }) => {
  await openEditor(preview, createSampleCaveMap());
  await preview.tapButton('Map tools');
  await preview.tapButton(/^Suggest passages/);
  await traceFromSeed(page);
});

registerReviewScreenshot('suggestions-review', async (page, preview) => {
  await tapMap(page, ON_BADGER_RUN);
  await preview.tapButton('Drop');
});

registerReviewScreenshot('suggestions-selection', page => tapMap(page, ON_GALLERY));

registerReviewScreenshot('suggestions-crossing', (_page, preview) => preview.tapButton('Answer'));

registerReviewScreenshot('suggestions-accept', async (page, preview) => {
  await preview.tapButton('Accept all');
  await answerCrossings(page, preview, 'They meet');
});

registerReviewScreenshot('suggestions-accept-pitch', async (page, preview) => {
  await tapMap(page, ON_BADGER_RUN);
  await preview.tapButton('Accept 1 selected piece');
  await tapRadio(page, 'Pitch');
  await preview.tapButton('Add to map');
});

registerReviewScreenshot('suggestions-crossing-left', async (page, preview) => {
  await preview.tapButton('Accept all');
  await answerCrossings(page, preview, 'Later');
  await preview.tapButton('Add to map');
});

registerReviewScreenshot('suggestions-leave', (_page, preview) => preview.pressBack());
