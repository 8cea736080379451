import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { useServices } from '../context/ServicesContext';

/** Consumes Android's Back with `onPress` while the calling component's screen is focused. */
export function useBackButton(onPress: () => void): void {
  const { system } = useServices();
  // Resubscribing on each render would change the handlers' order of precedence.
  const onPressRef = useRef(onPress);
  useEffect(() => {
    onPressRef.current = onPress;
  });
  useFocusEffect(
    useCallback(
      () =>
        system.subscribeToBackButton(() => {
          onPressRef.current();
          return true;
        }),
      [system],
    ),
  );
}
