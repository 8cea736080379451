import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import { getCaveKey } from '../../src/storage/keys';
import { expect } from '../support/fixtures';
import { registerScreenshot } from '../support/screenshots';

const { cave } = createSampleCaveMap();
const CAVE_CARD_NAME = new RegExp(`^${cave.name}`);

const UNUSABLE_VALUES = { damaged: 'corrupt', newer: '{"version":2}' };

for (const [name, value] of Object.entries(UNUSABLE_VALUES)) {
  registerScreenshot(`storage-map-${name}`, async ({ preview }) => {
    await preview.openSample({ rawEntries: { [getCaveKey(cave.id, 'nodes')]: value } });
    await preview.tapButton(CAVE_CARD_NAME);
  });
}

registerScreenshot('storage-session-notice', async ({ page, preview }) => {
  await preview.openSample({ rawEntries: { session: UNUSABLE_VALUES.damaged } });
  await expect(page.getByText('Couldn’t restore your last trip')).toBeVisible();
});

registerScreenshot('storage-both-notices', async ({ page, preview }) => {
  await preview.openSample({
    rawEntries: { session: UNUSABLE_VALUES.damaged, settings: UNUSABLE_VALUES.newer },
  });
  await expect(page.getByText('Couldn’t load your settings')).toBeVisible();
});
