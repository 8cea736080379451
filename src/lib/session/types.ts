import type { Cave } from '../cave/types';
import type { Itinerary } from '../routing/types';

export const SESSION_MODES = ['normal', 'escape'] as const;
export type SessionMode = (typeof SESSION_MODES)[number];

export const SESSION_STATES = ['active', 'paused', 'completed', 'abandoned'] as const;
export type SessionState = (typeof SESSION_STATES)[number];

export const ADVANCE_METHODS = ['tap', 'handsFree'] as const;
export type AdvanceMethod = (typeof ADVANCE_METHODS)[number];

export const HANDS_FREE_MODES = ['off', 'shake', 'timed'] as const;
export type HandsFreeMode = (typeof HANDS_FREE_MODES)[number];

/** One change of `Session.currentIndex`. */
export interface SessionLogEntry {
  index: number;
  at: string;
  method: AdvanceMethod;
  /** True for a timed advance, which the caver did not confirm. */
  isEstimate: boolean;
  /** Stored because a detour can replace the waypoint at `index`. */
  waypointName: string;
}

/** The input from which the itinerary is planned again when a passage is blocked. */
export type SessionGoal =
  | {
      type: 'node';
      endNodeId: string;
      viaNodeIds: string[];
      avoidHighFlood: boolean;
      avoidSqueeze: boolean;
    }
  | { type: 'exit' }
  | { type: 'refuge' };

/** The latest "Way blocked" report, with the data that undoes it. */
export interface Detour {
  /** The index of the waypoint at which the new itinerary leaves `previousItinerary`. */
  startIndex: number;
  previousItinerary: Itinerary;
}

/** Self-contained: it can be followed while its cave is unreadable. */
export interface Session {
  id: string;
  caveId: string;
  /** Null for an escape and for a route back. */
  routeId: string | null;
  mode: SessionMode;
  /** An index into `itinerary.waypoints`. */
  currentIndex: number;
  state: SessionState;
  startedAt: string;
  log: SessionLogEntry[];
  goal: SessionGoal;
  itinerary: Itinerary;
  /** With `itinerary`, these three allow an escape along the route while the cave is unreadable. */
  cave: Cave;
  exitNodeIds: string[];
  refugeNodeIds: string[];
  blockedPassageIds: string[];
  detour: Detour | null;
  handsFreeMode: HandsFreeMode;
  isTouchLocked: boolean;
}

export interface Notice {
  tone: 'info' | 'warning' | 'danger';
  message: string;
  detail?: string;
  action?: 'undoBlockage' | 'dismissSuspension' | 'retrySave';
}
