import type { Point } from '../cave/types';
import { tracePassage } from './follow/tracePassage';
import { traceNetwork } from './network/traceNetwork';
import { segmentSurvey } from './segmentation/segmentSurvey';
import { runTask } from './task';
import type {
  FollowResult,
  PreparedSurvey,
  SuggestOptions,
  SuggestResult,
  SurveyImage,
  TracingOptions,
} from './types';

export { TracingCancelledError } from './task';
export type * from './types';
export { getWorkingEdgePx } from './workingSize';

/** Finds the drawn passages. It takes seconds, so call it once for an image and keep the result. */
export function prepareSurvey(
  image: SurveyImage,
  options?: TracingOptions,
): Promise<PreparedSurvey> {
  return runTask(segmentSurvey(image), options);
}

/** Follows the middle of the drawn passage between two taps, or declines. */
export function followPassage(
  survey: PreparedSurvey,
  from: Point,
  to: Point,
  options?: TracingOptions,
): Promise<FollowResult> {
  return runTask(tracePassage(survey, from, to), options);
}

/** Proposes the centrelines of the cave that contains `seed`. */
export function suggestNetwork(
  survey: PreparedSurvey,
  seed: Point,
  options?: SuggestOptions,
): Promise<SuggestResult> {
  return runTask(traceNetwork(survey, seed, options?.tapRadiusPx), options);
}
