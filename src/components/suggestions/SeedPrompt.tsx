import type { ReactElement } from 'react';
import { hasPendingWork } from '../../lib/suggestions';
import { Button } from '../common/Button';
import { PanelHeading } from './PanelHeading';
import type { ReviewProps } from './types';

export function SeedPrompt({ reviewer, dispatch }: ReviewProps): ReactElement {
  if (reviewer.state.review.pieces.length === 0 && !hasPendingWork(reviewer)) {
    return (
      <PanelHeading
        title="Tap inside a passage"
        hint="Karstway traces the cave from there. Nothing is added to your map until you have checked it and accepted it."
      />
    );
  }
  return (
    <PanelHeading title="Tap the part that was missed" hint="It is added to this suggestion.">
      <Button
        label="Cancel"
        variant="secondary"
        size="regular"
        onPress={() => dispatch({ type: 'cancel' })}
      />
    </PanelHeading>
  );
}
