import type { CaveMap } from '../../cave/types';
import type { MapTap } from '../../map/types';
import { formatCount } from '../../units';
import { convertNodeToBend } from '../bends';
import { CapacityError } from '../capacity';
import { updateNode } from '../nodes';
import { reversePassage, setBendPoints, updatePassage } from '../passages';
import { restylePassages } from '../restyle';
import { drawPitch, drawToTarget, pinChainEnd, placeStation } from './addTools';
import { applyWithRouteCheck } from './brokenRoutes';
import { confirmDeletion, requestDeletion } from './deleteTool';
import { applyDrag, deleteTappedBend, editTarget } from './editTool';
import { cancelFollow, completeFollow, declineFollow, requeueEditedLines } from './followQueue';
import {
  EMPTY_SELECTION,
  getSelectedPassages,
  selectNode,
  selectPassages,
  updateState,
} from './state';
import { findTapTargets } from './tapTargets';
import type { Editor, EditorAction, TapTarget } from './types';

/** An action that closes the open sheet and clears the notice. */
type UserAction = Exclude<
  EditorAction,
  { type: 'completeFollow' | 'declineFollow' | 'clearNotice' }
>;

/** Each of these closes the sheet that sent it. */
const SHEET_ACTION_TYPES: readonly EditorAction['type'][] = [
  'chooseTarget',
  'drawPitch',
  'saveNode',
  'convertNodeToBend',
  'savePassage',
  'restyleSelection',
  'confirmDeletion',
];

/** The second of two quick presses must neither dismiss a new sheet nor submit a closed one again. */
function isRepeatedPress({ state }: Editor, { type }: EditorAction): boolean {
  return state.sheet ? type === 'tap' : SHEET_ACTION_TYPES.includes(type);
}

function applyTool(editor: Editor, target: TapTarget): Editor {
  const { tool, editMode } = editor.state;
  if (tool === 'addStation') {
    return placeStation(editor, target);
  }
  if (tool === 'addPassage') {
    return drawToTarget(editor, target);
  }
  if (target.kind === 'empty') {
    // A near miss must not discard a selection of many passages.
    return editMode === 'multiSelect'
      ? editor
      : updateState(editor, { selection: EMPTY_SELECTION });
  }
  return tool === 'edit' ? editTarget(editor, target) : requestDeletion(editor, target);
}

function applyTap(editor: Editor, tap: MapTap): Editor {
  const targets = findTapTargets(editor, tap);
  if (targets.length > 1) {
    return updateState(editor, { sheet: { kind: 'chooser', targets } });
  }
  if (targets.length === 0 && !tap.isOnImage) {
    return updateState(editor, {
      notice: { tone: 'info', message: 'That is outside the survey.' },
    });
  }
  return applyTool(editor, targets[0] ?? { kind: 'empty', point: tap.point });
}

function reduceUserAction(editor: Editor, action: UserAction): Editor {
  const { caveMap, state } = editor;
  const replaceMap = (edited: CaveMap): Editor => ({ caveMap: edited, state });
  const deselected = { chain: [], selection: EMPTY_SELECTION };

  switch (action.type) {
    case 'selectTool':
      return updateState(editor, { ...deselected, tool: action.tool, editMode: 'details' });
    case 'selectEditMode':
      return updateState(editor, {
        editMode: action.editMode,
        selection: state.editMode === 'multiSelect' ? EMPTY_SELECTION : state.selection,
      });
    case 'setStyle':
      return updateState(editor, { style: { ...state.style, ...action.changes } });
    case 'setVertexKind':
      return updateState(editor, { vertexKind: action.vertexKind });
    case 'setFollowEnabled':
      return action.isEnabled
        ? updateState(pinChainEnd(editor), { isFollowEnabled: true, vertexKind: 'station' })
        : updateState(editor, { isFollowEnabled: false });
    case 'tap':
      return deleteTappedBend(editor, action.tap) ?? applyTap(editor, action.tap);
    case 'chooseTarget':
      return applyTool(editor, action.target);
    case 'drag':
      return replaceMap(applyDrag(caveMap, action.target, action.point));
    case 'drawPitch':
      return drawPitch(editor, action.target, action.lengthM);
    case 'setNodeType':
      return replaceMap(updateNode(caveMap, action.nodeId, { type: action.nodeType }));
    case 'saveNode':
      return replaceMap(updateNode(caveMap, action.nodeId, action.details));
    case 'convertNodeToBend':
      return replaceMap(convertNodeToBend(caveMap, action.nodeId));
    case 'savePassage': {
      const oriented = action.isReversed ? reversePassage(caveMap, action.passageId) : caveMap;
      const updated = updatePassage(oriented, action.passageId, action.details);
      return applyWithRouteCheck(editor, updated, 'Changed the passage.');
    }
    case 'restyleSelection': {
      const passageIds = getSelectedPassages(editor).map(({ id }) => id);
      return applyWithRouteCheck(
        updateState(editor, deselected),
        restylePassages(caveMap, passageIds, action.restyle),
        `Changed ${formatCount(passageIds.length, 'passage')}.`,
      );
    }
    case 'adjustPassage': {
      const selection = selectPassages([action.passageId]);
      return updateState(editor, { tool: 'edit', editMode: 'move', chain: [], selection });
    }
    case 'showNode': {
      const selection = selectNode(action.nodeId);
      return updateState(editor, { tool: 'edit', editMode: 'details', chain: [], selection });
    }
    case 'straightenPassage':
      return replaceMap(setBendPoints(caveMap, action.passageId, []));
    case 'revertFollow':
      return replaceMap(action.straightMap);
    case 'confirmDeletion':
      return confirmDeletion(editor, action.target);
    case 'cancelFollow':
      return cancelFollow(editor);
    case 'setSheet':
      return updateState(editor, { sheet: action.sheet });
    case 'clearSelection':
      return updateState(editor, deselected);
    case 'leave':
      return updateState(editor, { pendingExit: action.exit });
  }
}

/** Returns `editor.caveMap` itself for an action that edits nothing. */
export function reduceEditor(editor: Editor, action: EditorAction): Editor {
  if (action.type === 'completeFollow') {
    return completeFollow(editor, action.request, action.straightMap);
  }
  if (action.type === 'declineFollow') {
    return declineFollow(editor, action.request, action.message);
  }
  if (action.type === 'clearNotice') {
    return updateState(editor, { notice: null, pendingExit: null });
  }
  if (isRepeatedPress(editor, action)) {
    return editor;
  }
  const cleared = updateState(editor, { sheet: null, notice: null, pendingExit: null });
  try {
    return requeueEditedLines(editor.caveMap, reduceUserAction(cleared, action));
  } catch (error) {
    if (error instanceof CapacityError) {
      return updateState(cleared, { notice: { tone: 'warning', message: error.message } });
    }
    throw error;
  }
}
