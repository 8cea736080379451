import Flatbush from 'flatbush';

import {
  type Component,
  findComponents,
  findRuns,
  measureExtentPx,
  paintRuns,
} from '../raster/components';
import { getSheetSizePx, type Grid } from '../raster/grid';
import type { Task } from '../task';

/** A detached mark smaller than this fraction of the sheet is a letter, a symbol or a dash. */
const MAX_SYMBOL_EXTENT = 0.022;
const MIN_DASH_EXTENT_PX = 4;
/** A dash has a mean thickness below this fraction of its length. */
const MAX_DASH_THICKNESS_RATIO = 0.3;
/** A stroke within this fraction of its length from a letter is a letter too, such as "l". */
const LETTER_SPACING_RATIO = 0.8;

/** A dash of a conjectural wall is one stroke: it crosses each of its rows about once. */
function isStroke(component: Component): boolean {
  const extentPx = measureExtentPx(component);
  const rowCount = component.maxY - component.minY + 1;
  return (
    extentPx >= MIN_DASH_EXTENT_PX &&
    component.runs.length <= rowCount + 1 &&
    component.area / extentPx <= MAX_DASH_THICKNESS_RATIO * extentPx
  );
}

/** Returns the strokes among `smallMarks` that are not next to a letter. */
function* findDashes(smallMarks: Component[]): Task<Set<Component>> {
  const strokes: Component[] = [];
  const letters: Component[] = [];
  for (const mark of smallMarks) {
    if (isStroke(mark)) {
      strokes.push(mark);
    } else if (measureExtentPx(mark) >= 2 * MIN_DASH_EXTENT_PX) {
      letters.push(mark);
    }
    yield;
  }
  if (letters.length === 0) {
    return new Set(strokes);
  }
  const letterIndex = new Flatbush(letters.length);
  letters.forEach(({ minX, minY, maxX, maxY }) => letterIndex.add(minX, minY, maxX, maxY));
  letterIndex.finish();
  const dashes = new Set<Component>();
  for (const stroke of strokes) {
    const { minX, minY, maxX, maxY } = stroke;
    const margin = LETTER_SPACING_RATIO * measureExtentPx(stroke);
    if (
      letterIndex.search(minX - margin, minY - margin, maxX + margin, maxY + margin).length === 0
    ) {
      dashes.add(stroke);
    }
    yield;
  }
  return dashes;
}

/** Erases detached letters and symbols from `ink` and `fill`, and returns the union of the rest. */
export function* removeSymbols(grid: Grid, ink: Uint8Array, fill: Uint8Array): Task<Uint8Array> {
  const marks = ink.slice();
  yield* paintRuns(marks, yield* findRuns(grid, fill, 1), 1);
  const maxExtentPx = MAX_SYMBOL_EXTENT * getSheetSizePx(grid);
  const components = yield* findComponents(grid, marks, 1);
  const smallMarks = components.filter(component => measureExtentPx(component) < maxExtentPx);
  const dashes = yield* findDashes(smallMarks);
  for (const mark of smallMarks) {
    if (!dashes.has(mark) || fill[mark.runs[0].start]) {
      for (const raster of [marks, ink, fill]) {
        yield* paintRuns(raster, mark.runs, 0);
      }
    }
  }
  return marks;
}
