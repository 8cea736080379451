import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { getSelectedPieces } from '../../lib/suggestions';
import { formatCount } from '../../lib/units';
import { Button } from '../common/Button';
import { ButtonRow } from '../common/ButtonRow';
import { IconButton } from '../common/IconButton';
import { PanelHeading } from './PanelHeading';
import type { ReviewProps } from './types';
import { usePiecesLength } from './usePiecesLength';

export function SelectionActions({ reviewer, dispatch }: ReviewProps): ReactElement {
  const pieces = getSelectedPieces(reviewer.state);
  const lengthText = usePiecesLength(reviewer, pieces);
  const hasDropped = pieces.some(piece => piece.isDropped);
  const hasKept = pieces.some(piece => !piece.isDropped);
  return (
    <>
      <PanelHeading
        title={`${pieces.length} selected · ${lengthText}`}
        hint={
          pieces.some(piece => piece.spansGap)
            ? 'This crosses a gap in the drawing. Accept it only if the way really goes through.'
            : 'Tap more pieces to select them too, or tap one again to leave it out.'
        }
      >
        <IconButton
          icon={X}
          label="Clear selection"
          onPress={() => dispatch({ type: 'clearSelection' })}
        />
      </PanelHeading>
      <ButtonRow>
        {hasKept && (
          <Button
            label="Drop"
            variant="secondary"
            size="regular"
            icon={Trash}
            onPress={() => dispatch({ type: 'setDropped', isDropped: true })}
          />
        )}
        {hasDropped ? (
          <Button
            label="Restore"
            size="regular"
            icon={RotateCcw}
            onPress={() => dispatch({ type: 'setDropped', isDropped: false })}
          />
        ) : (
          <Button
            label="Accept"
            accessibilityLabel={`Accept ${formatCount(pieces.length, 'selected piece')}`}
            size="regular"
            icon={Check}
            onPress={() => dispatch({ type: 'requestAccept' })}
          />
        )}
      </ButtonRow>
    </>
  );
}
