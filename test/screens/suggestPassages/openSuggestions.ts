import type { CaveMap } from '../../../src/lib/cave/types';
import { buildCave, buildCaveMap, buildPoints } from '../../support/caveBuilders';
import { drawSurveyPixels } from '../../support/drawSurveyPixels';
import { tapMap } from '../../support/mapGestures';
import { finishFollowing, openEditor } from '../../support/openEditor';
import { pressControl } from '../../support/renderApp';

const IMAGE_EDGE_PX = 500;

/** A main passage with a side passage and a passage that crosses it, and a separate cave below. */
const SURVEY_PIXELS = drawSurveyPixels(IMAGE_EDGE_PX, [
  buildPoints([40, 160], [460, 160]),
  buildPoints([160, 160], [160, 280]),
  buildPoints([330, 40], [330, 280]),
  buildPoints([60, 420], [250, 440], [440, 420]),
]);

export const [ON_MAIN_PASSAGE, ON_SIDE_PASSAGE, ON_CROSSING, ON_SEPARATE_CAVE, BLANK_PAPER] =
  buildPoints([90, 160], [160, 240], [330, 160], [150, 430], [60, 50]);

export async function openSuggestions(records: Partial<CaveMap> = {}) {
  const size = { imageWidth: IMAGE_EDGE_PX, imageHeight: IMAGE_EDGE_PX };
  const cave = buildCave({ ...size, metresPerPixel: 0.1 });
  const app = await openEditor(buildCaveMap({ ...records, cave }));
  app.services.images.pixels = SURVEY_PIXELS;
  if (records.nodes) {
    await pressControl('Map tools');
  }
  await pressControl(/^Suggest passages/);
  return app;
}

export async function traceFromSeed(seed = ON_MAIN_PASSAGE) {
  await tapMap(seed);
  await finishFollowing();
}

export async function openReview() {
  const app = await openSuggestions();
  await traceFromSeed();
  return app;
}

export async function acceptAllPieces(crossingAnswer: 'They meet' | 'One is above' | 'Later') {
  await pressControl('Accept all');
  await pressControl(crossingAnswer);
  await pressControl('Add to map');
}
