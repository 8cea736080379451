import { PdfPageImage } from '@dariyd/react-native-pdf-page-image';
import { CachesDirectoryPath, moveFile } from '@dr.pogodin/react-native-fs';
import { createId } from '../../lib/createId';
import type { ImageFile } from '../../services/images';
import { convertPathToUri, convertUriToPath } from '../fileUri';
import { convertPdfError } from './libraryResults';

/** The library's maximum, in pixels per point. `maxDimension` then reduces it. */
const MAX_RENDER_SCALE = 10;

/** The library keeps a document open, and in memory on iOS, until it is closed. */
async function readDocument<Result>(uri: string, read: () => Promise<Result>): Promise<Result> {
  try {
    return await read();
  } catch (error) {
    throw convertPdfError(error);
  } finally {
    await PdfPageImage.close(uri);
  }
}

export function readPdfPageCount(uri: string): Promise<number> {
  return readDocument(uri, async () => (await PdfPageImage.open(uri)).pageCount);
}

export function renderPdfPage(
  uri: string,
  pageIndex: number,
  maxEdgePx: number,
): Promise<ImageFile> {
  return readDocument(uri, async () => {
    const page = await PdfPageImage.generate(uri, pageIndex, MAX_RENDER_SCALE, {
      format: 'png',
      maxDimension: maxEdgePx,
    });
    // Closing the document deletes the files that it rendered.
    const path = `${CachesDirectoryPath}/${createId()}.png`;
    await moveFile(convertUriToPath(page.uri), path);
    return { uri: convertPathToUri(path), width: page.width, height: page.height };
  });
}
