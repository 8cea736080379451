import { TracingCancelledError } from '../../src/lib/tracing';
import { SurveyCache } from '../../src/services/SurveyCache';
import { createFakeServices } from '../fakes/createFakeServices';
import { buildCave } from '../support/caveBuilders';

const CAVE = buildCave({ imageWidth: 64, imageHeight: 64 });

function createCache(): SurveyCache {
  const services = createFakeServices();
  services.fileStore.documents.set(CAVE.imageUri, { width: 64, height: 64 });
  return new SurveyCache(services);
}

test('the survey stays prepared while one screen retains it', async () => {
  const cache = createCache();
  cache.retain();
  const release = cache.retain();
  const survey = await cache.getSurvey(CAVE, jest.fn());
  release();
  expect(await cache.getSurvey(CAVE, jest.fn())).toBe(survey);
});

test('the last release cancels the preparation', async () => {
  const cache = createCache();
  const release = cache.retain();
  const survey = cache.getSurvey(CAVE, jest.fn());
  release();
  await expect(survey).rejects.toThrow(TracingCancelledError);
});

test('a new scale prepares the survey again', async () => {
  const cache = createCache();
  const survey = await cache.getSurvey(CAVE, jest.fn());
  expect(await cache.getSurvey({ ...CAVE, metresPerPixel: 1 }, jest.fn())).not.toBe(survey);
});
