import { getPassagePoints } from '../cave/geometry';
import { indexById } from '../cave/indexById';
import type { CaveNode, Passage, Point } from '../cave/types';
import { computeBounds } from './bounds';
import type { Bounds } from './types';

/** A passage with the geometry that drawing and hit-testing need, in image pixels. */
export interface PassageShape {
  passage: Passage;
  points: Point[];
  bounds: Bounds;
}

export function buildPassageShapes(
  nodes: readonly CaveNode[],
  passages: readonly Passage[],
): PassageShape[] {
  const nodesById = indexById(nodes);
  return passages.map(passage => {
    const points = getPassagePoints(passage, nodesById);
    return { passage, points, bounds: computeBounds(points) };
  });
}

/** Returns the longer side of the shape's bounding box, in image pixels. */
export function measureExtentPx({ bounds }: PassageShape): number {
  return Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY);
}
