import { measureDistancePx, projectOntoPolyline } from '../../cave/geometry';
import type { MapTap } from '../../map/types';
import { getPolyline } from '../records';
import type { Editor, NodeTarget, PassageTarget, RecordTarget } from './types';

/** A node this close to a tap takes precedence over the passages that meet at it. */
export const VERTEX_SNAP_DP = 16;
/** Smaller than a touch target, so that a line can be drawn beside a passage without joining it. */
const PASSAGE_SNAP_DP = 10;

function findNodeTargets({ caveMap }: Editor, tap: MapTap, radiusDp: number): NodeTarget[] {
  const nodes = tap.nodeIds.flatMap(nodeId => caveMap.nodes.filter(({ id }) => id === nodeId));
  const isInRange = nodes.some(
    node => measureDistancePx(node, tap.point) <= radiusDp * tap.pixelsPerDp,
  );
  return isInRange ? nodes.map(({ id }) => ({ kind: 'node', nodeId: id })) : [];
}

function findPassageTargets({ caveMap }: Editor, tap: MapTap, radiusDp: number): PassageTarget[] {
  const { point, passageIds, pixelsPerDp } = tap;
  const passages = caveMap.passages.filter(({ id }) => passageIds.includes(id));
  const isInRange = passages.some(
    passage =>
      projectOntoPolyline(getPolyline(caveMap, passage), point).distancePx <=
      radiusDp * pixelsPerDp,
  );
  return isInRange ? passages.map(({ id }) => ({ kind: 'passage', passageId: id, point })) : [];
}

/** Returns the passages between stacked nodes, such as a pitch, which those nodes hide. */
function findHiddenPassages({ caveMap }: Editor, tap: MapTap): PassageTarget[] {
  return caveMap.passages
    .filter(({ fromNodeId, toNodeId }) =>
      [fromNodeId, toNodeId].every(nodeId => tap.nodeIds.includes(nodeId)),
    )
    .map(({ id }) => ({ kind: 'passage', passageId: id, point: tap.point }));
}

/** Returns the records that `tap` may mean in the current tool. More than one needs the chooser. */
export function findTapTargets(editor: Editor, tap: MapTap): RecordTarget[] {
  const { tool, editMode } = editor.state;
  const snappedNodes = findNodeTargets(editor, tap, VERTEX_SNAP_DP);
  if (tool === 'addStation' || tool === 'addPassage') {
    return snappedNodes.length > 0
      ? snappedNodes
      : findPassageTargets(editor, tap, PASSAGE_SNAP_DP);
  }
  const passages = findPassageTargets(editor, tap, Infinity);
  if (tool === 'edit' && editMode === 'multiSelect') {
    return passages;
  }
  if (snappedNodes.length === 0 && passages.length > 0) {
    return passages;
  }
  return [...findNodeTargets(editor, tap, Infinity), ...findHiddenPassages(editor, tap)];
}
