import { getEndNodeIds } from '../../../src/lib/cave/links';
import type { Passage } from '../../../src/lib/cave/types';
import { buildCaveGraph, type CaveGraph, type RouteRequest } from '../../../src/lib/routing';
import { buildNode } from '../../support/caveBuilders';

/** Builds a graph of the nodes that `passages` name. An id that starts with "exit" is an exit. */
export function buildGraph(passages: Passage[], isolatedNodeIds: string[] = []): CaveGraph {
  const nodeIds = passages.flatMap(getEndNodeIds);
  const nodes = [...new Set([...nodeIds, ...isolatedNodeIds])].map(id =>
    buildNode(id, {
      type: id.startsWith('exit') ? 'exit' : 'junction',
      isRefuge: id.startsWith('refuge'),
    }),
  );
  return buildCaveGraph(nodes, passages);
}

export function buildRequest(
  startNodeId: string,
  endNodeId: string,
  overrides: Partial<RouteRequest> = {},
): RouteRequest {
  return {
    startNodeId,
    endNodeId,
    viaNodeIds: [],
    avoidHighFlood: false,
    avoidSqueeze: false,
    ...overrides,
  };
}
