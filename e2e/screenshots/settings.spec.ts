import { registerScreenshot } from '../support/screenshots';

async function openSettings(preview) {
  await preview.open();
  await preview.tapButton('Settings');
}

registerScreenshot('settings', ({ preview }) => openSettings(preview));

registerScreenshot('settings-shake-meter', async ({ page, preview }) => {
  await openSettings(preview);
  await page.getByRole('switch', { name: 'Try the sensitivity' }).tap();
  await preview.shake();
  await page.getByText('1 shake detected').scrollIntoViewIfNeeded();
});

registerScreenshot('settings-display', async ({ page, preview }) => {
  await openSettings(preview);
  await page.getByRole('button', { name: 'About Karstway' }).scrollIntoViewIfNeeded();
});

registerScreenshot('settings-save-failed', async ({ page, preview }) => {
  await openSettings(preview);
  await preview.setConditions({ isDiskFull: true });
  await page.getByRole('radio', { name: 'Timed' }).tap();
});

registerScreenshot('about', async ({ preview }) => {
  await openSettings(preview);
  await preview.tapButton('About Karstway');
});
