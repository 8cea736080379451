import fc from 'fast-check';
import { isTruncated, SEARCH_CHUNK_BYTE_COUNT } from '../../../src/lib/import/truncation';
import { createByteReader } from '../../fakes/FakeImageService';
import { encodeImage } from './encodeImage';

const SIGNATURE_BYTE_COUNT = 12;

describe.each(['jpeg', 'png', 'webp'] as const)('a real %s file', format => {
  const checkTruncation = (bytes: string) => isTruncated(format, createByteReader(bytes));

  test('is complete', async () => {
    expect(await checkTruncation(await encodeImage(format))).toBe(false);
  });

  test('is complete with a long trailer, wherever the chunk boundary falls', async () => {
    const bytes = await encodeImage(format);
    const trailerLength = fc
      .integer({ min: -40, max: 10 })
      .map(n => n + 2 * SEARCH_CHUNK_BYTE_COUNT);
    await fc.assert(
      fc.asyncProperty(trailerLength, async length => {
        expect(await checkTruncation(bytes + 'v'.repeat(length))).toBe(false);
      }),
    );
  });

  test('is truncated wherever it is cut', async () => {
    const bytes = await encodeImage(format);
    const cutOffset = fc.integer({ min: SIGNATURE_BYTE_COUNT, max: bytes.length - 8 });
    await fc.assert(
      fc.asyncProperty(cutOffset, async offset => {
        expect(await checkTruncation(bytes.slice(0, offset))).toBe(true);
      }),
    );
  });
});

describe('a JPEG photo', () => {
  const checkTruncation = (bytes: string) => isTruncated('jpeg', createByteReader(bytes));

  /** Returns a JPEG with `bytes` after its start marker. */
  async function encodeJpegWith(bytes: string) {
    const jpeg = await encodeImage('jpeg');
    return jpeg.slice(0, 2) + bytes + jpeg.slice(2);
  }

  async function encodeThumbnailSegment() {
    const thumbnail = await encodeImage('jpeg');
    const length = thumbnail.length + 2;
    return `\xFF\xE1${String.fromCharCode(Math.floor(length / 256), length % 256)}${thumbnail}`;
  }

  test('is complete with a thumbnail', async () => {
    expect(await checkTruncation(await encodeJpegWith(await encodeThumbnailSegment()))).toBe(false);
  });

  test('is truncated although its thumbnail is complete', async () => {
    const photo = await encodeJpegWith(await encodeThumbnailSegment());
    expect(await checkTruncation(photo.slice(0, -2))).toBe(true);
  });

  test('is complete with padding between its segments', async () => {
    expect(await checkTruncation(await encodeJpegWith('\xFF\xFF\xFF'))).toBe(false);
  });
});
