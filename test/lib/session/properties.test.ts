import fc from 'fast-check';
import * as v from 'valibot';
import { FLOOD_RISKS, type CaveMap } from '../../../src/lib/cave/types';
import { buildCaveGraph, buildItinerary } from '../../../src/lib/routing';
import {
  buildSnapshotMap,
  createEscapeSession,
  getConfirmedIndex,
  getCurrentStep,
  getCurrentWaypoint,
  HANDS_FREE_MODES,
  planEscapeOptions,
  reportBlockage,
  undoBlockage,
  type Session,
  type SessionEvent,
} from '../../../src/lib/session';
import { sessionSchema } from '../../../src/storage/sessionSchema';
import { applyEvents, buildSessionAt, buildTripCave } from '../../support/sessionBuilders';

type Action = SessionEvent | { type: 'reportBlockage' | 'undoBlockage' | 'escape' };

interface Transition {
  caveMap: CaveMap;
  before: Session;
  action: Action;
  after: Session;
}

const randomAction: fc.Arbitrary<Action> = fc.oneof(
  {
    weight: 8,
    arbitrary: fc
      .constantFrom('tap', 'tap', 'shake', 'timed')
      .map(source => ({ type: 'advance' as const, source })),
  },
  fc.integer({ min: -1, max: 9 }).map(index => ({ type: 'jump' as const, index })),
  {
    weight: 2,
    arbitrary: fc
      .constantFrom(...HANDS_FREE_MODES)
      .map(handsFreeMode => ({ type: 'setHandsFreeMode' as const, handsFreeMode })),
  },
  {
    weight: 8,
    arbitrary: fc
      .constantFrom('goBack', 'resume', 'unlock', 'reportBlockage', 'undoBlockage')
      .map(type => ({ type })),
  },
  {
    weight: 2,
    arbitrary: fc.constantFrom('pause', 'lock', 'escape', 'exit').map(type => ({ type })),
  },
);

const randomCaveMap = fc
  .record({
    passages: fc.dictionary(
      fc.constantFrom('A-B', 'B-C', 'C-D', 'D-E', 'B-X', 'X-D'),
      fc.record({ oneWay: fc.boolean(), floodRisk: fc.constantFrom(...FLOOD_RISKS) }),
      { maxKeys: 3 },
    ),
    nodes: fc.record({ E: fc.record({ isRefuge: fc.boolean() }) }),
    route: fc.record({ viaNodeIds: fc.subarray(['C', 'E']) }),
  })
  .map(buildTripCave);

function startEscape(session: Session, caveMap: CaveMap): Session {
  const { nodes, passages } = caveMap;
  const startNode = nodes.find(node => node.id === getCurrentWaypoint(session).nodeId);
  const { blockedPassageIds, startedAt, handsFreeMode } = session;
  const options = planEscapeOptions(buildCaveGraph(nodes, passages), startNode, blockedPassageIds);
  const offer = options.offers.pop();
  return offer
    ? createEscapeSession(caveMap, offer, { startedAt, blockedPassageIds, handsFreeMode })
    : session;
}

function applyAction(session: Session, action: Action, caveMap: CaveMap): Session {
  switch (action.type) {
    case 'reportBlockage':
      return reportBlockage(session, caveMap);
    case 'undoBlockage':
      return undoBlockage(session, caveMap);
    case 'escape':
      return startEscape(session, caveMap);
    default:
      return applyEvents(session, action);
  }
}

/** Asserts `check` on each transition of random trips that satisfies `isRelevant`. */
function checkTransitions(
  check: (transition: Transition) => void,
  isRelevant: (transition: Transition) => boolean = () => true,
) {
  let checkCount = 0;
  const actions = fc.array(randomAction, { minLength: 10, maxLength: 30 });
  fc.assert(
    fc.property(randomCaveMap, actions, (caveMap, tripActions) => {
      tripActions.reduce(
        (before, action) => {
          const after = applyAction(before, action, caveMap);
          const transition = { caveMap, before, action, after };
          if (isRelevant(transition)) {
            check(transition);
            checkCount++;
          }
          return after;
        },
        buildSessionAt(0, caveMap),
      );
    }),
  );
  expect(checkCount).toBeGreaterThan(10);
}

