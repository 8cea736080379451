import { convertToRgba } from '../../../src/device/images/pixelFormat';

test.each([
  ['RGBA', [10, 20, 30, 255]],
  ['BGRA', [30, 20, 10, 255]],
  ['ARGB', [255, 10, 20, 30]],
  ['XBGR', [0, 30, 20, 10]],
] as const)('%s is converted to opaque RGBA', async (pixelFormat, bytes) => {
  const data = Uint8Array.from(bytes);
  await convertToRgba(data, pixelFormat);

  expect([...data]).toEqual([10, 20, 30, 255]);
});

test('an image of several chunks is converted to its last pixel', async () => {
  const data = new Uint8Array(4 * 600_000);
  data.set([30, 20, 10, 255], data.length - 4);
  await convertToRgba(data, 'BGRA');

  expect([...data.subarray(-4)]).toEqual([10, 20, 30, 255]);
});

test.each(['RGB', 'unknown'] as const)('%s is rejected', async pixelFormat => {
  await expect(convertToRgba(new Uint8Array(12), pixelFormat)).rejects.toThrow(pixelFormat);
});
