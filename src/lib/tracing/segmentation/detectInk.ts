import { clamp } from '../../clamp';
import { listPixels } from '../raster/components';
import { forEachChunk, type Task } from '../task';
import { findGridLines } from './findGridLines';
import type { Contrast } from './measureContrast';
import { subtractLine } from './subtractLine';

/** The darkness of the drawing's pen is this quantile of the shaded pixels. */
const PEN_QUANTILE = 0.9;
const THRESHOLD_TO_PEN_RATIO = 0.4;
const MIN_THRESHOLD = 20;
const MAX_THRESHOLD = 60;
/** A pixel this much lighter than two opposite neighbours is the paper between two close walls. */
const MAX_VALLEY_RATIO = 0.75;

function* chooseThreshold(darkness: Uint8Array, pixels: Int32Array): Task<number> {
  const histogram = new Int32Array(256);
  yield* forEachChunk(pixels, chunk => chunk.forEach(index => histogram[darkness[index]]++));
  let remainingCount = (pixels.length - histogram[0]) * (1 - PEN_QUANTILE);
  let penDarkness = 255;
  while (penDarkness > 0 && remainingCount > histogram[penDarkness]) {
    remainingCount -= histogram[penDarkness--];
  }
  return clamp(penDarkness * THRESHOLD_TO_PEN_RATIO, MIN_THRESHOLD, MAX_THRESHOLD);
}

function isValley(darkness: Uint8Array, index: number, stride: number): boolean {
  const limit = darkness[index] / MAX_VALLEY_RATIO;
  return darkness[index - stride] > limit && darkness[index + stride] > limit;
}

/** Returns the binary mask of pen strokes. Removes any map grid from `contrast.darkness` first. */
export function* detectInk(contrast: Contrast): Task<Uint8Array> {
  const { darkness, width } = contrast;
  const pixels = yield* listPixels(contrast, contrast.shaded);
  for (const line of yield* findGridLines(contrast, pixels)) {
    subtractLine(contrast, line);
    yield;
  }
  const threshold = yield* chooseThreshold(darkness, pixels);
  const ink = new Uint8Array(darkness.length);
  yield* forEachChunk(pixels, chunk =>
    chunk.forEach(index => {
      if (
        darkness[index] >= threshold &&
        !isValley(darkness, index, 1) &&
        !isValley(darkness, index, width)
      ) {
        ink[index] = 1;
      }
    }),
  );
  return ink;
}
