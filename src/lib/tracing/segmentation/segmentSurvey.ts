import { clamp } from '../../clamp';
import { labelCells } from '../labelling/labelCells';
import { measureDistanceInside } from '../raster/distanceField';
import type { Task } from '../task';
import type { PreparedSurvey, SurveyImage } from '../types';
import { buildPassageMask } from './buildPassageMask';
import { detectInk } from './detectInk';
import { measureBoundaries } from './measureBoundaries';
import { measureContrast } from './measureContrast';
import { removeSymbols } from './removeSymbols';
import { splitIntoCells } from './splitIntoCells';

/** Half the width of the widest entrance that is closed off from the paper outside it. */
const SEARCH_RADIUS_M = 4;
const MIN_SEARCH_RADIUS_PX = 24;
const MAX_SEARCH_RADIUS_PX = 72;
const UNCALIBRATED_SEARCH_RADIUS_PX = 48;

function chooseSearchRadiusPx(metresPerWorkingPixel: number | null): number {
  if (metresPerWorkingPixel === null) {
    return UNCALIBRATED_SEARCH_RADIUS_PX;
  }
  const radiusPx = Math.round(SEARCH_RADIUS_M / metresPerWorkingPixel);
  return clamp(radiusPx, MIN_SEARCH_RADIUS_PX, MAX_SEARCH_RADIUS_PX);
}

/** Separates the drawn passages from the rock and the paper around them. */
export function* segmentSurvey(image: SurveyImage): Task<PreparedSurvey> {
  const { width, height, data } = image.pixels;
  if (data.length !== width * height * 4) {
    throw new RangeError(`pixels.data has ${data.length} bytes; expected ${width * height * 4}`);
  }
  const scaleX = image.imageWidth / width;
  const scaleY = image.imageHeight / height;
  const metresPerWorkingPixel =
    image.metresPerPixel === null ? null : image.metresPerPixel * scaleX;
  const grid = { width, height, metresPerWorkingPixel };
  const searchRadiusPx = chooseSearchRadiusPx(metresPerWorkingPixel);

  const contrast = yield* measureContrast(image.pixels);
  yield 0.25;
  const ink = yield* detectInk(contrast);
  yield 0.35;
  const marks = yield* removeSymbols(grid, ink, contrast.fill);
  yield 0.4;
  const cells = yield* splitIntoCells(grid, { marks, ink, fill: contrast.fill }, searchRadiusPx);
  yield 0.7;
  const boundaries = yield* measureBoundaries(grid, cells, marks);
  yield 0.8;
  const cellStates = yield* labelCells(cells, boundaries, searchRadiusPx);
  yield 0.9;
  const passageMask = yield* buildPassageMask(grid, cells, cellStates);
  yield 0.95;
  const { distances: clearances } = yield* measureDistanceInside(grid, passageMask);
  return { width, height, scaleX, scaleY, metresPerWorkingPixel, ink, passageMask, clearances };
}
