import { getPassagePoints } from '../cave/geometry';
import { indexById } from '../cave/indexById';
import type { CaveMap, CaveNode, Passage, Point } from '../cave/types';

export function getRecord<T extends { id: string }>(records: readonly T[], id: string): T {
  const record = records.find(candidate => candidate.id === id);
  if (!record) {
    throw new Error(`No record has the id ${id}`);
  }
  return record;
}

export function replaceRecord<T extends { id: string }>(records: readonly T[], record: T): T[] {
  return records.map(candidate => (candidate.id === record.id ? record : candidate));
}

export function isAttached(passage: Passage, nodeId: string): boolean {
  return passage.fromNodeId === nodeId || passage.toNodeId === nodeId;
}

export function getAttachedPassages(caveMap: CaveMap, nodeId: string): Passage[] {
  return caveMap.passages.filter(passage => isAttached(passage, nodeId));
}

export function getEndNodes(caveMap: CaveMap, passage: Passage): [CaveNode, CaveNode] {
  return [getRecord(caveMap.nodes, passage.fromNodeId), getRecord(caveMap.nodes, passage.toNodeId)];
}

/** Returns the polyline of one passage. For many passages, index the nodes instead. */
export function getPolyline(caveMap: CaveMap, passage: Passage): Point[] {
  return getPassagePoints(passage, indexById(getEndNodes(caveMap, passage)));
}
