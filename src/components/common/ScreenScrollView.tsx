import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { SPACING } from '../../styles/theme';

/** A screen's scrolling body, with the standard margins. */
export function ScreenScrollView({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomPadding();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingTop: SPACING.sm, paddingHorizontal: SPACING.md },
});
