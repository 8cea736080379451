import type { Page } from '@playwright/test';
import { createSampleCaveMap } from '../../dev/sample/sampleCave';
import type { Point } from '../../src/lib/cave/types';
import { addNode, addPassage, updateNode, updatePassage } from '../../src/lib/editing';
import { openEditor, openUntracedEditor, tapRadio, waitUntilFollowed } from '../support/editor';
import { expect } from '../support/fixtures';
import { tapMap, tapMapQuickly } from '../support/mapGestures';
import type { Preview } from '../support/Preview';
import { LONG_NODE_LABEL, LONG_ROUTE_NAME, registerScreenshot } from '../support/screenshots';

const ECHO_HALL = { x: 900, y: 640 };
const CONFLUENCE = { x: 930, y: 1160 };
const BADGER_FORK = { x: 1440, y: 820 };
const ON_SAND_PASSAGE = { x: 935, y: 915 };
const ON_LETTERBOX = { x: 1160, y: 690 };
const BLANK_PAPER = { x: 1250, y: 1020 };

/** The sample with the longest names, a one-way passage, and a pitch between stacked stations. */
function createCrowdedCave(): ReturnType<typeof createSampleCaveMap> {
  let caveMap = updateNode(createSampleCaveMap(), 'echo-hall', { label: LONG_NODE_LABEL });
  caveMap = updatePassage(caveMap, 'sand-passage', { oneWay: true, overrideLengthM: 64 });
  caveMap = addNode(caveMap, { id: 'aven', ...BADGER_FORK, label: 'Top of the Aven' });
  const ends = { fromNodeId: 'badger-fork', toNodeId: 'aven' };
  caveMap = addPassage(caveMap, { id: 'aven-pitch', ...ends, type: 'pitch', overrideLengthM: 22 });
  const [firstRoute, ...otherRoutes] = caveMap.routes;
  return { ...caveMap, routes: [{ ...firstRoute, name: LONG_ROUTE_NAME }, ...otherRoutes] };
}

async function tapWithTool(page: Page, preview: Preview, tool: string, point: Point) {
  await openEditor(preview, createCrowdedCave());
  await tapRadio(page, tool);
  await tapMap(page, point);
}

async function drawOnUntracedSurvey(page: Page, preview: Preview, points: Point[]) {
  await openUntracedEditor(page, preview);
  await tapRadio(page, 'Add passage');
  await tapMapQuickly(page, points);
}

async function selectSeveralPassages(page: Page, preview: Preview) {
  await openEditor(preview);
  await tapRadio(page, 'Edit');
  await tapRadio(page, 'Select several');
  await tapMapQuickly(page, [ON_SAND_PASSAGE, ON_LETTERBOX]);
}

registerScreenshot('editor-empty', ({ page, preview }) => openUntracedEditor(page, preview));

registerScreenshot('editor-add-station', async ({ page, preview }) => {
  await openUntracedEditor(page, preview);
  await tapMap(page, ECHO_HALL);
});

registerScreenshot('editor-add-passage', async ({ page, preview }) => {
  await openEditor(preview);
  await tapRadio(page, 'Stoop');
  await tapMap(page, CONFLUENCE);
});

registerScreenshot('editor-bends', async ({ page, preview }) => {
  await drawOnUntracedSurvey(page, preview, [ECHO_HALL]);
  await preview.tapButton('Flood risk: None');
  await tapRadio(page, 'Bend');
  await tapMapQuickly(page, [
    { x: 880, y: 860 },
    { x: 990, y: 1020 },
    { x: 930, y: 1200 },
  ]);
});

registerScreenshot('editor-following', async ({ page, preview }) => {
  await drawOnUntracedSurvey(page, preview, [ECHO_HALL]);
  // Decoding never finishes, which holds the progress on screen.
  await page.evaluate(() =>
    Object.assign(window, { createImageBitmap: () => new Promise(() => {}) }),
  );
  await tapMap(page, CONFLUENCE);
});

registerScreenshot('editor-followed', async ({ page, preview }) => {
  await drawOnUntracedSurvey(page, preview, [BADGER_FORK, ECHO_HALL, CONFLUENCE]);
  await waitUntilFollowed(page);
});

registerScreenshot('editor-declined', async ({ page, preview }) => {
  await drawOnUntracedSurvey(page, preview, [ECHO_HALL, BLANK_PAPER]);
  await waitUntilFollowed(page);
});

registerScreenshot('editor-sump', async ({ page, preview }) => {
  await openEditor(preview);
  await tapRadio(page, 'Water');
});

registerScreenshot('editor-pitch-length', async ({ page, preview }) => {
  await tapWithTool(page, preview, 'Pitch', CONFLUENCE);
  await tapMap(page, BLANK_PAPER);
});

registerScreenshot('editor-station-sheet', ({ page, preview }) =>
  tapWithTool(page, preview, 'Edit', ECHO_HALL),
);

registerScreenshot('editor-passage-sheet', ({ page, preview }) =>
  tapWithTool(page, preview, 'Edit', ON_LETTERBOX),
);

registerScreenshot('editor-passage-direction', async ({ page, preview }) => {
  await tapWithTool(page, preview, 'Edit', ON_SAND_PASSAGE);
  await page.getByLabel('Note').scrollIntoViewIfNeeded();
});

registerScreenshot('editor-passage-errors', async ({ page, preview }) => {
  await tapWithTool(page, preview, 'Edit', ON_LETTERBOX);
  await tapRadio(page, 'Water');
  await page.getByLabel('Length', { exact: true }).fill('1,000');
  await preview.tapButton('Save');
});

registerScreenshot('editor-chooser', ({ page, preview }) =>
  tapWithTool(page, preview, 'Edit', BADGER_FORK),
);

registerScreenshot('editor-move', async ({ page, preview }) => {
  await openEditor(preview);
  await tapRadio(page, 'Edit');
  await tapRadio(page, 'Move');
  await tapMap(page, ON_LETTERBOX);
});

registerScreenshot('editor-select-several', ({ page, preview }) =>
  selectSeveralPassages(page, preview),
);

registerScreenshot('editor-restyle', async ({ page, preview }) => {
  await selectSeveralPassages(page, preview);
  await preview.tapButton('Set type or flood risk');
  await tapRadio(page, 'Pitch');
});

registerScreenshot('editor-delete', async ({ page, preview }) => {
  await tapWithTool(page, preview, 'Delete', CONFLUENCE);
  await expect(page.getByRole('dialog')).toBeVisible();
});

registerScreenshot('editor-deleted', async ({ page, preview }) => {
  await tapWithTool(page, preview, 'Delete', CONFLUENCE);
  await preview.tapButton('Delete anyway');
});

registerScreenshot('editor-menu', async ({ preview }) => {
  await openEditor(preview);
  await preview.tapButton('Map tools');
});

registerScreenshot('editor-help', async ({ page, preview }) => {
  await openUntracedEditor(page, preview);
  await preview.tapButton('Help');
});
