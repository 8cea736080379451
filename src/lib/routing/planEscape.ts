import { getExcludedFlags, reverseExcludedFlags } from './arcs';
import { buildPath } from './buildPath';
import { computeCostsFromSources, findCheapestArcs } from './dijkstra';
import { blockPassages, findNodeIndices, type CaveGraph } from './graph';
import type { EscapePath, EscapePlan } from './types';

function getEscapeExcludedFlags(avoidHighFlood: boolean): number {
  return getExcludedFlags({ avoidHighFlood, avoidSqueeze: false });
}

/** Searches without high flood risk first, and with it only if that finds nothing. */
function findEscapePath(
  graph: CaveGraph,
  startNodeId: string,
  targetIndices: readonly number[],
): EscapePath | null {
  const startIndex = graph.nodeIndexById.get(startNodeId);
  if (startIndex === undefined || targetIndices.length === 0) {
    return null;
  }
  for (const avoidHighFlood of [true, false]) {
    const excludedFlags = getEscapeExcludedFlags(avoidHighFlood);
    const arcs = findCheapestArcs(graph, startIndex, targetIndices, excludedFlags);
    if (arcs) {
      return { path: buildPath(graph, startIndex, arcs), crossesHighFloodRisk: !avoidHighFlood };
    }
  }
  return null;
}

/** Plans the way to the nearest exit. The path has no passages if the start is an exit. */
export function planEscape(
  graph: CaveGraph,
  startNodeId: string,
  blockedPassageIds: readonly string[] = [],
): EscapePlan {
  if (graph.exitIndices.length === 0) {
    return { status: 'noExit' };
  }
  const openGraph = blockPassages(graph, blockedPassageIds);
  const escapePath = findEscapePath(openGraph, startNodeId, graph.exitIndices);
  return escapePath ? { status: 'found', ...escapePath } : { status: 'unreachable' };
}

/** Plans the way to the nearest refuge by the rules of an escape; null if none is reachable. */
export function findNearestRefuge(
  graph: CaveGraph,
  startNodeId: string,
  blockedPassageIds: readonly string[] = [],
): EscapePath | null {
  const refugeIndices = findNodeIndices(graph.nodes, node => node.isRefuge);
  return findEscapePath(blockPassages(graph, blockedPassageIds), startNodeId, refugeIndices);
}

/** Returns, by node index, the cost to the nearest exit; Infinity if no exit is reachable. */
export function computeExitCosts(graph: CaveGraph, avoidHighFlood: boolean): Float64Array {
  const excludedFlags = reverseExcludedFlags(getEscapeExcludedFlags(avoidHighFlood));
  return computeCostsFromSources(graph, graph.exitIndices, excludedFlags);
}
