import { useEffect, useState, type ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

/** Longer than the interval of a double tap, and shorter than it takes to read new content. */
const GUARD_DURATION_MS = 400;

/**
 * Absorbs the touches on its parent just after it mounts, so that the second half of a double press
 * cannot reach the control that the first half revealed. Render it last; a new `key` rearms it.
 */
export function DoublePressGuard(): ReactElement | null {
  const [isArmed, setIsArmed] = useState(true);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsArmed(false), GUARD_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return isArmed ? (
    <Pressable
      aria-hidden
      tabIndex={-1}
      android_disableSound
      // On Android, Gesture Handler passes touches through a view that has no background drawable.
      android_ripple={{ color: 'transparent' }}
      style={StyleSheet.absoluteFill}
    />
  ) : null;
}
