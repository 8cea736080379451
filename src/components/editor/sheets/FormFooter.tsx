import type { ReactElement } from 'react';
import { AppText } from '../../common/AppText';
import { Button } from '../../common/Button';

interface FormFooterProps {
  submitLabel: string;
  /** The fields to correct, which may be scrolled out of view. */
  invalidFieldNames: string[];
  onSubmit: () => void;
}

export function FormFooter({
  submitLabel,
  invalidFieldNames,
  onSubmit,
}: FormFooterProps): ReactElement {
  return (
    <>
      {invalidFieldNames.length > 0 && (
        <AppText variant="captionBold" color="dangerText" align="center" role="alert">
          Not saved yet. Check the {invalidFieldNames.join(' and the ')}.
        </AppText>
      )}
      <Button label={submitLabel} onPress={onSubmit} />
    </>
  );
}
