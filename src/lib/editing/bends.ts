import { projectOntoPolyline } from '../cave/geometry';
import type { CaveMap, Passage, Point } from '../cave/types';
import { deleteNode } from './nodes';
import { addPassage, getReversedPassage, setBendPoints } from './passages';
import { getAttachedPassages, getPolyline, getRecord } from './records';

/** Inserts a bend at the passage's nearest position to `target`, which keeps its shape. */
export function insertBend(caveMap: CaveMap, passageId: string, target: Point): CaveMap {
  const passage = getRecord(caveMap.passages, passageId);
  const { point, segmentIndex } = projectOntoPolyline(getPolyline(caveMap, passage), target);
  const bendPoints = [...passage.bendPoints];
  bendPoints.splice(segmentIndex, 0, point);
  return setBendPoints(caveMap, passageId, bendPoints);
}

export function moveBend(
  caveMap: CaveMap,
  passageId: string,
  bendIndex: number,
  point: Point,
): CaveMap {
  const { bendPoints } = getRecord(caveMap.passages, passageId);
  const movedPoints = bendPoints.map((bend, index) => (index === bendIndex ? point : bend));
  return setBendPoints(caveMap, passageId, movedPoints);
}

export function deleteBend(caveMap: CaveMap, passageId: string, bendIndex: number): CaveMap {
  const { bendPoints } = getRecord(caveMap.passages, passageId);
  const remainingPoints = bendPoints.filter((_, index) => index !== bendIndex);
  return setBendPoints(caveMap, passageId, remainingPoints);
}

function canConcatenate(incoming: Passage, outgoing: Passage): boolean {
  return (
    incoming.fromNodeId !== outgoing.toNodeId &&
    incoming.type === outgoing.type &&
    incoming.floodRisk === outgoing.floodRisk &&
    incoming.isImpassable === outgoing.isImpassable &&
    incoming.note === outgoing.note &&
    [incoming, outgoing].every(passage => !passage.oneWay && !passage.lengthOverridden)
  );
}

/**
 * Replaces a node and its two passages with one passage that bends there and has the newer
 * passage's id. Returns `caveMap` itself if that would lose any information or break a route.
 */
export function convertNodeToBend(caveMap: CaveMap, nodeId: string): CaveMap {
  const node = getRecord(caveMap.nodes, nodeId);
  const attached = getAttachedPassages(caveMap, nodeId);
  const isPlainJunction = node.type === 'junction' && node.label === '' && !node.isRefuge;
  const isOnRoute = caveMap.routes.some(route => route.nodeIds.includes(nodeId));
  if (!isPlainJunction || isOnRoute || attached.length !== 2) {
    return caveMap;
  }
  const [older, newer] = attached;
  const incoming = older.toNodeId === nodeId ? older : getReversedPassage(older);
  const outgoing = newer.fromNodeId === nodeId ? newer : getReversedPassage(newer);
  if (!canConcatenate(incoming, outgoing)) {
    return caveMap;
  }
  return addPassage(deleteNode(caveMap, nodeId), {
    ...outgoing,
    fromNodeId: incoming.fromNodeId,
    bendPoints: [...incoming.bendPoints, { x: node.x, y: node.y }, ...outgoing.bendPoints],
  });
}
