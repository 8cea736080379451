import * as v from 'valibot';

import type { KeyValueStore } from '../services/keyValueStore';
import { getChunkKey, getChunkKeyPrefix } from './keys';
import { RecordError } from './RecordError';

const FORMAT_VERSION = 1;

/** Android cannot read a value of more than 1 to 2 MB. */
export const MAX_VALUE_BYTES = 512 * 1024;

/** Far above any real record. Bounds the keys requested for a corrupt `chunkCount`. */
const MAX_CHUNK_COUNT = 900;

const countSchema = v.pipe(v.number(), v.integer(), v.minValue(1));
const versionSchema = v.object({ version: countSchema });
const chunkHeaderSchema = v.object({
  chunkCount: v.pipe(countSchema, v.maxValue(MAX_CHUNK_COUNT)),
});
const envelopeSchema = v.object({ data: v.unknown() });

/** Returns ASCII-only JSON, so one character is one byte and no split divides a surrogate pair. */
function serializeAsAscii(value: unknown): string {
  return JSON.stringify(value).replace(
    /[\u0080-\uffff]/g,
    character => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function encodeRecord(key: string, data: unknown): Record<string, string> {
  const json = serializeAsAscii({ version: FORMAT_VERSION, data });
  if (json.length <= MAX_VALUE_BYTES) {
    return { [key]: json };
  }
  const chunkCount = Math.ceil(json.length / MAX_VALUE_BYTES);
  const entries = { [key]: JSON.stringify({ version: FORMAT_VERSION, chunkCount }) };
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const start = chunkIndex * MAX_VALUE_BYTES;
    entries[getChunkKey(key, chunkIndex)] = json.slice(start, start + MAX_VALUE_BYTES);
  }
  return entries;
}

/** Writes every record in one transaction, then removes chunks left by larger earlier values. */
export async function writeRecords(
  store: KeyValueStore,
  dataByKey: Record<string, unknown>,
): Promise<void> {
  const entries: Record<string, string> = {};
  for (const [key, data] of Object.entries(dataByKey)) {
    Object.assign(entries, encodeRecord(key, data));
  }
  await store.setMany(entries);

  const chunkPrefixes = Object.keys(dataByKey).map(getChunkKeyPrefix);
  const isStaleChunk = (key: string): boolean =>
    !(key in entries) && chunkPrefixes.some(prefix => key.startsWith(prefix));
  // The write is committed. A stale chunk is never read, and the record's next write removes it.
  await Promise.allSettled([removeMatchingKeys(store, isStaleChunk)]);
}

/** Removes, in one transaction, every key for which `isMatch` is true. */
export async function removeMatchingKeys(
  store: KeyValueStore,
  isMatch: (key: string) => boolean,
): Promise<void> {
  const keys = (await store.getAllKeys()).filter(isMatch);
  if (keys.length > 0) {
    await store.removeMany(keys);
  }
}

export function removeRecord(store: KeyValueStore, recordKey: string): Promise<void> {
  const chunkPrefix = getChunkKeyPrefix(recordKey);
  return removeMatchingKeys(store, key => key === recordKey || key.startsWith(chunkPrefix));
}

/** Throws RecordError `damaged`, naming `description` and the first invalid field. */
export function parseData<Data>(
  schema: v.GenericSchema<Data>,
  data: unknown,
  description: string,
): Data {
  const result = v.safeParse(schema, data, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const path = v.getDotPath(issue) ?? 'the root';
    throw new RecordError('damaged', `${description} is invalid at ${path}: ${issue.message}`);
  }
  return result.output;
}

function parseJson(json: string, key: string): unknown {
  try {
    return JSON.parse(json);
  } catch (error) {
    throw new RecordError('damaged', `${key} is not JSON: ${String(error)}`);
  }
}

/** Returns the concatenated values of `keys`, all of which must exist. */
async function readText(store: KeyValueStore, keys: string[]): Promise<string> {
  const valuesByKey = await store.getMany(keys);
  const absentKey = keys.find(key => typeof valuesByKey[key] !== 'string');
  if (absentKey !== undefined) {
    throw new RecordError('damaged', `${absentKey} is absent`);
  }
  return keys.map(key => valuesByKey[key]).join('');
}

/** Rejects with a RecordError if the record is absent, invalid or of a newer format. */
export async function readRecord<Data>(
  store: KeyValueStore,
  key: string,
  schema: v.GenericSchema<Data>,
): Promise<Data> {
  let envelope = parseJson(await readText(store, [key]), key);
  const { version } = parseData(versionSchema, envelope, key);
  if (version > FORMAT_VERSION) {
    throw new RecordError('newerVersion', `${key} has format ${version}, above ${FORMAT_VERSION}`);
  }
  if (v.is(chunkHeaderSchema, envelope)) {
    const chunkKeys = Array.from({ length: envelope.chunkCount }, (_, index) =>
      getChunkKey(key, index),
    );
    envelope = parseJson(await readText(store, chunkKeys), key);
  }
  return parseData(schema, parseData(envelopeSchema, envelope, key).data, key);
}
