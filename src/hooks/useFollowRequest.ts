import { useEffect, useState } from 'react';
import { CapacityError, followLine, type FollowRequest } from '../lib/editing';
import type { DeclineReason } from '../lib/tracing';
import type { ReadyCaveMap } from './useCaveMap';
import type { DispatchEditorAction } from './useMapEditor';
import { useSurveyTracer, type TracerProgress } from './useSurveyTracer';

const DECLINE_MESSAGES: Record<DeclineReason, string> = {
  notInPassage: 'Couldn’t find a passage here, so the line is straight. Zoom in and tap inside it.',
  notConnected: 'Couldn’t find a way between these. The line is straight.',
};
const FAILURE_MESSAGE = 'Couldn’t read the survey. The line is straight.';

/** Traces `request` and bends its passage within the undo step that drew it. */
export function useFollowRequest(
  request: FollowRequest | undefined,
  { caveMap, getCaveMap, amendHistory }: ReadyCaveMap,
  dispatch: DispatchEditorAction,
): TracerProgress | null {
  const tracer = useSurveyTracer(caveMap.cave);
  const [progress, setProgress] = useState<TracerProgress | null>(null);

  useEffect(() => {
    if (!request) {
      return undefined;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const declineRequest = (message: string): void =>
      dispatch({ type: 'declineFollow', request, message });

    tracer
      .followPassage(request.start, request.end, { signal, onProgress: setProgress })
      .then(result => {
        if (signal.aborted) {
          return;
        }
        if (result.status === 'declined') {
          declineRequest(DECLINE_MESSAGES[result.reason]);
          return;
        }
        const straightMap = getCaveMap();
        amendHistory(map => followLine(map, request, result));
        dispatch({ type: 'completeFollow', request, straightMap });
      })
      .catch((error: unknown) => {
        if (!signal.aborted) {
          declineRequest(error instanceof CapacityError ? error.message : FAILURE_MESSAGE);
        }
      });

    return () => {
      controller.abort();
      setProgress(null);
    };
  }, [request, tracer, getCaveMap, amendHistory, dispatch]);

  return progress;
}
