import type { Page } from '@playwright/test';
import { projectPoint } from '../src/lib/map/transform';
import { openCalibrate } from './support/calibrate';
import { expect, test } from './support/fixtures';
import {
  dragOnMap,
  getMapTransform,
  panMap,
  performStrokes,
  pinchMap,
  tapMap,
  tapMapQuickly,
} from './support/mapGestures';

const ECHO_HALL = { x: 900, y: 640 };
const CONFLUENCE = { x: 930, y: 1160 };

async function getCenter(page: Page, testId: string) {
  return page.getByTestId(testId).evaluate(element => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

test.describe('on the overview', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.openSample();
    await preview.tapButton('Lantern Pot');
  });

  test('a pinch zooms in, and Fit returns to the whole cave', async ({ page, preview }) => {
    const fitted = await getMapTransform(page);
    await pinchMap(page, CONFLUENCE, 4);
    expect((await getMapTransform(page)).scale).toBeGreaterThan(fitted.scale * 2);

    await preview.tapButton('Fit map to screen');
    await expect.poll(async () => (await getMapTransform(page)).scale).toBeCloseTo(fitted.scale, 3);
  });

  test('a double tap zooms in about the finger', async ({ page }) => {
    const before = await getMapTransform(page);
    // A stopped clock keeps the two taps within the interval on a slow machine.
    await page.evaluate(() => {
      const timestampMs = Date.now();
      Date.now = () => timestampMs;
    });
    await tapMapQuickly(page, [ECHO_HALL, ECHO_HALL]);
    await expect
      .poll(async () => (await getMapTransform(page)).scale)
      .toBeCloseTo(before.scale * 2.5, 2);
    const after = await getMapTransform(page);
    expect(projectPoint(ECHO_HALL, after).x).toBeCloseTo(projectPoint(ECHO_HALL, before).x, -1);
  });

  test('the redraw after a pan leaves the stations where the finger left them', async ({
    page,
  }) => {
    const before = await getMapTransform(page);
    let heldPosition = { x: NaN, y: NaN };
    await dragOnMap(page, CONFLUENCE, { x: 1200, y: 1000 }, async () => {
      await page.waitForTimeout(200);
      heldPosition = await getCenter(page, 'map-path-refuge-0');
    });
    expect((await getMapTransform(page)).offsetX).toBeGreaterThan(before.offsetX + 20);
    const redrawnPosition = await getCenter(page, 'map-path-refuge-0');
    expect(redrawnPosition.x).toBeCloseTo(heldPosition.x, 0);
    expect(redrawnPosition.y).toBeCloseTo(heldPosition.y, 0);
  });
});

test.describe('on Calibrate', () => {
  test('a dragged point shows the magnifier and sets the scale', async ({ page, preview }) => {
    await openCalibrate(page, preview);
    await tapMap(page, { x: 500, y: 1000 });
    await tapMap(page, { x: 1000, y: 1000 });
    const magnifier = page.getByTestId('map-magnifier');
    await dragOnMap(page, { x: 1000, y: 1000 }, { x: 1500, y: 1000 }, () =>
      expect(magnifier).toHaveCSS('opacity', '1'),
    );
    await expect(magnifier).toHaveCSS('opacity', '0');
    await page.getByLabel('Real distance').fill('50');
    await expect(page.getByText(/The image is (99|100|101) m wide/)).toBeVisible();
  });

  test('neither a pan nor a pinch places a point', async ({ page, preview }) => {
    await openCalibrate(page, preview);
    await pinchMap(page, CONFLUENCE, 3);
    await panMap(page, { x: 60, y: 40 });
    await getMapTransform(page);
    await expect(page.getByText(/Tap two points a known distance apart/)).toBeVisible();
  });

  test('dragging the arrow sets north', async ({ page, preview }) => {
    await openCalibrate(page, preview);
    await tapMap(page, ECHO_HALL);
    await tapMap(page, CONFLUENCE);
    await page.getByLabel('Real distance').fill('52');
    await preview.tapButton('Next');
    await expect(page.getByLabel('North arrow, at 0 degrees')).toBeVisible();
    const knob = await getCenter(page, 'north-knob');
    const center = await getCenter(page, 'north-arrow');
    // In a browser, gesture-handler drops the move that crosses the knob's edge, so end on the ring.
    const west = { x: center.x - (center.y - knob.y), y: center.y };
    await performStrokes(page, [{ from: knob, to: west }], { moveCount: 30 });
    await expect(page.getByLabel('North', { exact: true })).toHaveValue('270');
  });
});
