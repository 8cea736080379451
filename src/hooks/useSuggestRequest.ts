import { useEffect, useState } from 'react';
import type { ReviewAction, Seed } from '../lib/suggestions';
import type { SurveyTracer, TracerProgress } from './useSurveyTracer';

/** Traces the cave at `seed` and dispatches the outcome. Unmounting cancels it. */
export function useSuggestRequest(
  tracer: SurveyTracer,
  seed: Seed,
  dispatch: (action: ReviewAction) => void,
): TracerProgress | null {
  const [progress, setProgress] = useState<TracerProgress | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    tracer
      .suggestNetwork(seed.point, seed.radiusPx, { signal, onProgress: setProgress })
      .then(
        (result): ReviewAction =>
          result.status === 'suggested'
            ? { type: 'completeTrace', network: result.network }
            : { type: 'failTrace', reason: 'noPassage' },
        (): ReviewAction => ({ type: 'failTrace', reason: 'unreadableImage' }),
      )
      .then(action => {
        if (!signal.aborted) {
          dispatch(action);
        }
      });
    return () => controller.abort();
  }, [tracer, seed, dispatch]);

  return progress;
}
