import type { CaveNode, Passage } from '../cave/types';
import { computePassageCost } from './cost';
import type { RouteOptions } from './types';

/** Properties of an arc, as bits. A search skips the arcs that have any bit of its mask. */
export const ArcFlag = {
  impassable: 1,
  alongOneWay: 2,
  againstOneWay: 4,
  highFloodRisk: 8,
  squeeze: 16,
} as const;

/** Terminates an adjacency list. */
export const NO_ARC = -1;

/**
 * An immutable adjacency structure. Passage `i` has two arcs: `2 * i` runs from `fromNodeId` to
 * `toNodeId` and `2 * i + 1` runs back, so `arc ^ 1` is the opposite of `arc`. Arcs that cannot be
 * travelled are kept and flagged, which lets one graph serve every kind of search.
 */
export interface CaveGraph {
  nodes: readonly CaveNode[];
  passages: readonly Passage[];
  nodeIndexById: ReadonlyMap<string, number>;
  passageIndexById: ReadonlyMap<string, number>;
  exitIndices: readonly number[];
  /** By node index: the head of the list of arcs that leave the node. */
  firstArcs: Int32Array;
  /** By arc: the next arc that leaves the same node. */
  nextArcs: Int32Array;
  /** By arc: the index of the node that the arc enters. */
  arcTargets: Int32Array;
  arcCosts: Float64Array;
  arcFlags: Uint8Array;
}

function indexPositionsById(records: readonly { id: string }[]): Map<string, number> {
  const indexById = new Map<string, number>();
  records.forEach((record, index) => indexById.set(record.id, index));
  return indexById;
}

function getPassageFlags(passage: Passage): number {
  return (
    (passage.isImpassable ? ArcFlag.impassable : 0) |
    (passage.floodRisk === 'high' ? ArcFlag.highFloodRisk : 0) |
    (passage.type === 'squeeze' ? ArcFlag.squeeze : 0)
  );
}

export function findNodeIndices(
  nodes: readonly CaveNode[],
  predicate: (node: CaveNode, nodeIndex: number) => boolean,
): number[] {
  const nodeIndices: number[] = [];
  nodes.forEach((node, nodeIndex) => {
    if (predicate(node, nodeIndex)) {
      nodeIndices.push(nodeIndex);
    }
  });
  return nodeIndices;
}

/**
 * Builds the graph in linear time. A passage that references a missing node is never routed.
 * Throws if a passage's cost is negative or not finite, since no search could then be exact.
 */
export function buildCaveGraph(
  nodes: readonly CaveNode[],
  passages: readonly Passage[],
): CaveGraph {
  const nodeIndexById = indexPositionsById(nodes);
  const arcCount = 2 * passages.length;
  const firstArcs = new Int32Array(nodes.length).fill(NO_ARC);
  const nextArcs = new Int32Array(arcCount);
  const arcTargets = new Int32Array(arcCount);
  const arcCosts = new Float64Array(arcCount);
  const arcFlags = new Uint8Array(arcCount).fill(ArcFlag.impassable);

  function addArc(arc: number, source: number, target: number, cost: number, flags: number): void {
    nextArcs[arc] = firstArcs[source];
    firstArcs[source] = arc;
    arcTargets[arc] = target;
    arcCosts[arc] = cost;
    arcFlags[arc] = flags;
  }

  passages.forEach((passage, passageIndex) => {
    const cost = computePassageCost(passage);
    if (!Number.isFinite(cost) || cost < 0) {
      throw new RangeError(
        `Passage ${passage.id} has no valid cost: lengthM ${passage.lengthM}, ` +
          `type ${passage.type}, floodRisk ${passage.floodRisk}`,
      );
    }
    const from = nodeIndexById.get(passage.fromNodeId);
    const to = nodeIndexById.get(passage.toNodeId);
    if (from !== undefined && to !== undefined) {
      const flags = getPassageFlags(passage);
      const arc = 2 * passageIndex;
      addArc(arc, from, to, cost, passage.oneWay ? flags | ArcFlag.alongOneWay : flags);
      addArc(arc + 1, to, from, cost, passage.oneWay ? flags | ArcFlag.againstOneWay : flags);
    }
  });

  return {
    nodes,
    passages,
    nodeIndexById,
    passageIndexById: indexPositionsById(passages),
    exitIndices: findNodeIndices(nodes, node => node.type === 'exit'),
    firstArcs,
    nextArcs,
    arcTargets,
    arcCosts,
    arcFlags,
  };
}

/** Returns a graph in which the given passages are impassable. Unknown ids are ignored. */
export function blockPassages(graph: CaveGraph, passageIds: readonly string[]): CaveGraph {
  if (passageIds.length === 0) {
    return graph;
  }
  const arcFlags = graph.arcFlags.slice();
  for (const passageId of passageIds) {
    const passageIndex = graph.passageIndexById.get(passageId);
    if (passageIndex !== undefined) {
      arcFlags[2 * passageIndex] |= ArcFlag.impassable;
      arcFlags[2 * passageIndex + 1] |= ArcFlag.impassable;
    }
  }
  return { ...graph, arcFlags };
}

/** Returns the mask of the arcs that a caver with `options` never travels. */
export function getExcludedFlags(options: RouteOptions): number {
  return (
    ArcFlag.impassable |
    ArcFlag.againstOneWay |
    (options.avoidHighFlood ? ArcFlag.highFloodRisk : 0) |
    (options.avoidSqueeze ? ArcFlag.squeeze : 0)
  );
}

/** Converts a mask for a search that starts at the destination and runs against travel. */
export function reverseExcludedFlags(excludedFlags: number): number {
  return (excludedFlags & ~ArcFlag.againstOneWay) | ArcFlag.alongOneWay;
}
