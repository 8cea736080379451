import { ArcFlag, getExcludedFlags } from './arcs';
import type { CaveGraph } from './graph';
import { findChainedPath } from './planRoute';
import type { RouteOptions, RouteRequest } from './types';

/** The smallest change of options that gives a path. With `eitherOption`, each of the two does. */
export type BlockingOption = keyof RouteOptions | 'eitherOption' | 'bothOptions';

export type NoRouteCause = BlockingOption | 'oneWay' | 'impassable' | 'unconnected';

/** Explains why `planRoute` returned null for `request`. */
export function explainNoRoute(graph: CaveGraph, request: RouteRequest): NoRouteCause {
  function hasPath(excludedFlags: number): boolean {
    return findChainedPath(graph, request, excludedFlags) !== null;
  }

  if (!hasPath(getExcludedFlags({ avoidHighFlood: false, avoidSqueeze: false }))) {
    if (hasPath(ArcFlag.impassable)) {
      return 'oneWay';
    }
    return hasPath(0) ? 'impassable' : 'unconnected';
  }
  const hasPathWithFlood = hasPath(getExcludedFlags({ ...request, avoidHighFlood: false }));
  const hasPathWithSqueeze = hasPath(getExcludedFlags({ ...request, avoidSqueeze: false }));
  if (hasPathWithFlood) {
    return hasPathWithSqueeze ? 'eitherOption' : 'avoidHighFlood';
  }
  return hasPathWithSqueeze ? 'avoidSqueeze' : 'bothOptions';
}
