import {
  getPassagePoints,
  interpolatePoint,
  measureDistancePx,
  measurePolylinePx,
  projectOntoPolyline,
} from '../cave/geometry';
import { indexById } from '../cave/indexById';
import type { CaveMap, Passage, Point } from '../cave/types';
import { computeBounds, containsPoint, intersectsBounds } from '../map/bounds';
import type { Bounds } from '../map/types';

// The lengths below are multiples of `tolerancePx`.
const SAMPLE_SPACING = 0.5;
/** An overlap starts within the tolerance, and survives a deviation up to this distance. */
const RELEASE_DISTANCE = 1.5;
/** The minimum length of an overlap that covers only part of a passage. */
const MIN_PARTIAL_LENGTH = 3;
/**
 * The minimum length of consecutive overlaps that touch neither end node of the line. Lines that
 * cross at 12° or more stay within the tolerance for less than this.
 */
const MIN_DETACHED_LENGTH = 10;

/** An overlap covers a whole passage if it has at least this fraction of the passage's length. */
const MIN_COVERED_FRACTION = 0.7;

/** A position at which the line meets or leaves an existing passage. */
export interface OverlapEnd {
  /** On the existing passage. */
  point: Point;
  /** The passage's end node at `point`; null if the passage has to be split there. */
  nodeId: string | null;
  /** The distance from the start of the line. */
  offsetPx: number;
}

export interface Overlap {
  passageId: string;
  entry: OverlapEnd;
  exit: OverlapEnd;
}

interface Sample extends Point {
  offsetPx: number;
}

function samplePolyline(points: readonly Point[], spacingPx: number): Sample[] {
  const samples: Sample[] = [{ ...points[0], offsetPx: 0 }];
  let offsetPx = 0;
  for (let index = 1; index < points.length; index++) {
    const segmentPx = measureDistancePx(points[index - 1], points[index]);
    const stepCount = Math.ceil(segmentPx / spacingPx);
    for (let step = 1; step <= stepCount; step++) {
      const point = interpolatePoint(points[index - 1], points[index], step / stepCount);
      samples.push({ ...point, offsetPx: offsetPx + (segmentPx * step) / stepCount });
    }
    offsetPx += segmentPx;
  }
  return samples;
}

function computePaddedBounds(points: readonly Point[], paddingPx: number): Bounds {
  const { minX, minY, maxX, maxY } = computeBounds(points);
  return {
    minX: minX - paddingPx,
    minY: minY - paddingPx,
    maxX: maxX + paddingPx,
    maxY: maxY + paddingPx,
  };
}

/** Returns each run of consecutive samples that stay close to `points`. */
function findCloseRuns(samples: Sample[], points: Point[], tolerancePx: number): Sample[][] {
  const releasePx = RELEASE_DISTANCE * tolerancePx;
  const bounds = computePaddedBounds(points, releasePx);
  const runs: Sample[][] = [[]];
  for (const sample of samples) {
    const distancePx = containsPoint(bounds, sample)
      ? projectOntoPolyline(points, sample).distancePx
      : Infinity;
    const currentRun = runs[runs.length - 1];
    if (distancePx <= tolerancePx) {
      currentRun.push(sample);
    } else if (distancePx > releasePx && currentRun.length > 0) {
      runs.push([]);
    }
  }
  return runs.filter(run => run.length > 0);
}

function getNearest<T extends Point>(candidates: readonly T[], target: Point): T {
  return candidates.reduce((nearest, candidate) =>
    measureDistancePx(candidate, target) < measureDistancePx(nearest, target) ? candidate : nearest,
  );
}

function measureOverlapPx({ entry, exit }: Overlap): number {
  return exit.offsetPx - entry.offsetPx;
}

