import type { Point } from '../cave/types';

export interface Size {
  width: number;
  height: number;
}

/** Distances in dp from each edge of the map. */
export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Bounds {
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

/** Maps image pixels to viewport dp: `viewportPoint = imagePoint * scale + offset`. */
export interface MapTransform {
  scale: number;
  offsetX: number;
  offsetY: number;
}

export interface MapViewport {
  /** In dp. */
  size: Size;
  transform: MapTransform;
}

/** Ordered from the bottom layer to the top. */
export const LINE_KINDS = [
  /** A wide highlight beneath the passages. */
  'selected',
  /** A wide amber highlight beneath the passages. */
  'warning',
  /** A suggestion that the user has dropped. */
  'dropped',
  /** A passage that is not yet part of the cave. */
  'suggested',
  'travelled',
  'route',
  'escapeRoute',
  /** A passage reported blocked. */
  'blocked',
  /** A line being drawn or measured. */
  'pending',
] as const;
export type LineKind = (typeof LINE_KINDS)[number];

/** A polyline drawn with the cave, in image pixels. */
export interface MapLine {
  id: string;
  kind: LineKind;
  points: readonly Point[];
}

/** Ordered from the bottom layer to the top. */
export const MARKER_KINDS = [
  /** A turquoise disc beneath a selected or active node. */
  'halo',
  /** An amber disc beneath a node that has a problem. */
  'warningHalo',
  /** A small dot: a bend of a pending line, or a suggested node. */
  'dot',
  /** An amber disc with `text`: something that needs an answer. */
  'question',
  /** A dark disc with `text`, such as "A", "B" or "1". */
  'pin',
  'escapePin',
  /** The caver's position. */
  'position',
  /** A ring that leaves the survey visible at its centre. */
  'crosshair',
] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

/** A symbol of constant screen size, at a position in image pixels. */
export interface MapMarker extends Point {
  id: string;
  kind: MarkerKind;
  /** One or two characters, drawn inside a pin or a question. */
  text?: string;
  isDraggable?: boolean;
}

/** What a tap hit. Each list is ordered nearest first, and is empty on a miss. */
export interface MapTap {
  /** Clamped to the image. */
  point: Point;
  /** False for a tap on the margin around the image. */
  isOnImage: boolean;
  /** Image pixels per dp at the current zoom, to convert a screen tolerance. */
  pixelsPerDp: number;
  /** The nearest node, and every other node too close to it for a finger to tell apart. */
  nodeIds: string[];
  /** The nearest passage, and every other passage that a finger cannot tell from it there. */
  passageIds: string[];
  lineIds: string[];
  markerIds: string[];
}

export type DragTarget =
  | { kind: 'node'; nodeId: string }
  | { kind: 'bend'; passageId: string; bendIndex: number }
  | { kind: 'marker'; markerId: string };

/** Replaces the look of a passage's type and flood risk. */
export interface PassageAppearance {
  color: string;
  pattern: 'solid' | 'dashed' | 'dotted';
}

export interface LegendEntry extends PassageAppearance {
  label: string;
}
