import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { wrapDegrees } from '../../lib/angles';
import { getDeclinationDirection } from '../../lib/map/calibration';
import { SPACING } from '../../styles/theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { SegmentedControl } from '../common/SegmentedControl';
import { TextField } from '../common/TextField';
import { StepPanel } from './StepPanel';
import type { CalibrationForm } from './useCalibrationForm';

const DIRECTION_OPTIONS = { east: 'East', west: 'West' };

interface NorthStepProps {
  form: CalibrationForm;
  onSave: () => void;
}

export function NorthStep({ form, onSave }: NorthStepProps): ReactElement {
  const { draft, result, updateDraft } = form;

  function turnNorth(changeDeg: number): void {
    updateDraft({ northText: String(wrapDegrees((result.northOffsetDeg ?? 0) + changeDeg)) });
  }

  const hasError = result.northOffsetDeg === null || result.declinationDeg === null;
  return (
    <StepPanel
      footer={<Button label="Save" isDisabled={hasError} onPress={onSave} />}
      prompt={<AppText>Drag the arrow to match the survey’s north.</AppText>}
    >
      <View style={styles.row}>
        <TextField
          label="North"
          suffix="°"
          keyboardType="number-pad"
          selectTextOnFocus
          value={draft.northText}
          error={result.errors.north}
          onChangeText={northText => updateDraft({ northText })}
          style={styles.field}
        />
        <View style={styles.trailing}>
          <AppText variant="captionBold" color="textSecondary">
            Turn by 1°
          </AppText>
          <View style={styles.row}>
            <IconButton
              icon={RotateCcw}
              label="Turn 1° anticlockwise"
              size="large"
              onPress={() => turnNorth(-1)}
            />
            <IconButton
              icon={RotateCw}
              label="Turn 1° clockwise"
              size="large"
              onPress={() => turnNorth(1)}
            />
          </View>
        </View>
      </View>
      <View style={styles.row}>
        <TextField
          label="Declination"
          placeholder="Optional"
          suffix="°"
          keyboardType="decimal-pad"
          value={draft.declinationText}
          error={result.errors.declination}
          onChangeText={declinationText => updateDraft({ declinationText })}
          style={styles.field}
        />
        <View style={styles.trailing}>
          <SegmentedControl
            label="Direction"
            options={DIRECTION_OPTIONS}
            value={getDeclinationDirection(result.declinationDeg, draft.declinationDirection)}
            onChange={declinationDirection => updateDraft({ declinationDirection })}
          />
        </View>
      </View>
      <AppText variant="caption" color="textSecondary">
        How far a compass points from the survey’s north. Leave it empty if the survey uses magnetic
        north.
      </AppText>
    </StepPanel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  field: { flex: 1 },
  trailing: { width: 140, gap: 6 },
});
