import type { ReactElement } from 'react';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { ButtonRow } from '../../common/ButtonRow';
import { Sheet } from '../../common/Sheet';
import { SUMP_ANSWERS, SUMP_EXPLANATION, SUMP_QUESTION } from './SumpQuestion';

interface SumpSheetProps {
  onAnswer: (isSump: boolean) => void;
  /** Leaves the type of new passages unchanged. */
  onClose: () => void;
}

export function SumpSheet({ onAnswer, onClose }: SumpSheetProps): ReactElement {
  return (
    <Sheet
      title={SUMP_QUESTION}
      onClose={onClose}
      footer={
        <ButtonRow>
          <Button label={SUMP_ANSWERS.no} variant="secondary" onPress={() => onAnswer(false)} />
          <Button label={SUMP_ANSWERS.yes} variant="secondary" onPress={() => onAnswer(true)} />
        </ButtonRow>
      }
    >
      <AppText color="textSecondary">{SUMP_EXPLANATION}</AppText>
    </Sheet>
  );
}
