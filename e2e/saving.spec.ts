import { expect, test } from './support/fixtures';

test('an edit made on a full disk is saved once there is space', async ({ page, preview }) => {
  const banner = page.getByText('Not saved: the phone is full');
  await preview.openSample();
  await preview.setConditions({ isDiskFull: true });
  await preview.tapButton(/^Options for/);
  await preview.tapButton('Rename');
  await page.getByRole('textbox').fill('Ogof Newydd');
  await preview.tapButton('Rename');
  await preview.tapButton('Retry');
  await expect(banner).toBeVisible();

  await preview.setConditions({ isDiskFull: false });
  await expect(banner).toBeHidden({ timeout: 35_000 });
  await preview.restart();
  await expect(page.getByText('Ogof Newydd')).toBeVisible();
});
