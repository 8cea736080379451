import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { alignPoints } from '../../lib/map/transform';
import { MAP_COLORS } from '../../styles/mapColors';
import { MapDrawing } from './MapDrawing';
import { SurveyImage } from './SurveyImage';
import type { MapOverlayProps } from './types';
import { useCaveGeometry } from './useCaveGeometry';
import { getSurveyTransform } from './viewTransforms';

export const MapOverlay = memo(function StillMap({
  caveMap,
  center: { x, y },
  sizeDp,
  radiusPx,
  ...layers
}: MapOverlayProps): ReactElement {
  const { surveyLayout, shapes } = useCaveGeometry(caveMap);
  const viewport = useMemo(() => {
    const radiusDp = sizeDp / 2;
    return {
      size: { width: sizeDp, height: sizeDp },
      transform: alignPoints({ x, y }, { x: radiusDp, y: radiusDp }, radiusDp / radiusPx),
    };
  }, [x, y, sizeDp, radiusPx]);
  const { width, height } = surveyLayout;
  const transform = getSurveyTransform(surveyLayout, viewport.transform);
  return (
    <View testID="map-overlay" style={[styles.frame, viewport.size]}>
      {sizeDp > 0 && (
        <View style={[styles.survey, { width, height, transform }]}>
          <SurveyImage
            imageUri={caveMap.cave.imageUri}
            layout={surveyLayout}
            scale={viewport.transform.scale}
          />
          <MapDrawing
            {...layers}
            nodes={caveMap.nodes}
            shapes={shapes}
            viewport={viewport}
            surveyLayout={surveyLayout}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', pointerEvents: 'none', backgroundColor: MAP_COLORS.margin },
  survey: { position: 'absolute', left: 0, top: 0, backgroundColor: MAP_COLORS.paper },
});
