import type { ReactElement } from 'react';

import type { HandsFree } from '../../hooks/useHandsFree';
import { getSessionNotice, type Session } from '../../lib/session';
import { Banner } from '../common/Banner';

interface SessionNoticeProps {
  session: Session;
  handsFree: HandsFree;
  isCaveUnreadable: boolean;
  onUndoBlockage: () => void;
}

export function SessionNotice({
  session,
  handsFree,
  isCaveUnreadable,
  onUndoBlockage,
}: SessionNoticeProps): ReactElement | null {
  const notice = getSessionNotice(session, { ...handsFree, isCaveUnreadable });
  if (!notice) {
    return null;
  }
  const actions = {
    undoBlockage: { label: 'Undo', size: 'large', onPress: onUndoBlockage },
    dismissSuspension: { label: 'OK', size: 'large', onPress: handsFree.dismissSuspension },
  } as const;
  return (
    <Banner
      tone={notice.tone}
      message={notice.message}
      detail={notice.detail}
      action={notice.action && !session.isTouchLocked ? actions[notice.action] : undefined}
    />
  );
}
