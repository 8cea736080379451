import type { CaveMap } from '../cave/types';
import { getPathPoints } from '../map/pathPoints';
import type { MapLine, MapMarker } from '../map/types';
import type { RoutePath } from '../routing';
import { getStopNodeId, listStopSlots, type RouteDraft } from '../routing/routeDraft';
import { getStopSymbol } from './routeTexts';

export interface RouteLayers {
  lines: MapLine[];
  markers: MapMarker[];
}

/** Returns a pin for each stop and the line of `path`. Stops at one node share the first pin. */
export function buildRouteLayers(
  caveMap: CaveMap,
  stops: RouteDraft,
  path: RoutePath | null,
): RouteLayers {
  const pinsByNodeId = new Map<string, MapMarker>();
  for (const slot of listStopSlots(stops)) {
    const nodeId = getStopNodeId(stops, slot);
    const node = caveMap.nodes.find(candidate => candidate.id === nodeId);
    if (node && !pinsByNodeId.has(node.id)) {
      const { id, x, y } = node;
      pinsByNodeId.set(id, { id, x, y, kind: 'pin', text: getStopSymbol(slot) });
    }
  }
  return {
    lines: path ? [{ id: 'route', kind: 'route', points: getPathPoints(caveMap, path) }] : [],
    markers: Array.from(pinsByNodeId.values()),
  };
}
