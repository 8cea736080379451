import { MAX_STORED_EDGE_PX } from '../../lib/import/limits';
import { getLongEdgePx } from '../../lib/import/sizes';
import type { Size } from '../../lib/map/types';

export interface ResizeBox extends Size {
  mode: 'contain' | 'cover';
}

/**
 * Returns the resizer's box that reduces `uprightSize` to `maxEdgePx`. Both platforms compare the
 * box with the stored pixels, before EXIF rotation, to decide how much of the image to decode.
 */
export function computeResizeBox(
  platform: string,
  uprightSize: Size,
  maxEdgePx: number,
): ResizeBox {
  const longEdgePx = getLongEdgePx(uprightSize);
  const targetEdgePx = Math.min(maxEdgePx, longEdgePx);
  if (platform === 'ios') {
    // A box of the upright shape would decode a rotated photo too small.
    return { width: targetEdgePx, height: targetEdgePx, mode: 'contain' };
  }
  // Android halves the image while both edges still cover the box.
  const width = (uprightSize.width * targetEdgePx) / longEdgePx;
  const height = (uprightSize.height * targetEdgePx) / longEdgePx;
  if (targetEdgePx <= MAX_STORED_EDGE_PX) {
    // Rounding up leaves the long edge as the limit, so it comes out exact.
    return { width: Math.ceil(width), height: Math.ceil(height), mode: 'contain' };
  }
  // A larger result is cropped next, so it need not be exact. This box halves in any orientation.
  const shortEdgePx = Math.max(1, Math.floor(Math.min(width, height)));
  return { width: shortEdgePx, height: shortEdgePx, mode: 'cover' };
}
