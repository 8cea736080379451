import type { Point } from '../../cave/types';
import { forEachChunk, type Task } from '../task';
import type { Contrast } from './measureContrast';

const BLOCK_PX = 32;
/** Standard deviations, across and along, of the pixels of a block that holds one straight line. */
const MAX_SEGMENT_THICKNESS_PX = 1.7;
const MIN_SEGMENT_SPREAD_PX = 6;
const MAX_ANGLE_ERROR_RAD = 0.05;
const MAX_OFFSET_PX = 1.5;
const MAX_SEGMENT_GAP_PX = 10 * BLOCK_PX;
/** A line needs segments along this fraction of the image's shorter edge. */
const MIN_LINE_COVERAGE = 0.15;
/** Fewer aligned lines than this are more likely the walls of straight passages than a grid. */
const MIN_GRID_LINE_COUNT = 5;
const MAX_SKEW_RAD = 0.07;
/** Closer lines are two fits of the same line. */
const WALL_SPACING_RANGE_PX = [6, 32];
/** A frame's standard deviation along its length, as a fraction of the shorter edge. */
const MIN_FRAME_SPREAD_FRACTION = 0.15;

/** Count, Σx, Σy, Σx², Σxy and Σy² of a set of pixels. */
type Moments = number[];

export interface Line {
  center: Point;
  /** A unit vector. */
  direction: Point;
  /** The standard deviation of its pixels across it. */
  thicknessPx: number;
}

interface FittedLine extends Line {
  moments: Moments;
  spreadPx: number;
}

/** Fits a line by total least squares. */
function fitLine(moments: Moments): FittedLine {
  const [count, sumX, sumY, sumXx, sumXy, sumYy] = moments;
  const center = { x: sumX / count, y: sumY / count };
  const varianceX = sumXx / count - center.x ** 2;
  const varianceY = sumYy / count - center.y ** 2;
  const covariance = sumXy / count - center.x * center.y;
  const angleRad = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  const anisotropy = Math.hypot(2 * covariance, varianceX - varianceY);
  return {
    moments,
    center,
    direction: { x: Math.cos(angleRad), y: Math.sin(angleRad) },
    spreadPx: Math.sqrt((varianceX + varianceY + anisotropy) / 2),
    thicknessPx: Math.sqrt(Math.max(0, varianceX + varianceY - anisotropy) / 2),
  };
}

/** Returns a fitted line for each block that holds one thin straight stroke and nothing else. */
function* findSegments({ width, darkness }: Contrast, pixels: Int32Array): Task<FittedLine[]> {
  const columnCount = Math.ceil(width / BLOCK_PX);
  const getBlock = (index: number): number =>
    ((index / width / BLOCK_PX) | 0) * columnCount + (((index % width) / BLOCK_PX) | 0);
  const peaks = new Uint8Array(getBlock(darkness.length - 1) + 1);
  yield* forEachChunk(pixels, chunk =>
    chunk.forEach(index => {
      const block = getBlock(index);
      peaks[block] = Math.max(peaks[block], darkness[index]);
    }),
  );
  const momentsByBlock = new Map<number, Moments>();
  yield* forEachChunk(pixels, chunk => {
    for (let position = 0; position < chunk.length; position++) {
      const index = chunk[position];
      const block = getBlock(index);
      // Below half of the block's darkest pixel is blur or the paper's texture.
      if (darkness[index] < peaks[block] / 2) {
        continue;
      }
      const x = index % width;
      const y = (index - x) / width;
      let moments = momentsByBlock.get(block);
      if (!moments) {
        moments = [0, 0, 0, 0, 0, 0];
        momentsByBlock.set(block, moments);
      }
      moments[0]++;
      moments[1] += x;
      moments[2] += y;
      moments[3] += x * x;
      moments[4] += x * y;
      moments[5] += y * y;
    }
  });
  return Array.from(momentsByBlock.values())
    .filter(([count]) => count >= BLOCK_PX / 2)
    .map(fitLine)
    .filter(
      ({ spreadPx, thicknessPx }) =>
        thicknessPx <= MAX_SEGMENT_THICKNESS_PX && spreadPx >= MIN_SEGMENT_SPREAD_PX,
    );
}

function continuesLine(line: FittedLine, segment: FittedLine): boolean {
  const { x, y } = line.direction;
  if (Math.abs(x * segment.direction.y - y * segment.direction.x) > MAX_ANGLE_ERROR_RAD) {
    return false;
  }
  const dx = segment.center.x - line.center.x;
  const dy = segment.center.y - line.center.y;
  const alongPx = Math.abs(x * dx + y * dy);
  // The direction of a short line is uncertain, so the tolerance grows with the extrapolation.
  const tolerancePx = MAX_OFFSET_PX + (0.2 * alongPx) / line.spreadPx;
  return (
    alongPx <= 2 * line.spreadPx + MAX_SEGMENT_GAP_PX && Math.abs(x * dy - y * dx) <= tolerancePx
  );
}

/** Whether two lines are parallel or perpendicular, within the skew of a photograph. */
function areAligned({ direction: first }: Line, { direction: second }: Line): boolean {
  const sine = first.x * second.y - first.y * second.x;
  const cosine = first.x * second.x + first.y * second.y;
  return Math.min(Math.abs(sine), Math.abs(cosine)) <= MAX_SKEW_RAD;
}

/** Whether two lines are parallel and close, like the walls of a straight passage. */
function areWallPair(first: FittedLine, second: FittedLine): boolean {
  const { x, y } = first.direction;
  const offsetPx = Math.abs(
    x * (second.center.y - first.center.y) - y * (second.center.x - first.center.x),
  );
  const isParallel =
    Math.abs(x * second.direction.y - y * second.direction.x) <= MAX_ANGLE_ERROR_RAD;
  return isParallel && offsetPx >= WALL_SPACING_RANGE_PX[0] && offsetPx <= WALL_SPACING_RANGE_PX[1];
}

/** Finds the long straight lines of a map grid and its frame, at any rotation, among the shaded `pixels`. */
export function* findGridLines(contrast: Contrast, pixels: Int32Array): Task<Line[]> {
  const unassigned = new Set(yield* findSegments(contrast, pixels));
  const shorterEdgePx = Math.min(contrast.width, contrast.height);
  const minSegmentCount = (MIN_LINE_COVERAGE * shorterEdgePx) / BLOCK_PX;
  const lines: FittedLine[] = [];
  for (const first of unassigned) {
    unassigned.delete(first);
    let line = first;
    const members: FittedLine[] = [];
    unassigned.forEach(segment => {
      if (continuesLine(line, segment)) {
        line = fitLine(line.moments.map((sum, index) => sum + segment.moments[index]));
        members.push(segment);
      }
    });
    if (members.length >= minSegmentCount && line.thicknessPx <= MAX_SEGMENT_THICKNESS_PX) {
      lines.push(line);
      members.forEach(segment => unassigned.delete(segment));
    }
    yield;
  }
  const singleLines = lines.filter(line => !lines.some(other => areWallPair(line, other)));
  const gridLines = singleLines.filter(
    line => singleLines.filter(other => areAligned(line, other)).length >= MIN_GRID_LINE_COUNT,
  );
  const isFrame = (line: FittedLine): boolean =>
    line.spreadPx > MIN_FRAME_SPREAD_FRACTION * shorterEdgePx;
  return gridLines.length > 0
    ? singleLines.filter(line => gridLines.includes(line) || isFrame(line))
    : [];
}
