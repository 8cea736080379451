import fc from 'fast-check';
import { computeBounds, containsPoint, getBoundsCenter } from '../../../src/lib/map/bounds';
import { chooseScaleBar } from '../../../src/lib/map/scaleBar';
import {
  fitBounds,
  insetBounds,
  panTransform,
  projectPoint,
  unprojectPoint,
  zoomTransform,
} from '../../../src/lib/map/transform';

const imageSize = { width: 4000, height: 3000 };
const clearArea = { minX: 0, minY: 0, maxX: 360, maxY: 500 };
const limits = { imageSize, clearArea };
const centred = { scale: 0.5, offsetX: -820, offsetY: -500 };
const imagePoint = fc.record({ x: fc.nat(imageSize.width), y: fc.nat(imageSize.height) });

test('fitting puts every point inside the area', () => {
  fc.assert(
    fc.property(fc.array(imagePoint, { minLength: 1 }), points => {
      const transform = fitBounds(computeBounds(points), clearArea, imageSize);
      const tolerantArea = { minX: -0.01, minY: -0.01, maxX: 360.01, maxY: 500.01 };
      return points.every(point => containsPoint(tolerantArea, projectPoint(point, transform)));
    }),
  );
});

test('zooming keeps the point under the fingers still', () => {
  const focus = { x: 100, y: 400 };
  const zoomed = zoomTransform(centred, 3, focus, limits);
  expect(unprojectPoint(focus, zoomed)).toEqual(unprojectPoint(focus, centred));
});

test('no sequence of pans and zooms loses the image or leaves the scale limits', () => {
  const change = fc.integer({ min: -5000, max: 5000 });
  const factor = fc.double({ min: 0.01, max: 100, noNaN: true });
  fc.assert(
    fc.property(fc.array(fc.record({ x: change, y: change, factor })), steps => {
      const transform = steps.reduce(
        (current, step) =>
          zoomTransform(panTransform(current, step, limits), step.factor, step, limits),
        centred,
      );
      const center = unprojectPoint(getBoundsCenter(clearArea), transform);
      expect(containsPoint({ minX: -1, minY: -1, maxX: 4001, maxY: 3001 }, center)).toBe(true);
      expect(transform.scale).toBeGreaterThanOrEqual(0.045);
      expect(transform.scale).toBeLessThanOrEqual(8);
    }),
  );
});

test('insets larger than the map still leave an area to fit into', () => {
  const area = insetBounds(clearArea, { top: 100, right: 0, bottom: 900, left: 0 });
  expect(area.maxY - area.minY).toBeCloseTo(100);
});

test.each([
  [0.25, 'm', '20 m', 80],
  [0.003, 'm', '0.2 m', 66.67],
  [25, 'm', '2 km', 80],
  [0.3048, 'ft', '100 ft', 100],
] as const)('at %d m/dp the scale bar in %s reads %s', (metresPerDp, unit, label, widthDp) => {
  expect(chooseScaleBar(metresPerDp, unit, 110)).toEqual({
    label,
    widthDp: expect.closeTo(widthDp),
  });
});
