import { convertToRadians } from '../../src/lib/angles';
import type { OutputFormat } from '../../src/lib/import/fileFormat';
import { ImportError } from '../../src/lib/import/ImportError';
import { reduceSize, rotateSize } from '../../src/lib/import/sizes';
import type { ImageFile, ImageService, PickedFile } from '../../src/services/images';
import { createCanvasContext, drawReduced, encodeCanvas } from '../canvas';
import type { Simulator } from '../simulator/Simulator';
import { readBlob, type BrowserFileStore } from './fileStore';

function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

async function readLatin1(blob: Blob): Promise<string> {
  return Array.from(new Uint8Array(await blob.arrayBuffer()), byte =>
    String.fromCharCode(byte),
  ).join('');
}

async function decodeImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await readBlob(uri));
}

/** Chromium cannot decode HEIC, so the preview reports such a file as damaged. */
export function createImageService(simulator: Simulator, files: BrowserFileStore): ImageService {
  async function pickFile(accept: string): Promise<PickedFile | null> {
    const file = await chooseFile(accept);
    return file && { uri: files.writeTemporaryFile(file), name: file.name };
  }

  async function writeImage(canvas: OffscreenCanvas, format: OutputFormat): Promise<ImageFile> {
    const uri = files.writeTemporaryFile(await encodeCanvas(canvas, format));
    return { uri, width: canvas.width, height: canvas.height };
  }

  return {
    async pickFromLibrary() {
      if (simulator.getState().isPermissionDenied) {
        throw new ImportError('libraryDenied', 'The simulated photo library permission is denied');
      }
      const file = await pickFile('image/*');
      return file && { ...file, name: null };
    },

    pickFromFiles: () => pickFile('image/*,application/pdf'),

    async openByteReader(uri) {
      const blob = await readBlob(uri);
      return {
        sizeBytes: blob.size,
        readBytes: (offset, byteCount) => readLatin1(blob.slice(offset, offset + byteCount)),
      };
    },

    readImageSize: uri =>
      new Promise((resolve, reject) => {
        const image = new Image();
        image.onload = () => resolve({ width: image.naturalWidth, height: image.naturalHeight });
        image.onerror = () => reject(new Error(`Cannot read the image header of ${uri}`));
        image.src = uri;
      }),

    async resizeImage({ uri }, maxEdgePx, format) {
      const bitmap = await decodeImage(uri);
      // Like a phone, this keeps transparency in a PNG and turns it black in a JPEG.
      const { canvas } = drawReduced(bitmap, reduceSize(bitmap, maxEdgePx), 'transparent');
      bitmap.close();
      return writeImage(canvas, format);
    },

    async transformImage({ uri }, { crop, rotationDeg }, format) {
      const bitmap = await decodeImage(uri);
      const { width, height } = rotateSize(crop, rotationDeg);
      const context = createCanvasContext(width, height);
      context.imageSmoothingEnabled = false;
      context.translate(width / 2, height / 2);
      context.rotate(convertToRadians(rotationDeg));
      context.drawImage(bitmap, -crop.x - crop.width / 2, -crop.y - crop.height / 2);
      bitmap.close();
      return writeImage(context.canvas, format);
    },

    async readPdfPageCount(uri) {
      const { readPageCount } = await import('./pdf');
      return readPageCount(await readBlob(uri));
    },

    async renderPdfPage(uri, pageIndex, maxEdgePx) {
      const { renderPage } = await import('./pdf');
      return writeImage(await renderPage(await readBlob(uri), pageIndex, maxEdgePx), 'png');
    },

    deleteTemporaryFiles: () => files.deleteTemporaryFiles(),

    async readPixels(uri, maxEdgePx) {
      const bitmap = await decodeImage(uri);
      const { width, height } = reduceSize(bitmap, maxEdgePx);
      const { data } = drawReduced(bitmap, { width, height }).getImageData(0, 0, width, height);
      bitmap.close();
      return { width, height, data };
    },
  };
}
