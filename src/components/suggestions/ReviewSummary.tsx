import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { getKeptPieces } from '../../lib/suggestions';
import { formatCount } from '../../lib/units';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { PanelHeading } from './PanelHeading';
import type { ReviewProps } from './types';
import { usePiecesLength } from './usePiecesLength';

function getHint(keptPieceCount: number, hasGaps: boolean): string {
  if (keptPieceCount === 0) {
    return 'Tap a grey piece to restore it, or add a part that was missed.';
  }
  return hasGaps
    ? 'Tap any piece that is wrong. Amber ones cross a gap in the drawing.'
    : 'Check them against the survey. Tap any piece to drop it or to accept it by itself.';
}

/** The review's controls while nothing is selected. */
export function ReviewSummary({ reviewer, dispatch }: ReviewProps): ReactElement {
  const navigation = useNavigation();
  const { pieces } = reviewer.state.review;
  const keptPieces = getKeptPieces(reviewer.state.review);
  const lengthText = usePiecesLength(reviewer, keptPieces);
  const hasGaps = keptPieces.some(piece => piece.spansGap);
  return (
    <>
      <PanelHeading
        title={
          keptPieces.length > 0
            ? `${formatCount(keptPieces.length, 'piece')} suggested · ${lengthText}`
            : 'Nothing left to accept'
        }
        hint={
          pieces.length > 0
            ? getHint(keptPieces.length, hasGaps)
            : 'The passages are on your map. You can still add a part that was missed.'
        }
      />
      <ButtonRow>
        <Button
          label="Add more"
          variant="secondary"
          size="regular"
          icon={Plus}
          onPress={() => dispatch({ type: 'requestSeed' })}
        />
        {keptPieces.length > 0 ? (
          <Button
            label="Accept all"
            size="regular"
            icon={Check}
            onPress={() => dispatch({ type: 'requestAccept' })}
          />
        ) : (
          <Button label="Done" size="regular" onPress={() => navigation.goBack()} />
        )}
      </ButtonRow>
    </>
  );
}
