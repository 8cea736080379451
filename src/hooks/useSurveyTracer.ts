import { useEffect, useMemo } from 'react';
import { useSurveyCache } from '../context/SurveyCacheContext';
import type { Cave, Point } from '../lib/cave/types';
import {
  followPassage,
  suggestNetwork,
  type FollowResult,
  type PreparedSurvey,
  type SuggestResult,
  type TracingOptions,
} from '../lib/tracing';

export interface TracerProgress {
  /** Only the first call for an image has the `preparing` phase. */
  phase: 'preparing' | 'tracing';
  /** From 0 to 1 within the phase, in whole percent. */
  fraction: number;
}

export interface TracerOptions {
  /** Aborting stops progress reports at once and rejects the call with TracingCancelledError. */
  signal: AbortSignal;
  onProgress: (progress: TracerProgress) => void;
}

/** A call also rejects if the survey image cannot be decoded. */
export interface SurveyTracer {
  followPassage(from: Point, to: Point, options: TracerOptions): Promise<FollowResult>;
  suggestNetwork(seed: Point, tapRadiusPx: number, options: TracerOptions): Promise<SuggestResult>;
}

/** Reports each whole percent once, which bounds the number of renders. */
function createReporter(
  phase: TracerProgress['phase'],
  { signal, onProgress }: TracerOptions,
): (fraction: number) => void {
  let reportedPercent = -1;
  return fraction => {
    const percent = Math.floor(fraction * 100);
    if (!signal.aborted && percent !== reportedPercent) {
      reportedPercent = percent;
      onProgress({ phase, fraction: percent / 100 });
    }
  };
}

/**
 * Decodes and prepares the cave's survey on the first call. Preparation outlives an aborted call,
 * is shared by all mounted screens, and is cancelled when the last of them unmounts.
 */
export function useSurveyTracer(cave: Cave): SurveyTracer {
  const cache = useSurveyCache();
  const { imageUri, imageWidth, imageHeight, metresPerPixel } = cave;

  useEffect(() => cache.retain(), [cache]);

  return useMemo(() => {
    async function runTracer<Result>(
      options: TracerOptions,
      trace: (survey: PreparedSurvey, tracingOptions: TracingOptions) => Promise<Result>,
    ): Promise<Result> {
      const source = { imageUri, imageWidth, imageHeight, metresPerPixel };
      const survey = await cache.getSurvey(source, createReporter('preparing', options));
      const onProgress = createReporter('tracing', options);
      return trace(survey, { signal: options.signal, onProgress });
    }

    return {
      followPassage: (from, to, options) =>
        runTracer(options, (survey, tracing) => followPassage(survey, from, to, tracing)),
      suggestNetwork: (seed, tapRadiusPx, options) =>
        runTracer(options, (survey, tracing) =>
          suggestNetwork(survey, seed, { ...tracing, tapRadiusPx }),
        ),
    };
  }, [cache, imageUri, imageWidth, imageHeight, metresPerPixel]);
}
