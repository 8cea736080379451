import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { SPACING } from '../../styles/theme';

/** Holds a screen's main action below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactElement {
  const paddingBottom = useBottomPadding();
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm, paddingHorizontal: SPACING.md },
});
