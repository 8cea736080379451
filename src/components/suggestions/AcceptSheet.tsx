import { useState, type ReactElement } from 'react';
import { useSettings } from '../../context/SettingsContext';
import { FLOOD_RISK_NAMES } from '../../lib/cave/names';
import type { Piece } from '../../lib/suggestions';
import {
  getIncludedPieces,
  getOptionalPieces,
  INITIAL_ACCEPT_FORM,
  parseAcceptForm,
  type Acceptance,
  type AcceptForm,
} from '../../lib/suggestions/acceptForm';
import { formatCount } from '../../lib/units';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { SegmentedControl } from '../common/SegmentedControl';
import { Sheet } from '../common/Sheet';
import { SwitchRow } from '../common/SwitchRow';
import { TextField } from '../common/TextField';
import { ChipGroup } from '../editor/ChipGroup';
import { FormFooter } from '../editor/sheets/FormFooter';
import { PITCH_LENGTH_HINT } from '../editor/sheets/PitchLengthSheet';
import { SumpQuestion } from '../editor/sheets/SumpQuestion';
import { PassageTypeChips } from '../editor/TypeChips';

interface AcceptSheetProps {
  pieces: Piece[];
  onAccept: (acceptance: Acceptance) => void;
  onClose: () => void;
}

export function AcceptSheet({ pieces, onAccept, onClose }: AcceptSheetProps): ReactElement {
  const unit = useSettings().settings.lengthUnit;
  const [form, setForm] = useState(INITIAL_ACCEPT_FORM);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsed = parseAcceptForm(form, pieces, unit);
  const error = 'error' in parsed ? parsed.error : null;
  const shownMessage = hasSubmitted ? error?.message : undefined;
  const gapCount = getOptionalPieces(pieces).length;

  function updateForm(changes: Partial<AcceptForm>): void {
    setForm(current => ({ ...current, ...changes }));
  }

  function submitForm(): void {
    setHasSubmitted(true);
    if ('pieceIds' in parsed) {
      onAccept(parsed);
    }
  }

  return (
    <Sheet
      title={`Accept ${formatCount(getIncludedPieces(form, pieces).length, 'piece')}`}
      hasUnsavedInput={form.lengthText !== ''}
      onClose={onClose}
      footer={
        <FormFooter
          submitLabel="Add to map"
          invalidFieldNames={hasSubmitted && error ? [error.fieldName] : []}
          onSubmit={submitForm}
        />
      }
    >
      {gapCount > 0 && (
        <SwitchRow
          label={`Include ${formatCount(gapCount, 'amber piece')}`}
          description="The drawing has a gap there, so the way may not go through."
          value={form.includesGaps}
          onChange={includesGaps => updateForm({ includesGaps })}
        />
      )}
      <ChipGroup label="Type">
        <PassageTypeChips value={form.type} onChange={type => updateForm({ type })} />
      </ChipGroup>
      {form.type === 'water' && (
        <SumpQuestion
          isSump={form.isSump}
          error={shownMessage}
          onAnswer={isSump => updateForm({ isSump })}
        />
      )}
      {error?.fieldName === 'type' && <Banner tone="warning" message={error.message} />}
      {form.type === 'pitch' && error?.fieldName !== 'type' && (
        <TextField
          label="Length"
          value={form.lengthText}
          suffix={unit}
          inputMode="decimal"
          hint={PITCH_LENGTH_HINT}
          error={shownMessage}
          onChangeText={lengthText => updateForm({ lengthText })}
        />
      )}
      <SegmentedControl
        label="Flood risk"
        options={FLOOD_RISK_NAMES}
        value={form.floodRisk}
        onChange={floodRisk => updateForm({ floodRisk })}
      />
      <AppText variant="caption" color="textSecondary">
        Karstway can’t see pitches, squeezes, sumps or exits. Mark them before you plan a route.
      </AppText>
    </Sheet>
  );
}
