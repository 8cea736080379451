import { getPassagePoints } from '../../cave/geometry';
import { indexById } from '../../cave/indexById';
import type { CaveMap } from '../../cave/types';
import type { LineKind, MapLine, MapMarker } from '../../map/types';
import { getRecord } from '../records';
import { getChainEnd, getSelectedNode, getSelectedPassages } from './state';
import type { ChainLink, Editor } from './types';

export interface EditorLayers {
  lines: MapLine[];
  markers: MapMarker[];
  draggableNodeIds: string[];
  draggablePassageId?: string;
}

function buildLines({ caveMap, state }: Editor): MapLine[] {
  const kindsById = new Map<string, LineKind>();
  state.unfollowedPassageIds.forEach(id => kindsById.set(id, 'warning'));
  state.followQueue.forEach(({ passageId }) => kindsById.set(passageId, 'pending'));
  state.selection.passageIds.forEach(id => kindsById.set(id, 'selected'));
  if (kindsById.size === 0) {
    return [];
  }
  const nodesById = indexById(caveMap.nodes);
  return caveMap.passages.flatMap(passage => {
    const kind = kindsById.get(passage.id);
    const isAdjusted = kind === 'warning' && passage.bendPoints.length > 0;
    return kind && !isAdjusted
      ? [{ id: passage.id, kind, points: getPassagePoints(passage, nodesById) }]
      : [];
  });
}

/** Marks the bends of the passage being drawn, which shows that they did not become stations. */
function buildBendMarkers(caveMap: CaveMap, chainEnd: ChainLink | undefined): MapMarker[] {
  if (chainEnd?.vertexKind !== 'bend' || chainEnd.passageId === null) {
    return [];
  }
  const { bendPoints } = getRecord(caveMap.passages, chainEnd.passageId);
  return bendPoints.map((point, index) => ({ ...point, id: `bend-${index}`, kind: 'dot' }));
}

/** Only a selection in Move can be dragged, so that a pan never moves a station by accident. */
function getDraggables(
  editor: Editor,
): Pick<EditorLayers, 'draggableNodeIds' | 'draggablePassageId'> {
  if (editor.state.editMode !== 'move') {
    return { draggableNodeIds: [] };
  }
  const passage = getSelectedPassages(editor).at(0);
  if (passage) {
    return {
      draggableNodeIds: [passage.fromNodeId, passage.toNodeId],
      draggablePassageId: passage.id,
    };
  }
  const node = getSelectedNode(editor);
  return { draggableNodeIds: node ? [node.id] : [] };
}

export function buildEditorLayers(editor: Editor): EditorLayers {
  const chainEnd = getChainEnd(editor);
  const activeNode = chainEnd
    ? getRecord(editor.caveMap.nodes, chainEnd.nodeId)
    : getSelectedNode(editor);
  const halos: MapMarker[] = activeNode
    ? [{ id: activeNode.id, x: activeNode.x, y: activeNode.y, kind: 'halo' }]
    : [];
  return {
    lines: buildLines(editor),
    markers: [...halos, ...buildBendMarkers(editor.caveMap, chainEnd)],
    ...getDraggables(editor),
  };
}
