import { getNeighbourOffsets, getPixelIndex, getSheetSizePx } from '../raster/grid';
import type { Task } from '../task';
import type { PreparedSurvey } from '../types';
import type { SkeletonGraph } from './skeletonGraph';

/** The longest link from a dead end to another centreline, as a fraction of the sheet. */
const MAX_LINK_LENGTH_FRACTION = 0.014;

/** Returns the predecessor of each pixel within `stepCount` steps of `start`, nearest first. */
function* findPredecessors(
  offsets: number[],
  start: number,
  stepCount: number,
  isPassable: (index: number) => boolean,
): Task<Map<number, number>> {
  const predecessors = new Map([[start, start]]);
  let front = [start];
  for (let step = 0; step < stepCount; step++) {
    const nextFront: number[] = [];
    for (const index of front) {
      for (const offset of offsets) {
        if (isPassable(index + offset) && !predecessors.has(index + offset)) {
          predecessors.set(index + offset, index);
          nextFront.push(index + offset);
        }
      }
    }
    front = nextFront;
    yield;
  }
  return predecessors;
}

/**
 * Where the walls of a squeeze merge into one line, the skeleton has a false dead end. Draws a link
 * on `skeleton` from each dead end along ink to a centreline that it does not already lead to.
 */
export function* reconnectDeadEnds(
  survey: PreparedSurvey,
  graph: SkeletonGraph,
  skeleton: Uint8Array,
): Task {
  const { passageMask, ink } = survey;
  const offsets = getNeighbourOffsets(survey);
  const stepCount = MAX_LINK_LENGTH_FRACTION * getSheetSizePx(survey);
  const isDrawn = (index: number): boolean => passageMask[index] === 1 || ink[index] === 1;
  const isCentreline = (index: number): boolean => skeleton[index] === 1;
  const isOpen = (index: number): boolean => passageMask[index] === 1 || isCentreline(index);
  for (const vertex of graph.vertices) {
    // A dead end in a wide passage is a real end, not a squeeze.
    if (vertex.edges.length !== 1 || vertex.radiusPx > stepCount / 4) {
      continue;
    }
    const tip = getPixelIndex(survey, vertex.point);
    const connected = yield* findPredecessors(offsets, tip, 2 * stepCount, isOpen);
    const predecessors = yield* findPredecessors(offsets, tip, stepCount, isDrawn);
    let index = Array.from(predecessors.keys()).find(
      pixel => isCentreline(pixel) && !connected.has(pixel),
    );
    for (; index !== undefined && index !== tip; index = predecessors.get(index)) {
      skeleton[index] = 1;
    }
  }
}
