import { clamp } from '../clamp';
import type { Size } from '../map/types';
import { getUnrotatedCrop, type Framing } from './framing';
import { MAX_STORED_EDGE_PX } from './limits';
import { getLongEdgePx, scaleToLongEdge, type Rect } from './sizes';

/** Bounds the copy that is cropped: 160 MB at four bytes a pixel. */
export const MAX_WORKING_PIXEL_COUNT = 40e6;

const MAX_PDF_PAGE_EDGE_PX = 2 * MAX_STORED_EDGE_PX;

/** Returns the long edge at which an image of this shape has MAX_WORKING_PIXEL_COUNT pixels. */
function computeBudgetEdgePx({ width, height }: Size): number {
  const scale = Math.sqrt(MAX_WORKING_PIXEL_COUNT / (width * height));
  return Math.floor(Math.max(width, height) * scale);
}

/** A PDF page has no pixel size. It is treated as an image of the size that this returns. */
export function computePdfPageSize(previewSize: Size): Size {
  return scaleToLongEdge(
    previewSize,
    Math.min(MAX_PDF_PAGE_EDGE_PX, computeBudgetEdgePx(previewSize)),
  );
}

function computeMaxWorkingEdgePx(sourceSize: Size): number {
  const sourceEdgePx = getLongEdgePx(sourceSize);
  const budgetEdgePx = computeBudgetEdgePx(sourceSize);
  if (sourceEdgePx <= budgetEdgePx) {
    return sourceEdgePx;
  }
  // Android decodes the whole source unless the result is at most half its size.
  const halfEdgePx = Math.floor(sourceEdgePx / 2);
  return halfEdgePx >= MAX_STORED_EDGE_PX ? Math.min(halfEdgePx, budgetEdgePx) : budgetEdgePx;
}

/**
 * Returns the long edge to scale the whole source to, so that its crop comes out at
 * MAX_STORED_EDGE_PX if the source and the memory budget allow.
 */
export function computeWorkingEdgePx(sourceSize: Size, framing: Framing): number {
  const { left, top, right, bottom } = getUnrotatedCrop(framing);
  const cropEdgePx = Math.max(
    (right - left) * sourceSize.width,
    (bottom - top) * sourceSize.height,
  );
  return Math.min(
    computeMaxWorkingEdgePx(sourceSize),
    Math.round((getLongEdgePx(sourceSize) * MAX_STORED_EDGE_PX) / cropEdgePx),
  );
}

function convertSpan(start: number, end: number, edgePx: number): [number, number] {
  const lengthPx = clamp(Math.round((end - start) * edgePx), 1, MAX_STORED_EDGE_PX);
  return [Math.min(Math.round(start * edgePx), edgePx - lengthPx), lengthPx];
}

/** Returns the crop in pixels of the scaled, unrotated image. */
export function computeCropRect(workingSize: Size, framing: Framing): Rect {
  const { left, top, right, bottom } = getUnrotatedCrop(framing);
  const [x, width] = convertSpan(left, right, workingSize.width);
  const [y, height] = convertSpan(top, bottom, workingSize.height);
  return { x, y, width, height };
}
