import { getNodeName, PASSAGE_TYPE_NAMES } from '../../cave/names';
import type { CaveMap, Passage } from '../../cave/types';
import { formatCount, formatLength, type LengthUnit } from '../../units';
import { getAttachedPassages, getEndNodes, getRecord } from '../records';
import { getChainEnd, getSelectedNode, getSelectedPassages, hasExit } from './state';
import type { Editor, RecordTarget } from './types';

function getStationHint(editor: Editor): string {
  if (editor.caveMap.nodes.length === 0) {
    return 'Zoom in and tap an entrance to place the first station';
  }
  if (getSelectedNode(editor)) {
    return 'Choose its type, or tap to add another';
  }
  return hasExit(editor.caveMap)
    ? 'Tap the map to place a station'
    : 'Tap an entrance to mark it as an exit';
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
  if (editMode === 'details') {
    return 'Tap a station or a passage to edit it';
  }
  if (getSelectedNode(editor)) {
    return 'Drag the station to move it';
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
