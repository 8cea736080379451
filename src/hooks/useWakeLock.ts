import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useIsInForeground } from './useIsInForeground';

/** Keeps the screen on while `isEnabled` and the app is in the foreground. */
export function useWakeLock(isEnabled: boolean): void {
  const { system } = useServices();
  const isHeld = useIsInForeground() && isEnabled;
  useEffect(() => (isHeld ? system.acquireWakeLock() : undefined), [isHeld, system]);
}
