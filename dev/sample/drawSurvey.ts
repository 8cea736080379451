import { getPassagePoints } from '../../src/lib/cave/geometry';
import { indexById } from '../../src/lib/cave/indexById';
import { getEndNodeIds } from '../../src/lib/cave/links';
import type { CaveMap, CaveNode, Passage, PassageType, Point } from '../../src/lib/cave/types';
import { createCanvasContext, type CanvasContext } from '../canvas';
import { createRandom, type Random } from '../random';
import { drawMarginalia } from './drawMarginalia';
import { drawUnion, INK, strokePolyline } from './ink';
import {
  createBoulder,
  createChamber,
  createTube,
  offsetPoint,
  sampleCentreline,
  type CentrelinePoint,
} from './shapes';

const UNCALIBRATED_METRES_PER_PIXEL = 0.1;

const HALF_WIDTHS_PX: Record<PassageType, number> = {
  walk: 44,
  stoop: 34,
  crawl: 26,
  squeeze: 15,
  climb: 31,
  pitch: 48,
  water: 46,
};

const LEDGE_FRACTIONS: Partial<Record<PassageType, number[]>> = {
  climb: [0.3, 0.5, 0.7],
  pitch: [0.4],
};

const CHAMBER_RADII_PX = { junction: 54, exit: 42, landmark: 108 };

interface DrawnPassage extends Passage {
  centreline: CentrelinePoint[];
  halfWidthPx: number;
}

function drawWater(
  context: CanvasContext,
  nodes: CaveNode[],
  passages: DrawnPassage[],
  random: Random,
): void {
  const streams = passages.filter(
    ({ type, floodRisk }) => type === 'water' || floodRisk !== 'none',
  );
  const wetNodeIds = new Set(streams.flatMap(getEndNodeIds));
  const pools = nodes
    .filter(node => wetNodeIds.has(node.id))
    .map(node => createChamber(node, CHAMBER_RADII_PX[node.type] * 0.62, random));
  const channels = streams.map(({ centreline, halfWidthPx, type }) =>
    createTube(centreline, halfWidthPx * (type === 'water' ? 0.6 : 0.36), random),
  );
  drawUnion(context, [...pools, ...channels], INK.water, INK.shore, 1.5);

  for (const { centreline } of streams.filter(stream => stream.isImpassable)) {
    const flooded = centreline.slice(centreline.length * 0.25, centreline.length * 0.75 + 1);
    for (const point of flooded.filter((_, index) => index % 2 === 0)) {
      const hatch = [-22, 22].map(offsetPx => offsetPoint(point, point.directionRad + 1, offsetPx));
      strokePolyline(context, hatch, INK.shore, 2.5);
    }
  }
}

function drawBoulder(
  context: CanvasContext,
  center: Point,
  radiusPx: number,
  random: Random,
): void {
  drawUnion(context, [createBoulder(center, radiusPx, random)], INK.boulder, INK.detail, 1.6);
}

/** Draws a line across the passage with ticks on its lower side: the symbol of a drop. */
function drawLedge(context: CanvasContext, point: CentrelinePoint, halfWidthPx: number): void {
  const acrossRad = point.directionRad + Math.PI / 2;
  const ends = [-halfWidthPx, halfWidthPx].map(offsetPx => offsetPoint(point, acrossRad, offsetPx));
  strokePolyline(context, ends, INK.wall, 2);
  for (const fraction of [-0.7, -0.35, 0, 0.35, 0.7]) {
    const start = offsetPoint(point, acrossRad, fraction * halfWidthPx);
    strokePolyline(context, [start, offsetPoint(start, point.directionRad, 9)], INK.wall, 1.6);
  }
}

function drawFloorDetail(context: CanvasContext, passage: DrawnPassage, random: Random): void {
  const { centreline, halfWidthPx, type, floodRisk } = passage;
  const ledgeIndices = (LEDGE_FRACTIONS[type] ?? []).map(fraction =>
    Math.round(fraction * centreline.length),
  );
  centreline.forEach((point, index) => {
    const acrossRad = point.directionRad + (random() < 0.5 ? 1 : -1) * (Math.PI / 2);
    if (ledgeIndices.includes(index)) {
      drawLedge(context, point, halfWidthPx * 0.9);
    } else if (type === 'walk' && floodRisk === 'none' && random() < 0.2) {
      const center = offsetPoint(point, acrossRad, halfWidthPx * 0.5);
      drawBoulder(context, center, 5 + random() * 6, random);
    } else if (type === 'stoop' || type === 'crawl') {
      const { x, y } = offsetPoint(point, acrossRad, halfWidthPx * 0.7 * random());
      context.fillStyle = INK.detail;
      context.fillRect(x, y, 2.5, 2.5);
    }
  });
}

/** Draws a survey sheet whose passages follow those of `caveMap`. */
export function drawSurvey({ cave, nodes, passages }: CaveMap): OffscreenCanvas {
  const context = createCanvasContext(cave.imageWidth, cave.imageHeight, INK.paper);
  context.lineJoin = 'round';
  const random = createRandom(1931);
  const nodesById = indexById(nodes);
  const drawnPassages = passages.map(passage => ({
    ...passage,
    centreline: sampleCentreline(getPassagePoints(passage, nodesById)),
    halfWidthPx: HALF_WIDTHS_PX[passage.type],
  }));

  const floors = [
    ...drawnPassages.map(passage => createTube(passage.centreline, passage.halfWidthPx, random)),
    ...nodes.map(node => createChamber(node, CHAMBER_RADII_PX[node.type], random)),
  ];
  drawUnion(context, floors, INK.floor, INK.wall, 4);
  for (const node of nodes.filter(({ type }) => type === 'landmark')) {
    for (let index = 0; index < 13; index++) {
      const center = offsetPoint(node, random() * 2 * Math.PI, 48 + random() * 30);
      drawBoulder(context, center, 7 + random() * 10, random);
    }
  }
  for (const passage of drawnPassages) {
    drawFloorDetail(context, passage, random);
  }
  drawWater(context, nodes, drawnPassages, random);
  drawMarginalia(context, cave, cave.metresPerPixel ?? UNCALIBRATED_METRES_PER_PIXEL);
  return context.canvas;
}
