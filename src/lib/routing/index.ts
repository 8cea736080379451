export { checkMap, type MapFinding } from './checkMap';
export { computePassageCost, estimateMinutes } from './cost';
export { computePassageEscapes, type PassageEscape } from './escapeCosts';
export { explainNoRoute, type NoRouteCause } from './explainNoRoute';
export { buildCaveGraph, type CaveGraph } from './graph';
export {
  HAZARD_NAMES,
  listStepHazardNames,
  summarizeHazards,
  type HazardSummary,
  type HazardType,
} from './hazards';
export { buildItinerary, computeBearingDeg, formatStepText } from './itinerary';
export { findNearestRefuge, planEscape } from './planEscape';
export { planRoute } from './planRoute';
export { reviewRoute, type ReturnTrip, type RouteReview } from './reviewRoute';
export {
  checkRoute,
  checkRoutes,
  findBrokenRoutes,
  type BrokenReason,
  type CheckedRoute,
  type RouteStatus,
} from './savedRoutes';
export type * from './types';
