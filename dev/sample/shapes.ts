import {
  getPointAlongPolyline,
  interpolatePoint,
  measurePolylinePx,
} from '../../src/lib/cave/geometry';
import type { Point } from '../../src/lib/cave/types';
import type { Random } from '../random';

export interface CentrelinePoint extends Point {
  directionRad: number;
}

const SAMPLE_SPACING_PX = 7;

export function offsetPoint({ x, y }: Point, directionRad: number, distancePx: number): Point {
  return { x: x + Math.cos(directionRad) * distancePx, y: y + Math.sin(directionRad) * distancePx };
}

/** Returns `count` factors around 1 that vary at three wavelengths. The sequence is periodic. */
function createRoughness(count: number, random: Random): number[] {
  const factors = new Array<number>(count).fill(1);
  for (const [wavelength, amplitude] of [
    [13, 0.3],
    [4, 0.16],
    [1, 0.06],
  ]) {
    const knots = Array.from({ length: Math.ceil(count / wavelength) }, () => random() * 2 - 1);
    for (let index = 0; index < count; index++) {
      const position = (index / count) * knots.length;
      const start = knots[Math.floor(position)];
      const end = knots[Math.ceil(position) % knots.length];
      factors[index] += (start + (end - start) * (position % 1)) * amplitude;
    }
  }
  return factors;
}

/** Samples `points` at even intervals, with its corners rounded. */
export function sampleCentreline(points: Point[]): CentrelinePoint[] {
  const lengthPx = measurePolylinePx(points);
  const segmentCount = Math.max(2, Math.round(lengthPx / SAMPLE_SPACING_PX));
  return Array.from({ length: segmentCount + 1 }, (_, index) => {
    const distancePx = (lengthPx * index) / segmentCount;
    const behind = getPointAlongPolyline(points, Math.max(0, distancePx - 24));
    const ahead = getPointAlongPolyline(points, distancePx + 24);
    const point = getPointAlongPolyline(points, distancePx);
    return {
      ...interpolatePoint(point, interpolatePoint(behind, ahead, 0.5), 0.5),
      directionRad: Math.atan2(ahead.y - behind.y, ahead.x - behind.x),
    };
  });
}

/** Returns the polygon of a passage with irregular walls. */
export function createTube(
  centreline: CentrelinePoint[],
  halfWidthPx: number,
  random: Random,
): Point[] {
  const [leftWall, rightWall] = [-1, 1].map(side => {
    const roughness = createRoughness(centreline.length, random);
    return centreline.map((point, index) =>
      offsetPoint(point, point.directionRad + Math.PI / 2, side * halfWidthPx * roughness[index]),
    );
  });
  return [...leftWall, ...rightWall.reverse()];
}

/** Returns the polygon of a chamber or a pool. */
export function createChamber(center: Point, radiusPx: number, random: Random): Point[] {
  const vertexCount = Math.ceil((2 * Math.PI * radiusPx) / SAMPLE_SPACING_PX);
  return createRoughness(vertexCount, random).map((factor, index) =>
    offsetPoint(center, (2 * Math.PI * index) / vertexCount, radiusPx * factor ** 0.6),
  );
}

export function createBoulder(center: Point, radiusPx: number, random: Random): Point[] {
  const startRad = random() * Math.PI;
  return Array.from({ length: 5 }, (_, index) =>
    offsetPoint(
      center,
      startRad + (2 * Math.PI * (index + random() * 0.6)) / 5,
      radiusPx * (0.7 + random() * 0.5),
    ),
  );
}
