import type { CaveNode, FloodRisk, NodeType, PassageType } from './types';

export const NODE_TYPE_NAMES: Record<NodeType, string> = {
  junction: 'Junction',
  exit: 'Exit',
  landmark: 'Landmark',
};

export const PASSAGE_TYPE_NAMES: Record<PassageType, string> = {
  walk: 'Walk',
  stoop: 'Stoop',
  crawl: 'Crawl',
  squeeze: 'Squeeze',
  climb: 'Climb',
  pitch: 'Pitch',
  water: 'Water',
};

export const FLOOD_RISK_NAMES: Record<FloodRisk, string> = {
  none: 'None',
  low: 'Low',
  high: 'High',
};

export function getNodeName(node: CaveNode): string {
  return node.label || `${NODE_TYPE_NAMES[node.type]} ${node.serialNumber}`;
}
