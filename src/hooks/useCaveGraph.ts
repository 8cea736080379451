import { useMemo } from 'react';

import type { CaveMap } from '../lib/cave/types';
import { buildCaveGraph, type CaveGraph } from '../lib/routing';

/** Returns the routing graph, which is rebuilt only when the nodes or the passages change. */
export function useCaveGraph({ nodes, passages }: Pick<CaveMap, 'nodes' | 'passages'>): CaveGraph {
  return useMemo(() => buildCaveGraph(nodes, passages), [nodes, passages]);
}
