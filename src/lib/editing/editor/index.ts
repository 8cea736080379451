export { describeDeletion } from './deleteTool';
export { buildEditorLayers } from './layers';
export { reduceEditor } from './reduceEditor';
export {
  createEditorState,
  getChainEnd,
  getSelectedNode,
  getSelectedPassages,
  isFollowActive,
} from './state';
export { describeTarget, formatPassageEnds, getEditorHint } from './texts';
export type * from './types';
