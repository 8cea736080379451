import { createSampleCaveMap } from '../dev/sample/sampleCave';
import { expect, test } from './support/fixtures';
import { performStrokes, tapMap } from './support/mapGestures';
import { openOverview, planRouteBetween } from './support/planning';

test.use({ viewport: { width: 360, height: 640 } });

test('a route with a via point is planned by touch, saved and navigated', async ({
  page,
  preview,
}) => {
  await openOverview(preview);
  await preview.tapButton('Plan Route');
  await tapMap(page, { x: 270, y: 330 });
  await tapMap(page, { x: 1080, y: 1900 });
  await expect(page.getByText(/^5 steps/)).toBeVisible();

  await tapMap(page, { x: 280, y: 1760 });
  await preview.tapButton('Go via here');
  await preview.tapButton('Save route');
  await page.getByLabel('Route name').fill('By the Attic');
  await preview.tapButton('Save and navigate');
  await expect(page.getByText('Waypoint 1 of 8')).toBeVisible();

  await preview.tapButton('End navigation');
  await preview.tapButton('End');
  await preview.tapButton('Show all routes');
  await expect(page.getByRole('button', { name: 'Navigate By the Attic' })).toBeEnabled();
});

test('the map takes more of a small screen than the planning panel', async ({ page, preview }) => {
  await openOverview(preview);
  await planRouteBetween({ page, preview }, 'Badger Hole', 'Crystal Pool');

  const map = await page.getByTestId('map').filter({ visible: true }).boundingBox();
  expect(map?.height).toBeGreaterThan(640 / 2);
});

test('a swipe up on the panel shows the steps', async ({ page, preview }) => {
  await openOverview(preview);
  await planRouteBetween({ page, preview }, 'Top Entrance', 'Crystal Pool');
  const header = await page.getByRole('button', { name: 'Show route details' }).boundingBox();
  const from = { x: 100, y: (header?.y ?? 0) + 20 };

  await performStrokes(page, [{ from, to: { x: from.x, y: from.y - 150 } }]);

  await expect(page.getByRole('heading', { name: 'Steps' })).toBeVisible();
});

test('every hazard of the route is named in full', async ({ page, preview }) => {
  await openOverview(preview);
  await planRouteBetween({ page, preview }, 'Badger Hole', 'Crystal Pool');
  const hazards = page.getByText(/Low flood risk$/);

  expect(await hazards.evaluate(text => text.scrollWidth <= text.clientWidth)).toBe(true);
  await expect(hazards).toBeInViewport({ ratio: 1 });
});

test('the warning on the second route is in view', async ({ page, preview }) => {
  const sample = createSampleCaveMap();
  const nodes = sample.nodes.map(node => ({ ...node, type: 'junction' as const }));
  await openOverview(preview, { ...sample, nodes });

  await expect(page.getByText('No way out', { exact: true }).nth(1)).toBeInViewport({ ratio: 1 });
});
