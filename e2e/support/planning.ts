import type { Page } from '@playwright/test';

import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import type { CaveMap } from '../../src/lib/cave/types';
import type { Preview } from './Preview';

export async function openOverview(
  preview: Preview,
  caveMap: CaveMap = createSampleCaveMap(),
): Promise<void> {
  await preview.open({ caveMaps: [caveMap] });
  await preview.tapButton(caveMap.cave.name);
}

/** Opens Plan Route and chooses both ends from the searchable list. */
export async function planRouteBetween(
  { page, preview }: { page: Page; preview: Preview },
  startName: string,
  endName: string,
): Promise<void> {
  await preview.tapButton('Plan Route');
  for (const [role, name] of [
    ['start', startName],
    ['end', endName],
  ]) {
    await preview.tapButton(`Choose ${role}`);
    await page.getByLabel('Search stations').fill(name);
    await preview.tapButton(name);
  }
}
