import { sumLengthsM } from '../lib/cave/geometry';
import type { Cave, CaveMap } from '../lib/cave/types';
import type { KeyValueStore } from '../services/keyValueStore';
import { getCaveKey, GRAPH_RECORD_TYPES, type GraphRecordType } from './keys';
import { RecordError } from './RecordError';
import { readRecord, writeRecords } from './records';
import { nodesSchema, passagesSchema, routesSchema, summarySchema } from './schemas';
import type { CaveSummary } from './types';
import { assertReferentialIntegrity } from './validateCaveMap';

export function summarizeCave({ cave, nodes, passages, routes }: CaveMap): CaveSummary {
  return {
    cave,
    nodeCount: nodes.length,
    routeCount: routes.length,
    tracedLengthM: sumLengthsM(passages),
  };
}

export async function readCaveSummary(store: KeyValueStore, caveId: string): Promise<CaveSummary> {
  const key = getCaveKey(caveId, 'summary');
  const summary = await readRecord(store, key, summarySchema);
  if (summary.cave.id !== caveId) {
    throw new RecordError('damaged', `${key} holds the cave with id ${summary.cave.id}`);
  }
  return summary;
}

export async function readCaveMap(store: KeyValueStore, cave: Cave): Promise<CaveMap> {
  const caveMap = {
    cave,
    nodes: await readRecord(store, getCaveKey(cave.id, 'nodes'), nodesSchema),
    passages: await readRecord(store, getCaveKey(cave.id, 'passages'), passagesSchema),
    routes: await readRecord(store, getCaveKey(cave.id, 'routes'), routesSchema),
  };
  assertReferentialIntegrity(caveMap);
  return caveMap;
}

export function writeCaveSummary(store: KeyValueStore, summary: CaveSummary): Promise<void> {
  return writeRecords(store, { [getCaveKey(summary.cave.id, 'summary')]: summary });
}

/** Writes the summary and the records of `recordTypes` in one transaction. */
export function writeCaveMap(
  store: KeyValueStore,
  caveMap: CaveMap,
  recordTypes: readonly GraphRecordType[] = GRAPH_RECORD_TYPES,
): Promise<void> {
  const caveId = caveMap.cave.id;
  return writeRecords(store, {
    [getCaveKey(caveId, 'summary')]: summarizeCave(caveMap),
    ...Object.fromEntries(recordTypes.map(type => [getCaveKey(caveId, type), caveMap[type]])),
  });
}
