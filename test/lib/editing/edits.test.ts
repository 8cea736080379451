import { MAX_NODE_COUNT, MAX_PASSAGE_COUNT } from '../../../src/lib/cave/limits';
import {
  addNode,
  addNodes,
  addPassage,
  addPassages,
  calibrateCave,
  convertNodeToBend,
  deleteBend,
  deleteNode,
  insertBend,
  moveBend,
  moveNode,
  restylePassages,
  reversePassage,
  splitPassage,
  updateNode,
  updatePassage,
  type Restyle,
} from '../../../src/lib/editing';
import { findBrokenRoutes } from '../../../src/lib/routing';
import { buildPoints, buildRoute } from '../../support/caveBuilders';
import { buildDrawnCave } from './drawnCave';

const POSITIONS: Record<string, [number, number]> = { A: [0, 0], B: [400, 0], C: [400, 300] };
const SPLIT = { passageId: 'A-B', point: { x: 100, y: 7 }, newNodeId: 'N', newPassageId: 'N-B' };

describe('lengths', () => {
  const caveMap = buildDrawnCave(POSITIONS, [
    ['A', 'B'],
    ['B', 'C', { overrideLengthM: 99 }],
  ]);

  test('a length follows the bends', () => {
    const bent = buildDrawnCave(POSITIONS, [['A', 'C', { bendPoints: buildPoints([400, 0]) }]]);
    expect(bent.passages[0].lengthM).toBe(35);
  });

  test('moving a node recomputes every length that is not overridden', () => {
    const { passages } = moveNode(caveMap, 'B', { x: 200, y: 0 });
    expect(passages.map(passage => passage.lengthM)).toEqual([10, 99]);
  });

  test('recalibrating recomputes every length that is not overridden', () => {
    const calibration = { metresPerPixel: 0.1, northOffsetDeg: 0, declinationDeg: 0 };
    const { passages } = calibrateCave(caveMap, calibration);
    expect(passages.map(passage => passage.lengthM)).toEqual([40, 99]);
  });

  test('removing an override restores the computed length', () => {
    const { passages } = updatePassage(caveMap, 'B-C', { overrideLengthM: null });
    expect(passages[1]).toMatchObject({ lengthM: 15, lengthOverridden: false });
  });

  test('a pitch without a typed length is rejected', () => {
    expect(() => updatePassage(caveMap, 'A-B', { type: 'pitch' })).toThrow('overrideLengthM');
  });
});

describe('nodes and passages', () => {
  const caveMap = buildDrawnCave(POSITIONS, [
    ['A', 'B', { bendPoints: buildPoints([100, 50], [300, 50]) }],
    ['A', 'C'],
  ]);

  test('deleting a node removes its passages only', () => {
    expect(deleteNode(caveMap, 'B').passages.map(({ id }) => id)).toEqual(['A-C']);
  });

  test('a new node does not repeat a serial number after a deletion', () => {
    const { nodes } = addNode(deleteNode(caveMap, 'A'), { id: 'D', x: 0, y: 0 });
    expect(nodes.map(node => node.serialNumber)).toEqual([2, 3, 4]);
  });

  test('reversing a passage swaps its ends and the order of its bends', () => {
    expect(reversePassage(caveMap, 'A-B').passages[0]).toMatchObject({
      fromNodeId: 'B',
      toNodeId: 'A',
      bendPoints: buildPoints([300, 50], [100, 50]),
    });
  });

  test('a passage from a node to itself is rejected', () => {
    const draft = { id: 'loop', fromNodeId: 'A', toNodeId: 'A' };
    expect(() => addPassage(caveMap, draft)).toThrow('starts and ends');
  });
});

describe('limits', () => {
  const caveMap = buildDrawnCave(POSITIONS);

  test('the node after the limit is refused', () => {
    const drafts = Array.from({ length: MAX_NODE_COUNT - 3 }, (_, x) => ({ id: `${x}`, x, y: 0 }));
    const fullMap = addNodes(caveMap, drafts);
    expect(() => addNode(fullMap, { id: 'extra', x: 0, y: 0 })).toThrow('10,000 stations');
  });

  test('a split that would exceed the passage limit is refused', () => {
    const drafts = Array.from({ length: MAX_PASSAGE_COUNT }, (_, index) => ({
      id: `${index}`,
      fromNodeId: 'A',
      toNodeId: 'B',
    }));
    const fullMap = addPassages(caveMap, drafts);
    expect(() => splitPassage(fullMap, { ...SPLIT, passageId: '0' })).toThrow('12,000 passages');
  });
});