function findPassageOverlaps(
  samples: Sample[],
  passage: Passage,
  points: Point[],
  tolerancePx: number,
): Overlap[] {
  const endNodes = [
    { ...points[0], id: passage.fromNodeId },
    { ...points[points.length - 1], id: passage.toNodeId },
  ];

  function locateEnd(run: Sample[], sample: Sample): OverlapEnd {
    const projected = projectOntoPolyline(points, sample).point;
    const node = getNearest(endNodes, projected);
    const isAtNode = measureDistancePx(node, projected) <= tolerancePx;
    const point = isAtNode ? node : projected;
    return { point, nodeId: isAtNode ? node.id : null, offsetPx: getNearest(run, point).offsetPx };
  }

  function isLongEnough(overlap: Overlap): boolean {
    const { entry, exit } = overlap;
    const joinsBothNodes = entry.nodeId !== null && exit.nodeId !== null;
    const minLengthPx = joinsBothNodes
      ? MIN_COVERED_FRACTION * measurePolylinePx(points)
      : MIN_PARTIAL_LENGTH * tolerancePx;
    return measureOverlapPx(overlap) > minLengthPx;
  }

  return findCloseRuns(samples, points, tolerancePx)
    .map(run => ({
      passageId: passage.id,
      entry: locateEnd(run, run[0]),
      exit: locateEnd(run, run[run.length - 1]),
    }))
    .filter(isLongEnough);
}

/** Where two overlaps claim the same part of the line, keeps the longer. Sorts by offset. */
function removeConflicts(overlaps: Overlap[], tolerancePx: number): Overlap[] {
  const kept: Overlap[] = [];
  const longestFirst = [...overlaps].sort((a, b) => measureOverlapPx(b) - measureOverlapPx(a));
  for (const overlap of longestFirst) {
    const hasConflict = kept.some(
      ({ entry, exit }) =>
        Math.min(exit.offsetPx, overlap.exit.offsetPx) -
          Math.max(entry.offsetPx, overlap.entry.offsetPx) >
        Math.min(tolerancePx, measureOverlapPx(overlap) / 2),
    );
    if (!hasConflict) {
      kept.push(overlap);
    }
  }
  return kept.sort((a, b) => a.entry.offsetPx - b.entry.offsetPx);
}

/** Groups overlaps that continue each other through a shared node. */
function groupConsecutive(overlaps: Overlap[]): Overlap[][] {
  const groups: Overlap[][] = [];
  overlaps.forEach((overlap, index) => {
    const { nodeId } = overlap.entry;
    if (index > 0 && nodeId !== null && overlaps[index - 1].exit.nodeId === nodeId) {
      groups[groups.length - 1].push(overlap);
    } else {
      groups.push([overlap]);
    }
  });
  return groups;
}

/**
 * Returns the parts of `line` that run along older passages, in order. A crossing is not an overlap.
 * `tolerancePx` is the greatest distance between two lines that trace the same passage.
 */
export function findOverlaps(caveMap: CaveMap, line: Passage, tolerancePx: number): Overlap[] {
  const nodesById = indexById(caveMap.nodes);
  const samples = samplePolyline(getPassagePoints(line, nodesById), SAMPLE_SPACING * tolerancePx);
  const searchBounds = computePaddedBounds(samples, tolerancePx);
  // A newer passage can still be a straight line that waits for the tracer.
  const olderPassages = caveMap.passages.slice(0, caveMap.passages.indexOf(line));
  const candidates = olderPassages.flatMap(passage => {
    const points = getPassagePoints(passage, nodesById);
    return intersectsBounds(computeBounds(points), searchBounds)
      ? findPassageOverlaps(samples, passage, points, tolerancePx)
      : [];
  });
  return groupConsecutive(removeConflicts(candidates, tolerancePx))
    .filter(group => {
      const { entry } = group[0];
      const { exit } = group[group.length - 1];
      return (
        entry.nodeId === line.fromNodeId ||
        exit.nodeId === line.toNodeId ||
        exit.offsetPx - entry.offsetPx >= MIN_DETACHED_LENGTH * tolerancePx
      );
    })
    .flat();
}
