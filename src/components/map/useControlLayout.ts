import { useCallback, useMemo, useState } from 'react';

import type { Bounds, Insets, Size } from '../../lib/map/types';

export const CONTROL_MARGIN_DP = 10;

export type ControlCorner = 'topLeft' | 'topRight' | 'bottomLeft';

const EMPTY: Size = { width: 0, height: 0 };

interface ControlLayout {
  /** The areas that the controls cover, in dp from the map's top left corner. */
  obstacles: Bounds[];
  /** The height of the scale bar and whatever is stacked with it. */
  footerHeight: number;
  setCornerSize(corner: ControlCorner, size: Size): void;
}

function createBox(minX: number, minY: number, { width, height }: Size): Bounds {
  return { minX, minY, maxX: minX + width, maxY: minY + height };
}

/** Tracks where the controls are, so that labels and fitting can avoid them. */
export function useControlLayout(mapSize: Size | null, insets: Insets): ControlLayout {
  const [sizes, setSizes] = useState({ topLeft: EMPTY, topRight: EMPTY, bottomLeft: EMPTY });
  const { width, height } = mapSize ?? EMPTY;
  const left = insets.left + CONTROL_MARGIN_DP;
  const top = insets.top + CONTROL_MARGIN_DP;
  const right = width - insets.right - CONTROL_MARGIN_DP;
  const bottom = height - insets.bottom - CONTROL_MARGIN_DP;
  const obstacles = useMemo(
    () => [
      createBox(left, top, sizes.topLeft),
      createBox(right - sizes.topRight.width, top, sizes.topRight),
      createBox(left, bottom - sizes.bottomLeft.height, sizes.bottomLeft),
    ],
    [sizes, left, top, right, bottom],
  );
  const setCornerSize = useCallback(
    (corner: ControlCorner, size: Size) => setSizes(current => ({ ...current, [corner]: size })),
    [],
  );
  return { obstacles, footerHeight: sizes.bottomLeft.height, setCornerSize };
}
