import type { Size } from '../map/types';

export interface Rect extends Size {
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

/** Returns the largest rectangle of the shape of `size` that is centred inside `container`. */
export function fitRect(size: Size, container: Size, padding: number): Rect {
  const scale = Math.max(
    0,
    Math.min(
      (container.width - 2 * padding) / size.width,
      (container.height - 2 * padding) / size.height,
    ),
  );
  const width = size.width * scale;
  const height = size.height * scale;
  return { x: (container.width - width) / 2, y: (container.height - height) / 2, width, height };
}
