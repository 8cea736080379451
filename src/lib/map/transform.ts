import type { Point } from '../cave/types';
import { clamp } from '../clamp';
import { clampPoint, getBoundsCenter, getSizeBounds } from './bounds';
import type { Bounds, Insets, MapTransform, MapViewport, Size } from './types';

/** In dp per image pixel. */
const MAX_SCALE = 8;
/** Fitting a few close points stops here, so that their surroundings stay recognisable. */
const MAX_FIT_SCALE = 2;
/** How far the user can zoom out, relative to the scale that fits the whole image. */
const MIN_SCALE_RATIO = 0.5;
/** Insets never take more than this fraction of a width or a height. */
const MAX_INSET_FRACTION = 0.8;

/** What constrains panning and zooming. */
export interface TransformLimits {
  imageSize: Size;
  /** The part of the viewport that no panel covers, in dp. */
  clearArea: Bounds;
}

export function projectPoint(imagePoint: Point, transform: MapTransform): Point {
  'worklet';
  return {
    x: imagePoint.x * transform.scale + transform.offsetX,
    y: imagePoint.y * transform.scale + transform.offsetY,
  };
}

export function unprojectPoint(viewportPoint: Point, transform: MapTransform): Point {
  'worklet';
  return {
    x: (viewportPoint.x - transform.offsetX) / transform.scale,
    y: (viewportPoint.y - transform.offsetY) / transform.scale,
  };
}

/** Returns the transform of `scale` that projects `imagePoint` to `viewportPoint`. */
export function alignPoints(imagePoint: Point, viewportPoint: Point, scale: number): MapTransform {
  'worklet';
  return {
    scale,
    offsetX: viewportPoint.x - imagePoint.x * scale,
    offsetY: viewportPoint.y - imagePoint.y * scale,
  };
}

/** Returns the image pixels that `viewport` shows, extended by `marginDp` on each side. */
export function getVisibleBounds({ size, transform }: MapViewport, marginDp: number): Bounds {
  const min = unprojectPoint({ x: -marginDp, y: -marginDp }, transform);
  const max = unprojectPoint({ x: size.width + marginDp, y: size.height + marginDp }, transform);
  return { minX: min.x, minY: min.y, maxX: max.x, maxY: max.y };
}

/** Shrinks `area` by `insets`, which are reduced in proportion if they would leave too little. */
export function insetBounds(area: Bounds, { top, right, bottom, left }: Insets): Bounds {
  const ratioX = Math.min(1, ((area.maxX - area.minX) * MAX_INSET_FRACTION) / (left + right));
  const ratioY = Math.min(1, ((area.maxY - area.minY) * MAX_INSET_FRACTION) / (top + bottom));
  return {
    minX: area.minX + left * ratioX,
    minY: area.minY + top * ratioY,
    maxX: area.maxX - right * ratioX,
    maxY: area.maxY - bottom * ratioY,
  };
}

function computeFitScale(bounds: Bounds, area: Bounds): number {
  'worklet';
  return Math.min(
    (area.maxX - area.minX) / (bounds.maxX - bounds.minX),
    (area.maxY - area.minY) / (bounds.maxY - bounds.minY),
  );
}

/** Returns the transform that centres `bounds` (image pixels) in `area` (dp). */
export function fitBounds(bounds: Bounds, area: Bounds, imageSize: Size): MapTransform {
  const maxScale = Math.max(MAX_FIT_SCALE, computeFitScale(getSizeBounds(imageSize), area));
  const scale = Math.min(maxScale, computeFitScale(bounds, area));
  return alignPoints(getBoundsCenter(bounds), getBoundsCenter(area), scale);
}

/** Shifts `transform` so that the centre of the clear area stays on the image. */
function keepImageInView(transform: MapTransform, limits: TransformLimits): MapTransform {
  'worklet';
  const center = getBoundsCenter(limits.clearArea);
  const imagePoint = clampPoint(unprojectPoint(center, transform), getSizeBounds(limits.imageSize));
  return alignPoints(imagePoint, center, transform.scale);
}

export function panTransform(
  transform: MapTransform,
  changeDp: Point,
  limits: TransformLimits,
): MapTransform {
  'worklet';
  const offsetX = transform.offsetX + changeDp.x;
  const offsetY = transform.offsetY + changeDp.y;
  return keepImageInView({ scale: transform.scale, offsetX, offsetY }, limits);
}

/** Multiplies the scale by `factor`, within its limits, about `focus` (dp). */
export function zoomTransform(
  transform: MapTransform,
  factor: number,
  focus: Point,
  limits: TransformLimits,
): MapTransform {
  'worklet';
  const imageFitScale = computeFitScale(getSizeBounds(limits.imageSize), limits.clearArea);
  // A scale that a resize left out of range is kept, so that a pinch never starts with a jump.
  const minScale = Math.min(transform.scale, imageFitScale * MIN_SCALE_RATIO);
  const maxScale = Math.max(transform.scale, MAX_SCALE, imageFitScale);
  const scale = clamp(transform.scale * factor, minScale, maxScale);
  return keepImageInView(alignPoints(unprojectPoint(focus, transform), focus, scale), limits);
}
