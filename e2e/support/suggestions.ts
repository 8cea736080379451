import type { Page } from '@playwright/test';
import type { Point } from '../../src/lib/cave/types';
import { openUntracedEditor, waitUntilFollowed } from './editor';
import { tapMap } from './mapGestures';
import type { Preview } from './Preview';

export const ON_GALLERY = { x: 690, y: 575 };
export const ON_BADGER_RUN = { x: 1560, y: 530 };

/** Opens Suggest passages on the sample's drawing, whose four-way junctions count as crossings. */
export async function openSuggestions(page: Page, preview: Preview): Promise<void> {
  await openUntracedEditor(page, preview);
  await preview.tapButton('Suggest passages');
}

export async function traceFromSeed(page: Page, seed: Point = ON_GALLERY): Promise<void> {
  await tapMap(page, seed);
  await waitUntilFollowed(page);
}

/** Gives `answer` to each question, until the accept sheet opens. */
export async function answerCrossings(page: Page, preview: Preview, answer: string): Promise<void> {
  do {
    await preview.tapButton(answer);
  } while (await page.getByText('Do these passages meet?').isVisible());
}
