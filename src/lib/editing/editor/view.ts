import { getPassagePoints } from '../../cave/geometry';
import { indexById } from '../../cave/indexById';
import { getNodeName, PASSAGE_TYPE_NAMES } from '../../cave/names';
import type { CaveMap, Passage } from '../../cave/types';
import type { LineKind, MapLine, MapMarker } from '../../map/types';
import { formatCount, formatLength, type LengthUnit } from '../../units';
import { getAttachedPassages, getEndNodes, getRecord } from '../records';
import { getChainEnd, getSelectedNode, getSelectedPassages } from './state';
import type { ChainLink, Editor, RecordTarget } from './types';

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

/** Only the selection can be dragged, so that a pan across a dense map never moves a station. */
export function buildEditorLayers(editor: Editor): EditorLayers {
  const chainEnd = getChainEnd(editor);
  const activeNode = chainEnd
    ? getRecord(editor.caveMap.nodes, chainEnd.nodeId)
    : getSelectedNode(editor);
  const activeNodes = activeNode ? [activeNode] : [];
  const passage: Passage | undefined =
    editor.state.editMode === 'multiSelect' ? undefined : getSelectedPassages(editor)[0];
  return {
    lines: buildLines(editor),
    markers: [
      ...activeNodes.map(({ id, x, y }): MapMarker => ({ id, x, y, kind: 'halo' })),
      ...buildBendMarkers(editor.caveMap, chainEnd),
    ],
    draggableNodeIds: passage
      ? [passage.fromNodeId, passage.toNodeId]
      : activeNodes.map(({ id }) => id),
    draggablePassageId: passage?.id,
  };
}

function getStationHint(editor: Editor): string {
  if (editor.caveMap.nodes.length === 0) {
    return 'Zoom in and tap an entrance to place the first station';
  }
  return getSelectedNode(editor)
    ? 'Choose its type, or tap to add another'
    : 'Tap the map to place a station';
}

function getDrawingHint(editor: Editor): string {
  const chainEnd = getChainEnd(editor);
  const { style } = editor.state;
  if (!chainEnd) {
    return `Tap where the ${style.isImpassable ? 'sump' : style.type} starts`;
  }
  if (style.type === 'pitch') {
    return 'Tap the far end, or this one if vertical';
  }
  if (editor.state.vertexKind === 'station') {
    return 'Tap the next station';
  }
  return chainEnd.vertexKind === 'bend'
    ? 'Tap the next bend, or this one for a station'
    : 'Tap the first bend';
}

function getEditHint(editor: Editor): string {
  const passageCount = getSelectedPassages(editor).length;
  const { editMode } = editor.state;
  if (editMode === 'multiSelect') {
    return passageCount === 0
      ? 'Tap the passages to change together'
      : `${formatCount(passageCount, 'passage')} selected`;
  }
  if (getSelectedNode(editor)) {
    return 'Drag the station to move it';
  }
  if (editMode === 'details') {
    return 'Tap a station or a passage to edit it';
  }
  return passageCount === 0
    ? 'Tap a station or a passage, then drag it'
    : 'Drag a bend, or tap the line to add or remove one';
}

/** Returns what the next tap does. */
export function getEditorHint(editor: Editor): string {
  switch (editor.state.tool) {
    case 'addStation':
      return getStationHint(editor);
    case 'addPassage':
      return getDrawingHint(editor);
    case 'edit':
      return getEditHint(editor);
    case 'delete':
      return 'Tap a station or a passage to delete it';
  }
}

export function formatPassageEnds(caveMap: CaveMap, passage: Passage): string {
  return getEndNodes(caveMap, passage).map(getNodeName).join(' to ');
}

/** Describes a record by its neighbours, which tell stacked records apart. */
export function describeTarget(
  caveMap: CaveMap,
  target: RecordTarget,
  unit: LengthUnit,
): { title: string; subtitle: string } {
  if (target.kind === 'passage') {
    const passage = getRecord(caveMap.passages, target.passageId);
    return {
      title: `${PASSAGE_TYPE_NAMES[passage.type]}, ${formatLength(passage.lengthM, unit)}`,
      subtitle: formatPassageEnds(caveMap, passage),
    };
  }
  const links = getAttachedPassages(caveMap, target.nodeId).map(passage => {
    const [from, to] = getEndNodes(caveMap, passage);
    const neighbour = from.id === target.nodeId ? to : from;
    return `${PASSAGE_TYPE_NAMES[passage.type]} to ${getNodeName(neighbour)}`;
  });
  return {
    title: getNodeName(getRecord(caveMap.nodes, target.nodeId)),
    subtitle: links.join(' · ') || 'No passages',
  };
}
