import {
  detectSurveyFormat,
  FILE_HEAD_BYTE_COUNT,
  getIntermediateFormat,
  type SurveyFormat,
} from '../../lib/import/fileFormat';
import { ImportError } from '../../lib/import/ImportError';
import { assertFileNotTooLarge, assertImageSizeSupported } from '../../lib/import/limits';
import { computePdfPageSize } from '../../lib/import/renderPlan';
import { isTruncated } from '../../lib/import/truncation';
import type { Size } from '../../lib/map/types';
import type { ImageFile, ImageService, PickedFile } from '../images';
import type { Services } from '../index';
import { assertFreeSpace, runImportStep } from './importErrors';

const PREVIEW_EDGE_PX = 1600;

export type ImportServices = Pick<Services, 'images' | 'fileStore'>;

/** A validated image, or one page of a PDF. */
export interface Survey {
  file: PickedFile;
  format: SurveyFormat;
  pageIndex: number;
  pageCount: number;
  /** Upright, at full resolution. */
  size: Size;
  preview: ImageFile;
}

/** Renders the preview of a page. Rejects with an ImportError. */
export function openPdfPage(
  { images, fileStore }: ImportServices,
  { file, pageCount }: Pick<Survey, 'file' | 'pageCount'>,
  pageIndex: number,
): Promise<Survey> {
  return runImportStep(fileStore, 'corruptFile', async () => {
    const preview = await images.renderPdfPage(file.uri, pageIndex, PREVIEW_EDGE_PX);
    await assertFreeSpace(fileStore);
    const size = computePdfPageSize(preview);
    return { file, format: 'pdf', pageIndex, pageCount, size, preview };
  });
}

/** Returns the format of `file`. Rejects with an ImportError if it cannot be a whole survey. */
async function validateFile(images: ImageService, { uri }: PickedFile): Promise<SurveyFormat> {
  const reader = await images.openByteReader(uri);
  const { sizeBytes } = reader;
  if (sizeBytes === 0) {
    throw new ImportError('emptyFile', `${uri} has 0 bytes`);
  }
  assertFileNotTooLarge(sizeBytes);
  const head = await reader.readBytes(0, Math.min(sizeBytes, FILE_HEAD_BYTE_COUNT));
  const format = detectSurveyFormat(head);
  if (format === null) {
    throw new ImportError('unsupportedFormat', `${uri} has no known signature`);
  }
  if (await isTruncated(format, reader)) {
    throw new ImportError('corruptFile', `${uri} ends early, at ${sizeBytes} bytes`);
  }
  return format;
}

/** Validates `file` and renders its preview. Rejects with an ImportError. */
export function openSurvey(services: ImportServices, file: PickedFile): Promise<Survey> {
  const { images, fileStore } = services;
  return runImportStep(fileStore, 'corruptFile', async () => {
    await assertFreeSpace(fileStore);
    const format = await validateFile(images, file);
    if (format === 'pdf') {
      return openPdfPage(services, { file, pageCount: await images.readPdfPageCount(file.uri) }, 0);
    }

    const size = await images.readImageSize(file.uri);
    assertImageSizeSupported(size);
    const preview = await images.resizeImage(
      { uri: file.uri, ...size },
      PREVIEW_EDGE_PX,
      getIntermediateFormat(format),
    );
    await assertFreeSpace(fileStore);
    return { file, format, pageIndex: 0, pageCount: 1, size, preview };
  });
}
