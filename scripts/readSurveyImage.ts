import sharp from 'sharp';

import { getWorkingEdgePx, type SurveyImage } from '../src/lib/tracing';

/** Decodes an image, given by its path or its bytes, as the phone does: on white, at the tracer's working size. */
export async function readSurveyImage(
  file: string | Buffer,
  metresPerPixel: number | null,
): Promise<SurveyImage> {
  const { width: imageWidth, height: imageHeight } = (await sharp(file).metadata()).autoOrient;
  const edgePx = getWorkingEdgePx(imageWidth, imageHeight);
  const { data, info } = await sharp(file)
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(edgePx, edgePx, { fit: 'inside', kernel: 'linear' })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = { width: info.width, height: info.height, data };
  return { pixels, imageWidth, imageHeight, metresPerPixel };
}
