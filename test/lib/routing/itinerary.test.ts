import type { Cave, Passage, Point } from '../../../src/lib/cave/types';
import {
  buildItinerary,
  computeBearingDeg,
  formatStepText,
  type RouteStep,
} from '../../../src/lib/routing';
import { buildCave, buildCaveMap, buildNode, buildPassage } from '../../support/caveBuilders';

const ORIGIN = { x: 0, y: 0 };

describe('computeBearingDeg', () => {
  test.each<[Point, Partial<Cave>, number]>([
    [{ x: 0, y: -1 }, {}, 0],
    [{ x: 1, y: 0 }, {}, 90],
    [{ x: 0, y: 1 }, {}, 180],
    [{ x: -1, y: 0 }, {}, 270],
    [{ x: 0, y: -1 }, { northOffsetDeg: 90 }, 270],
    [{ x: 1, y: 0 }, { declinationDeg: 4 }, 86],
    [{ x: -1, y: -1000 }, {}, 0],
  ])('towards %j on a cave with %j is %d°', (end, cave, expectedDeg) => {
    expect(computeBearingDeg(ORIGIN, end, buildCave(cave))).toBe(expectedDeg);
  });

  test('is null without horizontal extent', () => {
    expect(computeBearingDeg(ORIGIN, ORIGIN, buildCave())).toBeNull();
  });
});

describe('buildItinerary', () => {
  /** At 0.05 m a pixel, b is 20 m east and 20 m south of a. */
  function buildStep(nodeIds: string[], changes: Partial<Passage>): RouteStep {
    const caveMap = buildCaveMap({
      nodes: [buildNode('a'), buildNode('b', { x: 400, y: 400 })],
      passages: [buildPassage('a', 'b', changes)],
    });
    return buildItinerary(caveMap, { nodeIds, passageIds: ['a-b'] }).steps[0];
  }

  test('a passage with bends leaves and arrives on the bearings of its ends', () => {
    expect(buildStep(['a', 'b'], { bendPoints: [{ x: 400, y: 0 }] })).toMatchObject({
      bearingDeg: 90,
      arrivalBearingDeg: 180,
    });
  });

  test('a passage travelled backwards reverses its points and bearings', () => {
    expect(buildStep(['b', 'a'], { bendPoints: [{ x: 400, y: 0 }] })).toMatchObject({
      bearingDeg: 0,
      arrivalBearingDeg: 270,
      points: [{ x: 400, y: 400 }, { x: 400, y: 0 }, ORIGIN],
    });
  });

  test('the bearing spans the first 5 m when a bend comes sooner', () => {
    const bendPoints = [
      { x: 50, y: 0 },
      { x: 50, y: 400 },
    ];
    expect(buildStep(['a', 'b'], { bendPoints }).bearingDeg).toBe(135);
  });

  test('an unlabelled waypoint has its stable name', () => {
    const caveMap = buildCaveMap({ nodes: [buildNode('a'), buildNode('b', { label: '' })] });
    const { waypoints } = buildItinerary(caveMap, { nodeIds: ['b'], passageIds: [] });
    expect(waypoints[0].name).toBe('Junction 2');
  });
});

describe('formatStepText', () => {
  const step = { passageType: 'crawl', lengthM: 14, bearingDeg: 212 } as const;

  test('gives the type, the length and the bearing', () => {
    expect(formatStepText(step, 'm')).toBe('Crawl 14 m, bearing 212°');
  });

  test('converts to feet', () => {
    expect(formatStepText(step, 'ft')).toBe('Crawl 46 ft, bearing 212°');
  });

  test('leaves out a missing bearing', () => {
    expect(formatStepText({ ...step, bearingDeg: null }, 'm')).toBe('Crawl 14 m');
  });
});
