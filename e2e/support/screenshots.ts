import type { Page } from '@playwright/test';
import path from 'node:path';
import { BUILD_DIRECTORY } from './baseConfig';
import { findBrowserOnlyLayouts } from './findBrowserOnlyLayouts';
import { findControlFaults } from './findControlFaults';
import { expect, test } from './fixtures';
import type { Preview } from './Preview';
import { scaleText } from './scaleText';

/** Each is as long as its field allows: 60 characters for a name, 40 for a label. */
export const LONG_CAVE_NAME = 'Ogof Ffynnon Wen and the Western Waterfall Extensions System';
export const LONG_ROUTE_NAME = 'Round trip by the Main Streamway and back over the Dry Oxbow';
export const LONG_NODE_LABEL = 'Hall of the Seventeen Whispering Columns';

/** Longer than any transition in the app. JavaScript drives those, so no event marks their end. */
const TRANSITION_DURATION_MS = 500;

/** Writes build/screenshots/<name>.<project>.png. */
export async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(TRANSITION_DURATION_MS);
  await page.evaluate(() => Promise.allSettled(Array.from(document.images, img => img.decode())));
  const fileName = [name, test.info().project.name, 'png'].filter(Boolean).join('.');
  await page.screenshot({ path: path.join(BUILD_DIRECTORY, 'screenshots', fileName) });
}

/**
 * Registers a state, which `reachState` brings the app to. `npm run screenshots` renders it in
 * every variant, and `npm test` checks the size, role and label of its controls.
 */
export function registerScreenshot(
  name: string,
  reachState: (fixtures: { page: Page; preview: Preview }) => Promise<void>,
): void {
  test(name, async ({ page, preview }) => {
    await reachState({ page, preview });
    const { fontScale } = test.info().project.metadata;
    if (fontScale) {
      await page.waitForTimeout(TRANSITION_DURATION_MS);
      await scaleText(page, fontScale);
    }
    await saveScreenshot(page, name);
    expect(await findControlFaults(page)).toEqual([]);
    expect(await findBrowserOnlyLayouts(page)).toEqual([]);
  });
}
