import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import { getCaveKey, LAYOUT_KEY } from '../../src/storage/keys';
import { LONG_CAVE_NAME, registerScreenshot } from '../support/screenshots';

const UNTRACED_RECORDS = { nodes: [], passages: [], routes: [] };

function createCaveMaps() {
  const longNamedCave = {
    id: 'long-name',
    name: LONG_CAVE_NAME,
    updatedAt: '2026-01-04T10:00:00.000Z',
  };
  const uncalibratedCave = {
    id: 'no-scale',
    name: 'Grey Scar Rift',
    metresPerPixel: null,
    updatedAt: '2025-12-28T10:00:00.000Z',
  };
  return [
    createSampleCaveMap(),
    createSampleCaveMap(longNamedCave),
    { ...createSampleCaveMap(uncalibratedCave), ...UNTRACED_RECORDS },
  ];
}

async function openCaveMenu(preview) {
  await preview.open({ caveMaps: createCaveMaps() });
  await preview.tapButton(`Options for ${LONG_CAVE_NAME}`);
}

registerScreenshot('cave-list-empty', ({ preview }) => preview.open());

registerScreenshot('cave-list', ({ preview }) => preview.open({ caveMaps: createCaveMaps() }));

registerScreenshot('cave-list-menu', ({ preview }) => openCaveMenu(preview));

registerScreenshot('cave-list-rename-error', async ({ page, preview }) => {
  await openCaveMenu(preview);
  await preview.tapButton('Rename');
  await page.getByLabel('Cave name').fill('');
  await preview.tapButton('Rename');
});

registerScreenshot('cave-list-delete', async ({ preview }) => {
  await openCaveMenu(preview);
  await preview.tapButton('Delete');
});

registerScreenshot('cave-list-damaged', ({ preview }) =>
  preview.openSample({ rawEntries: { [getCaveKey('damaged', 'summary')]: '{' } }),
);

registerScreenshot('launch-newer-version', ({ preview }) =>
  preview.open({ rawEntries: { [LAYOUT_KEY]: JSON.stringify({ version: 2 }) } }),
);
