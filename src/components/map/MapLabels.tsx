import { memo, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';

import { createBoundsAround, getSizeBounds } from '../../lib/map/bounds';
import { LABEL_LINE_HEIGHT_EM, LABEL_PADDING_DP, placeLabels } from '../../lib/map/labels';
import type { PlacedNode } from '../../lib/map/nodeScene';
import { createCoverageEstimator } from '../../lib/map/occupancyGrid';
import type { PassageSigns } from '../../lib/map/passageScene';
import type { PassageShape } from '../../lib/map/passageShapes';
import { insetBounds } from '../../lib/map/transform';
import type { Bounds, MapLine, MapMarker, MapViewport } from '../../lib/map/types';
import { FONTS, MAX_FONT_SCALE } from '../../styles/theme';
import { isHalo } from './layers';
import { useMapStyle } from './useMapStyle';

// Text is drawn by <Text>, because SVG text on Android neither joins scripts nor draws emoji.

const LABEL_FONT_SIZE_DP = 13;
const EDGE_MARGINS = { top: 4, right: 4, bottom: 4, left: 4 };
const SIGN_RADIUS_DP = 8;
/** With more passages on screen, every position hides some, so none is worth the search. */
const MAX_AVOIDED_PASSAGE_COUNT = 150;
const MARKER_TEXT_BOX_DP = 28;

interface MapLabelsProps {
  nodes: readonly PlacedNode[];
  /** Positions are in dp. */
  markers: readonly MapMarker[];
  signs: PassageSigns;
  shapes: readonly PassageShape[];
  lines: readonly MapLine[] | undefined;
  viewport: MapViewport;
  obstacles: readonly Bounds[];
}

export const MapLabels = memo(function NodeLabels({
  nodes,
  markers,
  signs,
  shapes,
  lines = [],
  viewport,
  obstacles,
}: MapLabelsProps): ReactElement {
  const { colors } = useMapStyle();
  const fontSize = LABEL_FONT_SIZE_DP * Math.min(MAX_FONT_SCALE, PixelRatio.getFontScale());
  const polylines = shapes.length > MAX_AVOIDED_PASSAGE_COUNT ? [] : [...shapes, ...lines];
  const signBoxes = [...signs.arrows, ...signs.impassablePositions].map(position =>
    createBoundsAround(position, SIGN_RADIUS_DP),
  );
  const labels = placeLabels(nodes, {
    fontSizeDp: fontSize,
    area: insetBounds(getSizeBounds(viewport.size), EDGE_MARGINS),
    obstacles: [...obstacles, ...signBoxes],
    estimateCoverage: createCoverageEstimator(
      polylines.map(({ points }) => points),
      viewport,
    ),
    pinPositions: markers.filter(marker => !isHalo(marker) && marker.kind !== 'dot'),
  });
  const textStyle = {
    fontSize,
    lineHeight: fontSize * LABEL_LINE_HEIGHT_EM,
    color: colors.ink,
    backgroundColor: colors.labelBackground,
  };
  return (
    <>
      {labels.map(({ nodeId, text, box }) => (
        <View
          key={nodeId}
          style={[styles.box, { left: box.minX, top: box.minY, width: box.maxX - box.minX }]}
        >
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, textStyle]}>
            {text}
          </Text>
        </View>
      ))}
    </>
  );
});

/** The letters inside pins and questions. Positions are in dp. */
export function MarkerTexts({ markers }: Pick<MapLabelsProps, 'markers'>): ReactElement {
  const { colors } = useMapStyle();
  return (
    <>
      {markers
        .filter(marker => marker.text)
        .map(({ id, kind, text, x, y }) => (
          <Text
            key={id}
            allowFontScaling={false}
            style={[
              styles.markerText,
              { left: x, top: y, color: kind === 'question' ? colors.ink : colors.casing },
            ]}
          >
            {text}
          </Text>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  box: { position: 'absolute', alignItems: 'center' },
  label: {
    fontFamily: FONTS.bold,
    paddingHorizontal: LABEL_PADDING_DP,
    borderRadius: 5,
    overflow: 'hidden',
  },
  markerText: {
    position: 'absolute',
    width: MARKER_TEXT_BOX_DP,
    marginLeft: -MARKER_TEXT_BOX_DP / 2,
    marginTop: -MARKER_TEXT_BOX_DP / 2,
    fontFamily: FONTS.bold,
    fontSize: 15,
    lineHeight: MARKER_TEXT_BOX_DP,
    textAlign: 'center',
  },
});
