import sharp from 'sharp';

/** Returns a small image file, one character per byte. */
export async function encodeImage(format: 'jpeg' | 'png' | 'webp' | 'tiff' | 'gif') {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } });
  return (await image.toFormat(format).toBuffer()).toString('latin1');
}
