import type { Line } from './findGridLines';
import type { Contrast } from './measureContrast';

const HALF_WIDTH_PX = 2;
/** The line's own darkness is this quantile of its cross-sections; darker ones include a wall. */
const LINE_QUANTILE = 0.7;

/** Subtracts the darkness of `line` along it, so that darker walls that cross it remain. */
export function subtractLine({ width, height, darkness }: Contrast, line: Line): void {
  const { centre, direction } = line;
  const isHorizontal = Math.abs(direction.x) >= Math.abs(direction.y);
  const [length, breadth, alongStride, acrossStride] = isHorizontal
    ? [width, height, 1, width]
    : [height, width, width, 1];
  const slope = isHorizontal ? direction.y / direction.x : direction.x / direction.y;
  const intercept = isHorizontal ? centre.y - slope * centre.x : centre.x - slope * centre.y;

  const centres: number[] = [];
  const peaks: number[] = [];
  for (let along = 0; along < length; along++) {
    const across = Math.round(intercept + slope * along);
    if (across >= HALF_WIDTH_PX && across < breadth - HALF_WIDTH_PX) {
      const index = along * alongStride + across * acrossStride;
      centres.push(index);
      peaks.push(
        Math.max(darkness[index - acrossStride], darkness[index], darkness[index + acrossStride]),
      );
    }
  }
  const lineDarkness = Uint8Array.from(peaks).sort()[Math.floor(peaks.length * LINE_QUANTILE)];
  centres.forEach((centreIndex, position) => {
    const isCrossed = peaks[position] > 1.4 * lineDarkness;
    for (let step = -HALF_WIDTH_PX; step <= HALF_WIDTH_PX; step++) {
      const index = centreIndex + step * acrossStride;
      const isLine = !isCrossed && Math.abs(step) < HALF_WIDTH_PX;
      if (isLine || darkness[index] <= lineDarkness) {
        darkness[index] = 0;
      }
    }
  });
}
