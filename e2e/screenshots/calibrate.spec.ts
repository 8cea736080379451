import type { Page } from '@playwright/test';
import { openCalibrate } from '../support/calibrate';
import { test } from '../support/fixtures';
import { dragOnMap, tapMap } from '../support/mapGestures';
import type { Preview } from '../support/Preview';
import { registerScreenshot, saveScreenshot } from '../support/screenshots';

const FIRST_POINT = { x: 480, y: 1100 };
const SECOND_POINT = { x: 1440, y: 1190 };
/** What a 640 dp phone has left above its keyboard. */
const HEIGHT_ABOVE_KEYBOARD = 350;

async function enterScale(page: Page, preview: Preview): Promise<void> {
  await openCalibrate(page, preview);
  await tapMap(page, FIRST_POINT);
  await tapMap(page, SECOND_POINT);
  await page.getByLabel('Real distance').fill('96');
}

async function openKeyboard(page: Page): Promise<void> {
  await page.setViewportSize({
    width: page.viewportSize()?.width ?? 360,
    height: HEIGHT_ABOVE_KEYBOARD,
  });
}

registerScreenshot('calibrate-start', ({ page, preview }) => openCalibrate(page, preview));

registerScreenshot('calibrate-scale', ({ page, preview }) => enterScale(page, preview));

test('calibrate-magnifier', async ({ page, preview }) => {
  await enterScale(page, preview);
  await dragOnMap(page, SECOND_POINT, { x: 1080, y: 1900 }, () =>
    saveScreenshot(page, 'calibrate-magnifier'),
  );
});

registerScreenshot('calibrate-too-short', async ({ page, preview }) => {
  await openCalibrate(page, preview);
  await tapMap(page, FIRST_POINT);
  await tapMap(page, { x: FIRST_POINT.x + 10, y: FIRST_POINT.y });
});

registerScreenshot('calibrate-scale-keyboard', async ({ page, preview }) => {
  await enterScale(page, preview);
  await openKeyboard(page);
  await page.getByLabel('Real distance').fill('1,000');
  await preview.tapButton('Next');
});

registerScreenshot('calibrate-north', async ({ page, preview }) => {
  await enterScale(page, preview);
  await preview.tapButton('Next');
  await page.getByLabel('North', { exact: true }).fill('25');
});

registerScreenshot('calibrate-north-keyboard', async ({ page, preview }) => {
  await enterScale(page, preview);
  await preview.tapButton('Next');
  await openKeyboard(page);
  await page.getByLabel('Declination').fill('2.5');
});

registerScreenshot('calibrate-discard', async ({ page, preview }) => {
  await enterScale(page, preview);
  await preview.tapButton('Go back');
});
