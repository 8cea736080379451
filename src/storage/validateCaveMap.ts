import type { CaveMap } from '../lib/cave/types';
import { RecordError } from './RecordError';
import { parseData } from './records';
import { caveSchema, nodesSchema, passagesSchema, routesSchema } from './schemas';

function collectIds(
  records: readonly { id: string; caveId: string }[],
  caveId: string,
): Set<string> {
  const ids = new Set<string>();
  for (const record of records) {
    if (record.caveId !== caveId) {
      throw new RecordError('damaged', `${record.id} has caveId ${record.caveId}, not ${caveId}`);
    }
    if (ids.has(record.id)) {
      throw new RecordError('damaged', `Cave ${caveId} has two records with id ${record.id}`);
    }
    ids.add(record.id);
  }
  return ids;
}

/** A route may reference deleted records: it is then broken, and the cave is still valid. */
export function assertReferentialIntegrity({ cave, nodes, passages, routes }: CaveMap): void {
  const nodeIds = collectIds(nodes, cave.id);
  collectIds(passages, cave.id);
  collectIds(routes, cave.id);
  for (const { id, fromNodeId, toNodeId } of passages) {
    if (!nodeIds.has(fromNodeId) || !nodeIds.has(toNodeId)) {
      throw new RecordError('damaged', `Passage ${id} references a node that does not exist`);
    }
  }
}

function findChangedRecords<Item>(records: Item[], previousRecords: Item[] = []): Item[] {
  if (records === previousRecords) {
    return [];
  }
  const unchangedRecords = new Set(previousRecords);
  return records.filter(record => !unchangedRecords.has(record));
}

/**
 * Throws if `caveMap` would fail validation on load.
 * Records shared with `validMap` skip the schemas, which keeps the check cheap for one edit.
 */
export function assertValidCaveMap(caveMap: CaveMap, validMap?: CaveMap): void {
  parseData(caveSchema, caveMap.cave, 'cave');
  parseData(nodesSchema, findChangedRecords(caveMap.nodes, validMap?.nodes), 'nodes');
  parseData(passagesSchema, findChangedRecords(caveMap.passages, validMap?.passages), 'passages');
  parseData(routesSchema, findChangedRecords(caveMap.routes, validMap?.routes), 'routes');
  assertReferentialIntegrity(caveMap);
}
