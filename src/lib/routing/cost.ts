import type { FloodRisk, Passage, PassageType } from '../cave/types';

const TYPE_MULTIPLIERS: Record<PassageType, number> = {
  walk: 1,
  stoop: 1.5,
  crawl: 3,
  squeeze: 5,
  climb: 4,
  pitch: 8,
  water: 2.5,
};

const FLOOD_RISK_MULTIPLIERS: Record<FloodRisk, number> = { none: 1, low: 1.5, high: 3 };

/** Larger than the rounding error of a sum of costs, and far smaller than a second. */
const ROUNDING_TOLERANCE_MINUTES = 1e-9;

/** Returns the passage's cost, in metres of walking that take the same time. */
export function computePassageCost(
  passage: Pick<Passage, 'lengthM' | 'type' | 'floodRisk'>,
): number {
  return (
    passage.lengthM * TYPE_MULTIPLIERS[passage.type] * FLOOD_RISK_MULTIPLIERS[passage.floodRisk]
  );
}

/** Returns `cost / paceMPerMin`, rounded up to whole minutes. */
export function estimateMinutes(cost: number, paceMPerMin: number): number {
  return Math.max(0, Math.ceil(cost / paceMPerMin - ROUNDING_TOLERANCE_MINUTES));
}
