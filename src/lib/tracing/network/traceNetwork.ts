import type { Point } from '../../cave/types';
import { findNearestPassagePixel } from '../findNearestPassagePixel';
import { getSheetSizePx } from '../raster/grid';
import { convertToSheetPx, type SheetRange } from '../sheet';
import type { Task } from '../task';
import type { PreparedSurvey, SuggestResult } from '../types';
import { convertToWorkingPoint } from '../workingSize';
import { buildSkeletonGraph } from './buildSkeletonGraph';
import { cleanGraph, splitLoops } from './cleanGraph';
import { convertToNetwork } from './convertToNetwork';
import { mergeObliqueCrossings } from './findCrossings';
import { reconnectDeadEnds } from './reconnectDeadEnds';
import { selectCave } from './selectCave';
import type { SkeletonGraph } from './skeletonGraph';
import { thinMask } from './thinMask';

/** The shortest side passage that is suggested, and its limits as fractions of the sheet. */
const MIN_BRANCH_M = 2;
const MIN_BRANCH_RANGE: SheetRange = [0.008, 0.02];
/** A network shorter than this fraction of the sheet is a letter, a symbol or a cross-section. */
const MIN_NETWORK_LENGTH_FRACTION = 0.06;

/** Thins `mask` in place to its skeleton, and returns the skeleton's cleaned graph. */
function* extractGraph(survey: PreparedSurvey, mask: Uint8Array): Task<SkeletonGraph> {
  const skeletonPixels = yield* thinMask(survey, mask);
  const graph = yield* buildSkeletonGraph(survey, mask, skeletonPixels);
  yield* cleanGraph(graph, convertToSheetPx(survey, MIN_BRANCH_M, MIN_BRANCH_RANGE));
  return graph;
}

export function* traceNetwork(
  survey: PreparedSurvey,
  seed: Point,
  tapRadiusPx = 0,
): Task<SuggestResult> {
  const seedIndex = yield* findNearestPassagePixel(
    survey,
    convertToWorkingPoint(survey, seed),
    tapRadiusPx / survey.scaleX,
  );
  if (seedIndex === null) {
    return { status: 'noPassage' };
  }
  const mask = yield* selectCave(survey, seedIndex);
  yield 0.45;
  const firstGraph = yield* extractGraph(survey, mask);
  yield 0.75;
  yield* reconnectDeadEnds(survey, firstGraph, mask);
  const graph = yield* extractGraph(survey, mask);
  yield 0.9;
  const lengthPx = Array.from(graph.edges).reduce((sum, edge) => sum + edge.lengthPx, 0);
  if (lengthPx < MIN_NETWORK_LENGTH_FRACTION * getSheetSizePx(survey)) {
    return { status: 'noPassage' };
  }
  splitLoops(graph);
  yield* mergeObliqueCrossings(graph);
  return { status: 'suggested', network: yield* convertToNetwork(survey, graph) };
}
