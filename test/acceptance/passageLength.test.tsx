import { screen } from '@testing-library/react-native';

import { computePassageCost } from '../../src/lib/routing';
import { buildCave, buildCaveMap } from '../support/caveBuilders';
import { tapMap } from '../support/mapGestures';
import { finishFollowing, openEditor } from '../support/openEditor';
import { pressControl } from '../support/renderApp';

jest.useFakeTimers();

test('acceptance check 3: a crawl 400 px long at 0.05 m/px is 20 m and costs 60', async () => {
  const app = await openEditor(buildCaveMap({ cave: buildCave({ metresPerPixel: 0.05 }) }));
  await tapMap({ x: 300, y: 500 });
  await tapMap({ x: 700, y: 500 });

  await pressControl('Add passage');
  await pressControl('Crawl');
  await tapMap({ x: 300, y: 500 });
  await tapMap({ x: 700, y: 500 });
  await finishFollowing();

  const [passage] = (await app.readSavedMap()).passages;
  expect(passage.lengthM).toBeCloseTo(20, 9);
  expect(computePassageCost(passage)).toBeCloseTo(60, 9);
  await pressControl('Edit');
  await tapMap({ x: 500, y: 500 });
  expect(screen.getByLabelText('Length')).toHaveDisplayValue('20');
});
