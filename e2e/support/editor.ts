import type { Page } from '@playwright/test';
import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import type { CaveMap } from '../../src/lib/cave/types';
import { expect } from './fixtures';
import { openOverview } from './planning';
import type { Preview } from './Preview';
import { readDisplayedSurveyUri } from './surveyFiles';

const FOLLOW_TIMEOUT_MS = 60_000;

export async function openEditor(
  preview: Preview,
  caveMap: CaveMap = createSampleCaveMap(),
): Promise<void> {
  await openOverview(preview, caveMap);
  await preview.tapButton('Edit map');
}

/** Opens the editor on a survey drawing of `sample`, with nothing traced. */
export async function openUntracedEditor(
  page: Page,
  preview: Preview,
  sample: CaveMap = createSampleCaveMap(),
): Promise<void> {
  await openEditor(preview, sample);
  const imageUri = await readDisplayedSurveyUri(page);
  await preview.open({
    caveMaps: [{ cave: sample.cave, nodes: [], passages: [], routes: [] }],
    imageUris: { [sample.cave.id]: imageUri },
  });
  await preview.tapButton(sample.cave.name);
  await expect(page.getByTestId('map')).toBeVisible();
}

/** Taps a tool or a chip. */
export async function tapRadio(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name, exact: true }).last().tap();
}

export async function waitUntilFollowed(page: Page): Promise<void> {
  await expect(page.getByRole('progressbar')).toBeHidden({ timeout: FOLLOW_TIMEOUT_MS });
}