const isSameSession = ({ before, after }: Transition) => before.id === after.id;

test('every session survives storage unchanged', () => {
  checkTransitions(({ after }) => {
    expect(v.parse(sessionSchema, JSON.parse(JSON.stringify(after)))).toEqual(after);
  });
});

test('unless abandoned, a session is completed exactly when it is at its final waypoint', () => {
  checkTransitions(
    ({ after }) => expect(after.state === 'completed').toBe(getCurrentStep(after) === undefined),
    ({ after }) => after.state !== 'abandoned',
  );
});

test('the itinerary is always a connected path that respects one-way passages', () => {
  checkTransitions(({ caveMap, after: { itinerary } }) => {
    itinerary.steps.forEach((step, index) => {
      const [fromId, toId] = itinerary.waypoints.slice(index).map(waypoint => waypoint.nodeId);
      const isOneWay = caveMap.passages.find(({ id }) => id === step.passageId)?.oneWay;
      const allowedIds = [`${fromId}-${toId}`, ...(isOneWay ? [] : [`${toId}-${fromId}`])];
      expect(allowedIds).toContain(step.passageId);
    });
  });
});

test('an advance never passes through a blocked passage', () => {
  checkTransitions(
    ({ before }) => {
      expect(before.blockedPassageIds).not.toContain(getCurrentStep(before)?.passageId);
    },
    ({ action, before, after }) => action.type === 'advance' && after !== before,
  );
});

test('reporting or undoing a blockage never moves the caver', () => {
  checkTransitions(
    ({ before, after }) => expect(getCurrentWaypoint(after)).toEqual(getCurrentWaypoint(before)),
    ({ action }) => action.type.endsWith('Blockage'),
  );
});

test('undo directly after a report restores the itinerary and the blockages', () => {
  checkTransitions(
    ({ caveMap, before, after }) => {
      expect(undoBlockage(after, caveMap)).toEqual({ ...before, detour: null });
    },
    ({ action, before, after }) => action.type === 'reportBlockage' && after !== before,
  );
});

test('the last log entry names the current waypoint', () => {
  checkTransitions(
    ({ after }) => {
      expect(after.log[after.log.length - 1]).toMatchObject({
        index: after.currentIndex,
        waypointName: getCurrentWaypoint(after).name,
      });
    },
    ({ after }) => after.log.length > 0,
  );
});

test('the last confirmed waypoint is never ahead of the current one', () => {
  checkTransitions(({ after }) => {
    expect(getConfirmedIndex(after)).toBeLessThanOrEqual(after.currentIndex);
  });
});

test('a locked session changes only by unlocking or by a hands-free advance', () => {
  checkTransitions(
    ({ before, after }) => expect(after).toBe(before),
    transition => {
      const { action, before } = transition;
      const isHandsFree = action.type === 'advance' && action.source !== 'tap';
      const isExempt = isHandsFree || action.type === 'unlock';
      return before.isTouchLocked && !isExempt && isSameSession(transition);
    },
  );
});

test('an abandoned session never changes', () => {
  checkTransitions(
    ({ before, after }) => expect(after).toBe(before),
    transition => transition.before.state === 'abandoned' && isSameSession(transition),
  );
});

test('the snapshot map gives the same itinerary as the cave', () => {
  checkTransitions(({ after }) => {
    const { waypoints, steps } = after.itinerary;
    const path = {
      nodeIds: waypoints.map(waypoint => waypoint.nodeId),
      passageIds: steps.map(step => step.passageId),
    };
    expect(buildItinerary(buildSnapshotMap(after), path)).toEqual(after.itinerary);
  });
});
