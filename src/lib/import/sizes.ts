import type { Size } from '../map/types';

export interface PixelRect extends Size {
  x: number;
  y: number;
}

/** Clockwise. */
export type RotationDeg = 0 | 90 | 180 | 270;

export function getLongEdgePx({ width, height }: Size): number {
  return Math.max(width, height);
}

export function scaleToLongEdge(size: Size, longEdgePx: number): Size {
  const scale = longEdgePx / getLongEdgePx(size);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** Scales `size` down so that its long edge is at most `maxEdgePx`. Never enlarges. */
export function reduceSize(size: Size, maxEdgePx: number): Size {
  return scaleToLongEdge(size, Math.min(maxEdgePx, getLongEdgePx(size)));
}

export function rotateSize({ width, height }: Size, rotationDeg: RotationDeg): Size {
  return rotationDeg % 180 === 0 ? { width, height } : { width: height, height: width };
}
