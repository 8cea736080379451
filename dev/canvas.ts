import { JPEG_QUALITY, type OutputFormat } from '../src/lib/import/fileFormat';
import type { Size } from '../src/lib/map/types';

export type CanvasContext = OffscreenCanvasRenderingContext2D;

/** Returns the context of a new canvas that is filled with `color`. */
export function createCanvasContext(width: number, height: number, color = 'white'): CanvasContext {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) {
    throw new Error(`Cannot allocate a ${width} × ${height} canvas`);
  }
  context.imageSmoothingQuality = 'high';
  context.fillStyle = color;
  context.fillRect(0, 0, width, height);
  return context;
}

export function drawReduced(
  image: CanvasImageSource,
  { width, height }: Size,
  backgroundColor?: string,
): CanvasContext {
  const context = createCanvasContext(width, height, backgroundColor);
  context.drawImage(image, 0, 0, width, height);
  return context;
}

export function encodeCanvas(canvas: OffscreenCanvas, format: OutputFormat): Promise<Blob> {
  return canvas.convertToBlob({ type: `image/${format}`, quality: JPEG_QUALITY / 100 });
}
