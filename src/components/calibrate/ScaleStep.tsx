import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { formatLength } from '../../lib/units';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { StepPanel } from './StepPanel';
import type { CalibrationForm } from './useCalibrationForm';

const UNIT_OPTIONS = { m: 'm', ft: 'ft' };
/** By the number of points placed. */
const PROMPTS = [
  'Tap two points a known distance apart, such as the ends of the scale bar.',
  'Now tap the second point. Pinch to zoom in for accuracy.',
  'Drag either point to adjust it, then type the distance between them.',
];
const KEPT_SCALE_PROMPT = 'This cave has a scale. Keep it, or tap two points to set a new one.';

interface ScaleStepProps {
  form: CalibrationForm;
  imageWidthPx: number;
  onNext: () => void;
}

export function ScaleStep({ form, imageWidthPx, onNext }: ScaleStepProps): ReactElement {
  const { draft, result, updateDraft } = form;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const pointsError = hasSubmitted || draft.points.length === 2 ? result.errors.points : null;
  const distanceError = hasSubmitted ? result.errors.distance : null;

  function submitScale(): void {
    setHasSubmitted(true);
    if (result.metresPerPixel !== null || result.errors.points) {
      Keyboard.dismiss();
    }
    if (result.metresPerPixel !== null) {
      onNext();
    }
  }

  return (
    <StepPanel
      footer={<Button label={result.isScaleKept ? 'Keep scale' : 'Next'} onPress={submitScale} />}
      prompt={
        pointsError ? (
          <Banner tone="warning" message={pointsError} />
        ) : (
          <AppText aria-live="polite">
            {result.isScaleKept ? KEPT_SCALE_PROMPT : PROMPTS[draft.points.length]}
          </AppText>
        )
      }
    >
      <View style={styles.row}>
        <TextField
          label="Real distance"
          keyboardType="decimal-pad"
          value={draft.distanceText}
          error={distanceError}
          hint={
            result.metresPerPixel === null
              ? undefined
              : `The image is ${formatLength(result.metresPerPixel * imageWidthPx, draft.unit)} wide.`
          }
          onChangeText={distanceText => updateDraft({ distanceText })}
          onSubmitEditing={submitScale}
          style={styles.field}
        />
        <View style={styles.units}>
          <SegmentedControl
            label="Unit"
            options={UNIT_OPTIONS}
            value={draft.unit}
            onChange={unit => updateDraft({ unit })}
          />
        </View>
      </View>
    </StepPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
  units: { width: 112 },
});
