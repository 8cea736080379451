import type { ReactElement } from 'react';

import { useSaveFailure } from '../../context/SaveStatusContext';
import type { Notice } from '../../lib/session';
import { Banner } from '../common/Banner';

interface SessionNoticeProps {
  notice: Notice;
  isCompact: boolean;
  isTouchLocked: boolean;
  onUndoBlockage: () => void;
  onDismissSuspension: () => void;
}

export function SessionNotice({
  notice: { tone, message, detail, action },
  isCompact,
  isTouchLocked,
  onUndoBlockage,
  onDismissSuspension,
}: SessionNoticeProps): ReactElement {
  const saveFailure = useSaveFailure();
  const buttons = {
    undoBlockage: { label: 'Undo', onPress: onUndoBlockage },
    dismissSuspension: { label: 'OK', onPress: onDismissSuspension },
    retrySave: { label: 'Retry', onPress: () => saveFailure?.retry() },
  };
  return (
    <Banner
      tone={tone}
      message={message}
      detail={detail}
      isCompact={isCompact}
      action={action && !isTouchLocked ? { ...buttons[action], size: 'large' } : undefined}
    />
  );
}
