import type { CaveNode, Passage } from '../cave/types';
import { ArcFlag, NO_ARC, type Adjacency } from './arcs';
import { computePassageCost } from './cost';
import { findDeadEndArcs } from './deadEnds';

/** The immutable routing structure of one cave. */
export interface CaveGraph extends Adjacency {
  nodes: readonly CaveNode[];
  passages: readonly Passage[];
  nodeIndexById: ReadonlyMap<string, number>;
  passageIndexById: ReadonlyMap<string, number>;
  exitIndices: readonly number[];
  /** By node index: the arc into the node if it lies in a dead end, or else `NO_ARC`. */
  deadEndArcs: Int32Array;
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
  const degrees = new Int32Array(nodes.length);
  const firstArcs = new Int32Array(nodes.length).fill(NO_ARC);
  const nextArcs = new Int32Array(arcCount);
  const arcTargets = new Int32Array(arcCount);
  const arcCosts = new Float64Array(arcCount);
  const arcFlags = new Uint8Array(arcCount).fill(ArcFlag.impassable);

  function addArc(arc: number, source: number, target: number, cost: number, flags: number): void {
    degrees[source]++;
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

  const adjacency = { degrees, firstArcs, nextArcs, arcTargets, arcCosts, arcFlags };
  const deadEndArcs = findDeadEndArcs(adjacency);
  for (const arc of deadEndArcs) {
    if (arc !== NO_ARC) {
      arcFlags[arc] |= ArcFlag.entersDeadEnd;
    }
  }

  return {
    ...adjacency,
    nodes,
    passages,
    nodeIndexById,
    passageIndexById: indexPositionsById(passages),
    exitIndices: findNodeIndices(nodes, node => node.type === 'exit'),
    deadEndArcs,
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
