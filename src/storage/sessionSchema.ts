import * as v from 'valibot';

import { FLOOD_RISKS, PASSAGE_TYPES } from '../lib/cave/types';
import {
  ADVANCE_METHODS,
  HANDS_FREE_MODES,
  SESSION_MODES,
  SESSION_STATES,
  type Session,
} from '../lib/session/types';
import { caveSchema, indexSchema, magnitudeSchema, pointSchema, timestampSchema } from './schemas';

const stepSchema = v.object({
  passageId: v.string(),
  passageType: v.picklist(PASSAGE_TYPES),
  floodRisk: v.picklist(FLOOD_RISKS),
  oneWay: v.boolean(),
  note: v.string(),
  lengthM: magnitudeSchema,
  cost: magnitudeSchema,
  bearingDeg: v.nullable(magnitudeSchema),
  arrivalBearingDeg: v.nullable(magnitudeSchema),
  points: v.pipe(v.array(pointSchema), v.minLength(2)),
});

const itinerarySchema = v.pipe(
  v.object({
    waypoints: v.array(v.object({ ...pointSchema.entries, nodeId: v.string(), name: v.string() })),
    steps: v.array(stepSchema),
  }),
  v.check(
    ({ waypoints, steps }) => waypoints.length === steps.length + 1,
    'waypoints.length must equal steps.length + 1',
  ),
);

const goalSchema = v.variant('type', [
  v.object({
    type: v.literal('node'),
    endNodeId: v.string(),
    viaNodeIds: v.array(v.string()),
    avoidHighFlood: v.boolean(),
    avoidSqueeze: v.boolean(),
  }),
  v.object({ type: v.literal('exit') }),
  v.object({ type: v.literal('refuge') }),
]);

const logEntrySchema = v.object({
  index: indexSchema,
  at: timestampSchema,
  method: v.picklist(ADVANCE_METHODS),
  isEstimate: v.boolean(),
  waypointName: v.string(),
});

const detourSchema = v.object({
  startIndex: indexSchema,
  previousItinerary: itinerarySchema,
});

export const sessionSchema: v.GenericSchema<Session> = v.pipe(
  v.object({
    id: v.string(),
    caveId: v.string(),
    routeId: v.nullable(v.string()),
    mode: v.picklist(SESSION_MODES),
    currentIndex: indexSchema,
    state: v.picklist(SESSION_STATES),
    startedAt: timestampSchema,
    log: v.array(logEntrySchema),
    goal: goalSchema,
    itinerary: itinerarySchema,
    cave: caveSchema,
    exitNodeIds: v.array(v.string()),
    refugeNodeIds: v.array(v.string()),
    blockedPassageIds: v.array(v.string()),
    detour: v.nullable(detourSchema),
    handsFreeMode: v.picklist(HANDS_FREE_MODES),
    isTouchLocked: v.boolean(),
  }),
  v.check(
    ({ currentIndex, itinerary }) => currentIndex < itinerary.waypoints.length,
    'currentIndex must be less than itinerary.waypoints.length',
  ),
);
