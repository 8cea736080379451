import { ArcFlag } from './arcs';
import type { CaveGraph } from './graph';
import { computeExitCosts } from './planEscape';

export type PassageEscape =
  /** `cost` is from the point of the passage that is farthest from an exit. */
  | { status: 'safe'; cost: number }
  /** The passage has high flood risk itself, and leads to an exit. */
  | { status: 'floods' }
  /** Every way out from the passage crosses high flood risk. */
  | { status: 'cutOffByFlood' }
  | { status: 'noWayOut' }
  | { status: 'impassable' };

/** Returns, by passage index, how a caver in that passage gets out by the rules of an escape. */
export function computePassageEscapes(graph: CaveGraph): PassageEscape[] {
  const { passages, arcTargets, arcCosts, arcFlags } = graph;
  const exitCosts = computeExitCosts(graph, false);
  const dryExitCosts = computeExitCosts(graph, true);

  return passages.map((passage, passageIndex): PassageEscape => {
    const arc = 2 * passageIndex;
    // Every passable passage can be left by its `to` end, so that end decides reachability.
    const to = arcTargets[arc];
    const from = arcTargets[arc ^ 1];
    if (arcFlags[arc] & ArcFlag.impassable) {
      return { status: 'impassable' };
    }
    if (exitCosts[to] === Infinity) {
      return { status: 'noWayOut' };
    }
    if (arcFlags[arc] & ArcFlag.highFloodRisk) {
      return { status: 'floods' };
    }
    if (dryExitCosts[to] === Infinity) {
      return { status: 'cutOffByFlood' };
    }
    // In a two-way passage, the farthest point is where leaving by either end costs the same.
    const cost = passage.oneWay
      ? arcCosts[arc] + dryExitCosts[to]
      : (dryExitCosts[from] + arcCosts[arc] + dryExitCosts[to]) / 2;
    return { status: 'safe', cost };
  });
}
