import {
  detectSurveyFormat,
  getIntermediateFormat,
  isTruncated,
  type SurveyFormat,
} from '../../lib/import/fileFormat';
import { ImportError } from '../../lib/import/ImportError';
import { assertFileNotTooLarge, assertImageSizeSupported } from '../../lib/import/limits';
import { scaleToLongEdge } from '../../lib/import/sizes';
import type { Size } from '../../lib/map/types';
import type { ImageFile, PickedFile } from '../images';
import type { Services } from '../index';
import { assertFreeSpace, runImportStep } from './importErrors';

const PREVIEW_EDGE_PX = 1600;
/** A PDF page has no pixel size. It is treated as an image with this long edge. */
const PDF_PAGE_EDGE_PX = 8192;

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
    const size = scaleToLongEdge(preview, PDF_PAGE_EDGE_PX);
    return { file, format: 'pdf', pageIndex, pageCount, size, preview };
  });
}

/** Validates `file` and renders its preview. Rejects with an ImportError. */
export function openSurvey(services: ImportServices, file: PickedFile): Promise<Survey> {
  const { images, fileStore } = services;
  return runImportStep(fileStore, 'corruptFile', async () => {
    await assertFreeSpace(fileStore);
    const fileInfo = await images.readFileInfo(file.uri);
    const { sizeBytes, head } = fileInfo;
    if (sizeBytes === 0) {
      throw new ImportError('emptyFile', `${file.uri} has 0 bytes`);
    }
    assertFileNotTooLarge(sizeBytes);
    const format = detectSurveyFormat(head);
    if (format === null) {
      throw new ImportError('unsupportedFormat', `${file.uri} has no known signature`);
    }
    if (isTruncated(format, fileInfo)) {
      throw new ImportError('corruptFile', `${file.uri} ends early, at ${sizeBytes} bytes`);
    }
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
