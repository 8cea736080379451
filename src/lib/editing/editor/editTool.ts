import { measureDistancePx } from '../../cave/geometry';
import type { CaveMap, Point } from '../../cave/types';
import type { DragTarget, MapTap } from '../../map/types';
import { deleteBend, insertBend, moveBend } from '../bends';
import { moveNode } from '../nodes';
import { getSelectedPassages, selectNode, selectPassages, updateState } from './state';
import { VERTEX_SNAP_DP } from './tapTargets';
import type { Editor, PassageTarget, RecordTarget } from './types';

function togglePassage(editor: Editor, passageId: string): Editor {
  const selectedIds = editor.state.selection.passageIds;
  const toggledIds = selectedIds.includes(passageId)
    ? selectedIds.filter(id => id !== passageId)
    : [...selectedIds, passageId];
  return updateState(editor, { selection: selectPassages(toggledIds) });
}

function editPassage(editor: Editor, { passageId, point }: PassageTarget): Editor {
  const { editMode, selection } = editor.state;
  if (editMode === 'multiSelect') {
    return togglePassage(editor, passageId);
  }
  if (editMode === 'move' && selection.passageIds.includes(passageId)) {
    return { ...editor, caveMap: insertBend(editor.caveMap, passageId, point) };
  }
  return updateState(editor, {
    selection: selectPassages([passageId]),
    sheet: editMode === 'details' ? { kind: 'passage', passageId } : null,
  });
}

export function editTarget(editor: Editor, target: RecordTarget): Editor {
  if (target.kind === 'passage') {
    return editPassage(editor, target);
  }
  return updateState(editor, {
    selection: selectNode(target.nodeId),
    sheet: editor.state.editMode === 'details' ? target : null,
  });
}

/** In Move mode, deletes the selected passage's bend at `tap`. Returns null if there is none. */
export function deleteTappedBend(editor: Editor, tap: MapTap): Editor | null {
  const [passage] = getSelectedPassages(editor);
  if (!passage || editor.state.tool !== 'edit' || editor.state.editMode !== 'move') {
    return null;
  }
  const distancesPx = passage.bendPoints.map(bend => measureDistancePx(bend, tap.point));
  const nearestPx = Math.min(...distancesPx);
  if (nearestPx > VERTEX_SNAP_DP * tap.pixelsPerDp) {
    return null;
  }
  const caveMap = deleteBend(editor.caveMap, passage.id, distancesPx.indexOf(nearestPx));
  return { ...editor, caveMap };
}

export function applyDrag(caveMap: CaveMap, target: DragTarget, point: Point): CaveMap {
  switch (target.kind) {
    case 'node':
      return moveNode(caveMap, target.nodeId, point);
    case 'bend':
      return moveBend(caveMap, target.passageId, target.bendIndex, point);
    case 'marker':
      return caveMap;
  }
}
