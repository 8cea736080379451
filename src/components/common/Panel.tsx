import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { createStyleHook } from '../../hooks/createStyleHook';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { RADII, SPACING } from '../../styles/theme';

/** How far a panel extends over the view above it, so that its corners show that view. */
export const PANEL_OVERLAP = RADII.sheet;

/** The rounded surface at the bottom of a screen. It clears the home indicator. */
export function Panel({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = useBottomPadding();
  return <View style={[styles.panel, { paddingBottom }, style]} {...viewProps} />;
}

const useStyles = createStyleHook(({ colors, borderWidth }) => ({
  panel: {
    flexShrink: 1,
    gap: SPACING.sm,
    marginTop: -PANEL_OVERLAP,
    marginHorizontal: -borderWidth,
    paddingTop: 12,
    paddingHorizontal: SPACING.md,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: '0 -2px 12px rgba(0, 0, 0, 0.2)',
  },
}));
