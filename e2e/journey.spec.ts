import type { Page } from '@playwright/test';
import { buildPoints } from '../test/support/caveBuilders';
import { drawStroke, renderDrawing } from '../test/support/surveyDrawing';
import { tapRadio, waitUntilFollowed } from './support/editor';
import { expect, test } from './support/fixtures';
import { centerMapOn, pinchMap, tapMap } from './support/mapGestures';
import type { Preview } from './support/Preview';
import { chooseSurveyFile } from './support/surveyFiles';

/** 1000 px are 100 m. */
const SCALE_BAR = buildPoints([300, 1120], [1300, 1120]);

/** A ring of 15 stations, clockwise from the entrance. */
const STATIONS = Array.from({ length: 15 }, (_, index) => getRingPoint(index / 15, 480));
const [ENTRANCE] = STATIONS;
const END = STATIONS[4];
/** Forces the route the long way round. */
const VIA = STATIONS[8];

function getRingPoint(turnFraction: number, radiusPx: number) {
  const angleRad = 2 * Math.PI * turnFraction;
  return { x: 800 + radiusPx * Math.sin(angleRad), y: 560 - radiusPx * Math.cos(angleRad) };
}

/** Each passage bends inwards, so it is 26 m long where the straight line is 20 m. */
function drawSurvey() {
  const ring = STATIONS.flatMap((station, index) => [
    station,
    getRingPoint((index + 0.5) / 15, 385),
  ]);
  return renderDrawing({
    width: 1600,
    height: 1200,
    passages: [[...ring, ENTRANCE]],
    passageWidthPx: 24,
    fillColor: '#EBC882',
    overlay: drawStroke(SCALE_BAR, 'black', 6, 'butt'),
  });
}

async function importAndCalibrate(page: Page, preview: Preview) {
  await chooseSurveyFile(page, { name: 'ring-pot.png', buffer: await drawSurvey() });
  await preview.tapButton('Save cave');
  for (const point of SCALE_BAR) {
    await tapMap(page, point);
  }
  await page.getByLabel('Real distance').fill('100');
  await preview.tapButton('Next');
  await preview.tapButton('Save');
}

async function traceRing(page: Page, preview: Preview) {
  await expect(page.getByRole('heading', { name: 'Edit map' })).toBeVisible();
  await pinchMap(page, { x: 800, y: 560 }, 4);
  await centerMapOn(page, ENTRANCE);
  await tapMap(page, ENTRANCE);
  await tapRadio(page, 'Entrance/exit');
  await tapRadio(page, 'Add passage');
  for (const station of [...STATIONS, ENTRANCE]) {
    // Each pan starts on the station that was tapped last.
    await centerMapOn(page, station);
    await tapMap(page, station);
    await waitUntilFollowed(page);
  }
  await preview.tapButton('Done');
}

test.use({ viewport: { width: 360, height: 640 } });

test('a new user goes from a survey image to an escape', async ({ page, preview }) => {
  await preview.open();
  await importAndCalibrate(page, preview);
  await traceRing(page, preview);
  await expect(page.getByText('15 stations · 1 exit')).toBeVisible();

  await preview.tapButton('Plan Route');
  await tapMap(page, ENTRANCE);
  await tapMap(page, END);
  await tapMap(page, VIA);
  await preview.tapButton('Go via here');
  // Eleven passages are 220 m if straight, and about 270 m along the middle of the drawing.
  await expect(page.getByText(/ · 2[5-9]\d m$/)).toBeVisible();
  await preview.tapButton('Save route');
  await preview.tapButton('Save and navigate');

  for (const waypointNumber of [2, 3]) {
    await preview.tapButton('Next');
    await expect(page.getByText(`Waypoint ${waypointNumber} of 12`)).toBeVisible();
  }
  await preview.restart();
  await expect(page.getByText('Waypoint 3 of 12')).toBeVisible();

  await preview.tapButton('Escape');
  await preview.tapButton('Confirm and escape');
  await expect(page.getByText('Waypoint 1 of 3')).toBeVisible();
});
