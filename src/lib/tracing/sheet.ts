import { clamp } from '../clamp';
import { getSheetSizePx, type Grid } from './raster/grid';

/** The working image's size and scale. */
export interface Sheet extends Grid {
  /** Null until the cave is calibrated. */
  metresPerWorkingPixel: number | null;
}

/** A lower and an upper limit, as fractions of the sheet's size. */
export type SheetRange = [number, number];

/**
 * Converts `lengthM` to working pixels within `range`, because the size of what is drawn depends on
 * the sheet as well as on the cave. An uncalibrated sheet gets the lower limit.
 */
export function convertToSheetPx(sheet: Sheet, lengthM: number, range: SheetRange): number {
  const [minPx, maxPx] = range.map(fraction => fraction * getSheetSizePx(sheet));
  return clamp(lengthM / (sheet.metresPerWorkingPixel ?? Infinity), minPx, maxPx);
}
