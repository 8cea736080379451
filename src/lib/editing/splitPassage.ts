import { measureDistancePx, measurePolylinePx, projectOntoPolyline } from '../cave/geometry';
import type { CaveMap, Passage, Point, Route } from '../cave/types';
import { assertPassageCapacity } from './capacity';
import { computeLengthM } from './lengths';
import { addNode } from './nodes';
import { getPolyline, getRecord, replaceRecord } from './records';

/** A bend this close to the split point is replaced by the new node. */
const COINCIDENT_DISTANCE_PX = 1e-6;

export interface SplitRequest {
  passageId: string;
  /** The passage is split at its nearest position to `point`. */
  point: Point;
  newNodeId: string;
  /** Identifies the part from the new node onwards; the first part keeps `passageId`. */
  newPassageId: string;
}

function splitRouteSteps(route: Route, first: Passage, second: Passage): Route {
  if (!route.passageIds.includes(first.id)) {
    return route;
  }
  const nodeIds = [route.nodeIds[0]];
  const passageIds: string[] = [];
  route.passageIds.forEach((passageId, index) => {
    if (passageId === first.id) {
      const isForward = route.nodeIds[index] === first.fromNodeId;
      passageIds.push(...(isForward ? [first.id, second.id] : [second.id, first.id]));
      nodeIds.push(first.toNodeId);
    } else {
      passageIds.push(passageId);
    }
    nodeIds.push(route.nodeIds[index + 1]);
  });
  return { ...route, nodeIds, passageIds };
}

/**
 * Inserts a junction into a passage and into every route that uses it. An overridden length is
 * shared in proportion to the parts' plan lengths.
 * @throws CapacityError
 */
export function splitPassage(caveMap: CaveMap, request: SplitRequest): CaveMap {
  assertPassageCapacity(caveMap, 1);
  const passage = getRecord(caveMap.passages, request.passageId);
  const points = getPolyline(caveMap, passage);
  const { point, segmentIndex } = projectOntoPolyline(points, request.point);
  const firstPoints = [...points.slice(0, segmentIndex + 1), point];
  const secondPoints = [point, ...points.slice(segmentIndex + 1)];
  const totalPx = measurePolylinePx(points);

  function buildPart(partPoints: Point[]): Passage {
    const fraction = totalPx === 0 ? 0.5 : measurePolylinePx(partPoints) / totalPx;
    return {
      ...passage,
      bendPoints: partPoints
        .slice(1, -1)
        .filter(bend => measureDistancePx(bend, point) > COINCIDENT_DISTANCE_PX),
      lengthM: passage.lengthOverridden
        ? passage.lengthM * fraction
        : computeLengthM(caveMap.cave, partPoints),
    };
  }

  const first = { ...buildPart(firstPoints), toNodeId: request.newNodeId };
  const second = {
    ...buildPart(secondPoints),
    id: request.newPassageId,
    fromNodeId: request.newNodeId,
  };
  return {
    ...addNode(caveMap, { id: request.newNodeId, ...point }),
    passages: [...replaceRecord(caveMap.passages, first), second],
    routes: caveMap.routes.map(route => splitRouteSteps(route, first, second)),
  };
}
