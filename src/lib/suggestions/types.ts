import type { SuggestedNode, SuggestedPassage } from '../tracing';

/** A node is stored if the cave map has a node with its id. */
export interface ReviewNode extends SuggestedNode {
  /** True for a station that the cave had before the suggestion. The review never removes it. */
  isUserStation: boolean;
  /** True if it lies on a stored passage, which storing the node splits. */
  isOnPassage: boolean;
}

/** A suggested passage that is not accepted yet. */
export interface Piece extends SuggestedPassage {
  isDropped: boolean;
}

export type CrossingAnswer = 'meet' | 'separate' | 'later';

/** Two passages that cross in plan. Each has its own node there until the answer `meet` joins them. */
export interface Crossing extends SuggestedNode {
  nodeIds: [string, string];
  /** Null until it has been asked. */
  answer: CrossingAnswer | null;
}

/** Lives in memory only. `nodes` holds every node that a piece or a crossing references. */
export interface Review {
  nodes: ReviewNode[];
  pieces: Piece[];
  crossings: Crossing[];
}
