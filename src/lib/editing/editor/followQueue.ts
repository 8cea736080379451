import type { CaveMap } from '../../cave/types';
import { isAwaitingFollow, type FollowRequest } from '../followLine';
import { updateState } from './state';
import type { Editor, Notice } from './types';

function removeRequest(editor: Editor, request: FollowRequest): Editor {
  const followQueue = editor.state.followQueue.filter(queued => queued !== request);
  return updateState(editor, { followQueue });
}

/** Highlights the lines that stay straight, and keeps the screen open so that the user sees why. */
function leaveStraight(editor: Editor, requests: FollowRequest[], message: string): Editor {
  const passageIds = requests
    .filter(request => isAwaitingFollow(editor.caveMap, request))
    .map(request => request.passageId);
  if (passageIds.length === 0) {
    return editor;
  }
  return updateState(editor, {
    unfollowedPassageIds: [...editor.state.unfollowedPassageIds, ...passageIds],
    notice: { tone: 'warning', message, action: { kind: 'adjust', passageId: passageIds[0] } },
    isFinishing: false,
  });
}

export function declineFollow(editor: Editor, request: FollowRequest, message: string): Editor {
  return leaveStraight(removeRequest(editor, request), [request], message);
}

export function cancelFollow(editor: Editor): Editor {
  const { followQueue } = editor.state;
  const subject = followQueue.length === 1 ? 'The line is' : 'The lines are';
  const message = `Stopped following. ${subject} straight.`;
  return leaveStraight(updateState(editor, { followQueue: [] }), followQueue, message);
}

/** Records that `followLine` has turned `straightMap` into `editor.caveMap`. */
export function completeFollow(
  editor: Editor,
  request: FollowRequest,
  straightMap: CaveMap,
): Editor {
  const dequeued = removeRequest(editor, request);
  if (!isAwaitingFollow(straightMap, request)) {
    return dequeued;
  }
  const { caveMap, state } = editor;
  const isMerged = !caveMap.passages.some(({ id }) => id === request.passageId);
  const notice: Notice = {
    tone: 'info',
    message: isMerged ? 'Joined to the passage it runs along.' : 'Followed the passage.',
    action: { kind: 'straighten', straightMap },
  };
  return updateState(dequeued, {
    chain: state.chain.map(link =>
      isMerged && link.passageId === request.passageId ? { ...link, passageId: null } : link,
    ),
    notice: state.notice?.tone === 'warning' ? state.notice : notice,
  });
}
