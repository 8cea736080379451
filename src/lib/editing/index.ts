export { CapacityError } from './capacity';
export { calibrateCave, computeLengthM, type Calibration } from './lengths';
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
export { splitPassage, type SplitRequest } from './splitPassage';
