import type { CaveMap, CaveNode, Point } from '../cave/types';
import { assertNodeCapacity } from './capacity';
import { recomputeLengths } from './lengths';
import { getRecord, isAttached, replaceRecord } from './records';

export type NodeDetails = Pick<CaveNode, 'type' | 'label' | 'isRefuge'>;

/** Omitted details default to an unlabelled junction. */
export interface NodeDraft extends Point, Partial<NodeDetails> {
  id: string;
}

/** @throws CapacityError */
export function addNodes(caveMap: CaveMap, drafts: readonly NodeDraft[]): CaveMap {
  assertNodeCapacity(caveMap, drafts.length);
  const maxSerialNumber = caveMap.nodes.reduce((max, node) => Math.max(max, node.serialNumber), 0);
  const addedNodes = drafts.map(
    ({ id, x, y, type = 'junction', label = '', isRefuge = false }, index): CaveNode => ({
      id,
      caveId: caveMap.cave.id,
      x,
      y,
      type,
      label,
      serialNumber: maxSerialNumber + index + 1,
      isRefuge,
    }),
  );
  return { ...caveMap, nodes: caveMap.nodes.concat(addedNodes) };
}

/** @throws CapacityError */
export function addNode(caveMap: CaveMap, draft: NodeDraft): CaveMap {
  return addNodes(caveMap, [draft]);
}

export function updateNode(
  caveMap: CaveMap,
  nodeId: string,
  changes: Partial<NodeDetails>,
): CaveMap {
  const node = { ...getRecord(caveMap.nodes, nodeId), ...changes };
  return { ...caveMap, nodes: replaceRecord(caveMap.nodes, node) };
}

export function moveNode(caveMap: CaveMap, nodeId: string, { x, y }: Point): CaveMap {
  const nodes = replaceRecord(caveMap.nodes, { ...getRecord(caveMap.nodes, nodeId), x, y });
  return recomputeLengths({ ...caveMap, nodes }, passage => isAttached(passage, nodeId));
}

/** Removes the node and its passages. Routes are kept: whether one is broken is derived. */
export function deleteNode(caveMap: CaveMap, nodeId: string): CaveMap {
  return {
    ...caveMap,
    nodes: caveMap.nodes.filter(node => node.id !== nodeId),
    passages: caveMap.passages.filter(passage => !isAttached(passage, nodeId)),
  };
}
