import type { Locator, Page } from '@playwright/test';
import { MAX_FONT_SCALE } from '../src/styles/theme';
import { expect, test } from './support/fixtures';
import { performStrokes } from './support/mapGestures';
import { scaleText } from './support/scaleText';
import { ANDROID_INSETS, setSafeAreaInsets } from './support/setSafeAreaInsets';
import {
  buildCrowdedSeed,
  buildEscapeSeed,
  buildRouteSeed,
  buildWorstCaseCaveMap,
} from './support/undergroundSeeds';

const VIEWPORTS = [
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

function locateButton(page: Page, name: string): Locator {
  return page.getByRole('button', { name, exact: true });
}

function locateHeading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

async function measureButton(page: Page, name: string): Promise<DOMRect> {
  return locateButton(page, name).evaluate(button => button.getBoundingClientRect().toJSON());
}

/** Presses until `result` appears, with a finger that slips 20 dp meanwhile. */
async function holdButton(page: Page, name: string, result: Locator): Promise<void> {
  const { x, y, width, height } = await measureButton(page, name);
  const from = { x: x + width / 2, y: y + height / 2 };
  await performStrokes(page, [{ from, to: { x: from.x + 20, y: from.y } }], {
    beforeRelease: () => expect(result).toBeVisible(),
  });
}

function countScrollableElements(page: Page): Promise<number> {
  return page.evaluate(
    () =>
      Array.from(document.querySelectorAll('*')).filter(element => {
        const canScroll =
          element === document.scrollingElement ||
          /auto|scroll/.test(getComputedStyle(element).overflowY);
        return canScroll && element.scrollHeight > element.clientHeight;
      }).length,
  );
}

for (const viewport of VIEWPORTS) {
  for (const fontScale of [1, MAX_FONT_SCALE]) {
    test(`Navigate fits ${viewport.width}x${viewport.height} at text scale ${fontScale}`, async ({
      page,
      preview,
    }) => {
      await page.setViewportSize(viewport);
      await preview.open(buildEscapeSeed('oxbow', buildWorstCaseCaveMap()));
      await preview.setConditions({ isDiskFull: true });
      await preview.tapButton('Way blocked');
      await expect(locateButton(page, 'Undo')).toBeVisible();
      await scaleText(page, fontScale);

      for (const name of ['Next', 'Back']) {
        const { height } = await measureButton(page, name);
        expect(height).toBeGreaterThanOrEqual(viewport.height / 4);
      }
      for (const name of [
        'Escape',
        'Undo',
        'Steps',
        'Open the full map',
        'Way blocked',
        'Pause',
        'Back',
        'Next',
      ]) {
        await expect(locateButton(page, name)).toBeInViewport({ ratio: 1 });
      }
      expect(await countScrollableElements(page)).toBe(0);
    });
  }
}

test.describe('on the smallest phone, between its system bars', () => {
  test.use({ viewport: VIEWPORTS[0] });
  test.beforeEach(({ page }) => setSafeAreaInsets(page, ANDROID_INSETS));

  async function expectGuidanceInView(page: Page): Promise<void> {
    for (const locator of [
      page.getByRole('heading', { name: /bearing/ }),
      page.getByLabel(/^From .* to /),
      page.getByText('Position estimated by the timer'),
      page.getByText('High flood risk', { exact: true }),
      locateButton(page, 'Open the full map'),
    ]) {
      await expect(locator).toBeInViewport({ ratio: 1 });
    }
  }

  // Beside a notice, this screen size turns text scaling off.
  test('a notice leaves the guidance in view', async ({ page, preview }) => {
    await preview.open(buildCrowdedSeed());
    await expect(locateButton(page, 'OK')).toBeInViewport({ ratio: 1 });

    await expectGuidanceInView(page);
  });

  test('large text leaves the guidance in view', async ({ page, preview }) => {
    await preview.open(buildCrowdedSeed());
    await preview.tapButton('OK');
    await scaleText(page, MAX_FONT_SCALE);

    await expectGuidanceInView(page);
  });

  test('the full map shows the whole of a long note', async ({ page, preview }) => {
    await preview.open(buildCrowdedSeed());
    await preview.tapButton('Open the full map');
    const note = page.getByText(/^Keep to the left wall/).filter({ visible: true });
    await note.scrollIntoViewIfNeeded();

    await expect(note).toBeInViewport({ ratio: 0.99 });
  });

  test('Escape shows the selected position beside both offers', async ({ page, preview }) => {
    await preview.open(buildCrowdedSeed());
    await preview.setConditions({ isDiskFull: true });
    await preview.tapButton('Pause');
    await preview.tapButton('Escape');

    await expect(page.getByRole('radio', { checked: true })).toBeInViewport({ ratio: 1 });
    await expect(locateButton(page, 'Go to the refuge')).toBeInViewport({ ratio: 1 });
  });
});

test('a caver shakes on while locked, escapes, and finds the escape after a restart', async ({
  page,
  preview,
}) => {
  await preview.open(buildRouteSeed({ sources: ['tap'] }));
  await page.getByRole('switch', { name: 'Hands-free' }).tap();
  await preview.tapButton('Lock the screen');
  await preview.tapButton('Hold to escape');
  await preview.pressBack();
  await preview.shake();
  await expect(locateHeading(page, 'Waypoint 3 of 6')).toBeVisible();

  await holdButton(page, 'Hold to escape', locateHeading(page, 'Where are you?'));
  await preview.tapButton('Confirm and escape');
  await preview.tapButton('Next');
  await expect(locateHeading(page, 'Waypoint 2 of 3')).toBeVisible();
  await preview.restart();
  await expect(page.getByText('Escape to Top Entrance')).toBeVisible();

  await preview.tapButton('Next');
  await expect(page.getByText('You have reached the exit')).toBeVisible();
  await preview.tapButton('Finish');
  await expect(locateButton(page, 'Plan Route')).toBeVisible();
});

test('lifting the finger after an unlock does not press the button beneath it', async ({
  page,
  preview,
}) => {
  await preview.open(buildRouteSeed({ sources: ['tap'], changes: { isTouchLocked: true } }));

  await holdButton(page, 'Hold to unlock', locateButton(page, 'Next'));
  await preview.tapButton('Next');

  await expect(locateHeading(page, 'Waypoint 3 of 6')).toBeVisible();
});
