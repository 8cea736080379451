import type { Page } from '@playwright/test';
import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import type { Preview } from './Preview';

/** Opens Calibrate on the sample survey, which has no scale and no stations yet. */
export async function openCalibrate(page: Page, preview: Preview): Promise<void> {
  const { cave } = createSampleCaveMap({ metresPerPixel: null, northOffsetDeg: 0 });
  await preview.open({ caveMaps: [{ cave, nodes: [], passages: [], routes: [] }] });
  await page.getByText(cave.name).tap();
}
