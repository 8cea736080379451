import fc from 'fast-check';
import * as v from 'valibot';

import { MAX_VALUE_BYTES, readRecord, writeRecords } from '../../src/storage/records';
import { FakeKeyValueStore } from '../fakes/FakeKeyValueStore';

const LARGE_TEXT = 'x'.repeat(2 * MAX_VALUE_BYTES);

let store: FakeKeyValueStore;

beforeEach(() => {
  store = new FakeKeyValueStore();
  store.maxValueBytes = MAX_VALUE_BYTES;
});

function readText(): Promise<string> {
  return readRecord(store, 'key', v.string());
}

test('any text reloads unchanged, lone surrogates and NUL included', async () => {
  const codeUnit = fc
    .oneof(fc.nat(0xffff), fc.constantFrom(0, 0x0a, 0x22, 0x5c, 0xd83e, 0xdd87))
    .map(code => String.fromCharCode(code));
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: codeUnit }), async text => {
      await writeRecords(store, { key: text });
      expect(await readText()).toBe(text);
    }),
  );
});

test('an emoji reloads at every offset around a chunk boundary', async () => {
  for (let offset = 0; offset < 40; offset++) {
    const text = `${'x'.repeat(MAX_VALUE_BYTES - offset)}🦇`;
    await writeRecords(store, { key: text });
    expect((await readText()).slice(-3)).toBe('x🦇');
  }
});

test('the value limit counts bytes, not characters', async () => {
  const text = '洞'.repeat(MAX_VALUE_BYTES / 2);
  await writeRecords(store, { key: text });
  expect(await readText()).toBe(text);
});

test('a split record is written in one transaction', async () => {
  await writeRecords(store, { key: LARGE_TEXT });
  expect(store.writeLog).toEqual([['key', 'key#0', 'key#1', 'key#2']]);
});

test('a record that shrinks leaves no stale chunk', async () => {
  await writeRecords(store, { key: LARGE_TEXT });
  await writeRecords(store, { key: 'small' });
  expect([...store.values.keys()]).toEqual(['key']);
});

test("a write keeps another record's chunks", async () => {
  await writeRecords(store, { key: LARGE_TEXT });
  await writeRecords(store, { ke: 'small' });
  expect(await readText()).toHaveLength(LARGE_TEXT.length);
});

test('a write succeeds although its stale chunks cannot be removed', async () => {
  await writeRecords(store, { key: LARGE_TEXT });
  store.removeMany = () => Promise.reject(new Error('Simulated failure'));
  await writeRecords(store, { key: 'small' });
  expect(await readText()).toBe('small');
});

test('a record with an absent chunk is damaged', async () => {
  await writeRecords(store, { key: LARGE_TEXT });
  store.values.delete('key#1');
  await expect(readText()).rejects.toMatchObject({ reason: 'damaged' });
});

test.each([
  ['an empty value', ''],
  ['truncated JSON', '{"version":1,"data":"ab'],
  ['null', 'null'],
  ['no version', '{"data":"text"}'],
  ['no data', '{"version":1}'],
  ['data of the wrong type', '{"version":1,"data":5}'],
  ['an impossible chunk count', '{"version":1,"chunkCount":4000000000}'],
])('a record with %s is damaged', async (_, value) => {
  store.values.set('key', value);
  await expect(readText()).rejects.toMatchObject({ reason: 'damaged' });
});

test('a record of a later format is reported as newer, whatever its shape', async () => {
  store.values.set('key', '{"version":2,"parts":[]}');
  await expect(readText()).rejects.toMatchObject({ reason: 'newerVersion' });
});
