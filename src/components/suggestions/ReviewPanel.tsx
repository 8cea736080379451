import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSurveyTracer, type SurveyTracer } from '../../hooks/useSurveyTracer';
import { Panel } from '../common/Panel';
import { CrossingQuestion } from './CrossingQuestion';
import { ReviewStatus } from './ReviewStatus';
import { ReviewSummary } from './ReviewSummary';
import { SeedPrompt } from './SeedPrompt';
import { SelectionActions } from './SelectionActions';
import { TraceProgress } from './TraceProgress';
import type { ReviewProps } from './types';

function StepControls({ tracer, ...props }: ReviewProps & { tracer: SurveyTracer }): ReactElement {
  const { dispatch } = props;
  const { step, selectedIds } = props.reviewer.state;
  switch (step.kind) {
    case 'seeding':
      return <SeedPrompt {...props} />;
    case 'tracing':
      return <TraceProgress tracer={tracer} seed={step.seed} dispatch={dispatch} />;
    case 'asking':
      return (
        <CrossingQuestion
          index={step.index}
          crossingCount={step.crossingIds.length}
          dispatch={dispatch}
        />
      );
    case 'reviewing':
    case 'accepting':
    case 'finished':
      return selectedIds.length > 0 ? (
        <SelectionActions {...props} />
      ) : (
        <ReviewSummary {...props} />
      );
  }
}

export function ReviewPanel(props: ReviewProps): ReactElement {
  // The panel outlives each step, so the prepared survey is kept from one tap to the next.
  const tracer = useSurveyTracer(props.reviewer.caveMap.cave);
  return (
    <Panel style={styles.panel}>
      <ReviewStatus {...props} />
      <StepControls tracer={tracer} {...props} />
    </Panel>
  );
}

const styles = StyleSheet.create({ panel: { flexShrink: 0 } });