describe('splitPassage', () => {
  test('puts the junction on the line', () => {
    const { nodes } = splitPassage(buildDrawnCave(POSITIONS, [['A', 'B']]), SPLIT);
    expect(nodes[3]).toMatchObject({ id: 'N', x: 100, y: 0, type: 'junction' });
  });

  test('shares an overridden length in proportion', () => {
    const caveMap = buildDrawnCave(POSITIONS, [['A', 'B', { overrideLengthM: 80 }]]);
    expect(splitPassage(caveMap, SPLIT).passages.map(({ lengthM }) => lengthM)).toEqual([20, 60]);
  });

  test('halves a pitch that has no extent in plan', () => {
    const pitch = { type: 'pitch', overrideLengthM: 30 } as const;
    const caveMap = buildDrawnCave({ A: [5, 5], B: [5, 5] }, [['A', 'B', pitch]]);
    expect(splitPassage(caveMap, SPLIT).passages.map(({ lengthM }) => lengthM)).toEqual([15, 15]);
  });

  test('keeps the hazards and the direction on both parts', () => {
    const hazards = { type: 'water', floodRisk: 'high', oneWay: true, isImpassable: true } as const;
    const { passages } = splitPassage(buildDrawnCave(POSITIONS, [['A', 'B', hazards]]), SPLIT);
    expect(passages).toMatchObject([
      { ...hazards, fromNodeId: 'A', toNodeId: 'N' },
      { ...hazards, fromNodeId: 'N', toNodeId: 'B' },
    ]);
  });

  test('keeps a route whole that traverses the passage in both directions', () => {
    const route = buildRoute(['A', 'B', 'A'], { passageIds: ['A-B', 'A-B'] });
    const split = splitPassage(buildDrawnCave(POSITIONS, [['A', 'B']], [route]), SPLIT);
    expect(split.routes[0]).toMatchObject({
      nodeIds: ['A', 'N', 'B', 'N', 'A'],
      passageIds: ['A-B', 'N-B', 'N-B', 'A-B'],
    });
    expect(findBrokenRoutes(split)).toEqual([]);
  });
});

describe('bends', () => {
  const caveMap = buildDrawnCave(POSITIONS, [['A', 'C', { bendPoints: buildPoints([400, 0]) }]]);

  test('an inserted bend lies on the tapped segment', () => {
    const { passages } = insertBend(caveMap, 'A-C', { x: 405, y: 100 });
    expect(passages[0].bendPoints).toEqual(buildPoints([400, 0], [400, 100]));
  });

  test('moving a bend recomputes the length', () => {
    expect(moveBend(caveMap, 'A-C', 0, { x: 200, y: 150 }).passages[0].lengthM).toBe(25);
  });

  test('deleting a bend recomputes the length', () => {
    expect(deleteBend(caveMap, 'A-C', 0).passages[0].lengthM).toBe(25);
  });
});

describe('convertNodeToBend', () => {
  const caveMap = buildDrawnCave(POSITIONS, [
    ['B', 'A'],
    ['C', 'B'],
  ]);

  test('joins two passages whatever their directions', () => {
    expect(convertNodeToBend(caveMap, 'B').passages).toMatchObject([
      { fromNodeId: 'A', toNodeId: 'C', bendPoints: buildPoints([400, 0]), lengthM: 35 },
    ]);
  });

  test.each([
    ['has a label', updateNode(caveMap, 'B', { label: 'Echo Hall' })],
    ['is an exit', updateNode(caveMap, 'B', { type: 'exit' })],
    ['is a refuge', updateNode(caveMap, 'B', { isRefuge: true })],
    ['is on a route', { ...caveMap, routes: [buildRoute(['B', 'A'])] }],
    ['separates two types', updatePassage(caveMap, 'B-A', { type: 'crawl' })],
    ['separates two flood risks', updatePassage(caveMap, 'B-A', { floodRisk: 'high' })],
    ['ends a one-way passage', updatePassage(caveMap, 'B-A', { oneWay: true })],
    ['ends an impassable passage', updatePassage(caveMap, 'B-A', { isImpassable: true })],
    ['ends a typed length', updatePassage(caveMap, 'B-A', { overrideLengthM: 3 })],
  ])('keeps a node that %s', (_, edited) => {
    expect(convertNodeToBend(edited, 'B')).toBe(edited);
  });
});

describe('restylePassages', () => {
  const unchanged: Restyle = { type: null, floodRisk: null, isSump: false, pitchLengthsM: {} };
  const passageIds = ['A-B', 'B-C'];
  const caveMap = buildDrawnCave(POSITIONS, [
    ['A', 'B', { type: 'water', isImpassable: true }],
    ['B', 'C', { type: 'squeeze', isImpassable: true }],
  ]);

  test('setting the flood risk keeps each type', () => {
    const { passages } = restylePassages(caveMap, passageIds, { ...unchanged, floodRisk: 'low' });
    expect(passages).toMatchObject([
      { type: 'water', floodRisk: 'low' },
      { type: 'squeeze', floodRisk: 'low' },
    ]);
  });

  test('"not a sump" reopens a sump but no other impassable passage', () => {
    const { passages } = restylePassages(caveMap, passageIds, { ...unchanged, type: 'water' });
    expect(passages.map(passage => passage.isImpassable)).toEqual([false, true]);
  });
});
