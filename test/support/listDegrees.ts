import { getEndNodeIds, type Link } from '../../src/lib/cave/links';

/** Returns the number of passage ends at each node, in ascending order. */
export function listDegrees(graph: { nodes: { id: string }[]; passages: Link[] }): number[] {
  const endNodeIds = graph.passages.flatMap(getEndNodeIds);
  return graph.nodes
    .map(({ id }) => endNodeIds.filter(endNodeId => endNodeId === id).length)
    .sort();
}
