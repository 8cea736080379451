import { getPointAlongPolyline } from '../cave/geometry';
import { getEndNodeIds } from '../cave/links';
import { createId } from '../createId';
import { getRecord } from '../editing';
import type { SuggestedCrossing, SuggestedNetwork, SuggestedNode } from '../tracing';
import type { Review } from './types';

/**
 * Each passage's node at a crossing is shifted this far along that passage, so that its position
 * alone identifies the passage.
 */
const LEVEL_OFFSET_PX = 0.5;

interface LevelNode extends SuggestedNode {
  crossingId: string;
  armIds: string[];
}

function createLevelNodes(network: SuggestedNetwork, crossing: SuggestedCrossing): LevelNode[] {
  return crossing.armPairs.map(armIds => {
    const { fromNodeId, toNodeId, bendPoints } = getRecord(network.passages, armIds[0]);
    const points = [
      getRecord(network.nodes, fromNodeId),
      ...bendPoints,
      getRecord(network.nodes, toNodeId),
    ];
    const outwardPoints = fromNodeId === crossing.id ? points : points.reverse();
    const { x, y } = getPointAlongPolyline(outwardPoints, LEVEL_OFFSET_PX);
    return { id: createId(), x, y, crossingId: crossing.id, armIds };
  });
}

/** Gives the network's records globally unique ids, and separates the passages at each crossing. */
export function createReview(network: SuggestedNetwork): Review {
  const levelNodes = network.crossings.flatMap(crossing => createLevelNodes(network, crossing));
  const plainNodes = new Map(network.nodes.map(node => [node.id, { ...node, id: createId() }]));

  function getEndNodeId(passageId: string, nodeId: string): string {
    const node =
      levelNodes.find(level => level.crossingId === nodeId && level.armIds.includes(passageId)) ??
      plainNodes.get(nodeId);
    if (!node) {
      throw new Error(`Suggested passage ${passageId} references the unknown node ${nodeId}`);
    }
    return node.id;
  }

  const pieces = network.passages.map(passage => ({
    ...passage,
    id: createId(),
    fromNodeId: getEndNodeId(passage.id, passage.fromNodeId),
    toNodeId: getEndNodeId(passage.id, passage.toNodeId),
    isDropped: false,
  }));
  const usedNodeIds = new Set(pieces.flatMap(getEndNodeIds));
  return {
    pieces,
    nodes: [...plainNodes.values(), ...levelNodes]
      .filter(({ id }) => usedNodeIds.has(id))
      .map(({ id, x, y }) => ({ id, x, y, isUserStation: false, isOnPassage: false })),
    crossings: network.crossings.map(({ id, x, y }) => {
      const [first, second] = levelNodes.filter(level => level.crossingId === id);
      return { id: createId(), x, y, nodeIds: [first.id, second.id], answer: null };
    }),
  };
}
