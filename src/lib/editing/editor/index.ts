export { describeDeletion } from './deleteTool';
export { reduceEditor } from './reduceEditor';
export {
  createEditorState,
  getChainEnd,
  getSelectedNode,
  getSelectedPassages,
  isFollowActive,
} from './state';
export type * from './types';
export { buildEditorLayers, describeTarget, formatPassageEnds, getEditorHint } from './view';
