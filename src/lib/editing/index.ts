export { convertNodeToBend, deleteBend, insertBend, moveBend } from './bends';
export { CapacityError } from './capacity';
export { computeTolerancePx, followLine, type FollowRequest } from './followLine';
export { calibrateCave, computeLengthM } from './lengths';
export { mergeOverlaps } from './mergeOverlaps';
export { addNode, addNodes, deleteNode, moveNode, updateNode, type NodeDetails } from './nodes';
export {
  addPassage,
  addPassages,
  deletePassages,
  reversePassage,
  updatePassage,
  type PassageDetails,
  type PassageDraft,
} from './passages';
export { getAttachedPassages, getEndNodes, getPolyline, getRecord } from './records';
export { restylePassages, type Restyle } from './restyle';
export { splitPassage } from './splitPassage';
