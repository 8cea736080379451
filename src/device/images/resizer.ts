import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Image, Platform } from 'react-native';
import { JPEG_QUALITY, type OutputFormat } from '../../lib/import/fileFormat';
import type { Size } from '../../lib/map/types';
import type { ImageFile } from '../../services/images';
import { computeResizeBox } from './resizeBox';

const RESIZER_FORMATS = { jpeg: 'JPEG', png: 'PNG' } as const;

/** On both platforms this reads only the header, and applies the EXIF orientation. */
export function readImageSize(uri: string): Promise<Size> {
  return Image.getSize(uri);
}

export async function resizeImage(
  image: ImageFile,
  maxEdgePx: number,
  format: OutputFormat,
): Promise<ImageFile> {
  const box = computeResizeBox(Platform.OS, image, maxEdgePx);
  // On iOS any other rotation would replace the EXIF orientation instead of adding to it.
  const rotationDeg = 0;
  const outputPath = null;
  const keepMeta = false;
  const { uri, width, height } = await ImageResizer.createResizedImage(
    image.uri,
    box.width,
    box.height,
    RESIZER_FORMATS[format],
    JPEG_QUALITY,
    rotationDeg,
    outputPath,
    keepMeta,
    { mode: box.mode, onlyScaleDown: true },
  );
  return { uri, width, height };
}
