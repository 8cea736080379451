import { useState, type ReactElement } from 'react';
import { parseName } from '../../lib/cave/parseText';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

interface NameSheetProps {
  title: string;
  fieldLabel: string;
  initialName: string;
  submitLabel: string;
  /** Receives a name that passed `parseName`. */
  onSubmit: (name: string) => void;
  onClose: () => void;
}

/** Asks for the name of a cave or a route. */
export function NameSheet({
  title,
  fieldLabel,
  initialName,
  submitLabel,
  onSubmit,
  onClose,
}: NameSheetProps): ReactElement {
  const [input, setInput] = useState(initialName);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsed = parseName(input);

  function submitName(): void {
    setHasSubmitted(true);
    if ('text' in parsed) {
      onSubmit(parsed.text);
    }
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      hasUnsavedInput={input !== initialName}
      footer={<Button label={submitLabel} onPress={submitName} />}
    >
      <TextField
        label={fieldLabel}
        value={input}
        error={hasSubmitted && 'error' in parsed ? parsed.error : null}
        autoFocus
        selectTextOnFocus
        autoCapitalize="words"
        onChangeText={setInput}
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}
