import FlatQueue from 'flatqueue';

import { getSheetSizePx } from '../raster/grid';
import type { Task } from '../task';
import type { PreparedSurvey } from '../types';

// Costs per pixel of length.
/** Divided by the clearance, and added to 1: keeps the path away from the walls. */
const WALL_PROXIMITY_COST = 6;
/** Added for ink within a passage, which may be the wall of another level. */
const INNER_INK_COST = 4;
/** Ink outside the passages, which may be a passage too narrow to show paper between its walls. */
const OUTER_INK_COST = 12;
const PAPER_COST = 40;

/** The most that one stretch outside the passages may cost, per pixel of the sheet's size. */
const MAX_GAP_COST = 0.25;
const EXPANSIONS_PER_CHUNK = 256;
const DIRECTIONS_X = [-1, 1, 0, 0, -1, 1, -1, 1];
const DIRECTIONS_Y = [0, 0, -1, 1, -1, -1, 1, 1];

interface Search {
  queue: FlatQueue<number>;
  /** 0 for a pixel that has not been reached. */
  costs: Float32Array;
  predecessors: Int32Array;
  /** The cost since the path to the pixel last left a passage. */
  gapCosts: Uint16Array;
  isSettled: Uint8Array;
  goal: number;
  maxGapCost: number;
}

/** Relaxes the neighbours of `index`. Steps are longer, on a coarser lattice, in wide passages. */
function expandPixel(survey: PreparedSurvey, search: Search, index: number): void {
  const { width, height, clearances, ink } = survey;
  const { queue, costs, predecessors, gapCosts, isSettled, goal } = search;
  const x = index % width;
  const y = (index - x) / width;
  const goalX = goal % width;
  const goalY = (goal - goalX) / width;
  const isNearGoal = Math.abs(x - goalX) + Math.abs(y - goalY) < 12;
  const stride = isNearGoal || clearances[index] < 4 ? 1 : clearances[index] < 9 ? 2 : 4;
  for (let direction = 0; direction < 8; direction++) {
    const nextX = (x & -stride) + DIRECTIONS_X[direction] * stride;
    const nextY = (y & -stride) + DIRECTIONS_Y[direction] * stride;
    const next = nextY * width + nextX;
    if (isSettled[next] || nextX < 1 || nextY < 1 || nextX > width - 2 || nextY > height - 2) {
      continue;
    }
    const clearance = clearances[next];
    const lengthPx = Math.sqrt((nextX - x) * (nextX - x) + (nextY - y) * (nextY - y));
    const stepCost =
      lengthPx *
      (clearance > 0
        ? 1 + WALL_PROXIMITY_COST / clearance + ink[next] * INNER_INK_COST
        : ink[next]
          ? OUTER_INK_COST
          : PAPER_COST);
    const gapCost = clearance > 0 ? 0 : gapCosts[index] + stepCost;
    const cost = costs[index] + stepCost;
    if (gapCost <= search.maxGapCost && (costs[next] === 0 || cost < costs[next])) {
      costs[next] = cost;
      gapCosts[next] = gapCost;
      predecessors[next] = index;
      const remainingPx = Math.sqrt((nextX - goalX) ** 2 + (nextY - goalY) ** 2);
      queue.push(next, cost + remainingPx);
    }
  }
}

/** Returns the pixels of the least-cost path from `start` to `goal` by A*, or null if none exists. */
export function* findCentrePath(
  survey: PreparedSurvey,
  start: number,
  goal: number,
): Task<number[] | null> {
  const pixelCount = survey.clearances.length;
  const search: Search = {
    queue: new FlatQueue<number>(),
    costs: new Float32Array(pixelCount),
    predecessors: new Int32Array(pixelCount),
    gapCosts: new Uint16Array(pixelCount),
    isSettled: new Uint8Array(pixelCount),
    goal,
    maxGapCost: MAX_GAP_COST * getSheetSizePx(survey),
  };
  let expansionCount = 0;
  let index: number | undefined = start;
  for (; index !== undefined && index !== goal; index = search.queue.pop()) {
    if (!search.isSettled[index]) {
      search.isSettled[index] = 1;
      expandPixel(survey, search, index);
      if (++expansionCount % EXPANSIONS_PER_CHUNK === 0) {
        yield;
      }
    }
  }
  if (index === undefined) {
    return null;
  }
  const path = [goal];
  while (path[path.length - 1] !== start) {
    path.push(search.predecessors[path[path.length - 1]]);
  }
  return path.reverse();
}
