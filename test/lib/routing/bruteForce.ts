import type { Passage } from '../../../src/lib/cave/types';
import type { RouteOptions, RoutePath } from '../../../src/lib/routing';

export interface SearchRules extends Partial<RouteOptions> {
  blockedPassageIds?: readonly string[];
}

/** The multipliers are written out again, so that the reference shares nothing with the source. */
function computeCost({ lengthM, type, floodRisk }: Passage): number {
  const byType = { walk: 1, stoop: 1.5, crawl: 3, squeeze: 5, climb: 4, pitch: 8, water: 2.5 };
  const byFloodRisk = { none: 1, low: 1.5, high: 3 };
  return lengthM * byType[type] * byFloodRisk[floodRisk];
}

/** Returns the node that `passage` leads to from `nodeId`, or null if `rules` forbid that step. */
function getDestinationId(passage: Passage, nodeId: string, rules: SearchRules): string | null {
  if (
    passage.isImpassable ||
    rules.blockedPassageIds?.includes(passage.id) ||
    (rules.avoidHighFlood && passage.floodRisk === 'high') ||
    (rules.avoidSqueeze && passage.type === 'squeeze')
  ) {
    return null;
  }
  if (passage.fromNodeId === nodeId) {
    return passage.toNodeId;
  }
  return passage.toNodeId === nodeId && !passage.oneWay ? passage.fromNodeId : null;
}

/** Tries every simple path and returns the lowest cost to any target, or Infinity. */
export function findLowestCost(
  passages: readonly Passage[],
  startNodeId: string,
  targetIds: readonly string[],
  rules: SearchRules = {},
): number {
  function findLowestCostFrom(nodeId: string, visitedIds: readonly string[]): number {
    if (targetIds.includes(nodeId)) {
      return 0;
    }
    const costs = passages.map(passage => {
      const nextId = getDestinationId(passage, nodeId, rules);
      return nextId === null || visitedIds.includes(nextId)
        ? Infinity
        : computeCost(passage) + findLowestCostFrom(nextId, [...visitedIds, nextId]);
    });
    return Math.min(...costs);
  }
  return findLowestCostFrom(startNodeId, [startNodeId]);
}

/** Asserts that `rules` allow every step of `path` and that its totals are those of its passages. */
export function expectValidPath(
  passages: readonly Passage[],
  path: RoutePath,
  rules: SearchRules,
): void {
  const steps = path.passageIds.flatMap(id => passages.filter(passage => passage.id === id));
  expect(steps.map((step, index) => getDestinationId(step, path.nodeIds[index], rules))).toEqual(
    path.nodeIds.slice(1),
  );
  expect(path.totalLengthM).toBe(steps.reduce((sum, step) => sum + step.lengthM, 0));
  expect(path.totalCost).toBe(steps.reduce((sum, step) => sum + computeCost(step), 0));
}
