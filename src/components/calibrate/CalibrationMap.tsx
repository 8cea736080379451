import Eraser from 'lucide-react-native/icons/eraser';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Cave, CaveNode, Passage, Point } from '../../lib/cave/types';
import { roundCalibrationPoint } from '../../lib/map/calibration';
import type { DragTarget, MapLine, MapMarker, MapTap } from '../../lib/map/types';
import { PANEL_OVERLAP } from '../common/Panel';
import { CaveMapView } from '../map/CaveMapView';
import { MapButton } from '../map/MapButton';
import { NorthDial } from './NorthDial';
import type { CalibrationForm } from './useCalibrationForm';

export type CalibrationStep = 'scale' | 'north';

/** The traced cave is left out, so that nothing hides the survey. */
const NO_GRAPH: { nodes: CaveNode[]; passages: Passage[] } = { nodes: [], passages: [] };
const INSETS = { bottom: PANEL_OVERLAP };

interface CalibrationMapProps {
  cave: Cave;
  step: CalibrationStep;
  form: CalibrationForm;
}

export function CalibrationMap({ cave, step, form }: CalibrationMapProps): ReactElement {
  const { draft, result, updateDraft } = form;
  const { points } = draft;
  const isScaleStep = step === 'scale';
  const northOffsetDeg = result.northOffsetDeg ?? cave.northOffsetDeg;

  const layers = useMemo((): { lines?: MapLine[]; markers?: MapMarker[] } => {
    if (!isScaleStep) {
      return {};
    }
    return {
      lines: [{ id: 'span', kind: 'pending', points }],
      markers: points.map((point, index) => ({
        ...point,
        id: String(index),
        kind: 'crosshair',
        isDraggable: true,
      })),
    };
  }, [isScaleStep, points]);

  // A third tap changes nothing, so that a stray touch cannot alter the scale.
  function addPoint(tap: MapTap): void {
    if (isScaleStep && tap.isOnImage && points.length < 2) {
      updateDraft({ points: [...points, roundCalibrationPoint(tap.point)] });
    }
  }

  function movePoint(target: DragTarget, destination: Point): void {
    const movedIndex = target.kind === 'marker' ? Number(target.markerId) : -1;
    updateDraft({
      points: points.map((point, index) =>
        index === movedIndex ? roundCalibrationPoint(destination) : point,
      ),
    });
  }

  // The map's own scale bar lets the user check the draft against the printed one.
  const metresPerPixel = isScaleStep ? result.metresPerPixel : null;
  const draftCave = { ...cave, metresPerPixel, northOffsetDeg };
  return (
    <View style={styles.container}>
      <CaveMapView
        caveMap={{ cave: draftCave, ...NO_GRAPH }}
        {...layers}
        insets={INSETS}
        hasMagnifier={isScaleStep}
        leftControls={
          isScaleStep &&
          points.length > 0 && (
            <MapButton
              icon={Eraser}
              label="Clear points"
              onPress={() => updateDraft({ points: [] })}
            />
          )
        }
        onTap={addPoint}
        onDragEnd={movePoint}
      />
      {!isScaleStep && (
        <NorthDial
          northOffsetDeg={northOffsetDeg}
          onChange={angleDeg => updateDraft({ northText: String(angleDeg) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: PANEL_OVERLAP },
});
