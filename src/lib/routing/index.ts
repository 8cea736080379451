export { checkMap, type MapFinding } from './checkMap';
export { computePassageCost, estimateMinutes } from './cost';
export { buildCaveGraph, type CaveGraph } from './graph';
export { buildItinerary, computeBearingDeg, formatStepText } from './itinerary';
export { findNearestRefuge, planEscape } from './planEscape';
export { planRoute } from './planRoute';
export {
  checkRoute,
  findBrokenRoutes,
  isRouteBroken,
  type BrokenReason,
  type RouteStatus,
} from './savedRoutes';
export type * from './types';
