export const GRAPH_RECORD_TYPES = ['nodes', 'passages', 'routes'] as const;
export type GraphRecordType = (typeof GRAPH_RECORD_TYPES)[number];

/** Absent in format 1. A later format that renames keys must store its version here. */
export const LAYOUT_KEY = 'layout';

const CAVE_PREFIX = 'cave/';
const DELETION_PREFIX = 'deletion/';

export function getCaveKeyPrefix(caveId: string): string {
  return `${CAVE_PREFIX}${caveId}/`;
}

export function getCaveKey(caveId: string, recordType: GraphRecordType | 'summary'): string {
  return `${getCaveKeyPrefix(caveId)}${recordType}`;
}

export function getDeletionKey(caveId: string): string {
  return `${DELETION_PREFIX}${caveId}`;
}

export function getChunkKeyPrefix(key: string): string {
  return `${key}#`;
}

export function getChunkKey(key: string, chunkIndex: number): string {
  return `${getChunkKeyPrefix(key)}${chunkIndex}`;
}

export function getGenerationKey(name: string, generation: number): string {
  return generation === 0 ? name : `${name}.${generation}`;
}

function findIds(keys: readonly string[], prefix: string): string[] {
  const ids = keys.filter(key => key.startsWith(prefix)).map(key => key.split('/')[1]);
  return [...new Set(ids)];
}

/** Returns the id of every cave that has at least one key. */
export function findCaveIds(keys: readonly string[]): string[] {
  return findIds(keys, CAVE_PREFIX);
}

/** Returns the id of every cave whose deletion started and did not finish. */
export function findDeletionCaveIds(keys: readonly string[]): string[] {
  return findIds(keys, DELETION_PREFIX);
}
