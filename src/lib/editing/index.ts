export { convertNodeToBend, deleteBend, insertBend, moveBend } from './bends';
export { CapacityError } from './capacity';
export {
  computeTolerancePx,
  followLine,
  type FollowedLine,
  type FollowRequest,
} from './followLine';
export { calibrateCave, computeLengthM, type Calibration } from './lengths';
export { mergeOverlaps } from './mergeOverlaps';
export {
  addNode,
  addNodes,
  deleteNode,
  moveNode,
  updateNode,
  type NodeDetails,
  type NodeDraft,
} from './nodes';
export {
  addPassage,
  addPassages,
  deletePassages,
  reversePassage,
  setBendPoints,
  updatePassage,
  updatePassages,
  type PassageDetails,
  type PassageDraft,
} from './passages';
export { getAttachedPassages, getEndNodes, getPolyline, getRecord } from './records';
export { isImpassableAsWater, restylePassages, type Restyle } from './restyle';
export { splitPassage, type SplitRequest } from './splitPassage';
