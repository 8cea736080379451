import type { Grid } from '../raster/grid';
import type { Task } from '../task';
import type { RgbaImage } from '../types';
import { estimatePaper, PAPER_BLOCK_PX, type PaperColors } from './estimatePaper';

/** A mark is darker than the paper by this fraction, and by this multiple of the paper's noise. */
const MIN_CONTRAST = 0.07;
const MIN_CONTRAST_TO_NOISE_RATIO = 3;
/** Fill differs from grey by this much between its strongest and weakest channel. */
const MIN_FILL_CHROMA = 0.075;
/** Darker pixels need more, because grey ink on tinted paper differs from the paper in hue too. */
const CHROMA_PER_DARKNESS = 0.25;
/** A coloured pixel that is darker than this is ink drawn over fill. */
const MIN_FILL_BRIGHTNESS = 0.45;

export interface Contrast extends Grid {
  /** From 0 for paper and fill to 255 for black. */
  darkness: Uint8Array;
  /** 1 where `darkness` was measured above 0. */
  shaded: Uint8Array;
  /** 1 for coloured pixels. */
  fill: Uint8Array;
}

function measureRunContrast(
  data: RgbaImage['data'],
  { darkness, shaded, fill }: Contrast,
  { channels, noise }: PaperColors,
  block: number,
  start: number,
  end: number,
): void {
  const blankRatio = 1 - Math.max(MIN_CONTRAST, MIN_CONTRAST_TO_NOISE_RATIO * noise);
  const paperRed = channels[0][block];
  const paperGreen = channels[1][block];
  const paperBlue = channels[2][block];
  const minRed = (paperRed * blankRatio) | 0;
  const minGreen = (paperGreen * blankRatio) | 0;
  const minBlue = (paperBlue * blankRatio) | 0;
  for (let offset = start * 4, endOffset = end * 4; offset < endOffset; offset += 4) {
    if (data[offset] >= minRed && data[offset + 1] >= minGreen && data[offset + 2] >= minBlue) {
      continue;
    }
    const red = data[offset] / paperRed;
    const green = data[offset + 1] / paperGreen;
    const blue = data[offset + 2] / paperBlue;
    const brightness = Math.max(red, green, blue);
    const chroma = brightness - Math.min(red, green, blue);
    const minChroma = MIN_FILL_CHROMA + CHROMA_PER_DARKNESS * Math.max(0, 1 - brightness);
    if (chroma >= minChroma && brightness >= MIN_FILL_BRIGHTNESS) {
      fill[offset >> 2] = 1;
    } else if (brightness < blankRatio) {
      darkness[offset >> 2] = (1 - brightness) * 255;
      shaded[offset >> 2] = 1;
    }
  }
}

/** Compares each pixel with the paper around it. This is the only step that visits every pixel. */
export function* measureContrast(image: RgbaImage): Task<Contrast> {
  const { width, height } = image;
  const paper = yield* estimatePaper(image);
  const contrast = {
    width,
    height,
    darkness: new Uint8Array(width * height),
    shaded: new Uint8Array(width * height),
    fill: new Uint8Array(width * height),
  };
  for (let y = 1; y < height - 1; y++) {
    const firstBlock = Math.floor(y / PAPER_BLOCK_PX) * paper.width;
    for (let column = 0; column < paper.width; column++) {
      const start = y * width + Math.max(1, column * PAPER_BLOCK_PX);
      const end = y * width + Math.min(width - 1, (column + 1) * PAPER_BLOCK_PX);
      measureRunContrast(image.data, contrast, paper, firstBlock + column, start, end);
    }
    yield;
  }
  return contrast;
}
