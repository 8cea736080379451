import type { Passage, Point } from '../../lib/cave/types';
import { containsPoint } from '../../lib/map/bounds';
import { NODE_SYMBOL_KINDS, type PlacedNode } from '../../lib/map/nodeScene';
import { groupPassages, type PassageSigns } from '../../lib/map/passageScene';
import type { PassageShape } from '../../lib/map/passageShapes';
import {
  buildArrowData,
  buildLineData,
  buildSymbolData,
  CULL_MARGIN_DP,
  type Arrow,
} from '../../lib/map/pathData';
import { getVisibleBounds, projectPoint } from '../../lib/map/transform';
import {
  LINE_KINDS,
  MARKER_KINDS,
  type MapLine,
  type MapMarker,
  type MapViewport,
} from '../../lib/map/types';
import {
  getAppearancePaints,
  getLinePaints,
  getMutedPaints,
  getPassagePaints,
  LINE_PAINT_ORDER,
  type LinePaints,
  type MapStyle,
  type Paint,
} from './paints';
import { getSymbolParts, type SymbolKind } from './symbols';
import type { MapContent } from './types';

/** One SVG path. `key` is unique in its layer. */
export interface PaintedPath {
  key: string;
  data: string;
  paint: Paint;
}

/** Paths that go beneath the cave and above it. */
export interface SplitLayer {
  below: PaintedPath[];
  above: PaintedPath[];
}

export function paintLine(key: string, data: string, paints: LinePaints): PaintedPath[] {
  return LINE_PAINT_ORDER.flatMap(role => {
    const paint = paints[role];
    return paint && data ? [{ key: `${key}-${role}`, data, paint }] : [];
  });
}

/** `positions` are in dp. */
export function paintSymbols(
  kind: SymbolKind,
  positions: readonly Point[],
  style: MapStyle,
): PaintedPath[] {
  if (positions.length === 0) {
    return [];
  }
  return getSymbolParts(kind, style.colors).map(({ outline, ...paint }, index) => ({
    key: `${kind}-${index}`,
    data: buildSymbolData(positions, outline),
    paint,
  }));
}

export function paintArrows(arrows: readonly Arrow[], { colors }: MapStyle): PaintedPath[] {
  const data = arrows.map(buildArrowData).join('');
  const paint = { fill: colors.ink, stroke: colors.casing, strokeWidth: 1.5 };
  return data ? [{ key: 'arrows', data, paint }] : [];
}

function mergeEqualPaints(paths: readonly PaintedPath[]): PaintedPath[] {
  const pathsByPaint = new Map<string, PaintedPath>();
  for (const path of paths) {
    const paintKey = JSON.stringify(path.paint);
    const merged = pathsByPaint.get(paintKey);
    pathsByPaint.set(paintKey, merged ? { ...merged, data: merged.data + path.data } : path);
  }
  return Array.from(pathsByPaint.values());
}

export function buildPassageLayer(
  shapes: readonly PassageShape[],
  viewport: MapViewport,
  style: MapStyle,
  { isMuted, passageAppearances }: Pick<MapContent, 'isMuted' | 'passageAppearances'>,
): PaintedPath[] {
  function getStyleKey(passage: Passage): string {
    const appearance = passageAppearances?.get(passage.id);
    if (appearance) {
      return `${appearance.color}-${appearance.pattern}`;
    }
    return isMuted ? 'muted' : `${passage.type}-${passage.floodRisk}`;
  }

  function getPaints(passage: Passage): LinePaints {
    const appearance = passageAppearances?.get(passage.id);
    if (appearance) {
      return getAppearancePaints(appearance, style);
    }
    return isMuted
      ? getMutedPaints(style)
      : getPassagePaints(passage.type, passage.floodRisk, style);
  }

  const groups = groupPassages(shapes, viewport, getStyleKey);
  const styledGroups = groups.map(({ passage, data }) => ({
    key: getStyleKey(passage),
    data,
    paints: getPaints(passage),
  }));
  return LINE_PAINT_ORDER.flatMap(role =>
    mergeEqualPaints(
      styledGroups.flatMap(({ key, data, paints }) =>
        paintLine(key, data, { [role]: paints[role] }),
      ),
    ),
  );
}

/** The arrows, the impassable signs and the nodes, which a route must not cover. */
export function buildSymbolLayer(
  { arrows, impassablePositions }: PassageSigns,
  placedNodes: readonly PlacedNode[],
  style: MapStyle,
): PaintedPath[] {
  return [
    ...paintArrows(arrows, style),
    ...paintSymbols('impassable', impassablePositions, style),
    ...NODE_SYMBOL_KINDS.flatMap(kind => {
      const positions = placedNodes.filter(node => node.kind === kind).map(node => node.position);
      return paintSymbols(kind, positions, style);
    }),
  ];
}

export function buildLineLayer(
  lines: readonly MapLine[],
  viewport: MapViewport,
  style: MapStyle,
): SplitLayer {
  const layer: SplitLayer = { below: [], above: [] };
  for (const kind of LINE_KINDS) {
    const polylines = lines.filter(line => line.kind === kind).map(line => line.points);
    const paints = getLinePaints(kind, style);
    const paths = paints.core ? layer.above : layer.below;
    paths.push(...paintLine(kind, buildLineData(polylines, viewport), paints));
  }
  return layer;
}

/** Returns the markers that are on screen, with their positions in dp. */
export function projectMarkers(markers: readonly MapMarker[], viewport: MapViewport): MapMarker[] {
  const visibleBounds = getVisibleBounds(viewport, CULL_MARGIN_DP);
  return markers
    .filter(marker => containsPoint(visibleBounds, marker))
    .map(marker => ({ ...marker, ...projectPoint(marker, viewport.transform) }));
}

export function isHalo({ kind }: Pick<MapMarker, 'kind'>): boolean {
  return kind === 'halo' || kind === 'warningHalo';
}

export function buildMarkerLayer(
  projectedMarkers: readonly MapMarker[],
  style: MapStyle,
): SplitLayer {
  const layer: SplitLayer = { below: [], above: [] };
  for (const kind of MARKER_KINDS) {
    const positions = projectedMarkers.filter(marker => marker.kind === kind);
    const paths = isHalo({ kind }) ? layer.below : layer.above;
    paths.push(...paintSymbols(kind, positions, style));
  }
  return layer;
}
