import fc from 'fast-check';
import { computeResizeBox, type ResizeBox } from '../../../src/device/images/resizeBox';
import { getLongEdgePx, rotateSize } from '../../../src/lib/import/sizes';
import type { Size } from '../../../src/lib/map/types';
import { sourceSizeArbitrary } from '../../lib/import/arbitraries';

/** Models how many pixels the Android resizer decodes from a file of `encodedSize`. */
function countDecodedPixels(encodedSize: Size, box: ResizeBox) {
  const ratio = Math.min(encodedSize.width / box.width, encodedSize.height / box.height);
  const sampleSize = 2 ** Math.max(0, Math.floor(Math.log2(ratio)));
  return (encodedSize.width * encodedSize.height) / sampleSize ** 2;
}

test.each(['android', 'ios'])('on %s the long edge comes out exact', platform => {
  fc.assert(
    fc.property(sourceSizeArbitrary, size => {
      const box = computeResizeBox(platform, size, 4096);
      const scale = Math.min(box.width / size.width, box.height / size.height);
      expect(Math.round(getLongEdgePx(size) * scale)).toBe(Math.min(4096, getLongEdgePx(size)));
    }),
  );
});

test('on iOS the box is square, so EXIF rotation cannot shrink the result', () => {
  expect(computeResizeBox('ios', { width: 6000, height: 8000 }, 4096)).toMatchObject({
    width: 4096,
    height: 4096,
  });
});

test('Android decodes 12000×8000 at half size', () => {
  const size = { width: 12_000, height: 8000 };

  expect(countDecodedPixels(size, computeResizeBox('android', size, 4096))).toBe(6000 * 4000);
});

test.each([0, 90] as const)(
  'Android decodes 200 megapixels at half size for a crop, with %d° of EXIF rotation',
  rotationDeg => {
    const encodedSize = { width: 16_320, height: 12_240 };
    const box = computeResizeBox('android', rotateSize(encodedSize, rotationDeg), 8160);

    expect(countDecodedPixels(encodedSize, box)).toBe(8160 * 6120);
  },
);
