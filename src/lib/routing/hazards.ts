import type { RouteStep } from './types';

const HAZARD_TYPES = [
  'highFloodRisk',
  'pitch',
  'squeeze',
  'water',
  'oneWay',
  'lowFloodRisk',
] as const;
export type HazardType = (typeof HAZARD_TYPES)[number];

export const HAZARD_NAMES: Record<HazardType, string> = {
  highFloodRisk: 'High flood risk',
  pitch: 'Pitch',
  squeeze: 'Squeeze',
  water: 'Water',
  oneWay: 'One-way',
  lowFloodRisk: 'Low flood risk',
};

type HazardFields = Pick<RouteStep, 'passageType' | 'floodRisk' | 'oneWay'>;

const HAZARD_PREDICATES: Record<HazardType, (step: HazardFields) => boolean> = {
  highFloodRisk: step => step.floodRisk === 'high',
  pitch: step => step.passageType === 'pitch',
  squeeze: step => step.passageType === 'squeeze',
  water: step => step.passageType === 'water',
  oneWay: step => step.oneWay,
  lowFloodRisk: step => step.floodRisk === 'low',
};

export interface HazardSummary {
  type: HazardType;
  /** The length of each passage that has the hazard, in order of travel. */
  lengthsM: number[];
}

/** Returns the hazards of one step, most serious first. */
function getStepHazards(step: HazardFields): HazardType[] {
  return HAZARD_TYPES.filter(type => HAZARD_PREDICATES[type](step));
}

/** Names the hazards of a step that its text, which gives the passage type, does not. */
export function listStepHazardNames(step: HazardFields): string[] {
  return getStepHazards(step)
    .filter(type => type !== step.passageType)
    .map(type => HAZARD_NAMES[type]);
}

/** Returns the hazards of a route, most serious first. A passage travelled twice counts once. */
export function summarizeHazards(steps: readonly RouteStep[]): HazardSummary[] {
  const distinctSteps = Array.from(new Map(steps.map(step => [step.passageId, step])).values());
  return HAZARD_TYPES.map(type => ({
    type,
    lengthsM: distinctSteps.filter(HAZARD_PREDICATES[type]).map(step => step.lengthM),
  })).filter(({ lengthsM }) => lengthsM.length > 0);
}
