import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FLOOD_RISK_NAMES, getNodeName } from '../../../lib/cave/names';
import type { CaveMap, Passage } from '../../../lib/cave/types';
import {
  computeLengthM,
  getEndNodes,
  getPolyline,
  type PassageDetails,
} from '../../../lib/editing';
import {
  answerSumpQuestion,
  changeFormType,
  createPassageForm,
  isSumpQuestionAsked,
  parsePassageForm,
  type PassageForm,
} from '../../../lib/editing/passageForm';
import { formatLength, formatLengthInput, type LengthUnit } from '../../../lib/units';
import { SPACING } from '../../../styles/theme';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Sheet } from '../../common/Sheet';
import { SwitchRow } from '../../common/SwitchRow';
import { TextField } from '../../common/TextField';
import { ChipGroup } from '../ChipGroup';
import { PassageTypeChips } from '../TypeChips';
import { FormFooter } from './FormFooter';
import { PITCH_LENGTH_HINT } from './PitchLengthSheet';
import { SumpQuestion } from './SumpQuestion';

interface PassageSheetProps {
  caveMap: CaveMap;
  passage: Passage;
  unit: LengthUnit;
  onSave: (details: PassageDetails, isReversed: boolean) => void;
  onClose: () => void;
}

function getLengthHint(form: PassageForm, planLength: string): string {
  if (form.type === 'pitch') {
    return PITCH_LENGTH_HINT;
  }
  return form.lengthText === null
    ? 'Measured on the map. Type to override.'
    : `Typed by you. On the map it is ${planLength}.`;
}

export function PassageSheet({
  caveMap,
  passage,
  unit,
  onSave,
  onClose,
}: PassageSheetProps): ReactElement {
  const initialForm = createPassageForm(passage, unit);
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsed = parsePassageForm(form, passage, unit);
  const errors = hasSubmitted && 'errors' in parsed ? parsed.errors : {};
  const isChanged = JSON.stringify(form) !== JSON.stringify(initialForm);
  const planLengthM = computeLengthM(caveMap.cave, getPolyline(caveMap, passage));
  const endNames = getEndNodes(caveMap, passage).map(getNodeName);
  const [fromName, toName] = form.isReversed ? [...endNames].reverse() : endNames;

  function updateForm(changes: Partial<PassageForm>): void {
    setForm(current => ({ ...current, ...changes }));
  }

  function savePassage(): void {
    setHasSubmitted(true);
    if (!isChanged) {
      onClose();
    } else if ('details' in parsed) {
      onSave(parsed.details, form.isReversed);
    }
  }

  const invalidFieldNames = Object.entries(errors).flatMap(([name, error]) => (error ? name : []));
  return (
    <Sheet
      title="Passage"
      hasUnsavedInput={isChanged}
      onClose={onClose}
      footer={
        <FormFooter
          submitLabel="Save"
          invalidFieldNames={invalidFieldNames}
          onSubmit={savePassage}
        />
      }
    >
      <AppText numberOfLines={2}>{endNames.join(' to ')}</AppText>
      <ChipGroup label="Type">
        <PassageTypeChips
          value={form.type}
          onChange={type => setForm(changeFormType(form, passage, type))}
        />
      </ChipGroup>
      {isSumpQuestionAsked(form, passage) && (
        <SumpQuestion
          isSump={form.isSump}
          error={errors.sump}
          onAnswer={isSump => setForm(answerSumpQuestion(form, passage, isSump))}
        />
      )}
      <SegmentedControl
        label="Flood risk"
        options={FLOOD_RISK_NAMES}
        value={form.floodRisk}
        onChange={floodRisk => updateForm({ floodRisk })}
      />
      <View style={styles.lengthField}>
        <TextField
          label="Length"
          value={form.lengthText ?? formatLengthInput(planLengthM, unit)}
          suffix={unit}
          inputMode="decimal"
          selectTextOnFocus
          hint={getLengthHint(form, formatLength(planLengthM, unit))}
          error={errors.length}
          onChangeText={lengthText => updateForm({ lengthText })}
        />
        {form.lengthText !== null && form.type !== 'pitch' && (
          <Button
            label="Reset length"
            variant="secondary"
            size="regular"
            onPress={() => updateForm({ lengthText: null })}
            style={styles.reset}
          />
        )}
      </View>
      <View>
        <SwitchRow
          label="One-way"
          description="Such as a pull-through or a slide"
          value={form.oneWay}
          onChange={oneWay => updateForm({ oneWay })}
        />
        {form.oneWay && (
          <View style={styles.directionRow}>
            <AppText variant="captionBold" aria-live="polite" style={styles.direction}>
              Only from {fromName} to {toName}
            </AppText>
            <Button
              label="Reverse"
              variant="secondary"
              size="regular"
              icon={ArrowLeftRight}
              onPress={() => updateForm({ isReversed: !form.isReversed })}
            />
          </View>
        )}
        <SwitchRow
          label="Impassable"
          description="A sump or a choke. Routes never use it."
          value={form.isImpassable}
          onChange={isImpassable => updateForm({ isImpassable })}
        />
      </View>
      <TextField
        label="Note"
        value={form.note}
        placeholder="Shown at this step underground"
        multiline
        error={errors.note}
        onChangeText={note => updateForm({ note })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  direction: { flex: 1 },
  lengthField: { gap: SPACING.sm },
  reset: { alignSelf: 'flex-start' },
  directionRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
});
