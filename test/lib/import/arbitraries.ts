import fc from 'fast-check';
import {
  dragCrop,
  INITIAL_FRAMING,
  rotateFraming,
  type CropHandle,
  type Framing,
} from '../../../src/lib/import/framing';
import { MAX_MEGAPIXELS } from '../../../src/lib/import/limits';

const edgeArbitrary = fc.integer({ min: 1, max: 30_000 });

export const sourceSizeArbitrary = fc
  .record({ width: edgeArbitrary, height: edgeArbitrary })
  .filter(({ width, height }) => width * height <= MAX_MEGAPIXELS * 1e6);

const fractionArbitrary = fc.integer({ min: -1500, max: 1500 }).map(value => value / 1000);

const dragArbitrary = fc.record({
  handle: fc.constantFrom<CropHandle>('topLeft', 'topRight', 'bottomLeft', 'bottomRight', 'area'),
  offset: fc.record({ x: fractionArbitrary, y: fractionArbitrary }),
});

/** Any framing that a user can reach by dragging and rotating. */
export const framingArbitrary = fc
  .array(fc.oneof(dragArbitrary, fc.constant('rotate' as const)))
  .map(actions =>
    actions.reduce<Framing>(
      (framing, action) =>
        action === 'rotate'
          ? rotateFraming(framing)
          : { ...framing, crop: dragCrop(framing.crop, action.handle, action.offset) },
      INITIAL_FRAMING,
    ),
  );
