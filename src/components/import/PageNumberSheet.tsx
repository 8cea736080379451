import { useState, type ReactElement } from 'react';
import { parsePageNumber } from '../../lib/import/parsePageNumber';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { TextField } from '../common/TextField';

interface PageNumberSheetProps {
  pageCount: number;
  onSubmit: (pageIndex: number) => void;
  onClose: () => void;
}

export function PageNumberSheet({
  pageCount,
  onSubmit,
  onClose,
}: PageNumberSheetProps): ReactElement {
  const [input, setInput] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const parsed = parsePageNumber(input, pageCount);

  function submitPage(): void {
    setHasSubmitted(true);
    if ('pageIndex' in parsed) {
      onSubmit(parsed.pageIndex);
      onClose();
    }
  }

  return (
    <Sheet
      title="Go to page"
      onClose={onClose}
      footer={<Button label="Show page" onPress={submitPage} />}
    >
      <TextField
        label="Page number"
        value={input}
        hint={`This PDF has ${pageCount} pages.`}
        error={hasSubmitted && 'error' in parsed ? parsed.error : null}
        autoFocus
        inputMode="numeric"
        onChangeText={setInput}
        onSubmitEditing={submitPage}
      />
    </Sheet>
  );
}
