import { useId, useImperativeHandle, useState, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityActionEvent,
  type LayoutChangeEvent,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import type { Insets, Size } from '../../lib/map/types';
import { MAP_COLORS } from '../../styles/mapColors';
import { Banner } from '../common/Banner';
import { DragPreview } from './DragPreview';
import { Magnifier } from './Magnifier';
import { MapControls } from './MapControls';
import { MapDrawing } from './MapDrawing';
import { MapScale } from './MapScale';
import { MovingSurvey } from './MovingSurvey';
import { SurveyImage } from './SurveyImage';
import type { CaveMapViewProps } from './types';
import { useCaveGeometry } from './useCaveGeometry';
import { useControlLayout } from './useControlLayout';
import { useDragHandles } from './useDragHandles';
import { useMapGesture } from './useMapGesture';
import { useMapInput, ZOOM_STEP_FACTOR } from './useMapInput';
import { useMapTransform } from './useMapTransform';

const ACCESSIBILITY_ACTIONS = [
  { name: 'zoomIn', label: 'Zoom in' },
  { name: 'zoomOut', label: 'Zoom out' },
];

/** The survey with the cave drawn over it, and the gestures and controls to explore it. */
export function CaveMapView(props: CaveMapViewProps): ReactElement {
  const { ref, caveMap, fitPoints, lines = [], markers = [] } = props;
  const { cave, nodes } = caveMap;
  const { top = 0, right = 0, bottom = 0, left = 0 } = props.insets ?? {};
  const insets: Insets = { top, right, bottom, left };
  const mapId = useId();
  const [size, setSize] = useState<Size | null>(null);
  const [missingImageUri, setMissingImageUri] = useState<string | null>(null);
  const { obstacles, fitPadding, setCornerSize } = useControlLayout(size, insets);

  const { imageSize, surveyLayout, shapes } = useCaveGeometry(caveMap);
  const controls = useMapTransform({ imageSize, size, insets, fitPadding, nodes, fitPoints });
  const { viewport, liveTransform, zoomByFactor, zoomToPoints, revealPoint } = controls;
  const handles = useDragHandles(props, shapes, viewport);
  const input = useMapInput(props, { imageSize, nodes, shapes, lines, markers }, controls);
  const gesture = useMapGesture({ ...controls, ...input, mapId, handles });
  useImperativeHandle(ref, () => ({ zoomToPoints, revealPoint }), [zoomToPoints, revealPoint]);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const { width, height } = layout;
    // A hidden screen can report an empty layout, and then its old size again.
    if (width > 0 && height > 0 && (width !== size?.width || height !== size.height)) {
      setSize({ width, height });
    }
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    zoomByFactor(nativeEvent.actionName === 'zoomIn' ? ZOOM_STEP_FACTOR : 1 / ZOOM_STEP_FACTOR);
  }

  return (
    <View style={[styles.container, props.style]}>
      <GestureDetector gesture={gesture}>
        <View
          testID="map"
          nativeID={mapId}
          collapsable={false}
          accessible
          role="img"
          aria-label={`Map of ${cave.name}`}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={handleAccessibilityAction}
          onLayout={handleLayout}
          style={StyleSheet.absoluteFill}
        >
          {viewport && (
            <View style={styles.content}>
              <MovingSurvey testID="map-survey" layout={surveyLayout} transform={liveTransform}>
                <SurveyImage
                  imageUri={cave.imageUri}
                  layout={surveyLayout}
                  scale={viewport.transform.scale}
                  onError={setMissingImageUri}
                />
                <MapDrawing
                  nodes={nodes}
                  shapes={shapes}
                  viewport={viewport}
                  surveyLayout={surveyLayout}
                  lines={props.lines}
                  markers={props.markers}
                  isMuted={props.isMuted}
                  passageAppearances={props.passageAppearances}
                  draggablePassageId={props.draggablePassageId}
                  labelObstacles={obstacles}
                />
              </MovingSurvey>
              {handles.length > 0 && (
                <DragPreview dragState={input.dragState} liveTransform={liveTransform} />
              )}
            </View>
          )}
        </View>
      </GestureDetector>
      <MapControls
        leftControls={props.leftControls}
        rightControls={props.rightControls}
        controlSize={props.controlSize}
        insets={insets}
        hasLegend={nodes.length > 0 && !props.passageAppearances}
        scale={
          viewport &&
          cave.metresPerPixel !== null && (
            <MapScale
              metresPerPixel={cave.metresPerPixel}
              northOffsetDeg={cave.northOffsetDeg}
              drawnScale={viewport.transform.scale}
              liveTransform={liveTransform}
            />
          )
        }
        notice={
          missingImageUri === cave.imageUri && (
            <Banner
              tone="warning"
              message="The survey image can’t be shown."
              style={styles.notice}
            />
          )
        }
        onFit={controls.zoomToFit}
        onCornerLayout={setCornerSize}
      />
      {props.hasMagnifier && handles.length > 0 && (
        <Magnifier
          imageUri={cave.imageUri}
          layout={surveyLayout}
          area={controls.limits.clearArea}
          dragState={input.dragState}
          liveTransform={liveTransform}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden', backgroundColor: MAP_COLORS.margin },
  notice: { width: 290, maxWidth: '100%' },
  content: { flex: 1, pointerEvents: 'none' },
});
