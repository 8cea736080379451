import type { ImageService } from '../../services/images';
import { readPixels, transformImage } from './bitmaps';
import { deleteTemporaryFiles, openByteReader } from './files';
import { readPdfPageCount, renderPdfPage } from './pdf';
import { pickFromFiles, pickFromLibrary } from './pickers';
import { readImageSize, resizeImage } from './resizer';

export function createImageService(): ImageService {
  return {
    pickFromLibrary,
    pickFromFiles,
    openByteReader,
    readImageSize,
    resizeImage,
    transformImage,
    readPdfPageCount,
    renderPdfPage,
    deleteTemporaryFiles,
    readPixels,
  };
}
