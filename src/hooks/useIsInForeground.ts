import { useCallback, useSyncExternalStore } from 'react';
import { useServices } from '../context/ServicesContext';

export function useIsInForeground(): boolean {
  const { system } = useServices();
  const subscribe = useCallback(
    (listener: () => void) => system.subscribeToForeground(listener),
    [system],
  );
  return useSyncExternalStore(subscribe, () => system.isInForeground());
}
