import type { Page } from '@playwright/test';
import { PDFDocument, PDFHexString } from 'pdf-lib';
import sharp, { type Sharp } from 'sharp';
import type { Point } from '../../src/lib/cave/types';
import type { Size } from '../../src/lib/map/types';
import { performStrokes } from './mapGestures';

export interface SurveyFile {
  name: string;
  buffer: Buffer;
}

/** A passage drawn in black from corner to corner, and a solid black top left tenth. */
export function drawTestSurvey({ width, height }: Size, paperColor = 'white'): Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100" preserveAspectRatio="none">
    <rect width="100" height="100" fill="${paperColor}"/>
    <rect width="10" height="10"/>
    <path d="M14 20 35 26 44 48 70 55 88 80M10 28 29 32 38 55 65 62 82 85" fill="none" stroke="black" stroke-width="0.6"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** Creates a PDF with one page of each size in points, each showing `image` (a PNG) in full. */
export async function createPdf(pageSizes: Size[], image: Buffer): Promise<PDFDocument> {
  const pdf = await PDFDocument.create();
  const embeddedImage = await pdf.embedPng(image);
  for (const size of pageSizes) {
    pdf.addPage([size.width, size.height]).drawImage(embeddedImage, size);
  }
  return pdf;
}

/** Declares standard encryption whose password is not the empty one, so a reader must ask for it. */
export function lockPdf(pdf: PDFDocument): void {
  const hash = PDFHexString.of('ab'.repeat(32));
  const encryption = pdf.context.obj({ Filter: 'Standard', V: 1, R: 2, P: -4, O: hash, U: hash });
  pdf.context.trailerInfo.Encrypt = pdf.context.register(encryption);
  pdf.context.trailerInfo.ID = pdf.context.obj([hash, hash]);
}

export async function savePdf(pdf: PDFDocument): Promise<Buffer> {
  return Buffer.from(await pdf.save({ useObjectStreams: false }));
}

/** From the Cave List, opens Import Survey and chooses `file`, which may be a path. */
export async function chooseSurveyFile(
  page: Page,
  file: SurveyFile | string,
  source: 'Files' | 'Photo library' = 'Files',
): Promise<void> {
  await page.getByRole('button', { name: 'Import survey' }).tap();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: source }).tap();
  const files = typeof file === 'string' ? file : { ...file, mimeType: 'application/octet-stream' };
  await (await fileChooser).setFiles(files);
}

/** Drags a corner of the crop by `offset`, in fractions of the preview. */
export async function dragCropCorner(page: Page, label: string, offset: Point): Promise<void> {
  const imageBox = await page.getByLabel('Survey preview').boundingBox();
  const handleBox = await page.getByLabel(label).boundingBox();
  if (!imageBox || !handleBox) {
    throw new Error(`The crop handle "${label}" is not visible`);
  }
  const from = { x: handleBox.x + handleBox.width / 2, y: handleBox.y + handleBox.height / 2 };
  const to = { x: from.x + offset.x * imageBox.width, y: from.y + offset.y * imageBox.height };
  await performStrokes(page, [{ from, to }]);
}

/** Returns the stored image that the map on screen displays, as a data URI. */
export function readDisplayedSurveyUri(page: Page): Promise<string> {
  const image = page.getByTestId('map-full-size-image').locator('img').last();
  return image.evaluate(async ({ src }: HTMLImageElement) => {
    const reader = new FileReader();
    reader.readAsDataURL(await (await fetch(src)).blob());
    await new Promise(resolve => reader.addEventListener('load', resolve));
    return reader.result as string;
  });
}

export async function readDisplayedSurvey(page: Page): Promise<Sharp> {
  const dataUri = await readDisplayedSurveyUri(page);
  return sharp(Buffer.from(dataUri.split(',')[1], 'base64'));
}
