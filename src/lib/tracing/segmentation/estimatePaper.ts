import type { Grid } from '../raster/grid';
import { getQuantile } from '../raster/getQuantile';
import type { Task } from '../task';
import type { RgbaImage } from '../types';

export const PAPER_BLOCK_PX = 32;
const SAMPLE_SPACING_PX = 8;
/** Paper is brighter than this fraction of a block's samples. */
const PAPER_QUANTILE = 0.75;
/** Above the median, because a scan often has a wide margin of pure white. */
const NOISE_QUANTILE = 0.7;
/** Coloured areas up to twice this radius are fill; wider ones are tinted paper. */
const TINT_RADIUS_BLOCKS = 4;
/** Grey areas up to twice this radius are ink; wider ones are shadow. */
const SHADOW_RADIUS_BLOCKS = 1;

/** The colour of blank paper in each block of the image. */
export interface PaperColors extends Grid {
  /** Red, green and blue. */
  channels: Float32Array[];
  /** The typical interquartile range of brightness within a block, as a fraction of the paper's. */
  noise: number;
}

/** Returns the block's samples of one channel, ascending. */
function sampleBlock(image: RgbaImage, left: number, top: number, channel: number): Uint8Array {
  const { data, width } = image;
  const right = Math.min(width, left + PAPER_BLOCK_PX);
  const bottom = Math.min(image.height, top + PAPER_BLOCK_PX);
  const samples: number[] = [];
  for (let y = top; y < bottom; y += SAMPLE_SPACING_PX) {
    // Rows are staggered so that one vertical line cannot cover a column of samples.
    for (let x = left; x < right; x += SAMPLE_SPACING_PX) {
      const staggeredX = Math.min(right - 1, x + ((y - top) >> 2));
      samples.push(data[(y * width + staggeredX) * 4 + channel]);
    }
  }
  return new Uint8Array(samples).sort();
}

function* sampleChannel(
  image: RgbaImage,
  blocks: Grid,
  channel: number,
): Task<{ values: Float32Array; noise: number }> {
  const spreads = new Float32Array(blocks.width * blocks.height);
  const values = new Float32Array(blocks.width * blocks.height);
  for (let row = 0; row < blocks.height; row++) {
    for (let column = 0; column < blocks.width; column++) {
      const samples = sampleBlock(image, column * PAPER_BLOCK_PX, row * PAPER_BLOCK_PX, channel);
      const value = Math.max(1, getQuantile(samples, PAPER_QUANTILE));
      values[row * blocks.width + column] = value;
      spreads[row * blocks.width + column] = 1 - getQuantile(samples, 1 - PAPER_QUANTILE) / value;
    }
    yield;
  }
  return { values, noise: getQuantile(spreads.sort(), NOISE_QUANTILE) };
}

/** Morphological closing: removes dark patches narrower than the window, and keeps gradients. */
function* closeDarkPatches(blocks: Grid, values: Float32Array, radius: number): Task<Float32Array> {
  let result = values;
  for (const select of [Math.max, Math.min]) {
    for (const [stride, length] of [
      [1, blocks.width],
      [blocks.width, blocks.height],
    ]) {
      const source = result;
      result = source.map((value, index) => {
        const position = Math.floor(index / stride) % length;
        const lastStep = Math.min(radius, length - 1 - position);
        let selected = value;
        for (let step = -Math.min(radius, position); step <= lastStep; step++) {
          selected = select(selected, source[index + step * stride]);
        }
        return selected;
      });
      yield;
    }
  }
  return result;
}

/** Estimates the paper under the drawing, so that uneven light and a colour cast cancel out. */
export function* estimatePaper(image: RgbaImage): Task<PaperColors> {
  const blocks = {
    width: Math.ceil(image.width / PAPER_BLOCK_PX),
    height: Math.ceil(image.height / PAPER_BLOCK_PX),
  };
  const samples: Float32Array[] = [];
  const tints: Float32Array[] = [];
  let noise = 0;
  for (let channel = 0; channel < 3; channel++) {
    const sampled = yield* sampleChannel(image, blocks, channel);
    samples.push(sampled.values);
    noise += sampled.noise / 3;
    tints.push(yield* closeDarkPatches(blocks, samples[channel], TINT_RADIUS_BLOCKS));
  }
  const brightnesses = samples[0].map((red, block) =>
    Math.max(
      red / tints[0][block],
      samples[1][block] / tints[1][block],
      samples[2][block] / tints[2][block],
    ),
  );
  const lighting = yield* closeDarkPatches(blocks, brightnesses, SHADOW_RADIUS_BLOCKS);
  const channels = tints.map(tint => tint.map((value, block) => value * lighting[block]));
  return { ...blocks, channels, noise };
}
