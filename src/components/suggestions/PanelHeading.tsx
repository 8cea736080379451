import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';

interface PanelHeadingProps {
  title: string;
  hint: string;
  /** A control at the right. */
  children?: ReactNode;
}

export function PanelHeading({ title, hint, children }: PanelHeadingProps): ReactElement {
  return (
    <View style={styles.row}>
      <View aria-live="polite" style={styles.texts}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1, gap: 2, paddingVertical: SPACING.xs },
});
