import { getPassagePoints, measureDistancePx } from '../cave/geometry';
import { indexById } from '../cave/indexById';
import type { CaveMap, CaveNode } from '../cave/types';
import { getPathPoints } from '../map/pathPoints';
import type { MapLine, MapMarker } from '../map/types';
import type { RouteStep } from '../routing';
import type { EscapeOffer } from './escape';
import { getCurrentWaypoint, getFinalWaypoint } from './progress';
import type { Session } from './types';

const MIN_DIAL_RADIUS_M = 12;
const MAX_DIAL_RADIUS_M = 60;

/** Below this radius a survey is magnified until it is unreadable. */
const MIN_DIAL_RADIUS_PX = 50;

/** Keeps the next waypoint's symbol inside the dial. */
const DIAL_MARGIN_FACTOR = 1.2;

function buildBlockedLines(
  { nodes, passages }: CaveMap,
  blockedPassageIds: readonly string[],
): MapLine[] {
  if (blockedPassageIds.length === 0) {
    return [];
  }
  const nodesById = indexById(nodes);
  return passages
    .filter(passage => blockedPassageIds.includes(passage.id))
    .map(passage => ({
      id: `blocked-${passage.id}`,
      kind: 'blocked',
      points: getPassagePoints(passage, nodesById),
    }));
}

/** Returns the travelled part of the route, the remaining part and the blocked passages. */
export function buildSessionLines(session: Session, caveMap: CaveMap): MapLine[] {
  const { itinerary, currentIndex, mode, blockedPassageIds } = session;
  const routeLines: MapLine[] = [
    {
      id: 'travelled',
      kind: 'travelled',
      points: itinerary.steps.slice(0, currentIndex).flatMap(step => step.points),
    },
    {
      id: 'remaining',
      kind: mode === 'escape' ? 'escapeRoute' : 'route',
      points: itinerary.steps.slice(currentIndex).flatMap(step => step.points),
    },
  ];
  return [
    ...routeLines.filter(line => line.points.length > 0),
    ...buildBlockedLines(caveMap, blockedPassageIds),
  ];
}

export function buildSessionMarkers(session: Session): MapMarker[] {
  const destinationKind = session.mode === 'escape' ? 'escapePin' : 'pin';
  return [
    { ...getFinalWaypoint(session), id: 'destination', kind: destinationKind, text: 'B' },
    { ...getCurrentWaypoint(session), id: 'position', kind: 'position' },
  ];
}

export function buildEscapeLayers(
  caveMap: CaveMap,
  startNode: CaveNode | undefined,
  offer: EscapeOffer | undefined,
  blockedPassageIds: readonly string[],
): { lines: MapLine[]; markers: MapMarker[] } {
  const lines = buildBlockedLines(caveMap, blockedPassageIds);
  if (offer) {
    lines.push({ id: 'escape', kind: 'escapeRoute', points: getPathPoints(caveMap, offer.path) });
  }
  return { lines, markers: startNode ? [{ ...startNode, id: 'position', kind: 'position' }] : [] };
}

/** Returns the radius of the map in the dial: the whole of `step`, within fixed limits. */
export function computeDialRadiusPx(step: RouteStep, metresPerPixel: number | null): number {
  const extentPx = step.points.reduce(
    (maxPx, point) => Math.max(maxPx, measureDistancePx(step.points[0], point)),
    0,
  );
  const scale = metresPerPixel ?? 1;
  const radiusPx = Math.min(extentPx * DIAL_MARGIN_FACTOR, MAX_DIAL_RADIUS_M / scale);
  return Math.max(radiusPx, MIN_DIAL_RADIUS_M / scale, MIN_DIAL_RADIUS_PX);
}
