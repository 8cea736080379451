import type { CaveMap, CaveNode, Passage, Route } from '../../src/lib/cave/types';
import {
  applySessionEvent,
  createRouteSession,
  type Session,
  type SessionEvent,
} from '../../src/lib/session';
import { buildCaveMap, buildNode, buildPassage, buildRoute } from './caveBuilders';

export const TAP_NEXT: SessionEvent = { type: 'advance', source: 'tap' };

interface CaveChanges {
  nodes?: Record<string, Partial<CaveNode>>;
  passages?: Record<string, Partial<Passage>>;
  route?: Partial<Route>;
}

/**
 * The saved route runs from the exit A to F, along 10 m walks. The bypass through X is longer.
 *
 *   A - B - C - D
 *        \     /|
 *          X    E - F
 */
export function buildTripCave({ nodes = {}, passages = {}, route }: CaveChanges = {}): CaveMap {
  return buildCaveMap({
    nodes: [
      buildNode('A', { x: 100, y: 100, type: 'exit' }),
      buildNode('B', { x: 300, y: 100 }),
      buildNode('C', { x: 500, y: 100 }),
      buildNode('D', { x: 700, y: 100 }),
      buildNode('E', { x: 700, y: 300 }),
      buildNode('F', { x: 900, y: 300 }),
      buildNode('X', { x: 500, y: 300 }),
    ].map(node => ({ ...node, ...nodes[node.id] })),
    passages: [
      buildPassage('A', 'B'),
      buildPassage('B', 'C'),
      buildPassage('C', 'D'),
      buildPassage('D', 'E'),
      buildPassage('E', 'F'),
      buildPassage('B', 'X', { lengthM: 25 }),
      buildPassage('X', 'D', { lengthM: 20 }),
    ].map(passage => ({ ...passage, ...passages[passage.id] })),
    routes: [buildRoute(['A', 'B', 'C', 'D', 'E', 'F'], route)],
  });
}

/** One unbranched passage, from an exit to "Station <nodeCount>". The saved route follows it. */
export function buildLinearCave(nodeCount: number): CaveMap {
  const nodeIds = Array.from({ length: nodeCount }, (_, index) => `Station ${index + 1}`);
  return buildCaveMap({
    nodes: nodeIds.map((id, index) =>
      buildNode(id, { x: 2 * index, y: 100, type: index === 0 ? 'exit' : 'junction' }),
    ),
    passages: nodeIds.slice(1).map((id, index) => buildPassage(nodeIds[index], id)),
    routes: [buildRoute(nodeIds)],
  });
}

export function applyEvents(session: Session, ...events: SessionEvent[]): Session {
  const at = new Date().toISOString();
  return events.reduce((current, event) => applySessionEvent(current, event, at), session);
}

/** Starts the cave's first route, and taps Next until the current waypoint is at `index`. */
export function buildSessionAt(index: number, caveMap = buildTripCave()): Session {
  const session = createRouteSession(caveMap, caveMap.routes[0], new Date().toISOString());
  return applyEvents(session, ...Array(index).fill(TAP_NEXT));
}

/** Returns the node ids of the itinerary as one string, such as "ABCDEF". */
export function joinNodeIds({ itinerary }: Session): string {
  return itinerary.waypoints.map(waypoint => waypoint.nodeId).join('');
}
