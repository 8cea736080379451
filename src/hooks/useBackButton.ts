import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../context/ServicesContext';
import { useLatestCallback } from './useLatestCallback';

/** Consumes Android's Back with `onPress` while the calling component's screen is focused. */
export function useBackButton(onPress: () => void): void {
  const { system } = useServices();
  // Resubscribing on each render would change the handlers' order of precedence.
  const handlePress = useLatestCallback(() => {
    onPress();
    return true;
  });
  useFocusEffect(
    useCallback(() => system.subscribeToBackButton(handlePress), [system, handlePress]),
  );
}
