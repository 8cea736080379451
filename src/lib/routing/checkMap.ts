import { NO_ARC } from './arcs';
import type { CaveGraph } from './graph';
import { computeExitCosts } from './planEscape';

export interface MapFinding {
  /**
   * `noExit`: no node is an exit. `noWayOut`: a group of nodes reaches no exit, because of one-way
   * or impassable passages. `unconnected`: no passage joins a group to the main part of the cave.
   */
  type: 'noExit' | 'noWayOut' | 'unconnected';
  /** The nodes concerned; all nodes for `noExit`. */
  nodeIds: string[];
  canReachExit: boolean;
}

/** Groups the included nodes that passages join, whatever their direction and passability. */
function findComponents(graph: CaveGraph, isIncluded: (nodeIndex: number) => boolean): number[][] {
  const { nodes, firstArcs, nextArcs, arcTargets } = graph;
  const isVisited = new Uint8Array(nodes.length);
  const components: number[][] = [];
  for (let rootIndex = 0; rootIndex < nodes.length; rootIndex++) {
    if (isVisited[rootIndex] || !isIncluded(rootIndex)) {
      continue;
    }
    isVisited[rootIndex] = 1;
    const component = [rootIndex];
    for (let position = 0; position < component.length; position++) {
      for (let arc = firstArcs[component[position]]; arc !== NO_ARC; arc = nextArcs[arc]) {
        const neighbour = arcTargets[arc];
        if (!isVisited[neighbour] && isIncluded(neighbour)) {
          isVisited[neighbour] = 1;
          component.push(neighbour);
        }
      }
    }
    components.push(component);
  }
  return components;
}

/** Returns what is wrong with the map, most dangerous first. */
export function checkMap(graph: CaveGraph): MapFinding[] {
  const { nodes, exitIndices } = graph;
  const exitCosts = computeExitCosts(graph, false);

  function canReachExit(nodeIndex: number): boolean {
    return exitCosts[nodeIndex] < Infinity;
  }

  function createFinding(type: MapFinding['type'], nodeIndices: number[]): MapFinding {
    return {
      type,
      nodeIds: nodeIndices.map(nodeIndex => nodes[nodeIndex].id),
      canReachExit: nodeIndices.some(canReachExit),
    };
  }

  const components = findComponents(graph, () => true).sort((a, b) => b.length - a.length);
  const withExit = components.filter(component => component.some(canReachExit));
  const withoutExit = components.filter(component => !component.some(canReachExit));
  // The main part is the largest component that has an exit, or the largest if none has.
  const mainComponent = withExit[0] ?? withoutExit[0];
  const unconnected = [...withoutExit, ...withExit]
    .filter(component => component !== mainComponent)
    .map(component => createFinding('unconnected', component));

  if (exitIndices.length === 0) {
    return [createFinding('noExit', components.flat()), ...unconnected];
  }
  const trappedIndices = new Set(withExit.flat().filter(nodeIndex => !canReachExit(nodeIndex)));
  const noWayOut = findComponents(graph, nodeIndex => trappedIndices.has(nodeIndex)).map(
    component => createFinding('noWayOut', component),
  );
  return [...noWayOut, ...unconnected];
}
