import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../common/AppText';

interface ChipGroupProps {
  label: string;
  children: ReactNode;
}

/** A labelled form field of radio chips that wrap. */
export function ChipGroup({ label, children }: ChipGroupProps): ReactElement {
  return (
    <View style={styles.field}>
      <AppText variant="captionBold" color="textSecondary">
        {label}
      </AppText>
      <View role="radiogroup" aria-label={label} style={styles.chips}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
