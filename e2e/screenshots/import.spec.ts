import type { Page } from '@playwright/test';
import { expect } from '../support/fixtures';
import type { Preview } from '../support/Preview';
import { LONG_CAVE_NAME, registerScreenshot } from '../support/screenshots';
import {
  chooseSurveyFile,
  createPdf,
  dragCropCorner,
  drawTestSurvey,
  savePdf,
} from '../support/surveyFiles';

async function openCamera(preview: Preview, isPermissionDenied = false) {
  await preview.open();
  await preview.setConditions({ isPermissionDenied });
  await preview.tapButton('Import survey');
  await preview.tapButton('Camera');
}

async function photographSurvey(page: Page, preview: Preview) {
  await openCamera(preview);
  await preview.tapButton('Take photo');
  await expect(page.getByLabel('Survey preview')).toBeVisible();
}

async function openPdf(page: Page, preview: Preview) {
  const image = await drawTestSurvey({ width: 842, height: 595 }).png().toBuffer();
  const pdf = await createPdf(Array(12).fill({ width: 842, height: 595 }), image);
  await preview.open();
  await chooseSurveyFile(page, { name: 'grey-scar-rift.pdf', buffer: await savePdf(pdf) });
  await expect(page.getByText('Page 1 of 12')).toBeVisible();
}

registerScreenshot('import-sources', async ({ preview }) => {
  await preview.open();
  await preview.tapButton('Import survey');
});

registerScreenshot('import-unsupported-file', async ({ page, preview }) => {
  await preview.open();
  await chooseSurveyFile(page, { name: 'notes.txt', buffer: Buffer.from('Trip report') });
  await expect(page.getByRole('alert')).toBeVisible();
});

registerScreenshot('import-opening', async ({ page, preview }) => {
  await preview.open();
  await preview.tapButton('Import survey');
  await Promise.all([page.waitForEvent('filechooser'), preview.tapButton('Files')]);
});

registerScreenshot('import-permission-denied', ({ preview }) => openCamera(preview, true));

registerScreenshot('import-camera', async ({ page, preview }) => {
  await openCamera(preview);
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});

registerScreenshot('import-crop', async ({ page, preview }) => {
  await photographSurvey(page, preview);
  await dragCropCorner(page, 'Top left corner', { x: 0.08, y: 0.14 });
  await dragCropCorner(page, 'Bottom right corner', { x: -0.08, y: -0.14 });
  await page.getByLabel('Cave name').fill(LONG_CAVE_NAME);
});

registerScreenshot('import-name-missing', async ({ page, preview }) => {
  await photographSurvey(page, preview);
  await preview.tapButton('Rotate');
  await preview.tapButton('Save cave');
});

registerScreenshot('import-saving', async ({ page, preview }) => {
  await photographSurvey(page, preview);
  await page.getByLabel('Cave name').fill('Otter Sink');
  // Holds the save at its first step.
  await page.evaluate('window.createImageBitmap = () => new Promise(() => {}); null');
  await preview.tapButton('Save cave');
});

registerScreenshot('import-discard', async ({ page, preview }) => {
  await photographSurvey(page, preview);
  await page.getByLabel('Cave name').fill('Otter Sink');
  await preview.pressBack();
});

registerScreenshot('import-pdf', ({ page, preview }) => openPdf(page, preview));

registerScreenshot('import-pdf-page-number', async ({ page, preview }) => {
  await openPdf(page, preview);
  await preview.tapButton('Page 1 of 12');
});

registerScreenshot('import-disk-full', async ({ page, preview }) => {
  await openPdf(page, preview);
  await preview.setConditions({ isDiskFull: true });
  await preview.tapButton('Save cave');
  await expect(page.getByRole('alert')).toBeVisible();
});
