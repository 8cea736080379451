import { useState, type ReactElement } from 'react';
import { parseLength, type LengthUnit } from '../../../lib/units';
import { Button } from '../../common/Button';
import { Sheet } from '../../common/Sheet';
import { TextField } from '../../common/TextField';

export const PITCH_LENGTH_HINT = 'A plan does not show how deep a pitch is, so type its length.';

interface PitchLengthSheetProps {
  unit: LengthUnit;
  onSubmit: (lengthM: number) => void;
  onClose: () => void;
}

export function PitchLengthSheet({ unit, onSubmit, onClose }: PitchLengthSheetProps): ReactElement {
  const [lengthText, setLengthText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const length = parseLength(lengthText, unit);

  function submitLength(): void {
    setHasSubmitted(true);
    if ('lengthM' in length) {
      onSubmit(length.lengthM);
    }
  }

  return (
    <Sheet
      title="How long is the pitch?"
      hasUnsavedInput={lengthText !== ''}
      onClose={onClose}
      footer={<Button label="Add pitch" onPress={submitLength} />}
    >
      <TextField
        label="Length"
        value={lengthText}
        suffix={unit}
        inputMode="decimal"
        autoFocus
        hint={PITCH_LENGTH_HINT}
        error={hasSubmitted && 'error' in length ? length.error : null}
        onChangeText={setLengthText}
        onSubmitEditing={submitLength}
      />
    </Sheet>
  );
}
