import { useCallback, useMemo, useState } from 'react';

import type { Bounds, Insets, Size } from '../../lib/map/types';

export const CONTROL_MARGIN_DP = 10;

export type ControlCorner = 'topLeft' | 'topRight' | 'bottomLeft';

const EMPTY_SIZE: Size = { width: 0, height: 0 };
const MIN_FIT_PADDING: Insets = { top: 44, right: 80, bottom: 60, left: 36 };
/** From a control to the centre of the nearest fitted symbol. */
const FIT_GAP_DP = 14;

interface ControlLayout {
  /** The areas that the controls cover, in dp from the map's top left corner. */
  obstacles: Bounds[];
  /** The room that fitted points leave for their labels and for the controls. */
  fitPadding: Insets;
  setCornerSize(corner: ControlCorner, size: Size): void;
}

function createBox(minX: number, minY: number, { width, height }: Size): Bounds {
  return { minX, minY, maxX: minX + width, maxY: minY + height };
}

function computeFitPadding({ topLeft, topRight, bottomLeft }: Record<ControlCorner, Size>): Insets {
  const getPadding = (side: keyof Insets, controlDp: number): number =>
    Math.max(MIN_FIT_PADDING[side], Math.round(controlDp) + CONTROL_MARGIN_DP + FIT_GAP_DP);
  const isTopLeftRow = topLeft.width > topLeft.height;
  return {
    top: getPadding('top', isTopLeftRow ? topLeft.height : 0),
    right: getPadding('right', topRight.width),
    bottom: getPadding('bottom', bottomLeft.height),
    left: getPadding('left', isTopLeftRow ? 0 : topLeft.width),
  };
}

/** Tracks where the controls are, so that labels and fitting can avoid them. */
export function useControlLayout(mapSize: Size | null, insets: Insets): ControlLayout {
  const [sizes, setSizes] = useState({
    topLeft: EMPTY_SIZE,
    topRight: EMPTY_SIZE,
    bottomLeft: EMPTY_SIZE,
  });
  const { width, height } = mapSize ?? EMPTY_SIZE;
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
  return { obstacles, fitPadding: computeFitPadding(sizes), setCornerSize };
}
