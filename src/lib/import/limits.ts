import type { Size } from '../map/types';
import { ImportError } from './ImportError';

export const MAX_STORED_EDGE_PX = 4096;
export const THUMBNAIL_EDGE_PX = 512;
export const MAX_FILE_MEGABYTES = 200;
export const MAX_MEGAPIXELS = 200;

export function assertFileNotTooLarge(sizeBytes: number): void {
  if (sizeBytes > MAX_FILE_MEGABYTES * 1e6) {
    throw new ImportError('fileTooLarge', `sizeBytes ${sizeBytes} exceeds the limit`);
  }
}

export function assertImageSizeSupported({ width, height }: Size): void {
  if (width < 1 || height < 1) {
    throw new ImportError('corruptFile', `The image header gives ${width} × ${height} pixels`);
  }
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ImportError('tooManyPixels', `${width} × ${height} pixels exceeds the limit`);
  }
}
