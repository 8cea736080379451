import { expect, test } from './support/fixtures';
import { buildRouteSeed } from './support/undergroundSeeds';

test.describe('on a desktop', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false, hasTouch: false });

  test('the first run has the sample cave, and the panel resets to empty', async ({
    page,
    preview,
  }) => {
    await preview.restart();
    const phone = page.frameLocator('iframe');
    await expect(phone.getByText('Lantern Pot')).toBeVisible();

    await page.getByRole('button', { name: 'Reset to empty' }).click();
    await expect(phone.getByText('No caves yet')).toBeVisible();
  });

  test('the panel’s Back button leaves a screen', async ({ page, preview }) => {
    await preview.open();
    const phone = page.frameLocator('iframe');
    await phone.getByRole('button', { name: 'Import survey' }).click();
    await expect(phone.getByText('No caves yet')).toBeHidden();

    await page.getByRole('button', { name: 'Back' }).click();
    await expect(phone.getByText('No caves yet')).toBeVisible();
  });

  test('the panel sets the compass heading', async ({ page, preview }) => {
    await preview.open();
    const phone = page.frameLocator('iframe');
    await phone.getByRole('button', { name: 'Compass' }).click();
    await page.getByLabel('Heading').fill('212');

    await expect(phone.getByText('212°')).toBeVisible();
  });

  test('the panel shakes the phone and shows the vibration and the tone', async ({
    page,
    preview,
  }) => {
    await preview.open(buildRouteSeed({ changes: { handsFreeMode: 'shake' } }));
    await expect(page.getByText('Sensors running')).toHaveAttribute('data-active', 'true');
    await page.getByRole('button', { name: 'Shake' }).click();

    await expect(page.getByRole('log')).toContainText(/Vibration: advance.*Tone/);
  });
});

test('stored caves survive a reload', async ({ page, preview }) => {
  await preview.openSample();
  await preview.restart();
  await expect(page.getByText('Lantern Pot')).toBeVisible();
});
