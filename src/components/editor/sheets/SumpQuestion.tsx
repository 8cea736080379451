import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../common/AppText';
import { SegmentedControl } from '../../common/SegmentedControl';

export const SUMP_QUESTION = 'Is it a sump?';
export const SUMP_EXPLANATION =
  'A sump is flooded to the roof. It is marked impassable, and no route or escape goes through it.';
export const SUMP_ANSWERS = { no: 'Not a sump', yes: 'Sump' };

interface SumpQuestionProps {
  /** Null until it is answered. */
  isSump: boolean | null;
  error?: string;
  onAnswer: (isSump: boolean) => void;
}

export function SumpQuestion({ isSump, error, onAnswer }: SumpQuestionProps): ReactElement {
  const answer = isSump ? 'yes' : 'no';
  return (
    <View style={styles.field}>
      <SegmentedControl
        label={SUMP_QUESTION}
        options={SUMP_ANSWERS}
        value={isSump === null ? null : answer}
        onChange={selected => onAnswer(selected === 'yes')}
      />
      <AppText
        variant={error ? 'captionBold' : 'caption'}
        color={error ? 'dangerText' : 'textSecondary'}
        aria-live="polite"
      >
        {error ?? SUMP_EXPLANATION}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
