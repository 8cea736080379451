import { measureDistancePx, projectOntoPolyline } from '../cave/geometry';
import type { CaveMap, Point } from '../cave/types';
import { findOverlaps, type OverlapEnd } from './findOverlaps';
import { addPassages, deletePassages, type PassageDraft } from './passages';
import { getPolyline, getRecord } from './records';
import { splitPassage } from './splitPassage';

/** Returns the vertices of `points` that lie strictly between two distances from its start. */
function getVerticesBetween(points: Point[], startPx: number, endPx: number): Point[] {
  let offsetPx = 0;
  return points.slice(1, -1).filter((vertex, index) => {
    offsetPx += measureDistancePx(points[index], vertex);
    return offsetPx > startPx && offsetPx < endPx;
  });
}

function getNearestPassageId(caveMap: CaveMap, passageIds: string[], point: Point): string {
  const distancesPx = passageIds.map(id => {
    const points = getPolyline(caveMap, getRecord(caveMap.passages, id));
    return projectOntoPolyline(points, point).distancePx;
  });
  return passageIds[distancesPx.indexOf(Math.min(...distancesPx))];
}

/**
 * Replaces a newly drawn passage with those of its parts that do not run along older passages.
 * Each part branches from a junction on the existing passage. Returns `caveMap` itself if the
 * passage runs along none. The passage must not have an overridden length or be on a route.
 * @throws CapacityError
 */
export function mergeOverlaps(caveMap: CaveMap, passageId: string, tolerancePx: number): CaveMap {
  const line = getRecord(caveMap.passages, passageId);
  const overlaps = findOverlaps(caveMap, line, tolerancePx);
  if (overlaps.length === 0) {
    return caveMap;
  }
  const points = getPolyline(caveMap, line);
  const overlappedIds = overlaps.map(overlap => overlap.passageId);
  const branches: PassageDraft[] = [];
  let merged = deletePassages(caveMap, [passageId]);
  let branchStart = { nodeId: line.fromNodeId, offsetPx: 0 };
  let idCount = 0;

  // Deterministic, so that merging the same line in each undo state creates the same records.
  function deriveId(): string {
    idCount += 1;
    return `${passageId}-${idCount}`;
  }

  function ensureNode({ nodeId, point }: OverlapEnd): string {
    if (nodeId !== null) {
      return nodeId;
    }
    // An earlier split may have moved `point` to another part of the overlapped passage.
    const partId = getNearestPassageId(merged, overlappedIds, point);
    const ids = { newNodeId: deriveId(), newPassageId: deriveId() };
    merged = splitPassage(merged, { passageId: partId, point, ...ids });
    overlappedIds.push(ids.newPassageId);
    return ids.newNodeId;
  }

  function addBranch(toNodeId: string, endPx: number): void {
    if (toNodeId !== branchStart.nodeId) {
      const bendPoints = getVerticesBetween(points, branchStart.offsetPx, endPx);
      const fromNodeId = branchStart.nodeId;
      branches.push({ ...line, id: deriveId(), fromNodeId, toNodeId, bendPoints });
    }
  }

  for (const { entry, exit } of overlaps) {
    addBranch(ensureNode(entry), entry.offsetPx);
    branchStart = { nodeId: ensureNode(exit), offsetPx: exit.offsetPx };
  }
  addBranch(line.toNodeId, Infinity);
  return addPassages(merged, branches);
}
