import fc from 'fast-check';
import {
  dragCrop,
  getUnrotatedCrop,
  MIN_CROP_FRACTION,
  rotateFraming,
} from '../../../src/lib/import/framing';
import { framingArbitrary } from './arbitraries';

const EPSILON = 1e-9;
const TOP_LEFT_CROP = { left: 0, top: 0, right: 0.5, bottom: 0.25 };

test('a clockwise rotation moves a top left crop to the top right', () => {
  expect(rotateFraming({ rotationDeg: 0, crop: TOP_LEFT_CROP })).toEqual({
    rotationDeg: 90,
    crop: { left: 0.75, top: 0, right: 1, bottom: 0.5 },
  });
});

test('rotating keeps the same part of the survey', () => {
  fc.assert(
    fc.property(framingArbitrary, framing => {
      const before = getUnrotatedCrop(framing);
      const after = getUnrotatedCrop(rotateFraming(framing));
      for (const edge of ['left', 'top', 'right', 'bottom'] as const) {
        expect(after[edge]).toBeCloseTo(before[edge], 9);
      }
    }),
  );
});

test('a crop stays inside the image', () => {
  fc.assert(
    fc.property(framingArbitrary, ({ crop }) => {
      expect(Math.min(crop.left, crop.top)).toBeGreaterThan(-EPSILON);
      expect(Math.max(crop.right, crop.bottom)).toBeLessThan(1 + EPSILON);
    }),
  );
});

test('a crop never collapses', () => {
  fc.assert(
    fc.property(framingArbitrary, ({ crop }) => {
      const shortEdge = Math.min(crop.right - crop.left, crop.bottom - crop.top);
      expect(shortEdge).toBeGreaterThan(MIN_CROP_FRACTION - EPSILON);
    }),
  );
});

test('dragging the area past an edge keeps its size', () => {
  expect(dragCrop(TOP_LEFT_CROP, 'area', { x: 2, y: 2 })).toEqual({
    left: 0.5,
    top: 0.75,
    right: 1,
    bottom: 1,
  });
});
