import type { Task } from '../task';
import type { Grid } from './grid';

/** Consecutive pixels of one row, from index `start` up to but excluding `end`. */
export interface Run {
  start: number;
  end: number;
}

export interface Component {
  runs: Run[];
  area: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

const RUNS_PER_CHUNK = 512;

/** Returns the runs of `value` in the binary `mask`. The native `indexOf` skips empty paper. */
export function* findRuns({ width }: Grid, mask: Uint8Array, value: 0 | 1): Task<Run[]> {
  const runs: Run[] = [];
  for (let rowStart = 0; rowStart < mask.length; rowStart += width) {
    const row = mask.subarray(rowStart, rowStart + width);
    let startX = row.indexOf(value);
    while (startX !== -1) {
      const nextX = row.indexOf(1 - value, startX);
      const endX = nextX === -1 ? width : nextX;
      runs.push({ start: rowStart + startX, end: rowStart + endX });
      startX = row.indexOf(value, endX);
    }
    yield;
  }
  return runs;
}

/** Returns the indices of the set pixels of the binary `mask`, ascending. */
export function* listPixels(grid: Grid, mask: Uint8Array): Task<Int32Array> {
  const runs = yield* findRuns(grid, mask, 1);
  const indices = new Int32Array(runs.reduce((sum, { start, end }) => sum + end - start, 0));
  let count = 0;
  for (const { start, end } of runs) {
    for (let index = start; index < end; index++) {
      indices[count++] = index;
    }
    yield;
  }
  return indices;
}

function findRoot(parents: Int32Array, index: number): number {
  let root = index;
  while (parents[root] !== root) {
    parents[root] = parents[parents[root]];
    root = parents[root];
  }
  return root;
}

/** Returns a union-find forest in which runs that touch across rows share a root. */
function* linkRuns(width: number, runs: Run[], diagonalReach: number): Task<Int32Array> {
  const parents = new Int32Array(runs.length);
  let firstAbove = 0;
  for (let index = 0; index < runs.length; index++) {
    parents[index] = index;
    const startAbove = runs[index].start - width - diagonalReach;
    const endAbove = runs[index].end - width + diagonalReach;
    while (runs[firstAbove].end <= startAbove) {
      firstAbove++;
    }
    for (let above = firstAbove; above < index && runs[above].start < endAbove; above++) {
      parents[findRoot(parents, index)] = findRoot(parents, above);
    }
    if (index % RUNS_PER_CHUNK === 0) {
      yield;
    }
  }
  return parents;
}

/** Labels the binary `mask`. Components of 1 are 8-connected, and those of 0 are 4-connected. */
export function* findComponents(grid: Grid, mask: Uint8Array, value: 0 | 1): Task<Component[]> {
  const runs = yield* findRuns(grid, mask, value);
  const parents = yield* linkRuns(grid.width, runs, value);
  const componentsByRoot = new Map<number, Component>();
  for (let index = 0; index < runs.length; index++) {
    const run = runs[index];
    const x = run.start % grid.width;
    const y = (run.start - x) / grid.width;
    const root = findRoot(parents, index);
    let component = componentsByRoot.get(root);
    if (!component) {
      component = { runs: [], area: 0, minX: x, maxX: x, minY: y, maxY: y };
      componentsByRoot.set(root, component);
    }
    component.runs.push(run);
    component.area += run.end - run.start;
    component.minX = Math.min(component.minX, x);
    component.maxX = Math.max(component.maxX, x + run.end - run.start - 1);
    component.maxY = y;
    if (index % RUNS_PER_CHUNK === 0) {
      yield;
    }
  }
  return Array.from(componentsByRoot.values());
}

/** Returns the diagonal of the component's bounding box. */
export function measureDiagonalPx({ minX, maxX, minY, maxY }: Component): number {
  return Math.hypot(maxX - minX + 1, maxY - minY + 1);
}

export function* paintRuns(raster: Uint8Array | Int32Array, runs: Run[], value: number): Task {
  for (let index = 0; index < runs.length; index++) {
    raster.fill(value, runs[index].start, runs[index].end);
    if (index % RUNS_PER_CHUNK === 0) {
      yield;
    }
  }
}
