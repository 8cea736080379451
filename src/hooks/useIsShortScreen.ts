import { useSafeAreaFrame } from 'react-native-safe-area-context';

const SHORT_SCREEN_HEIGHT_DP = 780;

/** Returns whether a collapsed panel must be compact for the map to dominate the screen. */
export function useIsShortScreen(): boolean {
  return useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT_DP;
}
