import type { Size } from '../map/types';
import { getUnrotatedCrop, type Framing } from './framing';
import { MAX_STORED_EDGE_PX } from './limits';
import { getLongEdgePx, type Rect } from './sizes';

/** 400 MB at four bytes a pixel. A larger source is cropped from a half-size copy. */
export const MAX_DECODED_PIXEL_COUNT = 100e6;

/**
 * Returns the long edge to scale the whole source to, so that its crop comes out at
 * MAX_STORED_EDGE_PX if the source has that much detail.
 */
export function computeWorkingEdgePx(sourceSize: Size, framing: Framing): number {
  const { left, top, right, bottom } = getUnrotatedCrop(framing);
  const cropEdgePx = Math.max(
    (right - left) * sourceSize.width,
    (bottom - top) * sourceSize.height,
  );
  // Android's decoder saves memory only by halving, so the largest scale is a power of two.
  let maxScale = 1;
  while (sourceSize.width * sourceSize.height * maxScale ** 2 > MAX_DECODED_PIXEL_COUNT) {
    maxScale /= 2;
  }
  const sourceEdgePx = getLongEdgePx(sourceSize);
  return Math.min(
    Math.floor(sourceEdgePx * maxScale),
    Math.round((sourceEdgePx * MAX_STORED_EDGE_PX) / cropEdgePx),
  );
}

function convertSpan(start: number, end: number, edgePx: number): [number, number] {
  const lengthPx = Math.max(1, Math.min(MAX_STORED_EDGE_PX, Math.round((end - start) * edgePx)));
  return [Math.min(Math.round(start * edgePx), edgePx - lengthPx), lengthPx];
}

/** Returns the crop in pixels of the scaled, unrotated image. */
export function computeCropRect(workingSize: Size, framing: Framing): Rect {
  const { left, top, right, bottom } = getUnrotatedCrop(framing);
  const [x, width] = convertSpan(left, right, workingSize.width);
  const [y, height] = convertSpan(top, bottom, workingSize.height);
  return { x, y, width, height };
}
