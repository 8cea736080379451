import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { placeNodes } from '../../lib/map/nodeScene';
import { cullPassageShapes, placePassageSigns } from '../../lib/map/passageScene';
import type { PassageShape } from '../../lib/map/passageShapes';
import { projectPoint } from '../../lib/map/transform';
import type { Bounds, MapViewport } from '../../lib/map/types';
import {
  buildLineLayer,
  buildMarkerLayer,
  buildPassageLayer,
  buildSymbolLayer,
  isHalo,
  paintSymbols,
  projectMarkers,
} from './layers';
import { MapLabels, MarkerTexts } from './MapLabels';
import { PaintedPaths } from './PaintedPaths';
import type { MapContent } from './types';
import { useMapStyle } from './useMapStyle';
import { getDrawingTransform, type SurveyLayout } from './viewTransforms';

interface MapDrawingProps extends Omit<MapContent, 'caveMap'> {
  nodes: MapContent['caveMap']['nodes'];
  shapes: readonly PassageShape[];
  viewport: MapViewport;
  surveyLayout: SurveyLayout;
  /** The passage whose bends get handles. */
  draggablePassageId?: string;
  /** The areas that labels avoid, in dp. Without it, the drawing has no labels. */
  labelObstacles?: readonly Bounds[];
}

/** Draws the cave for `viewport` in one viewport-sized <Svg>. It must be a child of the survey. */
export const MapDrawing = memo(function CaveDrawing({
  nodes,
  shapes,
  viewport,
  surveyLayout,
  lines,
  markers,
  isMuted,
  passageAppearances,
  draggablePassageId,
  labelObstacles,
}: MapDrawingProps): ReactElement {
  const style = useMapStyle();
  const visibleShapes = useMemo(() => cullPassageShapes(shapes, viewport), [shapes, viewport]);
  const placedNodes = useMemo(
    () => placeNodes(nodes, visibleShapes, viewport, markers),
    [nodes, visibleShapes, viewport, markers],
  );
  const signs = useMemo(
    () => placePassageSigns(visibleShapes, viewport),
    [visibleShapes, viewport],
  );
  const passageLayer = useMemo(
    () => buildPassageLayer(visibleShapes, viewport, style, { isMuted, passageAppearances }),
    [visibleShapes, viewport, style, isMuted, passageAppearances],
  );
  const symbolLayer = useMemo(
    () => buildSymbolLayer(signs, placedNodes, style),
    [signs, placedNodes, style],
  );
  const lineLayer = useMemo(
    () => buildLineLayer(lines ?? [], viewport, style),
    [lines, viewport, style],
  );
  const placedMarkers = useMemo(() => projectMarkers(markers ?? [], viewport), [markers, viewport]);
  const markerLayer = useMemo(() => buildMarkerLayer(placedMarkers, style), [placedMarkers, style]);
  const handleLayer = useMemo(() => {
    const shape = visibleShapes.find(({ passage }) => passage.id === draggablePassageId);
    const positions = shape?.passage.bendPoints.map(bend => projectPoint(bend, viewport.transform));
    return paintSymbols('bendHandle', positions ?? [], style);
  }, [visibleShapes, draggablePassageId, viewport, style]);

  const transform = getDrawingTransform(surveyLayout, viewport);
  return (
    <View testID="map-drawing" aria-hidden style={[styles.drawing, viewport.size, { transform }]}>
      <Svg width={viewport.size.width} height={viewport.size.height}>
        <PaintedPaths paths={lineLayer.below} />
        <PaintedPaths paths={markerLayer.below} />
        <PaintedPaths paths={passageLayer} />
        <PaintedPaths paths={lineLayer.above} />
        <PaintedPaths paths={symbolLayer} />
        <PaintedPaths paths={handleLayer} />
        <PaintedPaths paths={markerLayer.above} />
      </Svg>
      {labelObstacles && (
        <MapLabels
          nodes={placedNodes}
          pinPositions={placedMarkers.filter(marker => !isHalo(marker) && marker.kind !== 'dot')}
          signs={signs}
          shapes={visibleShapes}
          lines={lines ?? []}
          viewport={viewport}
          controlBoxes={labelObstacles}
        />
      )}
      <MarkerTexts markers={placedMarkers} />
    </View>
  );
});

const styles = StyleSheet.create({
  drawing: { position: 'absolute', left: 0, top: 0 },
});
