import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { CaveMap, Point } from '../../lib/cave/types';
import type {
  DragTarget,
  Insets,
  MapLine,
  MapMarker,
  MapTap,
  PassageAppearance,
} from '../../lib/map/types';
import type { ControlSize } from '../../styles/theme';

/** What a map draws. Memoise arrays and maps: a new identity redraws their layer. */
export interface MapContent {
  caveMap: Pick<CaveMap, 'cave' | 'nodes' | 'passages'>;
  /** Routes, selections and suggestions. */
  lines?: readonly MapLine[];
  /** Pins, halos and the caver's position. */
  markers?: readonly MapMarker[];
  /** Draws the passages thin and grey, so that `lines` stand out. */
  isMuted?: boolean;
  /** By passage id; others keep the look of their type. The screen then supplies the legend. */
  passageAppearances?: ReadonlyMap<string, PassageAppearance>;
}

export interface CaveMapViewHandle {
  /** Animates until `points` fill the part of the map that `insets` leave uncovered. */
  zoomToPoints(points: readonly Point[]): void;
  /** Pans, keeping the zoom, if `point` is off screen or covered. */
  revealPoint(point: Point): void;
}

export interface CaveMapViewProps extends MapContent {
  ref?: Ref<CaveMapViewHandle>;
  /** The map is `flex: 1` by default. */
  style?: StyleProp<ViewStyle>;
  /** The edges that the screen's panels cover. Controls, the scale bar and fitting avoid them. */
  insets?: Partial<Insets>;
  /** What the map shows first and what Fit returns to. Defaults to the nodes, or else the image. */
  fitPoints?: readonly Point[];
  /** <MapButton>s for the top left corner. */
  leftControls?: ReactNode;
  /** <MapButton>s for the top right corner, above Fit. */
  rightControls?: ReactNode;
  /** The size of every <MapButton>. Navigate and Escape use `large`. */
  controlSize?: ControlSize;
  /** Called at once for every tap. */
  onTap?: (tap: MapTap) => void;
  /**
   * Defaults to true; the first tap of the two still reaches `onTap`. Turn it off where two quick
   * taps in one spot are two edits.
   */
  isDoubleTapZoomEnabled?: boolean;
  /** Nodes that a drag moves instead of panning. */
  draggableNodeIds?: readonly string[];
  /** The passage whose bends get drag handles. */
  draggablePassageId?: string;
  /** Shows the survey enlarged beside the finger during a drag. */
  hasMagnifier?: boolean;
  /** Called once, on release, with `point` clamped to the image. The map draws the drag itself. */
  onDragEnd?: (target: DragTarget, point: Point) => void;
}

/** A still, square piece of the map, image-up, for a parent to clip and rotate. It has no labels. */
export interface MapOverlayProps extends MapContent {
  /** The image point at the centre of the square. */
  center: Point;
  sizeDp: number;
  /** Image pixels from the centre to an edge. */
  radiusPx: number;
}
