import type { Point } from '../cave/types';
import { clamp } from '../clamp';
import type { RotationDeg } from './sizes';

/** Each edge is a fraction of the image's width or height, from 0 to 1. */
export interface Crop {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** The part of a survey to keep. `crop` refers to the image after `rotationDeg`. */
export interface Framing {
  rotationDeg: RotationDeg;
  crop: Crop;
}

export type CropHandle = 'topLeft' | 'topRight' | 'bottomLeft' | 'bottomRight' | 'area';

export const FULL_CROP: Crop = { left: 0, top: 0, right: 1, bottom: 1 };
export const INITIAL_FRAMING: Framing = { rotationDeg: 0, crop: FULL_CROP };
export const MIN_CROP_FRACTION = 0.1;

const NEXT_ROTATION: Record<RotationDeg, RotationDeg> = { 0: 90, 90: 180, 180: 270, 270: 0 };

export function isCropped({ left, top, right, bottom }: Crop): boolean {
  return left > 0 || top > 0 || right < 1 || bottom < 1;
}

/** Rotates the image 90° clockwise. The crop keeps the same part of the survey. */
export function rotateFraming({ rotationDeg, crop }: Framing): Framing {
  return {
    rotationDeg: NEXT_ROTATION[rotationDeg],
    crop: { left: 1 - crop.bottom, top: crop.left, right: 1 - crop.top, bottom: crop.right },
  };
}

/** Returns the crop of `framing` as it lies on the image before rotation. */
export function getUnrotatedCrop(framing: Framing): Crop {
  return framing.rotationDeg === 0 ? framing.crop : getUnrotatedCrop(rotateFraming(framing));
}

/** Moves `handle` by `offset`, given in fractions of the image. The crop stays inside the image. */
export function dragCrop(crop: Crop, handle: CropHandle, offset: Point): Crop {
  const { left, top, right, bottom } = crop;
  if (handle === 'area') {
    const dx = clamp(offset.x, -left, 1 - right);
    const dy = clamp(offset.y, -top, 1 - bottom);
    return { left: left + dx, top: top + dy, right: right + dx, bottom: bottom + dy };
  }
  const horizontalChange = handle.endsWith('Left')
    ? { left: clamp(left + offset.x, 0, right - MIN_CROP_FRACTION) }
    : { right: clamp(right + offset.x, Math.min(1, left + MIN_CROP_FRACTION), 1) };
  const verticalChange = handle.startsWith('top')
    ? { top: clamp(top + offset.y, 0, bottom - MIN_CROP_FRACTION) }
    : { bottom: clamp(bottom + offset.y, Math.min(1, top + MIN_CROP_FRACTION), 1) };
  return { ...crop, ...horizontalChange, ...verticalChange };
}
