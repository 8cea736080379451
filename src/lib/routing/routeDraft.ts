import type { CaveMap, Route } from '../cave/types';
import { estimateMinutes } from './cost';
import { explainNoRoute, type NoRouteCause } from './explainNoRoute';
import type { CaveGraph } from './graph';
import { summarizeHazards, type HazardSummary } from './hazards';
import { buildItinerary } from './itinerary';
import { planRoute } from './planRoute';
import { reviewRoute, type RouteReview } from './reviewRoute';
import type { Itinerary, RouteOptions, RoutePath, RouteRequest } from './types';

/** A route request whose ends may not be chosen yet. */
export interface RouteDraft extends RouteOptions {
  startNodeId: string | null;
  endNodeId: string | null;
  viaNodeIds: readonly string[];
}

/** A position among the stops. A via `index` of `viaNodeIds.length` appends a via node. */
export type StopSlot = { role: 'start' } | { role: 'end' } | { role: 'via'; index: number };

export interface FoundPlan {
  status: 'found';
  request: RouteRequest;
  path: RoutePath;
  itinerary: Itinerary;
  hazards: HazardSummary[];
  review: RouteReview;
}

export type DraftPlan =
  | { status: 'needsStart' | 'needsEnd' | 'noSteps' }
  | { status: 'noRoute'; cause: NoRouteCause }
  | FoundPlan;

export const EMPTY_DRAFT: RouteDraft = {
  startNodeId: null,
  endNodeId: null,
  viaNodeIds: [],
  avoidHighFlood: true,
  avoidSqueeze: false,
};

/** Returns the slots of the start, the via nodes and the end, in order of travel. */
export function listStopSlots(draft: RouteDraft): StopSlot[] {
  const viaSlots = draft.viaNodeIds.map((_, index): StopSlot => ({ role: 'via', index }));
  return [{ role: 'start' }, ...viaSlots, { role: 'end' }];
}

export function getStopNodeId(draft: RouteDraft, slot: StopSlot): string | null {
  if (slot.role === 'via') {
    return draft.viaNodeIds[slot.index] ?? null;
  }
  return slot.role === 'start' ? draft.startNodeId : draft.endNodeId;
}

export function setStop(draft: RouteDraft, slot: StopSlot, nodeId: string): RouteDraft {
  if (slot.role !== 'via') {
    return slot.role === 'start'
      ? { ...draft, startNodeId: nodeId }
      : { ...draft, endNodeId: nodeId };
  }
  const viaNodeIds = [...draft.viaNodeIds];
  viaNodeIds[slot.index] = nodeId;
  return { ...draft, viaNodeIds };
}

export function getNewViaSlot(draft: RouteDraft): StopSlot {
  return { role: 'via', index: draft.viaNodeIds.length };
}

export function removeVia(draft: RouteDraft, viaIndex: number): RouteDraft {
  return { ...draft, viaNodeIds: draft.viaNodeIds.filter((_, index) => index !== viaIndex) };
}

export function reverseDraft(draft: RouteDraft): RouteDraft {
  return {
    ...draft,
    startNodeId: draft.endNodeId,
    endNodeId: draft.startNodeId,
    viaNodeIds: [...draft.viaNodeIds].reverse(),
  };
}

/** Returns the stops and options of `source`, without the stops that are not in `graph`. */
export function removeMissingStops(source: RouteDraft, graph: CaveGraph): RouteDraft {
  const hasNode = (nodeId: string | null): boolean =>
    nodeId !== null && graph.nodeIndexById.has(nodeId);
  return {
    startNodeId: hasNode(source.startNodeId) ? source.startNodeId : null,
    endNodeId: hasNode(source.endNodeId) ? source.endNodeId : null,
    viaNodeIds: source.viaNodeIds.filter(hasNode),
    avoidHighFlood: source.avoidHighFlood,
    avoidSqueeze: source.avoidSqueeze,
  };
}

/** Plans and reviews `draft`. `graph` must be the graph of `caveMap`. */
export function planDraft(caveMap: CaveMap, graph: CaveGraph, draft: RouteDraft): DraftPlan {
  const { startNodeId, endNodeId } = draft;
  if (startNodeId === null || endNodeId === null) {
    return { status: startNodeId === null ? 'needsStart' : 'needsEnd' };
  }
  const request = { ...draft, startNodeId, endNodeId };
  const path = planRoute(graph, request);
  if (!path) {
    return { status: 'noRoute', cause: explainNoRoute(graph, request) };
  }
  if (path.passageIds.length === 0) {
    return { status: 'noSteps' };
  }
  const itinerary = buildItinerary(caveMap, path);
  return {
    status: 'found',
    request,
    path,
    itinerary,
    hazards: summarizeHazards(itinerary.steps),
    review: reviewRoute(graph, path, request),
  };
}

export function createRoute(
  { request, path }: FoundPlan,
  identity: Pick<Route, 'id' | 'caveId' | 'name' | 'createdAt'>,
  paceMPerMin: number,
): Route {
  return {
    ...identity,
    ...request,
    viaNodeIds: [...request.viaNodeIds],
    nodeIds: path.nodeIds,
    passageIds: path.passageIds,
    totalLengthM: path.totalLengthM,
    estMinutes: estimateMinutes(path.totalCost, paceMPerMin),
  };
}
