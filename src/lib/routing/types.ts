import type { FloodRisk, PassageType, Point } from '../cave/types';

export interface RouteOptions {
  avoidHighFlood: boolean;
  avoidSqueeze: boolean;
}

export interface RouteStops {
  startNodeId: string;
  endNodeId: string;
  viaNodeIds: readonly string[];
}

export interface RouteRequest extends RouteStops, RouteOptions {}

export interface RoutePath {
  nodeIds: string[];
  /** `passageIds[i]` joins `nodeIds[i]` to `nodeIds[i + 1]`. */
  passageIds: string[];
  totalLengthM: number;
  totalCost: number;
}

/** A path to an exit or a refuge. It crosses high flood risk only if every such path does. */
export interface EscapePath {
  path: RoutePath;
  crossesHighFloodRisk: boolean;
}

export type EscapePlan =
  ({ status: 'found' } & EscapePath) | { status: 'noExit' } | { status: 'unreachable' };

/** A node on a route. Self-contained, so that a session can store it. */
export interface Waypoint extends Point {
  nodeId: string;
  name: string;
}

/** One passage in the direction of travel. Self-contained, so that a session can store it. */
export interface RouteStep {
  passageId: string;
  passageType: PassageType;
  floodRisk: FloodRisk;
  oneWay: boolean;
  note: string;
  lengthM: number;
  cost: number;
  /** Magnetic bearing on leaving the waypoint; null if the step has no horizontal extent. */
  bearingDeg: number | null;
  /** Magnetic bearing on reaching the next waypoint; null likewise. */
  arrivalBearingDeg: number | null;
  /** The polyline in the direction of travel, both waypoints included. */
  points: Point[];
}

/** `steps[i]` leads from `waypoints[i]` to `waypoints[i + 1]`. */
export interface Itinerary {
  waypoints: Waypoint[];
  steps: RouteStep[];
}
