import type { Point } from '../../../src/lib/cave/types';
import { buildMarkerHandle, buildNodeHandles } from '../../../src/lib/map/dragHandles';
import { resolveTap, type HitTestContent } from '../../../src/lib/map/hitTest';
import { buildPassageShapes } from '../../../src/lib/map/passageShapes';
import { buildNode, buildPassage } from '../../support/caveBuilders';

const nodes = [
  buildNode('a', { x: 100, y: 100 }),
  buildNode('b', { x: 500, y: 100 }),
  buildNode('besideB', { x: 520, y: 100 }),
  buildNode('top', { x: 300, y: 500 }),
  buildNode('bottom', { x: 301, y: 500 }),
];
const shapes = buildPassageShapes(nodes, [
  buildPassage('a', 'b', { id: 'straight' }),
  buildPassage('a', 'b', { id: 'bent', bendPoints: [{ x: 300, y: 300 }] }),
  buildPassage('a', 'top', { id: 'upper' }),
  buildPassage('a', 'bottom', { id: 'lower' }),
]);

function resolveTapAt({ x, y }: Point, scale = 1, layers: Partial<HitTestContent> = {}) {
  const imageSize = { width: 1000, height: 1000 };
  const content = { imageSize, nodes, shapes, lines: [], markers: [], ...layers };
  return resolveTap({ x: x * scale, y: y * scale }, { scale, offsetX: 0, offsetY: 0 }, content);
}

test('the touch radius is constant on screen', () => {
  expect(resolveTapAt({ x: 100, y: 60 }, 0.5).nodeIds).toEqual(['a']);
  expect(resolveTapAt({ x: 100, y: 60 }, 1).nodeIds).toEqual([]);
});

test('of two separate nodes within reach, only the nearer is hit', () => {
  expect(resolveTapAt({ x: 512, y: 100 }).nodeIds).toEqual(['besideB']);
});

test('stacked nodes are all hit, nearest first', () => {
  expect(resolveTapAt({ x: 310, y: 500 }).nodeIds).toEqual(['bottom', 'top']);
});

test('a passage is hit along its bends', () => {
  expect(resolveTapAt({ x: 400, y: 205 }).passageIds).toEqual(['bent']);
});

test('passages drawn on top of each other are all hit', () => {
  expect(resolveTapAt({ x: 245, y: 400 }).passageIds).toEqual(['upper', 'lower']);
});

test('lines and markers are hit by their ids', () => {
  const point = { x: 800, y: 800 };
  const tap = resolveTapAt(point, 1, {
    lines: [{ id: 'line', kind: 'suggested', points: [{ x: 700, y: 800 }, point] }],
    markers: [{ id: 'marker', kind: 'question', ...point }],
  });
  expect(tap).toMatchObject({ lineIds: ['line'], markerIds: ['marker'] });
});

test('a tap beside the image is flagged and clamped to it', () => {
  expect(resolveTapAt({ x: -40, y: 700 })).toMatchObject({
    isOnImage: false,
    point: { x: 0, y: 700 },
  });
});

test('a dragged node stays joined to the nearest vertex of each of its passages', () => {
  const [handle] = buildNodeHandles([nodes[1]], shapes);
  expect(handle.anchors).toEqual([
    { x: 100, y: 100 },
    { x: 300, y: 300 },
  ]);
});

test('a dragged marker stays joined to the line that ends at it', () => {
  const points = [
    { x: 1, y: 1 },
    { x: 9, y: 9 },
  ];
  const marker = { id: 'end', kind: 'crosshair', ...points[1] } as const;
  expect(buildMarkerHandle(marker, [{ id: 'span', kind: 'pending', points }]).anchors).toEqual([
    points[0],
  ]);
});
