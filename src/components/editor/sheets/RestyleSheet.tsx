import { useState, type ReactElement } from 'react';
import { FLOOD_RISK_NAMES } from '../../../lib/cave/names';
import type { CaveMap, Passage } from '../../../lib/cave/types';
import type { Restyle } from '../../../lib/editing';
import { formatPassageEnds } from '../../../lib/editing/editor';
import {
  EMPTY_RESTYLE_FORM,
  getNewPitches,
  parseRestyleForm,
  type RestyleForm,
} from '../../../lib/editing/restyleForm';
import { formatCount, type LengthUnit } from '../../../lib/units';
import { AppText } from '../../common/AppText';
import { SegmentedControl } from '../../common/SegmentedControl';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';
import { ChipGroup } from '../ChipGroup';
import { PassageTypeChips } from '../TypeChips';
import { FormFooter } from './FormFooter';
import { PITCH_LENGTH_HINT } from './PitchLengthSheet';
import { SumpQuestion } from './SumpQuestion';

interface RestyleSheetProps {
  caveMap: CaveMap;
  passages: Passage[];
  unit: LengthUnit;
  onApply: (restyle: Restyle) => void;
  onClose: () => void;
}

export function RestyleSheet({
  caveMap,
  passages,
  unit,
  onApply,
  onClose,
}: RestyleSheetProps): ReactElement {
  const [form, setForm] = useState(EMPTY_RESTYLE_FORM);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsed = parseRestyleForm(form, passages, unit);
  const errors = hasSubmitted && 'errors' in parsed ? parsed.errors : null;
  const newPitches = getNewPitches(form, passages);
  const isChanged = form.type !== null || form.floodRisk !== null;

  function updateForm(changes: Partial<RestyleForm>): void {
    setForm(current => ({ ...current, ...changes }));
  }

  function applyRestyle(): void {
    setHasSubmitted(true);
    if (!isChanged) {
      onClose();
    } else if ('restyle' in parsed) {
      onApply(parsed.restyle);
    }
  }

  const invalidFieldNames = errors ? [errors.sump ? 'sump' : 'lengths'] : [];
  return (
    <Sheet
      title={`Change ${formatCount(passages.length, 'passage')}`}
      hasUnsavedInput={isChanged}
      onClose={onClose}
      footer={
        <FormFooter
          submitLabel="Apply"
          invalidFieldNames={invalidFieldNames}
          onSubmit={applyRestyle}
        />
      }
    >
      <ChipGroup label="Type">
        <PassageTypeChips
          value={form.type}
          onChange={type => updateForm({ type: type === form.type ? null : type })}
        />
      </ChipGroup>
      {form.type === 'water' && (
        <SumpQuestion
          isSump={form.isSump}
          error={errors?.sump}
          onAnswer={isSump => updateForm({ isSump })}
        />
      )}
      {newPitches.map((passage, index) => (
        <TextField
          key={passage.id}
          label={`Length from ${formatPassageEnds(caveMap, passage)}`}
          value={form.lengthTexts[passage.id] ?? ''}
          suffix={unit}
          inputMode="decimal"
          hint={index === 0 ? PITCH_LENGTH_HINT : undefined}
          error={errors?.lengths[passage.id]}
          onChangeText={text =>
            updateForm({ lengthTexts: { ...form.lengthTexts, [passage.id]: text } })
          }
        />
      ))}
      <SegmentedControl
        label="Flood risk"
        options={FLOOD_RISK_NAMES}
        value={form.floodRisk}
        onChange={floodRisk =>
          updateForm({ floodRisk: floodRisk === form.floodRisk ? null : floodRisk })
        }
      />
      <AppText variant="caption" color="textSecondary">
        What you leave unchosen stays as it is.
      </AppText>
    </Sheet>
  );
}
