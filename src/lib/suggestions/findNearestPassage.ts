import { getPassagePoints, projectOntoPolyline } from '../cave/geometry';
import { indexById } from '../cave/indexById';
import type { CaveMap, Passage, Point } from '../cave/types';

export function findNearestPassage(
  caveMap: CaveMap,
  point: Point,
  maxDistancePx: number,
): Passage | null {
  const nodesById = indexById(caveMap.nodes);
  let nearest: Passage | null = null;
  let nearestDistancePx = maxDistancePx;
  for (const passage of caveMap.passages) {
    const { distancePx } = projectOntoPolyline(getPassagePoints(passage, nodesById), point);
    if (distancePx <= nearestDistancePx) {
      nearest = passage;
      nearestDistancePx = distancePx;
    }
  }
  return nearest;
}
