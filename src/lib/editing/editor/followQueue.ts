import type { CaveMap, Passage } from '../../cave/types';
import { createFollowRequest, isAwaitingFollow, type FollowRequest } from '../followLine';
import { getAttachedPassages, getRecord } from '../records';
import { updateState } from './state';
import type { Editor, Notice } from './types';

function removeRequest(editor: Editor, request: FollowRequest): Editor {
  const followQueue = editor.state.followQueue.filter(queued => queued !== request);
  return updateState(editor, { followQueue });
}

/** Highlights the lines that stay straight, and keeps the screen open so that the user sees why. */
function keepLinesStraight(editor: Editor, requests: FollowRequest[], message: string): Editor {
  const passageIds = requests
    .filter(request => isAwaitingFollow(editor.caveMap, request))
    .map(request => request.passageId);
  if (passageIds.length === 0) {
    return editor;
  }
  return updateState(editor, {
    unfollowedPassageIds: [...editor.state.unfollowedPassageIds, ...passageIds],
    notice: { tone: 'warning', message, action: { kind: 'adjust', passageId: passageIds[0] } },
    pendingExit: null,
  });
}

export function declineFollow(editor: Editor, request: FollowRequest, message: string): Editor {
  return keepLinesStraight(removeRequest(editor, request), [request], message);
}

export function cancelFollow(editor: Editor): Editor {
  const { followQueue } = editor.state;
  const subject = followQueue.length === 1 ? 'The line is' : 'The lines are';
  const message = `Stopped following. ${subject} straight.`;
  return keepLinesStraight(updateState(editor, { followQueue: [] }), followQueue, message);
}

/** Returns requests for what an edit from `before` to `after` has made of a waiting line. */
function listReplacementRequests(
  before: CaveMap,
  after: CaveMap,
  request: FollowRequest,
): FollowRequest[] {
  const edited = after.passages.find(({ id }) => id === request.passageId);
  if (!edited || !isAwaitingFollow(before, request) || isAwaitingFollow(after, request)) {
    return [];
  }
  const isSplit = !before.nodes.some(({ id }) => id === edited.toNodeId);
  const { toNodeId } = getRecord(before.passages, request.passageId);
  const secondPart = isSplit
    ? getAttachedPassages(after, toNodeId).find(part => part.fromNodeId === edited.toNodeId)
    : undefined;
  return (secondPart ? [edited, secondPart] : [edited])
    .map(({ id }) => createFollowRequest(after, id))
    .filter(replacement => isAwaitingFollow(after, replacement));
}

/**
 * Queues again each waiting line that the edit of `before` moved, reversed or split, which would
 * otherwise stay straight without a notice. The old request stays, for the undo history.
 */
export function requeueEditedLines(before: CaveMap, editor: Editor): Editor {
  const followQueue = editor.state.followQueue.flatMap(request => [
    request,
    ...listReplacementRequests(before, editor.caveMap, request),
  ]);
  return updateState(editor, { followQueue });
}

/** A line drawn over a passage does not make it a sump or a flood risk, which the user may expect. */
function describeMerge({ isImpassable, floodRisk }: Passage): string {
  return isImpassable || floodRisk !== 'none'
    ? 'Joined to a passage, which keeps its own type and flood risk.'
    : 'Joined to the passage it runs along.';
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
    message: isMerged
      ? describeMerge(getRecord(straightMap.passages, request.passageId))
      : 'Followed the passage.',
    action: { kind: 'straighten', straightMap },
  };
  return updateState(dequeued, {
    chain: state.chain.map(link =>
      isMerged && link.passageId === request.passageId ? { ...link, passageId: null } : link,
    ),
    notice: state.notice?.tone === 'warning' ? state.notice : notice,
  });
}
