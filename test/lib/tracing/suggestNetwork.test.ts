import fc from 'fast-check';

import { getPointAlongPolyline, measureDistancePx } from '../../../src/lib/cave/geometry';
import type { Point } from '../../../src/lib/cave/types';
import { type SuggestedNetwork, suggestNetwork } from '../../../src/lib/tracing';
import { buildPoints } from '../../support/caveBuilders';
import { listDegrees } from '../../support/listDegrees';
import {
  type Drawing,
  drawGrid,
  drawLabel,
  drawShadow,
  drawStroke,
} from '../../support/surveyDrawing';
import {
  MAIN_PASSAGE,
  measureDeviationPx,
  PASSAGE_WIDTH_PX,
  prepareDrawing,
  SIDE_PASSAGE,
} from './fixtures';

const BRANCHED_PASSAGES = [MAIN_PASSAGE, SIDE_PASSAGE];
const CROSS_SECTION =
  '<ellipse cx="300" cy="480" rx="30" ry="14" fill="none" stroke="black" stroke-width="3"/>';

async function suggestNetworkFor(
  passages: Point[][],
  changes: Partial<Drawing> = {},
): Promise<SuggestedNetwork> {
  const survey = await prepareDrawing({ passages, ...changes });
  const result = await suggestNetwork(survey, getPointAlongPolyline(passages[0], 30));
  if (result.status !== 'suggested') {
    throw new Error(`suggestNetwork returned status ${result.status}`);
  }
  return result.network;
}

function listPolylines({ nodes, passages }: SuggestedNetwork): Point[][] {
  const nodesById = Object.fromEntries(nodes.map(node => [node.id, node]));
  return passages.map(({ fromNodeId, bendPoints, toNodeId }) => [
    nodesById[fromNodeId],
    ...bendPoints,
    nodesById[toNodeId],
  ]);
}

/** Two straight passages through (400, 300), `angleDeg` apart. */
function createCrossingPassages(angleDeg: number): Point[][] {
  return [0.2, 0.2 + (angleDeg * Math.PI) / 180].map(angleRad => {
    const [dx, dy] = [250 * Math.cos(angleRad), 250 * Math.sin(angleRad)];
    return buildPoints([400 - dx, 300 - dy], [400 + dx, 300 + dy]);
  });
}

