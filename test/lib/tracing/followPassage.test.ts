import fc from 'fast-check';

import { getPointAlongPolyline, measurePolylinePx } from '../../../src/lib/cave/geometry';
import type { Point } from '../../../src/lib/cave/types';
import { followPassage, type PreparedSurvey, prepareSurvey } from '../../../src/lib/tracing';
import { buildPoints } from '../../support/caveBuilders';
import { drawGrid, drawShadow, drawStroke } from '../../support/surveyDrawing';
import {
  drawSurvey,
  MAIN_PASSAGE,
  measureDeviationPx,
  PASSAGE_WIDTH_PX,
  prepareDrawing,
} from './fixtures';

const [START, , , , END] = MAIN_PASSAGE;
const HALF_WIDTH_PX = PASSAGE_WIDTH_PX / 2;

async function followLine(survey: PreparedSurvey, from: Point, to: Point): Promise<Point[]> {
  const result = await followPassage(survey, from, to);
  if (result.status !== 'followed') {
    throw new Error(`followPassage declined with reason ${result.reason}`);
  }
  return [from, ...result.bendPoints, to];
}

describe('followPassage', () => {
  let survey: PreparedSurvey;
  beforeAll(async () => {
    survey = await prepareDrawing();
  });

  it.each([
    ['wall lines', {}],
    ['colour fill', { fillColor: '#9fd0f5' }],
    ['solid black', { fillColor: 'black' }],
    ['pale fill', { fillColor: '#fff4e0' }],
    ['grey ink on cream paper', { paperColor: '#f0e6c8', wallColor: '#909090' }],
    ['open ends', { hasOpenEnds: true }],
    ['a shadowed photograph', { overlay: drawShadow() }],
    ['a rotated grid as dark as the walls', { overlay: drawGrid(800, 150, 'black', 12) }],
    [
      'a step across the passage',
      { overlay: drawStroke(buildPoints([312, 299], [328, 281]), 'black', 2) },
    ],
    ['a gap in one wall', { overlay: drawStroke(buildPoints([300, 256], [320, 274]), 'white', 8) }],
  ])('stays between the walls of a drawing with %s', async (_style, changes) => {
    const line = await followLine(await prepareDrawing(changes), START, END);

    expect(measureDeviationPx(line, [MAIN_PASSAGE])).toBeLessThan(HALF_WIDTH_PX);
  });

  it('stays between the walls for any two taps in the passage', async () => {
    const offset = fc.integer({ min: -5, max: 5 });
    const tap = fc
      .tuple(fc.nat(Math.floor(measurePolylinePx(MAIN_PASSAGE))), offset, offset)
      .map(([distancePx, dx, dy]) => {
        const { x, y } = getPointAlongPolyline(MAIN_PASSAGE, distancePx);
        return { x: x + dx, y: y + dy };
      });

    await fc.assert(
      fc.asyncProperty(tap, tap, async (from, to) => {
        const line = await followLine(survey, from, to);
        expect(measureDeviationPx(line, [MAIN_PASSAGE])).toBeLessThan(HALF_WIDTH_PX);
      }),
      { numRuns: 15 },
    );
  });

  it('uses at most two bends for each corner', async () => {
    const line = await followLine(survey, START, END);

    expect(line.length - 2).toBeLessThanOrEqual(2 * (MAIN_PASSAGE.length - 2));
  });

  it('returns no bends for two taps on the same point', async () => {
    expect(await followLine(survey, START, START)).toEqual([START, START]);
  });

  it("reports the passage's half-width", async () => {
    expect(await followPassage(survey, START, END)).toMatchObject({
      halfWidthPx: expect.closeTo(HALF_WIDTH_PX, -1),
    });
  });

  it('accepts a tap just outside the wall', async () => {
    const result = await followPassage(survey, { x: START.x - 15, y: START.y }, END);

    expect(result.status).toBe('followed');
  });

  it('works in stored-image pixels when the decoded image is smaller', async () => {
    const image = await drawSurvey();
    const scaledSurvey = await prepareSurvey({ ...image, imageWidth: 2400, imageHeight: 1800 });
    const centreline = MAIN_PASSAGE.map(({ x, y }) => ({ x: 3 * x, y: 3 * y }));

    const line = await followLine(scaledSurvey, centreline[0], centreline[4]);

    expect(measureDeviationPx(line, [centreline])).toBeLessThan(3 * HALF_WIDTH_PX);
  });

  it('goes round a hairpin bend, not through the thin rock between its arms', async () => {
    const hairpin = buildPoints([80, 300], [700, 290], [700, 319], [80, 329]);
    const hairpinSurvey = await prepareDrawing({ passages: [hairpin] });

    const line = await followLine(hairpinSurvey, hairpin[0], hairpin[3]);

    expect(measurePolylinePx(line)).toBeGreaterThan(1200);
  });

  it.each([
    ['on blank paper', { x: 400, y: 60 }],
    ['outside the image', { x: -500, y: 9000 }],
  ])('declines a tap %s', async (_position, tap) => {
    expect(await followPassage(survey, START, tap)).toEqual({
      status: 'declined',
      reason: 'notInPassage',
    });
  });

  it('declines to join two passages that run side by side', async () => {
    const upper = buildPoints([80, 300], [700, 280]);
    const lower = buildPoints([80, 329], [700, 309]);
    const parallelSurvey = await prepareDrawing({ passages: [upper, lower] });

    expect(await followPassage(parallelSurvey, upper[0], lower[1])).toEqual({
      status: 'declined',
      reason: 'notConnected',
    });
  });
});
