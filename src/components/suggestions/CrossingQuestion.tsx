import type { ReactElement } from 'react';
import { useBackButton } from '../../hooks/useBackButton';
import type { CrossingAnswer } from '../../lib/suggestions';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { PanelHeading } from './PanelHeading';
import type { ReviewProps } from './types';

interface CrossingQuestionProps extends Pick<ReviewProps, 'dispatch'> {
  index: number;
  crossingCount: number;
}

export function CrossingQuestion({
  index,
  crossingCount,
  dispatch,
}: CrossingQuestionProps): ReactElement {
  useBackButton(() => dispatch({ type: 'cancel' }));
  const sendAnswer = (answer: CrossingAnswer): void => dispatch({ type: 'answerCrossing', answer });
  const position = crossingCount > 1 ? `Crossing ${index + 1} of ${crossingCount}. ` : '';
  return (
    <>
      <PanelHeading
        title="Do these passages meet?"
        hint={`${position}One may pass over the other. Routes turn here only if you say that they meet.`}
      />
      <ButtonRow>
        <Button
          label="They meet"
          variant="soft"
          size="regular"
          onPress={() => sendAnswer('meet')}
        />
        <Button
          label="One is above"
          variant="soft"
          size="regular"
          onPress={() => sendAnswer('separate')}
        />
      </ButtonRow>
      <ButtonRow>
        <Button label="Later" variant="text" size="regular" onPress={() => sendAnswer('later')} />
        {index + 1 < crossingCount && (
          <Button
            label="Skip the rest"
            variant="text"
            size="regular"
            onPress={() => dispatch({ type: 'postponeCrossings' })}
          />
        )}
      </ButtonRow>
    </>
  );
}
