import { projectOntoPolyline } from '../../src/lib/cave/geometry';
import type { Point } from '../../src/lib/cave/types';
import type { PixelBuffer } from '../../src/services/images';

const HALF_WIDTH_PX = 10;
const WALL_WIDTH_PX = 2;
const FLOOR_COLOR = [235, 200, 130];
const WALL_COLOR = [0, 0, 0];

/** Draws a square survey on white, with a walled and coloured passage along each centreline. */
export function drawSurveyPixels(edgePx: number, centrelines: Point[][]): PixelBuffer {
  const data = new Uint8Array(edgePx ** 2 * 4).fill(255);
  for (let index = 0; index < edgePx ** 2; index++) {
    const point = { x: index % edgePx, y: Math.floor(index / edgePx) };
    const distancePx = Math.min(
      ...centrelines.map(line => projectOntoPolyline(line, point).distancePx),
    );
    if (distancePx < HALF_WIDTH_PX + WALL_WIDTH_PX) {
      data.set(distancePx < HALF_WIDTH_PX ? FLOOR_COLOR : WALL_COLOR, index * 4);
    }
  }
  return { width: edgePx, height: edgePx, data };
}
