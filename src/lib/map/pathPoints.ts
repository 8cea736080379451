import { indexById } from '../cave/indexById';
import type { CaveMap, Point, Route } from '../cave/types';

/**
 * Returns the polyline of `path` in its direction of travel, bends included. It stops before the
 * first node or passage that no longer exists.
 */
export function getPathPoints(
  caveMap: Pick<CaveMap, 'nodes' | 'passages'>,
  path: Pick<Route, 'nodeIds' | 'passageIds'>,
): Point[] {
  const nodesById = indexById(caveMap.nodes);
  const passagesById = indexById(caveMap.passages);
  const points: Point[] = [];
  for (const [index, nodeId] of path.nodeIds.entries()) {
    const node = nodesById.get(nodeId);
    const passage = passagesById.get(path.passageIds[index - 1]);
    if (!node || (index > 0 && !passage)) {
      break;
    }
    if (passage) {
      const isForward = passage.toNodeId === nodeId;
      const bendPoints = isForward ? passage.bendPoints : [...passage.bendPoints].reverse();
      bendPoints.forEach(point => points.push(point));
    }
    points.push({ x: node.x, y: node.y });
  }
  return points;
}
