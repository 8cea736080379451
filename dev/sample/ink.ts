import type { Point } from '../../src/lib/cave/types';
import type { CanvasContext } from '../canvas';

export const INK = {
  paper: '#F1EEE4',
  floor: '#E6D7B6',
  boulder: '#D3C4A2',
  water: '#BBDCEC',
  shore: '#5E93B3',
  wall: '#35302A',
  detail: '#7D705B',
};

function tracePolyline(context: CanvasContext, points: Point[]): void {
  context.beginPath();
  for (const { x, y } of points) {
    context.lineTo(x, y);
  }
}

export function strokePolyline(
  context: CanvasContext,
  points: Point[],
  color: string,
  widthPx: number,
): void {
  tracePolyline(context, points);
  context.strokeStyle = color;
  context.lineWidth = widthPx;
  context.stroke();
}

/** Draws the union of `polygons`: the fills cover every outline that lies inside another polygon. */
export function drawUnion(
  context: CanvasContext,
  polygons: Point[][],
  fillColor: string,
  outlineColor: string,
  outlineWidthPx: number,
): void {
  for (const polygon of polygons) {
    strokePolyline(context, [...polygon, polygon[0]], outlineColor, outlineWidthPx * 2);
  }
  context.fillStyle = fillColor;
  for (const polygon of polygons) {
    tracePolyline(context, polygon);
    context.fill();
  }
}
