import { indexById } from '../cave/indexById';
import type { CaveMap, CaveNode, Passage } from '../cave/types';
import { getRemainingSteps } from './progress';
import type { Session } from './types';

/** Rebuilds the part of the cave that the itinerary covers, for use while the cave is unreadable. */
export function buildSnapshotMap(session: Session): CaveMap {
  const { cave, caveId, exitNodeIds, refugeNodeIds } = session;
  const { waypoints, steps } = session.itinerary;
  const nodes = waypoints.map(({ nodeId, name, x, y }, index): CaveNode => ({
    id: nodeId,
    caveId,
    x,
    y,
    type: exitNodeIds.includes(nodeId) ? 'exit' : 'junction',
    label: name,
    serialNumber: index + 1,
    isRefuge: refugeNodeIds.includes(nodeId),
  }));
  const passages = steps.map((step, index): Passage => ({
    id: step.passageId,
    caveId,
    fromNodeId: waypoints[index].nodeId,
    toNodeId: waypoints[index + 1].nodeId,
    bendPoints: step.points.slice(1, -1),
    type: step.passageType,
    floodRisk: step.floodRisk,
    oneWay: step.oneWay,
    isImpassable: false,
    lengthM: step.lengthM,
    lengthOverridden: true,
    note: step.note,
  }));
  // A route through via nodes can repeat a node or a passage.
  return {
    cave,
    nodes: Array.from(indexById(nodes).values()),
    passages: Array.from(indexById(passages).values()),
    routes: [],
  };
}

/**
 * True if a passage ahead is gone, impassable or has other hazards than the snapshot records. The
 * editor is out of reach during a session, so this follows only a failed read or write.
 */
export function isSnapshotOutdated(session: Session, { passages }: CaveMap): boolean {
  const passagesById = indexById(passages);
  return getRemainingSteps(session).some(step => {
    const passage = passagesById.get(step.passageId);
    return (
      !passage ||
      passage.isImpassable ||
      passage.type !== step.passageType ||
      passage.floodRisk !== step.floodRisk ||
      passage.oneWay !== step.oneWay
    );
  });
}
