import type { ReactElement } from 'react';
import { PixelRatio, StyleSheet, Text, View } from 'react-native';

import { LABEL_FONT_SIZE_DP, LABEL_LINE_HEIGHT_EM, LABEL_PADDING_DP } from '../../lib/map/labels';
import { placeSceneLabels, type LabelScene } from '../../lib/map/labelScene';
import type { MapMarker } from '../../lib/map/types';
import { FONTS, MAX_FONT_SCALE } from '../../styles/theme';
import { useMapStyle } from './useMapStyle';

// Text is drawn by <Text>, because SVG text on Android neither joins scripts nor draws emoji.

/** Lets a label in a wide fallback font exceed its estimated width instead of being cut short. */
const LABEL_SLACK_DP = 24;
const MARKER_TEXT_BOX_DP = 28;

export function MapLabels(scene: LabelScene): ReactElement {
  const { colors } = useMapStyle();
  const fontSize = LABEL_FONT_SIZE_DP * Math.min(MAX_FONT_SCALE, PixelRatio.getFontScale());
  const labels = placeSceneLabels(scene, fontSize);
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
          style={[
            styles.box,
            { left: box.minX, top: box.minY, width: box.maxX - box.minX + 2 * LABEL_SLACK_DP },
          ]}
        >
          <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, textStyle]}>
            {text}
          </Text>
        </View>
      ))}
    </>
  );
}

/** The letters inside pins and questions. Positions are in dp. */
export function MarkerTexts({ markers }: { markers: readonly MapMarker[] }): ReactElement {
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
  box: { position: 'absolute', marginLeft: -LABEL_SLACK_DP, alignItems: 'center' },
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
