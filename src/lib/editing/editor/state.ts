import type { CaveMap, CaveNode, Passage } from '../../cave/types';
import type { ChainLink, Editor, EditorState, Selection } from './types';

export const EMPTY_SELECTION: Selection = { nodeId: null, passageIds: [] };

export function hasExit({ nodes }: CaveMap): boolean {
  return nodes.some(node => node.type === 'exit');
}

export function createEditorState(caveMap: CaveMap): EditorState {
  return {
    tool: hasExit(caveMap) ? 'addPassage' : 'addStation',
    editMode: 'details',
    style: { type: 'walk', floodRisk: 'none', isImpassable: false },
    vertexKind: 'station',
    isFollowEnabled: true,
    chain: [],
    followQueue: [],
    unfollowedPassageIds: [],
    selection: EMPTY_SELECTION,
    sheet: null,
    notice: null,
    pendingExit: null,
  };
}

export function updateState(editor: Editor, changes: Partial<EditorState>): Editor {
  return { caveMap: editor.caveMap, state: { ...editor.state, ...changes } };
}

export function selectNode(nodeId: string): Selection {
  return { nodeId, passageIds: [] };
}

export function selectPassages(passageIds: string[]): Selection {
  return { nodeId: null, passageIds };
}

// Undo can remove any record that the state names, so the getters below check the map.

export function getSelectedNode({ caveMap, state }: Editor): CaveNode | undefined {
  return caveMap.nodes.find(node => node.id === state.selection.nodeId);
}

export function getSelectedPassages({ caveMap, state }: Editor): Passage[] {
  const selectedIds = new Set(state.selection.passageIds);
  return caveMap.passages.filter(passage => selectedIds.has(passage.id));
}

/** Returns the link from which the next tap continues, or undefined if no line is being drawn. */
export function getChainEnd({ caveMap, state }: Editor): ChainLink | undefined {
  const newestFirst = [...state.chain].reverse();
  return newestFirst.find(
    ({ nodeId, passageId }) =>
      caveMap.nodes.some(node => node.id === nodeId) &&
      (passageId === null || caveMap.passages.some(passage => passage.id === passageId)),
  );
}

/** The tracer runs between two stations. A line with bends placed by hand is left as drawn. */
export function isFollowActive(editor: Editor): boolean {
  const { isFollowEnabled, vertexKind } = editor.state;
  return isFollowEnabled && vertexKind === 'station' && getChainEnd(editor)?.vertexKind !== 'bend';
}
