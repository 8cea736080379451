import { PHOTO, pickSurvey, readOpenCave, saveCaveAs } from '../support/importFlow';
import { tapMap } from '../support/mapGestures';
import { enterText, pressControl } from '../support/renderApp';

jest.useFakeTimers();

test('acceptance check 2: a 6000×4000 image is stored at 4096 px and calibrated to 0.05 m/px', async () => {
  const app = await pickSurvey({ ...PHOTO, width: 6000, height: 4000 }, 'Photo library');
  await saveCaveAs('Test Cave');
  await tapMap({ x: 1000, y: 1000 });
  await tapMap({ x: 1200, y: 1000 });
  enterText('Real distance', '10');
  await pressControl('Next');
  await pressControl('Save');

  const { cave, image } = await readOpenCave(app);
  expect(cave).toMatchObject({ name: 'Test Cave', imageWidth: 4096, imageHeight: 2731 });
  expect(image).toMatchObject({ width: 4096, height: 2731 });
  expect(cave.metresPerPixel).toBeCloseTo(0.05, 9);
});
