import fc from 'fast-check';

import { thinMask } from '../../../src/lib/tracing/network/thinMask';
import { findComponents } from '../../../src/lib/tracing/raster/components';
import { measureDistanceOutside } from '../../../src/lib/tracing/raster/distanceField';
import { fillBorder, getPixelPoint } from '../../../src/lib/tracing/raster/grid';
import { runTask } from '../../../src/lib/tracing/task';

const GRID = { width: 14, height: 12 };
const PIXEL_COUNT = GRID.width * GRID.height;

const maskArbitrary = fc
  .array(fc.constantFrom(0, 1, 1), { minLength: PIXEL_COUNT, maxLength: PIXEL_COUNT })
  .map(values => {
    const mask = new Uint8Array(values);
    fillBorder(GRID, mask, 0);
    return mask;
  });

async function countComponents(mask: Uint8Array, value: 0 | 1): Promise<number> {
  return (await runTask(findComponents(GRID, mask, value))).length;
}

describe('findComponents', () => {
  const diamond = new Uint8Array(PIXEL_COUNT);
  [-GRID.width, -1, 1, GRID.width].forEach(offset => (diamond[5 * GRID.width + 5 + offset] = 1));

  it('connects set pixels diagonally', async () => {
    expect(await countComponents(diamond, 1)).toBe(1);
  });

  it('does not connect empty pixels diagonally', async () => {
    expect(await countComponents(diamond, 0)).toBe(2);
  });
});

describe('thinMask', () => {
  it('keeps the number of pieces and of holes', async () => {
    await fc.assert(
      fc.asyncProperty(maskArbitrary, async mask => {
        const skeleton = mask.slice();
        await runTask(thinMask(GRID, skeleton));

        for (const value of [0, 1] as const) {
          expect(await countComponents(skeleton, value)).toBe(await countComponents(mask, value));
        }
      }),
      { numRuns: 40 },
    );
  });
});

describe('measureDistanceOutside', () => {
  it('is within 1.5 pixels of the Euclidean distance on a small grid', async () => {
    const mask = new Uint8Array(PIXEL_COUNT);
    mask[2 * GRID.width + 2] = 1;

    const { distances, order } = await runTask(measureDistanceOutside(GRID, mask, 50));

    const errorsPx = Array.from(order, index => {
      const { x, y } = getPixelPoint(GRID, index);
      return Math.abs(distances[index] - Math.hypot(x - 2, y - 2));
    });
    expect(errorsPx).toHaveLength((GRID.width - 2) * (GRID.height - 2) - 1);
    expect(Math.max(...errorsPx)).toBeLessThan(1.5);
  });
});
