import { useWindowDimensions } from 'react-native';

const MIN_TALL_HEIGHT_DP = 760;

/** True if Navigate and Escape lack the height for a notice, long texts and large type together. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < MIN_TALL_HEIGHT_DP;
}
