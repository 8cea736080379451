import fc from 'fast-check';
import type { CaveNode, Passage } from '../../../src/lib/cave/types';
import { containsBounds, getSizeBounds, intersectsBounds } from '../../../src/lib/map/bounds';
import { placeLabels, type LabelLayout } from '../../../src/lib/map/labels';
import { placeNodes } from '../../../src/lib/map/nodeScene';
import { createCoverageEstimator } from '../../../src/lib/map/occupancyGrid';
import { groupPassages, placePassageSigns } from '../../../src/lib/map/passageScene';
import { buildPassageShapes } from '../../../src/lib/map/passageShapes';
import { buildLineData } from '../../../src/lib/map/pathData';
import { getPathPoints } from '../../../src/lib/map/pathPoints';
import { buildNode, buildPassage, buildPoints } from '../../support/caveBuilders';

const size = { width: 400, height: 400 };
const viewport = { size, transform: { scale: 1, offsetX: 0, offsetY: 0 } };
const west = buildNode('west', { x: 100, y: 200 });
const east = buildNode('east', { x: 200, y: 200 });

describe('lines', () => {
  test('a segment that crosses the screen is drawn although both its ends are off it', () => {
    expect(buildLineData([buildPoints([-900, 10], [900, 10])], viewport)).toBe('M-900 10L900 10');
  });

  test('off-screen segments are left out without joining the gap', () => {
    const points = buildPoints([10, 10], [900, 10], [900, 50], [10, 50]);
    expect(buildLineData([points], viewport)).toBe('M10 10L900 10M900 50L10 50');
  });

  test('a polyline continues the one that ends where it starts', () => {
    const polylines = [buildPoints([0, 0], [9, 0]), buildPoints([9, 0], [9, 9])];
    expect(buildLineData(polylines, viewport)).toBe('M0 0L9 0L9 9');
  });

  test('passages are merged into one path per style', () => {
    const shapes = buildPassageShapes(
      [west, east],
      (['walk', 'crawl', 'walk'] as const).map(type => buildPassage('west', 'east', { type })),
    );
    const groups = groupPassages(shapes, viewport, passage => passage.type);
    expect(groups.map(group => group.passage.type)).toEqual(['walk', 'crawl']);
  });
});

describe('signs', () => {
  function placeSigns(passage: Passage) {
    return placePassageSigns(buildPassageShapes([west, east], [passage]), viewport);
  }

  test.each([
    ['west', 'east', 0],
    ['east', 'west', Math.PI],
  ])('the arrow of a one-way passage points from %s to %s', (fromNodeId, toNodeId, angleRad) => {
    expect(placeSigns(buildPassage(fromNodeId, toNodeId, { oneWay: true })).arrows).toEqual([
      { x: 150, y: 200, angleRad },
    ]);
  });

  test('an impassable one-way passage is marked impassable and has no arrow', () => {
    expect(placeSigns(buildPassage('west', 'east', { oneWay: true, isImpassable: true }))).toEqual({
      arrows: [],
      impassablePositions: [{ x: 150, y: 200 }],
    });
  });
});

describe('a crowded map', () => {
  const nodes = Array.from({ length: 200 }, (_, index) =>
    buildNode(`n${index}`, { x: 2 * index, y: 50, type: index === 99 ? 'exit' : 'junction' }),
  );
  const passages = nodes.slice(1).map((node, index) => buildPassage(`n${index}`, node.id));
  const shapes = buildPassageShapes(nodes, passages);

  test('keeps its exits and drops the junctions that would hide its passages', () => {
    expect(placeNodes(nodes, shapes, viewport).map(({ node }) => node.id)).toEqual(['n99']);
  });

  test('keeps a junction that has a marker', () => {
    const placedNodes = placeNodes(nodes, shapes, viewport, [nodes[7]]);
    expect(placedNodes.map(({ node }) => node.id)).toContain('n7');
  });
});

describe('labels', () => {
  function labelNodes(nodes: CaveNode[], changes: Partial<LabelLayout> = {}) {
    return placeLabels(placeNodes(nodes, [], viewport), {
      fontSizeDp: 13,
      area: getSizeBounds(size),
      obstacles: [],
      pinPositions: [],
      estimateCoverage: () => 0,
      ...changes,
    });
  }

  test('never overlap each other, a control or the edge of the map', () => {
    const control = { minX: 340, minY: 0, maxX: 400, maxY: 170 };
    const node = fc.record({ x: fc.nat(400), y: fc.nat(400), label: fc.string({ maxLength: 40 }) });
    fc.assert(
      fc.property(fc.array(node, { maxLength: 50, size: 'max' }), outlines => {
        const nodes = outlines.map((outline, index) => buildNode(`n${index}`, outline));
        const boxes = labelNodes(nodes, { obstacles: [control] }).map(label => label.box);
        return boxes.every(
          (box, index) =>
            containsBounds(getSizeBounds(size), box) &&
            ![control, ...boxes.slice(0, index)].some(other => intersectsBounds(box, other)),
        );
      }),
    );
  });

  test('an exit keeps its label when there is room for only one', () => {
    const nodes = [
      buildNode('Echo Hall', { x: 40, y: 40, type: 'landmark' }),
      buildNode('Way Out', { x: 44, y: 40, type: 'exit' }),
    ];
    const area = { minX: 0, minY: 0, maxX: 100, maxY: 32 };
    expect(labelNodes(nodes, { area }).map(label => label.text)).toEqual(['Way Out']);
  });

  test('a label keeps away from a node that it could be taken to name', () => {
    const neighbour = buildNode('neighbour', { x: west.x, y: west.y - 36, label: '' });
    expect(labelNodes([west, neighbour])[0].box.minY).toBeGreaterThan(west.y);
  });

  test('a label moves off a passage', () => {
    const estimateCoverage = createCoverageEstimator([buildPoints([100, 200], [100, 0])], viewport);
    expect(labelNodes([west], { estimateCoverage })[0].box.minY).toBeGreaterThan(west.y);
  });

  test('an unlabelled junction is named only beneath a pin', () => {
    const nodes = [{ ...west, label: '', serialNumber: 7 }];
    expect(labelNodes(nodes)).toEqual([]);
    expect(labelNodes(nodes, { pinPositions: [west] })[0].text).toBe('Junction 7');
  });
});

describe('the polyline of a path', () => {
  const bendPoints = buildPoints([120, 150], [180, 150]);
  const caveMap = { nodes: [west, east], passages: [buildPassage('west', 'east', { bendPoints })] };

  test('reverses the bends of a passage that is travelled backwards', () => {
    expect(
      getPathPoints(caveMap, { nodeIds: ['east', 'west'], passageIds: ['west-east'] }),
    ).toEqual(buildPoints([200, 200], [180, 150], [120, 150], [100, 200]));
  });

  test('draws no shortcut across a deleted passage', () => {
    expect(getPathPoints(caveMap, { nodeIds: ['east', 'west'], passageIds: ['deleted'] })).toEqual(
      buildPoints([200, 200]),
    );
  });
});
