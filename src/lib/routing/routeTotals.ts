import { indexById } from '../cave/indexById';
import type { CaveMap, Passage, Route } from '../cave/types';
import { computePassageCost, estimateMinutes } from './cost';

function refreshRoute(
  route: Route,
  passagesById: ReadonlyMap<string, Passage>,
  paceMPerMin: number,
): Route {
  let totalLengthM = 0;
  let totalCost = 0;
  for (const passageId of route.passageIds) {
    const passage = passagesById.get(passageId);
    if (!passage) {
      return route;
    }
    totalLengthM += passage.lengthM;
    totalCost += computePassageCost(passage);
  }
  const estMinutes = estimateMinutes(totalCost, paceMPerMin);
  const isCurrent = totalLengthM === route.totalLengthM && estMinutes === route.estMinutes;
  return isCurrent ? route : { ...route, totalLengthM, estMinutes };
}

/**
 * Recomputes each route's stored totals; a route with a deleted passage keeps its last ones.
 * Returns `caveMap.routes` itself if no total changes.
 */
export function refreshRouteTotals({ passages, routes }: CaveMap, paceMPerMin: number): Route[] {
  if (routes.length === 0) {
    return routes;
  }
  const passagesById = indexById(passages);
  const refreshedRoutes = routes.map(route => refreshRoute(route, passagesById, paceMPerMin));
  return refreshedRoutes.every((route, index) => route === routes[index])
    ? routes
    : refreshedRoutes;
}
