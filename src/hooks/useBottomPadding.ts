import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../styles/theme';

/** The padding that keeps content at the bottom of a screen clear of the home indicator. */
export function useBottomPadding(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.xs) + SPACING.sm;
}
