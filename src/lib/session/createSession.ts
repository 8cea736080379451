import type { CaveMap, Route } from '../cave/types';
import { createId } from '../createId';
import { buildItinerary, type RoutePath } from '../routing';
import type { Session, SessionGoal } from './types';

type Path = Pick<RoutePath, 'nodeIds' | 'passageIds'>;

export type SessionOptions = Pick<Session, 'goal' | 'startedAt'> &
  Partial<Pick<Session, 'routeId' | 'blockedPassageIds' | 'handsFreeMode'>>;

/** Starts a session along `path`, which must be valid on `caveMap`. */
export function createSession(caveMap: CaveMap, path: Path, options: SessionOptions): Session {
  const {
    goal,
    startedAt,
    routeId = null,
    blockedPassageIds = [],
    handsFreeMode = 'off',
  } = options;
  return {
    id: createId(),
    caveId: caveMap.cave.id,
    routeId,
    mode: goal.type === 'node' ? 'normal' : 'escape',
    currentIndex: 0,
    state: path.passageIds.length === 0 ? 'completed' : 'active',
    startedAt,
    log: [],
    goal,
    itinerary: buildItinerary(caveMap, path),
    cave: caveMap.cave,
    exitNodeIds: caveMap.nodes.filter(node => node.type === 'exit').map(node => node.id),
    refugeNodeIds: caveMap.nodes.filter(node => node.isRefuge).map(node => node.id),
    blockedPassageIds,
    detour: null,
    handsFreeMode,
    isTouchLocked: false,
  };
}

/** Starts a session along a saved route, which must not be broken. */
export function createRouteSession(caveMap: CaveMap, route: Route, startedAt: string): Session {
  const { endNodeId, viaNodeIds, avoidHighFlood, avoidSqueeze } = route;
  const goal: SessionGoal = { type: 'node', endNodeId, viaNodeIds, avoidHighFlood, avoidSqueeze };
  return createSession(caveMap, route, { goal, startedAt, routeId: route.id });
}
