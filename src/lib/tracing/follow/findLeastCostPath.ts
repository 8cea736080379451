import FlatQueue from 'flatqueue';

import type { Point } from '../../cave/types';
import { getPixelPoint, getSheetSizePx } from '../raster/grid';
import type { Task } from '../task';
import type { PreparedSurvey } from '../types';

// Costs per pixel of length.
/** Divided by the clearance, and added to 1: keeps the path away from the walls. */
const WALL_PROXIMITY_COST = 6;
/** The factor for ink within a passage, which may be the wall of another level. */
const INNER_INK_FACTOR = 2.5;
/** Ink outside the passages, which may be a passage too narrow to show paper between its walls. */
const OUTER_INK_COST = 12;
/** A break in the drawing, between two open ends. */
const PAPER_COST = 40;

/** The most that one stretch outside the passages may cost, per pixel of the sheet's size. */
const MAX_GAP_COST = 0.25;
/** Within this distance of the goal, every step is one pixel, so that the search cannot miss it. */
const GOAL_RADIUS_PX = 12;
const EXPANSIONS_PER_CHUNK = 128;
const DIRECTIONS_X = [-1, 1, 0, 0, -1, 1, -1, 1];
const DIRECTIONS_Y = [0, 0, -1, 1, -1, -1, 1, 1];

/** The cheapest known path to one pixel. */
interface Visit {
  index: number;
  cost: number;
  /** The cost since the path last left a passage. */
  gapCost: number;
  previous: Visit | null;
}

interface Search {
  queue: FlatQueue<Visit>;
  visits: Map<number, Visit>;
  goal: Point;
  maxGapCost: number;
}

/** Whether a step between adjacent pixels passes between a wall and the rock behind it. */
function crossesWall(
  { width, ink, passageMask }: PreparedSurvey,
  from: number,
  to: number,
): boolean {
  const touchesRock = !(passageMask[from] || ink[from]) || !(passageMask[to] || ink[to]);
  const dx = (to % width) - (from % width);
  return touchesRock && (ink[from] | ink[to] | ink[from + dx] | ink[to - dx]) === 1;
}

function getCostPerPixel(clearance: number, isInk: boolean): number {
  if (clearance === 0) {
    return isInk ? OUTER_INK_COST : PAPER_COST;
  }
  return (1 + WALL_PROXIMITY_COST / clearance) * (isInk ? INNER_INK_FACTOR : 1);
}

/** Returns a power of two: steps in a wide passage are longer, and keep to a coarser lattice. */
function chooseStride(clearance: number): number {
  return clearance < 4 ? 1 : clearance < 9 ? 2 : 4;
}

function expandVisit(survey: PreparedSurvey, search: Search, visit: Visit): void {
  const { width, height, clearances, ink } = survey;
  const { queue, visits, goal } = search;
  const { index } = visit;
  const x = index % width;
  const y = (index - x) / width;
  const isNearGoal = Math.hypot(x - goal.x, y - goal.y) < GOAL_RADIUS_PX;
  const stride = isNearGoal ? 1 : chooseStride(clearances[index]);
  for (let direction = 0; direction < 8; direction++) {
    const nextX = (x & -stride) + DIRECTIONS_X[direction] * stride;
    const nextY = (y & -stride) + DIRECTIONS_Y[direction] * stride;
    const next = nextY * width + nextX;
    const knownCost = visits.get(next)?.cost ?? Infinity;
    if (
      knownCost <= visit.cost ||
      nextX < 1 ||
      nextY < 1 ||
      nextX > width - 2 ||
      nextY > height - 2
    ) {
      continue;
    }
    const clearance = clearances[next];
    if ((clearance === 0 || clearances[index] === 0) && crossesWall(survey, index, next)) {
      continue;
    }
    const stepCost = Math.hypot(nextX - x, nextY - y) * getCostPerPixel(clearance, ink[next] === 1);
    const gapCost = clearance > 0 ? 0 : visit.gapCost + stepCost;
    const cost = visit.cost + stepCost;
    if (cost < knownCost && gapCost <= search.maxGapCost) {
      const nextVisit = { index: next, cost, gapCost, previous: visit };
      visits.set(next, nextVisit);
      queue.push(nextVisit, cost + Math.hypot(nextX - goal.x, nextY - goal.y));
    }
  }
}

function listPathPixels(last: Visit): number[] {
  const pixels: number[] = [];
  for (let visit: Visit | null = last; visit; visit = visit.previous) {
    pixels.push(visit.index);
  }
  return pixels.reverse();
}

/** Returns the pixels of the least-cost path from `start` to `goal` by A*, or null if none exists. */
export function* findLeastCostPath(
  survey: PreparedSurvey,
  start: number,
  goal: number,
): Task<number[] | null> {
  const firstVisit = { index: start, cost: 0, gapCost: 0, previous: null };
  const search: Search = {
    queue: new FlatQueue<Visit>(),
    visits: new Map([[start, firstVisit]]),
    goal: getPixelPoint(survey, goal),
    maxGapCost: MAX_GAP_COST * getSheetSizePx(survey),
  };
  let expansionCount = 0;
  for (let visit: Visit | undefined = firstVisit; visit; visit = search.queue.pop()) {
    if (visit.index === goal) {
      return listPathPixels(visit);
    }
    if (search.visits.get(visit.index) === visit) {
      expandVisit(survey, search, visit);
    }
    if (++expansionCount % EXPANSIONS_PER_CHUNK === 0) {
      yield;
    }
  }
  return null;
}
