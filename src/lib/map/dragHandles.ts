import type { CaveNode, Point } from '../cave/types';
import { TOUCH_RADIUS_DP } from './hitTest';
import type { PassageShape } from './passageShapes';
import { projectPoint } from './transform';
import type { DragTarget, MapLine, MapMarker, MapTransform } from './types';

/** Something that a drag can move, in image pixels. */
export interface DragHandle {
  target: DragTarget;
  point: Point;
  /** The neighbouring vertices, which stay joined to the handle while it moves. */
  anchors: Point[];
}

export function buildNodeHandles(
  nodes: readonly CaveNode[],
  shapes: readonly PassageShape[],
): DragHandle[] {
  const handlesByNodeId = new Map<string, DragHandle>();
  for (const { id, x, y } of nodes) {
    handlesByNodeId.set(id, { target: { kind: 'node', nodeId: id }, point: { x, y }, anchors: [] });
  }
  for (const { passage, points } of shapes) {
    handlesByNodeId.get(passage.fromNodeId)?.anchors.push({ ...points[1] });
    handlesByNodeId.get(passage.toNodeId)?.anchors.push({ ...points[points.length - 2] });
  }
  return Array.from(handlesByNodeId.values());
}

export function buildBendHandles({ passage, points }: PassageShape): DragHandle[] {
  return passage.bendPoints.map((point, bendIndex) => ({
    target: { kind: 'bend', passageId: passage.id, bendIndex },
    point: { ...point },
    anchors: [{ ...points[bendIndex] }, { ...points[bendIndex + 2] }],
  }));
}

/** A marker that lies on a vertex of a line stays joined to that vertex's neighbours. */
export function buildMarkerHandle({ id, x, y }: MapMarker, lines: readonly MapLine[]): DragHandle {
  const isAtMarker = (vertex?: Point): boolean => vertex?.x === x && vertex.y === y;
  const anchors = lines.flatMap(({ points }) =>
    points.filter((_, index) => isAtMarker(points[index - 1]) || isAtMarker(points[index + 1])),
  );
  return {
    target: { kind: 'marker', markerId: id },
    point: { x, y },
    anchors: anchors.map(anchor => ({ x: anchor.x, y: anchor.y })),
  };
}

/** Returns the handle nearest to a touch at `viewportPoint`, or null if none is within reach. */
export function findDragHandle(
  handles: readonly DragHandle[],
  viewportPoint: Point,
  transform: MapTransform,
): DragHandle | null {
  'worklet';
  let nearest: DragHandle | null = null;
  let nearestDistanceDp = TOUCH_RADIUS_DP;
  for (const handle of handles) {
    const { x, y } = projectPoint(handle.point, transform);
    const distanceDp = Math.hypot(x - viewportPoint.x, y - viewportPoint.y);
    if (distanceDp < nearestDistanceDp) {
      nearest = handle;
      nearestDistanceDp = distanceDp;
    }
  }
  return nearest;
}
