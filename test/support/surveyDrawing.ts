import sharp from 'sharp';

import type { Point } from '../../src/lib/cave/types';
import { buildPoints } from './caveBuilders';

export interface Drawing {
  width: number;
  height: number;
  /** Centrelines. Passages that touch are drawn as one open space. */
  passages: Point[][];
  passageWidthPx: number;
  paperColor?: string;
  wallColor?: string;
  /** The colour between the walls; the paper's by default. */
  fillColor?: string;
  /** Leaves the ends of passages without a wall, like entrances. */
  hasOpenEnds?: boolean;
  /** SVG elements to draw over the passages. */
  overlay?: string;
}

const WALL_WIDTH_PX = 3;

export function drawStroke(points: Point[], color: string, widthPx: number, cap = 'round'): string {
  const coordinates = points.map(({ x, y }) => `${x},${y}`).join(' ');
  return `<polyline points="${coordinates}" fill="none" stroke="${color}" stroke-width="${widthPx}"
    stroke-linejoin="round" stroke-linecap="${cap}"/>`;
}

/** Draws a row of rings the size of letters, so that no font is needed. */
export function drawLabel({ x, y }: Point, letterCount: number): string {
  return Array.from(
    { length: letterCount },
    (_, index) =>
      `<circle cx="${x + index * 12}" cy="${y}" r="4" fill="none" stroke="black" stroke-width="1.5"/>`,
  ).join('');
}

export function drawGrid(extentPx: number, spacingPx: number, color: string, angleDeg = 0): string {
  let lines = '';
  for (let offset = -extentPx; offset <= 2 * extentPx; offset += spacingPx) {
    const line = buildPoints([offset, -extentPx], [offset, 2 * extentPx]);
    const transposed = line.map(({ x, y }) => ({ x: y, y: x }));
    lines += drawStroke(line, color, 2) + drawStroke(transposed, color, 2);
  }
  return `<g transform="rotate(${angleDeg})">${lines}</g>`;
}

/** Draws the colour cast and the uneven light of a photograph. */
export function drawShadow(): string {
  return `<linearGradient id="shadow">
      <stop offset="0" stop-color="#a08030" stop-opacity="0.2"/>
      <stop offset="1" stop-color="#302000" stop-opacity="0.5"/>
    </linearGradient>
    <rect width="100%" height="100%" fill="url(#shadow)"/>`;
}

/** Returns the drawing as a PNG file's bytes. */
export function renderDrawing(drawing: Drawing): Promise<Buffer> {
  const { width, height, passages, passageWidthPx, overlay = '' } = drawing;
  const { paperColor = 'white', wallColor = 'black', fillColor = paperColor } = drawing;
  const cap = drawing.hasOpenEnds ? 'butt' : 'round';
  const outerWidthPx = passageWidthPx + 2 * WALL_WIDTH_PX;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${paperColor}"/>
    ${passages.map(points => drawStroke(points, wallColor, outerWidthPx, cap)).join('')}
    ${passages.map(points => drawStroke(points, fillColor, passageWidthPx)).join('')}
    ${overlay}
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}
