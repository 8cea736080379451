import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { getKeptPieces, getUnansweredCrossings, type Reviewer } from '../../lib/suggestions';
import { formatCount } from '../../lib/units';
import { ConfirmSheet } from '../common/ConfirmSheet';

/** Intercepts every way off the screen while a piece or a crossing is pending, and asks first. */
export function LeaveGuard({ reviewer }: { reviewer: Reviewer }): ReactElement | null {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const pieceCount = getKeptPieces(reviewer.state.review).length;
  const crossingCount = getUnansweredCrossings(reviewer).length;

  usePreventRemove(pieceCount + crossingCount > 0, ({ data }) => setPendingAction(data.action));

  if (!pendingAction) {
    return null;
  }
  const texts =
    pieceCount > 0
      ? {
          title: 'Discard the suggestion?',
          message: `You will lose ${formatCount(pieceCount, 'piece')} that you have not accepted. Anything you accepted stays on the map.`,
          confirmLabel: 'Discard',
        }
      : {
          title: `Leave ${formatCount(crossingCount, 'crossing')} unjoined?`,
          message:
            'Routes will not turn there. You can still link the two passages in the editor with Add passage.',
          confirmLabel: 'Leave',
        };
  return (
    <ConfirmSheet
      {...texts}
      cancelLabel="Stay"
      isDestructive={pieceCount > 0}
      onConfirm={() => navigation.dispatch(pendingAction)}
      onCancel={() => setPendingAction(null)}
    />
  );
}
