import type { Page } from '@playwright/test';
import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import type { Preview } from './Preview';

/** Opens Calibrate on the sample cave, with its scale and north removed. */
export async function openCalibrate(page: Page, preview: Preview): Promise<void> {
  const sample = createSampleCaveMap();
  const cave = { ...sample.cave, metresPerPixel: null, northOffsetDeg: 0, declinationDeg: 0 };
  await preview.open({ caveMaps: [{ ...sample, cave }] });
  await page.getByText(cave.name).tap();
}
