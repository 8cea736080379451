import type { RouteOptions } from './types';

/** Properties of an arc, as bits. A search skips the arcs that have any bit of its mask. */
export const ArcFlag = {
  impassable: 1,
  alongOneWay: 2,
  againstOneWay: 4,
  highFloodRisk: 8,
  squeeze: 16,
  /** The arc leads into a tree whose only link to the rest of the cave is that arc's passage. */
  entersDeadEnd: 32,
} as const;

/** Terminates an adjacency list. */
export const NO_ARC = -1;

/**
 * Passage `i` has two arcs: `2 * i` runs from `fromNodeId` to `toNodeId` and `2 * i + 1` runs
 * back, so `arc ^ 1` is the opposite of `arc`. Arcs that cannot be travelled are kept and flagged,
 * which lets one graph serve every kind of search.
 */
export interface Adjacency {
  /** By node index: the number of arcs that leave the node. */
  degrees: Int32Array;
  /** By node index: the head of the list of arcs that leave the node. */
  firstArcs: Int32Array;
  /** By arc: the next arc that leaves the same node. */
  nextArcs: Int32Array;
  /** By arc: the index of the node that the arc enters. */
  arcTargets: Int32Array;
  arcCosts: Float64Array;
  arcFlags: Uint8Array;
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
