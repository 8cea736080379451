import Flatbush from 'flatbush';

import {
  type Component,
  findComponents,
  findRuns,
  measureDiagonalPx,
  paintRuns,
} from '../raster/components';
import { getSheetSizePx, type Grid } from '../raster/grid';
import type { Task } from '../task';

/** A detached mark smaller than this fraction of the sheet is a letter, a symbol or a dash. */
const MAX_SYMBOL_EXTENT_FRACTION = 0.022;
const MAX_UNDERLINE_LENGTH_FRACTION = 0.15;
const MAX_UNDERLINE_SLOPE = 0.08;
const MIN_DASH_EXTENT_PX = 4;
/** A dash has a mean thickness below this fraction of its length. */
const MAX_DASH_THICKNESS_RATIO = 0.3;
/** A stroke within this fraction of its length from a letter is a letter too, such as "l". */
const LETTER_SPACING_RATIO = 0.8;

/** A dash of a conjectural wall is one stroke: it crosses each of its rows about once. */
function isStroke(component: Component): boolean {
  const extentPx = measureDiagonalPx(component);
  const rowCount = component.maxY - component.minY + 1;
  return (
    extentPx >= MIN_DASH_EXTENT_PX &&
    component.runs.length <= rowCount + 1 &&
    component.area / extentPx <= MAX_DASH_THICKNESS_RATIO * extentPx
  );
}

function isHorizontalRule({ minX, maxX, minY, maxY }: Component, sheetSizePx: number): boolean {
  const lengthPx = maxX - minX;
  return (
    lengthPx < MAX_UNDERLINE_LENGTH_FRACTION * sheetSizePx &&
    maxY - minY < MAX_UNDERLINE_SLOPE * lengthPx
  );
}

/** Returns the small marks and the underlines among `components`, except dashes of a wall. */
function* findSymbols(components: Component[], sheetSizePx: number): Task<Component[]> {
  const maxExtentPx = MAX_SYMBOL_EXTENT_FRACTION * sheetSizePx;
  const strokes: Component[] = [];
  const letters: Component[] = [];
  const specks: Component[] = [];
  for (const component of components) {
    const extentPx = measureDiagonalPx(component);
    if (extentPx < maxExtentPx ? isStroke(component) : isHorizontalRule(component, sheetSizePx)) {
      strokes.push(component);
    } else if (extentPx < maxExtentPx) {
      (extentPx < 2 * MIN_DASH_EXTENT_PX ? specks : letters).push(component);
    }
    yield;
  }
  return specks.concat(letters, yield* selectNearLetters(strokes, letters, maxExtentPx / 2));
}

function* selectNearLetters(
  strokes: Component[],
  letters: Component[],
  maxMarginPx: number,
): Task<Component[]> {
  if (letters.length === 0) {
    return [];
  }
  const letterIndex = new Flatbush(letters.length);
  letters.forEach(({ minX, minY, maxX, maxY }) => letterIndex.add(minX, minY, maxX, maxY));
  yield;
  letterIndex.finish();
  const selected: Component[] = [];
  for (const stroke of strokes) {
    yield;
    const { minX, minY, maxX, maxY } = stroke;
    const margin = Math.min(maxMarginPx, LETTER_SPACING_RATIO * measureDiagonalPx(stroke));
    if (letterIndex.search(minX - margin, minY - margin, maxX + margin, maxY + margin).length > 0) {
      selected.push(stroke);
    }
  }
  return selected;
}

/** Erases detached letters and symbols from `ink` and `fill`, and returns the union of the rest. */
export function* removeSymbols(grid: Grid, ink: Uint8Array, fill: Uint8Array): Task<Uint8Array> {
  const marks = ink.slice();
  yield* paintRuns(marks, yield* findRuns(grid, fill, 1), 1);
  const components = yield* findComponents(grid, marks, 1);
  for (const { runs } of yield* findSymbols(components, getSheetSizePx(grid))) {
    for (const raster of [marks, ink, fill]) {
      yield* paintRuns(raster, runs, 0);
    }
  }
  return marks;
}
