import sharp from 'sharp';

import { getWorkingEdgePx, type SurveyImage } from '../src/lib/tracing';

/** Decodes an image file as the phone does: on white, at the tracer's working size. */
export async function readSurveyImage(
  imagePath: string,
  metresPerPixel: number | null,
): Promise<SurveyImage> {
  const { width: imageWidth, height: imageHeight } = (await sharp(imagePath).metadata()).autoOrient;
  const edgePx = getWorkingEdgePx(imageWidth, imageHeight);
  const { data, info } = await sharp(imagePath)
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
