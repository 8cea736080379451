import { useMemo } from 'react';

import { containsPoint } from '../../lib/map/bounds';
import {
  buildBendHandles,
  buildMarkerHandle,
  buildNodeHandles,
  type DragHandle,
} from '../../lib/map/dragHandles';
import { TOUCH_RADIUS_DP } from '../../lib/map/hitTest';
import type { PassageShape } from '../../lib/map/passageShapes';
import { getVisibleBounds } from '../../lib/map/transform';
import type { MapViewport } from '../../lib/map/types';
import type { CaveMapViewProps } from './types';

/** More handles than this on screen are too dense to aim at, and would leave nowhere to pan. */
const MAX_NODE_HANDLE_COUNT = 150;

/** Returns the drag handles that are on screen. */
export function useDragHandles(
  { caveMap, lines, markers, draggableNodeIds, draggablePassageId }: CaveMapViewProps,
  shapes: readonly PassageShape[],
  viewport: MapViewport | null,
): DragHandle[] {
  const { nodes } = caveMap;
  return useMemo(() => {
    if (!viewport) {
      return [];
    }
    const visibleBounds = getVisibleBounds(viewport, TOUCH_RADIUS_DP);
    const nodeIds = new Set(draggableNodeIds);
    const visibleNodes = nodes.filter(
      node => nodeIds.has(node.id) && containsPoint(visibleBounds, node),
    );
    const hasNodeHandles = visibleNodes.length > 0 && visibleNodes.length <= MAX_NODE_HANDLE_COUNT;
    const shape = shapes.find(({ passage }) => passage.id === draggablePassageId);
    return [
      ...(markers ?? [])
        .filter(marker => marker.isDraggable)
        .map(marker => buildMarkerHandle(marker, lines ?? [])),
      ...(shape ? buildBendHandles(shape) : []),
      ...(hasNodeHandles ? buildNodeHandles(visibleNodes, shapes) : []),
    ].filter(handle => containsPoint(visibleBounds, handle.point));
  }, [viewport, nodes, shapes, lines, markers, draggableNodeIds, draggablePassageId]);
}
