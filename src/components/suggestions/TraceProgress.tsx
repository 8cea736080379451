import type { ReactElement } from 'react';
import { useSuggestRequest } from '../../hooks/useSuggestRequest';
import type { SurveyTracer } from '../../hooks/useSurveyTracer';
import type { Seed } from '../../lib/suggestions';
import { Button } from '../common/Button';
import { ProgressBar } from '../common/ProgressBar';
import { PanelHeading } from './PanelHeading';
import type { ReviewProps } from './types';

const PHASE_TEXTS = {
  preparing: { title: 'Reading the survey…', hint: 'Finding the walls on the drawing.' },
  tracing: { title: 'Tracing the cave…', hint: 'Following the passages from your tap.' },
};

interface TraceProgressProps extends Pick<ReviewProps, 'dispatch'> {
  tracer: SurveyTracer;
  seed: Seed;
}

/** Runs the tracer itself, so that a progress report renders nothing else. */
export function TraceProgress({ tracer, seed, dispatch }: TraceProgressProps): ReactElement {
  const progress = useSuggestRequest(tracer, seed, dispatch);
  const { title, hint } = PHASE_TEXTS[progress?.phase ?? 'preparing'];
  return (
    <>
      <PanelHeading title={title} hint={hint}>
        <Button
          label="Cancel"
          variant="secondary"
          size="regular"
          onPress={() => dispatch({ type: 'cancel' })}
        />
      </PanelHeading>
      <ProgressBar label={title} fraction={progress?.fraction ?? 0} />
    </>
  );
}
