import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

/** Returns `value` while the screen is focused, and its last focused value while it is covered. */
export function useFocusedValue<T extends object>(value: T): T {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && focusedValue !== value) {
    setFocusedValue(value);
  }
  return isFocused ? value : focusedValue;
}
