import { convertToRadians } from '../../src/lib/angles';
import type { Cave } from '../../src/lib/cave/types';
import type { CanvasContext } from '../canvas';
import { drawUnion, INK } from './ink';

/** The marginalia are laid out on a sheet of this width, then scaled to the image. */
const SHEET_WIDTH = 2000;
const SCALE_BAR_DIVISION_COUNT = 5;
const SCALE_BAR_WIDTH = 500;

function drawText(context: CanvasContext, text: string, x: number, y: number, size: number): void {
  context.font = `${size}px AtkinsonHyperlegible-Regular`;
  context.textAlign = 'center';
  context.fillStyle = INK.wall;
  context.fillText(text, x, y, SHEET_WIDTH / 2);
}

function drawScaleBar(context: CanvasContext, metresPerUnit: number): void {
  const left = (SHEET_WIDTH - SCALE_BAR_WIDTH) / 2;
  const top = 262;
  const divisionWidth = SCALE_BAR_WIDTH / SCALE_BAR_DIVISION_COUNT;
  context.strokeStyle = INK.wall;
  context.lineWidth = 2.5;
  context.strokeRect(left, top, SCALE_BAR_WIDTH, 12);
  for (let index = 0; index <= SCALE_BAR_DIVISION_COUNT; index++) {
    const x = left + index * divisionWidth;
    const distanceM = Number((index * divisionWidth * metresPerUnit).toPrecision(3));
    const isLast = index === SCALE_BAR_DIVISION_COUNT;
    drawText(context, isLast ? `${distanceM} m` : `${distanceM}`, x, top + 44, 26);
    if (index % 2 === 0) {
      context.fillRect(x, top, divisionWidth, 12);
    }
  }
}

function drawNorthArrow(context: CanvasContext, northOffsetDeg: number): void {
  context.save();
  context.translate(600, 2010);
  context.rotate(convertToRadians(northOffsetDeg));
  for (const [side, color] of [
    [-1, INK.wall],
    [1, INK.paper],
  ] as const) {
    const blade = [
      { x: 0, y: -110 },
      { x: side * 28, y: 90 },
      { x: 0, y: 52 },
    ];
    drawUnion(context, [blade], color, INK.wall, 2.5);
  }
  drawText(context, 'N', 0, -132, 52);
  context.restore();
}

/** Draws the title, the scale bar and the north arrow. */
export function drawMarginalia(context: CanvasContext, cave: Cave, metresPerPixel: number): void {
  const scale = cave.imageWidth / SHEET_WIDTH;
  context.save();
  context.scale(scale, scale);
  context.letterSpacing = '12px';
  drawText(context, cave.name.toUpperCase(), SHEET_WIDTH / 2, 160, 76);
  context.letterSpacing = '1px';
  drawText(context, 'Plan of a fictional cave', SHEET_WIDTH / 2, 216, 30);
  drawScaleBar(context, metresPerPixel * scale);
  drawNorthArrow(context, cave.northOffsetDeg);
  context.restore();
}
