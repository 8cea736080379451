import fc from 'fast-check';
import { INITIAL_FRAMING, type Framing } from '../../../src/lib/import/framing';
import {
  computeCropRect,
  computePdfPageSize,
  computeWorkingEdgePx,
  MAX_WORKING_PIXEL_COUNT,
} from '../../../src/lib/import/renderPlan';
import { getLongEdgePx, reduceSize } from '../../../src/lib/import/sizes';
import type { Size } from '../../../src/lib/map/types';
import { framingArbitrary, sourceSizeArbitrary } from './arbitraries';

function planRender(sourceSize: Size, framing: Framing) {
  const workingSize = reduceSize(sourceSize, computeWorkingEdgePx(sourceSize, framing));
  return { workingSize, cropRect: computeCropRect(workingSize, framing) };
}

test('an uncropped image is stored at its own long edge or 4096 px, whichever is less', () => {
  fc.assert(
    fc.property(sourceSizeArbitrary, size => {
      const { cropRect } = planRender(size, INITIAL_FRAMING);
      expect(getLongEdgePx(cropRect)).toBe(Math.min(4096, getLongEdgePx(size)));
    }),
  );
});

test('the stored image is never empty and never above 4096 px', () => {
  fc.assert(
    fc.property(sourceSizeArbitrary, framingArbitrary, (size, framing) => {
      const { cropRect } = planRender(size, framing);
      expect(Math.min(cropRect.width, cropRect.height)).toBeGreaterThanOrEqual(1);
      expect(getLongEdgePx(cropRect)).toBeLessThanOrEqual(4096);
    }),
  );
});

test('the crop lies inside the working image', () => {
  fc.assert(
    fc.property(sourceSizeArbitrary, framingArbitrary, (size, framing) => {
      const { workingSize, cropRect } = planRender(size, framing);
      expect(Math.min(cropRect.x, cropRect.y)).toBeGreaterThanOrEqual(0);
      expect(cropRect.x + cropRect.width).toBeLessThanOrEqual(workingSize.width);
      expect(cropRect.y + cropRect.height).toBeLessThanOrEqual(workingSize.height);
    }),
  );
});

test('the working image stays within the memory budget', () => {
  fc.assert(
    fc.property(sourceSizeArbitrary, framingArbitrary, (size, framing) => {
      const { width, height } = planRender(size, framing).workingSize;
      // The short edge is rounded, which can add one row.
      expect((width - 1) * (height - 1)).toBeLessThanOrEqual(MAX_WORKING_PIXEL_COUNT);
    }),
  );
});

const TIGHT_FRAMING: Framing = {
  rotationDeg: 0,
  crop: { left: 0, top: 0, right: 0.2, bottom: 0.2 },
};

test('a 100-megapixel scan is cropped from a half-size copy', () => {
  const { workingSize } = planRender({ width: 12_500, height: 8000 }, TIGHT_FRAMING);

  expect(workingSize).toEqual({ width: 6250, height: 4000 });
});

test('a PDF page of any usual shape is cropped from a copy of at least 6000 px', () => {
  fc.assert(
    fc.property(fc.integer({ min: 100, max: 1600 }), height => {
      const pageSize = computePdfPageSize({ width: 1600, height });
      expect(computeWorkingEdgePx(pageSize, TIGHT_FRAMING)).toBeGreaterThanOrEqual(6000);
    }),
  );
});

test('half of a 200-megapixel sheet still fills 4096 px', () => {
  const crop = { left: 0, top: 0, right: 0.5, bottom: 0.5 };
  const { cropRect } = planRender({ width: 20_000, height: 10_000 }, { rotationDeg: 0, crop });

  expect(cropRect).toEqual({ x: 0, y: 0, width: 4096, height: 2048 });
});
