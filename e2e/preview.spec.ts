import { expect, test } from './support/fixtures';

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
});

test('stored caves survive a reload', async ({ page, preview }) => {
  await preview.openSample();
  await preview.restart();
  await expect(page.getByText('Lantern Pot')).toBeVisible();
});
