import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../../styles/theme';
import { Panel } from '../common/Panel';

interface StepPanelProps {
  /** Stays visible when the keyboard leaves the fields room only to scroll. */
  footer: ReactNode;
  children: ReactNode;
}

export function StepPanel({ footer, children }: StepPanelProps): ReactElement {
  return (
    <Panel>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        {children}
      </ScrollView>
      {footer}
    </Panel>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingVertical: SPACING.xs },
});
