import { useMemo, useState } from 'react';

import type { CaveMap, CaveNode, Point, Route } from '../lib/cave/types';
import { getPathPoints } from '../lib/map/pathPoints';
import { buildRouteLayers, type RouteLayers } from '../lib/planning/routeLayers';
import { checkRoute, type CaveGraph } from '../lib/routing';

type Selection =
  | { type: 'route'; routeId: string }
  /** `graph` is the one on which the nodes were found; an edit may have resolved the finding. */
  | { type: 'finding'; nodes: CaveNode[]; graph: CaveGraph };

interface MapHighlight {
  /** The route that is drawn, which is never a broken one. */
  routeId: string | null;
  layers: RouteLayers | null;
  toggleRoute(route: Route): void;
  showNodes(nodeIds: string[]): void;
  clearHighlight(): void;
}

/** Highlights one saved route or one finding of the map check, and zooms the map to it. */
export function useMapHighlight(
  caveMap: CaveMap,
  graph: CaveGraph,
  zoomToPoints: (points: Point[]) => void,
): MapHighlight {
  const [selection, setSelection] = useState<Selection | null>(null);

  const { routeId, layers } = useMemo((): Pick<MapHighlight, 'routeId' | 'layers'> => {
    if (selection?.type === 'finding' && selection.graph === graph) {
      const markers = selection.nodes.map(({ id, x, y }) => ({
        id,
        x,
        y,
        kind: 'warningHalo' as const,
      }));
      return { routeId: null, layers: { lines: [], markers } };
    }
    const route = caveMap.routes.find(
      ({ id }) => selection?.type === 'route' && id === selection.routeId,
    );
    const routeStatus = route && checkRoute(graph, route);
    return route && routeStatus?.status === 'valid'
      ? { routeId: route.id, layers: buildRouteLayers(caveMap, route, routeStatus.path) }
      : { routeId: null, layers: null };
  }, [caveMap, graph, selection]);

  function clearHighlight(): void {
    setSelection(null);
    zoomToPoints([]);
  }

  function toggleRoute(route: Route): void {
    if (route.id === routeId) {
      clearHighlight();
      return;
    }
    setSelection({ type: 'route', routeId: route.id });
    zoomToPoints(getPathPoints(caveMap, route));
  }

  function showNodes(nodeIds: string[]): void {
    const nodeIdSet = new Set(nodeIds);
    const nodes = caveMap.nodes.filter(node => nodeIdSet.has(node.id));
    setSelection({ type: 'finding', nodes, graph });
    zoomToPoints(nodes);
  }

  return { routeId, layers, toggleRoute, showNodes, clearHighlight };
}
