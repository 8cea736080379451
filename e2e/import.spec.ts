import type { Page } from '@playwright/test';
import type { Sharp } from 'sharp';
import { expect, test } from './support/fixtures';
import { pinchMap, tapMap } from './support/mapGestures';
import {
  chooseSurveyFile,
  createPdf,
  dragCropCorner,
  drawTestSurvey,
  lockPdf,
  readDisplayedSurvey,
  savePdf,
} from './support/surveyFiles';

const SMALL_SIZE = { width: 800, height: 600 };
const CORNERS = { topLeft: [0, 0], topRight: [1, 0], bottomLeft: [0, 1], bottomRight: [1, 1] };

function createPng() {
  return drawTestSurvey(SMALL_SIZE).png().toBuffer();
}

/** Saves the chosen survey, and returns its stored image. */
async function saveCave(page: Page) {
  await page.getByLabel('Cave name').fill('Test Cave');
  await page.getByRole('button', { name: 'Save cave' }).tap();
  await expect(page.getByRole('heading', { name: 'Calibrate' })).toBeVisible({ timeout: 60_000 });
  return readDisplayedSurvey(page);
}

/** Ignores alpha, so a transparent pixel counts as black. */
async function listBlackCorners(image: Sharp) {
  const gridSize = 25;
  const cells = await image
    .removeAlpha()
    .resize(gridSize, gridSize, { fit: 'fill' })
    .greyscale()
    .raw()
    .toBuffer();
  return Object.entries(CORNERS)
    .filter(([, [x, y]]) => cells[(y * gridSize + x) * (gridSize - 1)] < 128)
    .map(([name]) => name);
}

test.beforeEach(({ preview }) => preview.open());

test('acceptance check 2: a real 6000×4000 image is stored at 4096 px and calibrated', async ({
  page,
  preview,
}) => {
  const buffer = await drawTestSurvey({ width: 6000, height: 4000 }).jpeg().toBuffer();
  await chooseSurveyFile(page, { name: 'survey.jpg', buffer }, 'Photo library');
  const image = await saveCave(page);
  await pinchMap(page, { x: 2048, y: 1365 }, 5);
  await tapMap(page, { x: 1948, y: 1365 });
  await tapMap(page, { x: 2148, y: 1365 });
  await page.getByLabel('Real distance').fill('10');
  await preview.tapButton('Next');
  await preview.tapButton('Save');

  expect(await image.metadata()).toMatchObject({ width: 4096, height: 2731 });
  // A touch lands on a whole screen pixel, which spans about two image pixels here.
  await expect
    .poll(async () => Math.abs(Number((await preview.readCaves())[0].metresPerPixel) - 0.05))
    .toBeLessThan(0.001);
});

test('a 4000×3000 JPEG with EXIF orientation 6 is stored upright', async ({ page }) => {
  const buffer = await drawTestSurvey({ width: 4000, height: 3000 })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  await chooseSurveyFile(page, { name: 'photo.jpg', buffer });
  const image = await saveCave(page);

  const { width, height, exif } = await image.metadata();
  expect({ width, height, exif }).toEqual({ width: 3000, height: 4000, exif: undefined });
  expect(await listBlackCorners(image)).toEqual(['topRight']);
});

for (const format of ['png', 'webp'] as const) {
  test(`black lines on a transparent ${format} stay visible`, async ({ page }) => {
    const buffer = await drawTestSurvey(SMALL_SIZE, 'none').toFormat(format).toBuffer();
    await chooseSurveyFile(page, { name: `lines.${format}`, buffer });

    expect(await listBlackCorners(await saveCave(page))).toEqual(['topLeft']);
  });
}

test('800×600 stays 800×600', async ({ page }) => {
  await chooseSurveyFile(page, { name: 'small.png', buffer: await createPng() });

  expect(await (await saveCave(page)).metadata()).toMatchObject(SMALL_SIZE);
});

test('the stored image is the part framed after rotating and cropping by touch', async ({
  page,
  preview,
}) => {
  await chooseSurveyFile(page, { name: 'small.png', buffer: await createPng() });
  await preview.tapButton('Rotate');
  await dragCropCorner(page, 'Bottom left corner', { x: 0.5, y: -0.75 });
  const image = await saveCave(page);

  const { width, height } = await image.metadata();
  expect(width / 600).toBeCloseTo(0.5, 1);
  expect(height / 800).toBeCloseTo(0.25, 1);
  expect(await listBlackCorners(image)).toEqual(['topRight']);
});

test('the chosen page of a PDF is stored', async ({ page, preview }) => {
  const pdf = await createPdf([SMALL_SIZE, { width: 400, height: 800 }], await createPng());
  await chooseSurveyFile(page, { name: 'sheets.pdf', buffer: await savePdf(pdf) });
  await preview.tapButton('Next page');
  await expect(page.getByText('Page 2 of 2')).toBeVisible();

  expect(await (await saveCave(page)).metadata()).toMatchObject({ width: 2048, height: 4096 });
});

test('a password-protected PDF is named as such', async ({ page }) => {
  const pdf = await createPdf([SMALL_SIZE], await createPng());
  lockPdf(pdf);
  await chooseSurveyFile(page, { name: 'locked.pdf', buffer: await savePdf(pdf) });

  await expect(page.getByText('That PDF is password-protected')).toBeVisible();
});

for (const format of ['png', 'jpeg'] as const) {
  test(`a truncated ${format} is named as damaged`, async ({ page }) => {
    const buffer = await drawTestSurvey(SMALL_SIZE).toFormat(format).toBuffer();
    await chooseSurveyFile(page, { name: `cut.${format}`, buffer: buffer.subarray(0, 2000) });

    await expect(page.getByText('That file is damaged')).toBeVisible();
  });
}
