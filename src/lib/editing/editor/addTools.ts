import type { CaveMap } from '../../cave/types';
import { createId } from '../../createId';
import { convertNodeToBend } from '../bends';
import { createFollowRequest } from '../followLine';
import { addNode } from '../nodes';
import { addPassage } from '../passages';
import { getAttachedPassages, getRecord, isAttached } from '../records';
import { splitPassage } from '../splitPassage';
import { getChainEnd, isFollowActive, selectNode, updateState } from './state';
import type { ChainLink, Editor, TapTarget } from './types';

/** Returns the node at `target`, first adding it to empty map or splitting a passage with it. */
function ensureNode(caveMap: CaveMap, target: TapTarget): { caveMap: CaveMap; nodeId: string } {
  if (target.kind === 'node') {
    return { caveMap, nodeId: target.nodeId };
  }
  const nodeId = createId();
  if (target.kind === 'empty') {
    return { caveMap: addNode(caveMap, { id: nodeId, ...target.point }), nodeId };
  }
  const { passageId, point } = target;
  const request = { passageId, point, newNodeId: nodeId, newPassageId: createId() };
  return { caveMap: splitPassage(caveMap, request), nodeId };
}

export function placeStation({ caveMap, state }: Editor, target: TapTarget): Editor {
  const placed = ensureNode(caveMap, target);
  return { caveMap: placed.caveMap, state: { ...state, selection: selectNode(placed.nodeId) } };
}

/** Appends `link`, and drops the links that undo has invalidated. */
function appendLink(editor: Editor, link: ChainLink): ChainLink[] {
  const chainEnd = getChainEnd(editor);
  const validCount = chainEnd ? editor.state.chain.indexOf(chainEnd) + 1 : 0;
  return [...editor.state.chain.slice(0, validCount), link];
}

/** Continues from `target` without adding a passage. */
function moveChainEnd(editor: Editor, target: TapTarget): Editor {
  const { caveMap, nodeId } = ensureNode(editor.caveMap, target);
  const chain = appendLink(editor, { nodeId, vertexKind: 'station', passageId: null });
  return { caveMap, state: { ...editor.state, chain } };
}

/** Keeps the chain's last node as a station, where the next tap would have made it a bend. */
export function pinChainEnd(editor: Editor): Editor {
  const chainEnd = getChainEnd(editor);
  const chain = editor.state.chain.map((link): ChainLink =>
    link === chainEnd ? { ...link, vertexKind: 'station' } : link,
  );
  return updateState(editor, { chain });
}

function extendChain(
  editor: Editor,
  chainEnd: ChainLink,
  target: TapTarget,
  overrideLengthM: number | null,
): Editor {
  const { state } = editor;
  const { caveMap: withNode, nodeId } = ensureNode(editor.caveMap, target);
  const passageId = createId();
  const ends = { fromNodeId: chainEnd.nodeId, toNodeId: nodeId };
  const linked = addPassage(withNode, { id: passageId, ...ends, ...state.style, overrideLengthM });
  const isPitch = state.style.type === 'pitch';
  const vertexKind = target.kind === 'empty' && !isPitch ? state.vertexKind : 'station';
  const request = createFollowRequest(linked, passageId);
  return {
    caveMap: chainEnd.vertexKind === 'bend' ? convertNodeToBend(linked, chainEnd.nodeId) : linked,
    state: {
      ...state,
      chain: appendLink(editor, { nodeId, vertexKind, passageId }),
      followQueue:
        isFollowActive(editor) && !isPitch ? [...state.followQueue, request] : state.followQueue,
    },
  };
}

/** Whether a passage from `chainEnd` to `target` would double one that is already there. */
function isAlreadyLinked(caveMap: CaveMap, chainEnd: ChainLink, target: TapTarget): boolean {
  return getAttachedPassages(caveMap, chainEnd.nodeId).some(passage => {
    const isClosingLoop = chainEnd.vertexKind === 'bend' && passage.bendPoints.length > 0;
    const reachesTarget =
      (target.kind === 'node' && isAttached(passage, target.nodeId)) ||
      (target.kind === 'passage' && passage.id === target.passageId);
    return reachesTarget && !isClosingLoop;
  });
}

export function drawToTarget(editor: Editor, target: TapTarget): Editor {
  const chainEnd = getChainEnd(editor);
  if (!chainEnd) {
    return moveChainEnd(editor, target);
  }
  if (editor.state.style.type === 'pitch') {
    return updateState(editor, { sheet: { kind: 'pitchLength', target } });
  }
  if (target.kind === 'node' && target.nodeId === chainEnd.nodeId) {
    return chainEnd.vertexKind === 'bend'
      ? pinChainEnd(editor)
      : updateState(editor, { chain: [] });
  }
  if (isAlreadyLinked(editor.caveMap, chainEnd, target)) {
    const message = 'Already linked, so the line continues from here.';
    return updateState(moveChainEnd(editor, target), { notice: { tone: 'info', message } });
  }
  return extendChain(editor, chainEnd, target, null);
}

/** A pitch to the chain's own last node is vertical: it ends in a new node at the same position. */
export function drawPitch(editor: Editor, target: TapTarget, lengthM: number): Editor {
  const chainEnd = getChainEnd(editor);
  if (!chainEnd) {
    return editor;
  }
  const { x, y } = getRecord(editor.caveMap.nodes, chainEnd.nodeId);
  const isVertical = target.kind === 'node' && target.nodeId === chainEnd.nodeId;
  const pitchEnd: TapTarget = isVertical ? { kind: 'empty', point: { x, y } } : target;
  return extendChain(editor, chainEnd, pitchEnd, lengthM);
}
