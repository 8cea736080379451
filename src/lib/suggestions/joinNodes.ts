import { getPointAlongPolyline, measurePolylinePx } from '../cave/geometry';
import type { CaveMap } from '../cave/types';
import { createId } from '../createId';
import { getAttachedPassages, getPolyline, splitPassage } from '../editing';
import { recomputeLengths } from '../editing/lengths';
import { isAttached } from '../editing/records';

/** A passage cannot start and end at one node, so each one between the nodes gets a middle node. */
function splitLinks(caveMap: CaveMap, firstNodeId: string, secondNodeId: string): CaveMap {
  return getAttachedPassages(caveMap, firstNodeId)
    .filter(passage => isAttached(passage, secondNodeId))
    .reduce((splitMap, passage) => {
      const points = getPolyline(splitMap, passage);
      return splitPassage(splitMap, {
        passageId: passage.id,
        point: getPointAlongPolyline(points, measurePolylinePx(points) / 2),
        newNodeId: createId(),
        newPassageId: createId(),
      });
    }, caveMap);
}

/**
 * Removes one node, and moves its passages and route steps to another.
 * @throws CapacityError
 */
export function joinNodes(caveMap: CaveMap, removedNodeId: string, keptNodeId: string): CaveMap {
  const { nodes, passages, routes } = splitLinks(caveMap, removedNodeId, keptNodeId);
  const getNewId = (nodeId: string): string => (nodeId === removedNodeId ? keptNodeId : nodeId);
  const joined = {
    ...caveMap,
    nodes: nodes.filter(node => node.id !== removedNodeId),
    passages: passages.map(passage =>
      isAttached(passage, removedNodeId)
        ? {
            ...passage,
            fromNodeId: getNewId(passage.fromNodeId),
            toNodeId: getNewId(passage.toNodeId),
          }
        : passage,
    ),
    routes: routes.map(route =>
      route.nodeIds.includes(removedNodeId)
        ? { ...route, nodeIds: route.nodeIds.map(getNewId) }
        : route,
    ),
  };
  return recomputeLengths(joined, passage => isAttached(passage, keptNodeId));
}
