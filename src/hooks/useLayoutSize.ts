import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import type { Size } from '../lib/map/types';

/** Returns the size of the view that gets the handler, or `initialSize` before its first layout. */
export function useLayoutSize(initialSize: Size): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState(initialSize);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A hidden screen can report an empty layout.
    if (layout.width > 0) {
      setSize({ width: layout.width, height: layout.height });
    }
  }
  return [size, handleLayout];
}
