import type { Passage } from './types';

/** A stored or a suggested passage, as an edge of the graph. */
export type Link = Pick<Passage, 'fromNodeId' | 'toNodeId'>;

export function getEndNodeIds({ fromNodeId, toNodeId }: Link): string[] {
  return [fromNodeId, toNodeId];
}

/** Returns the links that end at each node, by node id. */
export function groupByEndNode<T extends Link>(links: readonly T[]): Map<string, T[]> {
  const linksByNodeId = new Map<string, T[]>();
  for (const link of links) {
    for (const nodeId of getEndNodeIds(link)) {
      linksByNodeId.set(nodeId, [...(linksByNodeId.get(nodeId) ?? []), link]);
    }
  }
  return linksByNodeId;
}