describe('suggestNetwork', () => {
  it.each([
    ['wall lines', {}],
    ['colour fill', { fillColor: '#f5c080' }],
    ['a photographed grid', { overlay: drawGrid(800, 130, '#0004', 3) + drawShadow() }],
    ['a label beside a wall', { overlay: drawLabel({ x: 250, y: 200 }, 9) }],
    ['a leader line', { overlay: drawStroke(buildPoints([220, 186], [200, 110]), 'black', 2) }],
    ['a cross-section', { overlay: CROSS_SECTION }],
    [
      'a frame',
      {
        overlay:
          '<rect x="15" y="15" width="770" height="570" fill="none" stroke="black" stroke-width="3"/>',
      },
    ],
  ])('finds one junction and three ends in a drawing with %s', async (_style, changes) => {
    expect(listDegrees(await suggestNetworkFor(BRANCHED_PASSAGES, changes))).toEqual([1, 1, 1, 3]);
  });

  it('keeps every line between the walls', async () => {
    const polylines = listPolylines(await suggestNetworkFor(BRANCHED_PASSAGES));

    const deviationsPx = polylines.map(line => measureDeviationPx(line, BRANCHED_PASSAGES));
    expect(Math.max(...deviationsPx)).toBeLessThan(PASSAGE_WIDTH_PX / 2);
  });

  it('suggests one line for a passage with a pale seam in its fill', async () => {
    const seam = drawStroke(buildPoints([240, 218], [400, 362]), 'white', 2);

    const network = await suggestNetworkFor([MAIN_PASSAGE], {
      fillColor: '#f5c080',
      overlay: seam,
    });

    expect(network.passages).toHaveLength(1);
  });

  it('accepts a seed that misses the passage by less than tapRadiusPx', async () => {
    const result = await suggestNetwork(
      await prepareDrawing(),
      { x: 220, y: 160 },
      { tapRadiusPx: 40 },
    );

    expect(result.status).toBe('suggested');
  });

  it('leaves out an alcove', async () => {
    const alcove = buildPoints([320, 290], [330, 279]);

    expect((await suggestNetworkFor([MAIN_PASSAGE, alcove])).passages).toHaveLength(1);
  });

  it('keeps a loop round an island of rock', async () => {
    const oxbow = buildPoints([150, 325], [300, 480], [350, 317]);

    expect(listDegrees(await suggestNetworkFor([MAIN_PASSAGE, oxbow]))).toEqual([1, 1, 3, 3]);
  });

  it('keeps a loop through a squeeze whose walls merge into one line', async () => {
    const overlay = [
      drawStroke(buildPoints([232, 199], [548, 161]), 'black', 6, 'butt'),
      drawStroke(buildPoints([220, 200], [384, 181]), 'white', 3, 'butt'),
      drawStroke(buildPoints([389, 180], [560, 160]), 'white', 3, 'butt'),
    ].join('');

    expect(listDegrees(await suggestNetworkFor([MAIN_PASSAGE], { overlay }))).toEqual([1, 1, 3, 3]);
  });

  it('gives a ring two nodes, so that no passage ends where it starts', async () => {
    const ring = buildPoints([200, 150], [600, 170], [560, 450], [220, 420], [200, 150]);

    expect(listDegrees(await suggestNetworkFor([ring]))).toEqual([2, 2]);
  });

  it('flags the passage that bridges a break in the drawing', async () => {
    const erasure = drawStroke(buildPoints([300, 312], [340, 268]), 'white', 6);

    const network = await suggestNetworkFor(BRANCHED_PASSAGES, {
      fillColor: '#f5c080',
      overlay: erasure,
    });

    expect(network.passages.map(passage => passage.spansGap).sort()).toEqual([false, false, true]);
  });

  it('reports no crossing at a three-way junction', async () => {
    expect((await suggestNetworkFor(BRANCHED_PASSAGES)).crossings).toEqual([]);
  });

  it('pairs the opposite arms of a crossing at any angle', async () => {
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 25, max: 90 }), async angleDeg => {
        const network = await suggestNetworkFor(createCrossingPassages(angleDeg));
        const polylines = listPolylines(network);
        const getFarEnd = (passageId: string): Point => {
          const index = network.passages.findIndex(({ id }) => id === passageId);
          const isOutgoing = network.passages[index].fromNodeId === network.crossings[0].id;
          return polylines[index][isOutgoing ? polylines[index].length - 1 : 0];
        };

        expect(network.crossings).toHaveLength(1);
        for (const [first, second] of network.crossings[0].armPairs) {
          expect(measureDistancePx(getFarEnd(first), getFarEnd(second))).toBeGreaterThan(492);
        }
      }),
      { numRuns: 4 },
    );
  });

  it('reports a crossing where one passage is drawn over another', async () => {
    const [lower, upper] = createCrossingPassages(70);
    const overlay =
      drawStroke(upper, 'black', PASSAGE_WIDTH_PX + 6) +
      drawStroke(upper, 'white', PASSAGE_WIDTH_PX);

    expect((await suggestNetworkFor([lower], { overlay })).crossings).toHaveLength(1);
  });

  it.each([
    ['blank paper', { x: 400, y: 60 }],
    ['a label', { x: 600, y: 500 }],
    ['a cross-section', { x: 300, y: 480 }],
  ])('finds no passage at a tap on %s', async (_target, seed) => {
    const survey = await prepareDrawing({
      overlay: CROSS_SECTION + drawLabel({ x: 588, y: 500 }, 6),
    });

    expect(await suggestNetwork(survey, seed)).toEqual({ status: 'noPassage' });
  });
});
