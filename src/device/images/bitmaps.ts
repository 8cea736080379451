import { Images, type Image } from 'react-native-nitro-image';
import { JPEG_QUALITY, type OutputFormat } from '../../lib/import/fileFormat';
import { getLongEdgePx, reduceSize } from '../../lib/import/sizes';
import type { ImageFile, ImageTransform, PixelBuffer } from '../../services/images';
import { convertPathToUri, convertUriToPath } from '../fileUri';
import { convertToRgba } from './pixelFormat';

const WHITE = { r: 1, g: 1, b: 1, a: 1 };
const NITRO_FORMATS = { jpeg: 'jpg', png: 'png' } as const;

/**
 * Runs `read` on `source` and then frees it, without waiting for the garbage collector. On Android
 * a crop or resize that changes nothing returns the same bitmap, so callers must skip those.
 */
async function consumeImage<Result>(
  source: Image,
  read: (image: Image) => Promise<Result>,
): Promise<Result> {
  try {
    return await read(source);
  } finally {
    source.dispose();
  }
}

async function compositeOnWhite(image: Image): Promise<Image> {
  const { width, height } = image;
  // Without alpha, Android would create a 16-bit bitmap.
  const enableAlpha = true;
  const paper = await Images.createBlankImageAsync(width, height, enableAlpha, WHITE);
  return consumeImage(paper, () => paper.renderIntoAsync(image, 0, 0, width, height));
}

export async function transformImage(
  { uri }: ImageFile,
  { crop, rotationDeg }: ImageTransform,
  format: OutputFormat,
): Promise<ImageFile> {
  let image = await Images.loadFromFileAsync(convertUriToPath(uri));
  if (crop.width < image.width || crop.height < image.height) {
    image = await consumeImage(image, source =>
      source.cropAsync(crop.x, crop.y, crop.x + crop.width, crop.y + crop.height),
    );
  }
  if (rotationDeg !== 0) {
    image = await consumeImage(image, source => source.rotateAsync(rotationDeg));
  }
  image = await consumeImage(image, compositeOnWhite);
  return consumeImage(image, async result => ({
    uri: convertPathToUri(
      await result.saveToTemporaryFileAsync(NITRO_FORMATS[format], JPEG_QUALITY),
    ),
    width: result.width,
    height: result.height,
  }));
}

/** A stored survey is already upright and opaque, so neither EXIF nor alpha matters here. */
export async function readPixels(uri: string, maxEdgePx: number): Promise<PixelBuffer> {
  let image = await Images.loadFromFileAsync(convertUriToPath(uri));
  if (getLongEdgePx(image) > maxEdgePx) {
    const reduced = reduceSize(image, maxEdgePx);
    image = await consumeImage(image, source => source.resizeAsync(reduced.width, reduced.height));
  }
  const { buffer, width, height, pixelFormat } = await consumeImage(image, source =>
    source.toRawPixelDataAsync(),
  );
  const data = new Uint8Array(buffer);
  await convertToRgba(data, pixelFormat);
  return { width, height, data };
}
