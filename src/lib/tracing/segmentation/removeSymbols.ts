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
const MAX_SYMBOL_EXTENT = 0.02;
const MIN_DASH_EXTENT_PX = 4;
/** A dash has a mean thickness below this fraction of its length. */
const MAX_DASH_THICKNESS_RATIO = 0.4;

/** A dash of a conjectural wall is one stroke: it crosses each of its rows about once. */
function isDash(component: Component): boolean {
  const extentPx = measureExtentPx(component);
  const rowCount = component.maxY - component.minY + 1;
  return (
    extentPx >= MIN_DASH_EXTENT_PX &&
    component.runs.length <= rowCount + 1 &&
    component.area / extentPx <= MAX_DASH_THICKNESS_RATIO * extentPx
  );
}

/** Erases detached letters and symbols from `ink` and `fill`, and returns the union of the rest. */
export function* removeSymbols(grid: Grid, ink: Uint8Array, fill: Uint8Array): Task<Uint8Array> {
  const marks = ink.slice();
  yield* paintRuns(marks, yield* findRuns(grid, fill, 1), 1);
  const maxExtentPx = MAX_SYMBOL_EXTENT * getSheetSizePx(grid);
  for (const component of yield* findComponents(grid, marks, 1)) {
    if (measureExtentPx(component) < maxExtentPx) {
      const isKept = isDash(component) && ink[component.runs[0].start] === 1;
      for (const raster of isKept ? [] : [marks, ink, fill]) {
        yield* paintRuns(raster, component.runs, 0);
      }
    }
  }
  return marks;
}
