import type { Point } from '../cave/types';
import type { SuggestedGraph, SuggestedNetwork, SuggestedPassage } from './types';

function reversePassage(passage: SuggestedPassage): SuggestedPassage {
  const { fromNodeId, toNodeId, bendPoints } = passage;
  return {
    ...passage,
    fromNodeId: toNodeId,
    toNodeId: fromNodeId,
    bendPoints: [...bendPoints].reverse(),
  };
}

/** Joins the two passages that end at `nodeId` into one, unless that would make a self-loop. */
function joinPassagesAt(
  passages: SuggestedPassage[],
  nodeId: string,
  { x, y }: Point,
): SuggestedPassage[] {
  const arms = passages.filter(passage => [passage.fromNodeId, passage.toNodeId].includes(nodeId));
  if (arms.length !== 2) {
    return passages;
  }
  const incoming = arms[0].toNodeId === nodeId ? arms[0] : reversePassage(arms[0]);
  const outgoing = arms[1].fromNodeId === nodeId ? arms[1] : reversePassage(arms[1]);
  if (incoming.fromNodeId === outgoing.toNodeId) {
    return passages;
  }
  const joined = {
    ...incoming,
    toNodeId: outgoing.toNodeId,
    bendPoints: [...incoming.bendPoints, { x, y }, ...outgoing.bendPoints],
    spansGap: incoming.spansGap || outgoing.spansGap,
  };
  return [...passages.filter(passage => !arms.includes(passage)), joined];
}

/**
 * Returns the graph to store. A crossing in `joinedCrossingIds` stays a junction. At any other, each
 * pair of arms becomes one passage that passes the other without a shared node.
 *
 * `network.passages` may be a subset of those suggested; nodes that none of them uses are omitted.
 */
export function resolveCrossings(
  network: SuggestedNetwork,
  joinedCrossingIds: ReadonlySet<string>,
): SuggestedGraph {
  const levelNodes = network.crossings
    .filter(({ id }) => !joinedCrossingIds.has(id))
    .flatMap(({ id, x, y, armPairs }) =>
      armPairs.map((armIds, level) => ({
        crossingId: id,
        armIds,
        node: { id: `${id}-level-${level}`, x, y },
      })),
    );
  const getEndNodeId = (passageId: string, nodeId: string): string =>
    levelNodes.find(({ crossingId, armIds }) => crossingId === nodeId && armIds.includes(passageId))
      ?.node.id ?? nodeId;

  let passages = network.passages.map(passage => ({
    ...passage,
    fromNodeId: getEndNodeId(passage.id, passage.fromNodeId),
    toNodeId: getEndNodeId(passage.id, passage.toNodeId),
  }));
  for (const { node } of levelNodes) {
    passages = joinPassagesAt(passages, node.id, node);
  }
  const usedNodeIds = new Set(passages.flatMap(passage => [passage.fromNodeId, passage.toNodeId]));
  const nodes = [...network.nodes, ...levelNodes.map(({ node }) => node)];
  return { nodes: nodes.filter(({ id }) => usedNodeIds.has(id)), passages };
}
