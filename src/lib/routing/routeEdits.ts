import type { CaveMap, Route } from '../cave/types';

/** Replaces the route that has `route.id`, or else appends `route`. */
export function saveRoute(caveMap: CaveMap, route: Route): CaveMap {
  const routes = caveMap.routes.some(saved => saved.id === route.id)
    ? caveMap.routes.map(saved => (saved.id === route.id ? route : saved))
    : [...caveMap.routes, route];
  return { ...caveMap, routes };
}

export function renameRoute(caveMap: CaveMap, routeId: string, name: string): CaveMap {
  const routes = caveMap.routes.map(route => (route.id === routeId ? { ...route, name } : route));
  return { ...caveMap, routes };
}

export function deleteRoute(caveMap: CaveMap, routeId: string): CaveMap {
  return { ...caveMap, routes: caveMap.routes.filter(route => route.id !== routeId) };
}
