import type { Page } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { buildEscapeSeed, buildRouteSeed } from './support/undergroundSeeds';

const CLOCK_PAUSE_DELAY_MS = 5000;

test.use({ viewport: { width: 360, height: 640 } });
test.beforeEach(({ page }) => page.clock.install());

/** Taps twice at the centre of the button. The page's clock is paused between the two taps. */
async function tapButtonTwice(page: Page, name: string): Promise<void> {
  const button = page.getByRole('button', { name, exact: true });
  await button.tap({ trial: true });
  const { x, y, width, height } = await button.evaluate(element =>
    element.getBoundingClientRect().toJSON(),
  );
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + CLOCK_PAUSE_DELAY_MS);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.clock.resume();
}

test('a double press of "Confirm and escape" starts at the first waypoint', async ({
  page,
  preview,
}) => {
  await preview.open(buildRouteSeed());
  await preview.tapButton('Escape');
  await tapButtonTwice(page, 'Confirm and escape');

  await expect(page.getByText('Waypoint 1 of 4')).toBeVisible();
});

test('a double press of Next advances one waypoint', async ({ page, preview }) => {
  await preview.open(buildRouteSeed({ sources: [] }));
  await tapButtonTwice(page, 'Next');

  await expect(page.getByText('Waypoint 2 of 6')).toBeVisible();
});

test('a double press of Resume does not advance', async ({ page, preview }) => {
  await preview.open(buildRouteSeed({ sources: [], changes: { state: 'paused' } }));
  await tapButtonTwice(page, 'Resume');

  await expect(page.getByText('Waypoint 1 of 6')).toBeVisible();
});

test('a double press of "Way blocked" leaves the detour open', async ({ page, preview }) => {
  await preview.open(buildEscapeSeed('echo-hall'));
  await tapButtonTwice(page, 'Way blocked');
  await preview.tapButton('Escape');

  await expect(page.getByText('Avoid 1 blocked passage')).toBeVisible();
});

test('a double press of "Keep going" does not press Back', async ({ page, preview }) => {
  await preview.open(buildRouteSeed());
  await preview.tapButton('End navigation');
  await tapButtonTwice(page, 'Keep going');

  await expect(page.getByText('Waypoint 4 of 6')).toBeVisible();
});

test('a double press of "I am here" does not press Next', async ({ page, preview }) => {
  await preview.open(buildRouteSeed({ sources: [] }));
  await preview.tapButton('Steps');
  await tapButtonTwice(page, 'I am here: waypoint 5, The Oxbow');

  await expect(page.getByText('Waypoint 5 of 6')).toBeVisible();
});
