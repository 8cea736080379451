import { convertToDegrees, wrapDegrees } from '../angles';
import { getPassagePoints, getPointAlongPolyline } from '../cave/geometry';
import { indexById } from '../cave/indexById';
import { getNodeName, PASSAGE_TYPE_NAMES } from '../cave/names';
import type { Cave, CaveMap, Point } from '../cave/types';
import { formatLength, type LengthUnit } from '../units';
import { computePassageCost } from './cost';
import type { Itinerary, RoutePath, RouteStep, Waypoint } from './types';

/** A passage with bends takes its bearing from this much of its length. */
const BEARING_DISTANCE_M = 5;

/** Returns the magnetic bearing from `start` to `end`, or null if they coincide. */
export function computeBearingDeg(
  start: Point,
  end: Point,
  cave: Pick<Cave, 'northOffsetDeg' | 'declinationDeg'>,
): number | null {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  if (dx === 0 && dy === 0) {
    return null;
  }
  const imageBearingDeg = convertToDegrees(Math.atan2(dx, -dy));
  return wrapDegrees(Math.round(imageBearingDeg - cave.northOffsetDeg - cave.declinationDeg));
}

/** Returns the point that a caver at `points[0]` sights on. */
function getSightingPoint(points: readonly Point[], cave: Cave): Point {
  return points.length === 2 || cave.metresPerPixel === null
    ? points[1]
    : getPointAlongPolyline(points, BEARING_DISTANCE_M / cave.metresPerPixel);
}

function getRecord<T>(recordsById: ReadonlyMap<string, T>, id: string): T {
  const record = recordsById.get(id);
  if (record === undefined) {
    throw new Error(`The path references ${id}, which is not in the cave map`);
  }
  return record;
}

/** Expands `path`, which must be valid on `caveMap`, to its waypoints and steps. */
export function buildItinerary(
  { cave, nodes, passages }: CaveMap,
  path: Pick<RoutePath, 'nodeIds' | 'passageIds'>,
): Itinerary {
  const nodesById = indexById(nodes);
  const passagesById = indexById(passages);

  const waypoints = path.nodeIds.map((nodeId): Waypoint => {
    const node = getRecord(nodesById, nodeId);
    return { nodeId, name: getNodeName(node), x: node.x, y: node.y };
  });

  const steps = path.passageIds.map((passageId, stepIndex): RouteStep => {
    const passage = getRecord(passagesById, passageId);
    const storedPoints = getPassagePoints(passage, nodesById);
    const reversedPoints = [...storedPoints].reverse();
    const [points, returnPoints] =
      passage.fromNodeId === path.nodeIds[stepIndex]
        ? [storedPoints, reversedPoints]
        : [reversedPoints, storedPoints];
    return {
      passageId,
      passageType: passage.type,
      floodRisk: passage.floodRisk,
      oneWay: passage.oneWay,
      note: passage.note,
      lengthM: passage.lengthM,
      cost: computePassageCost(passage),
      bearingDeg: computeBearingDeg(points[0], getSightingPoint(points, cave), cave),
      arrivalBearingDeg: computeBearingDeg(
        getSightingPoint(returnPoints, cave),
        returnPoints[0],
        cave,
      ),
      points,
    };
  });

  return { waypoints, steps };
}

/** Formats a step as "Crawl 14 m, bearing 212°", or as "Pitch 18 m" if it has no bearing. */
export function formatStepText(
  step: Pick<RouteStep, 'passageType' | 'lengthM' | 'bearingDeg'>,
  unit: LengthUnit,
): string {
  const text = `${PASSAGE_TYPE_NAMES[step.passageType]} ${formatLength(step.lengthM, unit)}`;
  return step.bearingDeg === null ? text : `${text}, bearing ${step.bearingDeg}°`;
}
