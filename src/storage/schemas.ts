import * as v from 'valibot';

import {
  FLOOD_RISKS,
  NODE_TYPES,
  PASSAGE_TYPES,
  type Cave,
  type CaveNode,
  type Passage,
  type Route,
} from '../lib/cave/types';
import { HANDS_FREE_METHODS, THEME_PREFERENCES, type Settings } from '../lib/settings';
import { LENGTH_UNITS } from '../lib/units';
import { SURVEY_DIRECTORY } from '../services/fileStore';
import type { CaveSummary } from './types';

// These schemas reject what would crash a screen or mislead the router. Input limits, such as the
// length of a label, belong to the forms: exceeding one must never make a map unreadable.

const finiteNumberSchema = v.pipe(v.number(), v.finite());

export const magnitudeSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
export const indexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));
export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
export const pointSchema = v.object({ x: finiteNumberSchema, y: finiteNumberSchema });

const positiveNumberSchema = v.pipe(v.number(), v.finite(), v.gtValue(0));
const surveyPathSchema = v.pipe(v.string(), v.startsWith(`${SURVEY_DIRECTORY}/`), v.excludes('..'));

export const filePathsSchema = v.array(surveyPathSchema);

export const caveSchema: v.GenericSchema<Cave> = v.object({
  // The id is one segment of a storage key.
  id: v.pipe(v.string(), v.regex(/^[^/#]+$/)),
  name: v.string(),
  imageUri: surveyPathSchema,
  thumbnailUri: surveyPathSchema,
  imageWidth: positiveNumberSchema,
  imageHeight: positiveNumberSchema,
  metresPerPixel: v.nullable(positiveNumberSchema),
  northOffsetDeg: finiteNumberSchema,
  declinationDeg: finiteNumberSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export const summarySchema: v.GenericSchema<CaveSummary> = v.object({
  cave: caveSchema,
  nodeCount: indexSchema,
  routeCount: indexSchema,
  tracedLengthM: magnitudeSchema,
});

export const nodesSchema: v.GenericSchema<CaveNode[]> = v.array(
  v.object({
    id: v.string(),
    caveId: v.string(),
    ...pointSchema.entries,
    type: v.picklist(NODE_TYPES),
    label: v.string(),
    serialNumber: indexSchema,
    isRefuge: v.boolean(),
  }),
);

export const passagesSchema: v.GenericSchema<Passage[]> = v.array(
  v.object({
    id: v.string(),
    caveId: v.string(),
    fromNodeId: v.string(),
    toNodeId: v.string(),
    bendPoints: v.array(pointSchema),
    type: v.picklist(PASSAGE_TYPES),
    floodRisk: v.picklist(FLOOD_RISKS),
    oneWay: v.boolean(),
    isImpassable: v.boolean(),
    lengthM: magnitudeSchema,
    lengthOverridden: v.boolean(),
    note: v.string(),
  }),
);

export const routesSchema: v.GenericSchema<Route[]> = v.array(
  v.object({
    id: v.string(),
    caveId: v.string(),
    name: v.string(),
    startNodeId: v.string(),
    endNodeId: v.string(),
    viaNodeIds: v.array(v.string()),
    avoidHighFlood: v.boolean(),
    avoidSqueeze: v.boolean(),
    nodeIds: v.array(v.string()),
    passageIds: v.array(v.string()),
    totalLengthM: magnitudeSchema,
    estMinutes: magnitudeSchema,
    createdAt: timestampSchema,
  }),
);

export const settingsSchema: v.GenericSchema<Settings> = v.object({
  paceMPerMin: positiveNumberSchema,
  handsFreeMethod: v.picklist(HANDS_FREE_METHODS),
  shakeThresholdG: positiveNumberSchema,
  highContrast: v.boolean(),
  theme: v.picklist(THEME_PREFERENCES),
  lengthUnit: v.picklist(LENGTH_UNITS),
});
