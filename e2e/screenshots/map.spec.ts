import type { Page } from '@playwright/test';
import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import { pinchMap } from '../support/mapGestures';
import { openOverview } from '../support/planning';
import type { Preview } from '../support/Preview';
import { LONG_NODE_LABEL, registerScreenshot } from '../support/screenshots';

async function openLongLabelOverview(preview: Preview): Promise<void> {
  const sample = createSampleCaveMap();
  const nodes = sample.nodes.map(node =>
    node.id === 'confluence' ? { ...node, label: LONG_NODE_LABEL } : node,
  );
  await openOverview(preview, { ...sample, nodes });
}

async function openStationPicker(page: Page, preview: Preview): Promise<void> {
  await openLongLabelOverview(preview);
  await preview.tapButton('Escape');
  await page.getByRole('button', { name: /Choose a station/ }).tap();
}

registerScreenshot('map-zoomed', async ({ page, preview }) => {
  await openLongLabelOverview(preview);
  await pinchMap(page, { x: 1000, y: 1250 }, 4);
});

registerScreenshot('map-legend', async ({ preview }) => {
  await openLongLabelOverview(preview);
  await preview.tapButton('Show legend');
});

registerScreenshot('map-station-picker', ({ page, preview }) => openStationPicker(page, preview));

registerScreenshot('map-station-picker-no-match', async ({ page, preview }) => {
  await openStationPicker(page, preview);
  await page.getByLabel('Search stations').fill('sump');
});
