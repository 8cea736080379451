import type { ReactElement } from 'react';
import { getUnansweredCrossings } from '../../lib/suggestions';
import { formatCount } from '../../lib/units';
import { Banner } from '../common/Banner';
import type { ReviewProps } from './types';

/** Shows a warning from the last action, else the unanswered crossings, else any other notice. */
export function ReviewStatus({ reviewer, dispatch }: ReviewProps): ReactElement | null {
  const { notice, step, selectedIds } = reviewer.state;
  const isIdle = step.kind === 'reviewing' && selectedIds.length === 0;
  const crossingCount = getUnansweredCrossings(reviewer).length;

  if (isIdle && crossingCount > 0 && notice?.tone !== 'warning') {
    return (
      <Banner
        tone="warning"
        message={`${formatCount(crossingCount, 'crossing')} not joined yet`}
        action={{ label: 'Answer', onPress: () => dispatch({ type: 'askCrossings' }) }}
      />
    );
  }
  return notice && <Banner {...notice} />;
}
