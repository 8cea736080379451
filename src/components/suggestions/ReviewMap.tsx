import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Waypoints from 'lucide-react-native/icons/waypoints';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Cave, CaveMap, Point } from '../../lib/cave/types';
import {
  buildReviewLines,
  buildReviewMarkers,
  getAskedCrossing,
  type Review,
} from '../../lib/suggestions';
import { FLOATING_SHADOW } from '../../styles/theme';
import { Button } from '../common/Button';
import { PANEL_OVERLAP } from '../common/Panel';
import { CaveMapView } from '../map/CaveMapView';
import { MapButton } from '../map/MapButton';
import type { CaveMapViewHandle } from '../map/types';
import type { ReviewProps } from './types';

/** The radius of the view around a crossing, as a fraction of the image's longest edge. */
const CROSSING_VIEW_RADIUS = 0.05;

function getViewCorners({ imageWidth, imageHeight }: Cave, { x, y }: Point): Point[] {
  const radiusPx = CROSSING_VIEW_RADIUS * Math.max(imageWidth, imageHeight);
  return [-radiusPx, radiusPx].map(offsetPx => ({ x: x + offsetPx, y: y + offsetPx }));
}

/** With fewer than two nodes the map fits the whole image by default, and with less padding. */
function getSheetFitPoints({ cave, nodes }: CaveMap): Point[] {
  const corners = [
    { x: 0, y: 0 },
    { x: cave.imageWidth, y: cave.imageHeight },
  ];
  return nodes.length > 1 ? corners : [];
}

function listReviewPoints({ nodes, pieces }: Review): Point[] {
  return [...nodes, ...pieces.flatMap(piece => piece.bendPoints)];
}

export function ReviewMap({ reviewer, dispatch }: ReviewProps): ReactElement {
  const { caveMap, state } = reviewer;
  const { cave } = caveMap;
  const { review, selectedIds } = state;
  const mapRef = useRef<CaveMapViewHandle>(null);
  const lines = useMemo(() => buildReviewLines(review, selectedIds), [review, selectedIds]);
  const markers = useMemo(() => buildReviewMarkers(reviewer), [reviewer]);
  // Hiding lasts until the review changes, so that nothing new arrives unseen.
  const [hiddenReview, setHiddenReview] = useState<Review | null>(null);
  const isHidden = hiddenReview === review;
  const crossing = getAskedCrossing(state);
  const isSeeding = state.step.kind === 'seeding' || state.step.kind === 'tracing';

  // While the user looks for a part to trace, Fit shows the whole sheet.
  const fitPoints = useMemo(
    () => (isSeeding ? getSheetFitPoints(caveMap) : listReviewPoints(review)),
    [isSeeding, caveMap, review],
  );
  useEffect(() => {
    if (!isSeeding) {
      mapRef.current?.zoomToPoints([]);
    }
  }, [isSeeding]);

  const viewCorners = useMemo(() => crossing && getViewCorners(cave, crossing), [cave, crossing]);
  useEffect(() => {
    const map = mapRef.current;
    if (!viewCorners) {
      return undefined;
    }
    map?.zoomToPoints(viewCorners);
    return () => map?.zoomToPoints([]);
  }, [viewCorners]);

  return (
    <CaveMapView
      ref={mapRef}
      caveMap={caveMap}
      lines={isHidden ? undefined : lines}
      markers={isHidden && !crossing ? undefined : markers}
      fitPoints={fitPoints}
      insets={{ bottom: PANEL_OVERLAP }}
      isDoubleTapZoomEnabled={false}
      leftControls={
        selectedIds.length > 0 &&
        state.step.kind === 'reviewing' && (
          <Button
            label="Select connected"
            icon={Waypoints}
            variant="soft"
            size="regular"
            onPress={() => dispatch({ type: 'selectConnected' })}
            style={styles.floatingButton}
          />
        )
      }
      rightControls={
        review.pieces.length > 0 && (
          <MapButton
            icon={isHidden ? EyeOff : Eye}
            label={isHidden ? 'Show the suggestion' : 'Hide the suggestion'}
            isSelected={isHidden}
            onPress={() => setHiddenReview(isHidden ? null : review)}
          />
        )
      }
      onTap={tap => dispatch({ type: 'tap', tap })}
    />
  );
}

const styles = StyleSheet.create({ floatingButton: { boxShadow: FLOATING_SHADOW } });
