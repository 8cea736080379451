import { expect, type Locator, type Page } from '@playwright/test';
import { interpolatePoint, measureDistancePx } from '../../src/lib/cave/geometry';
import type { Point } from '../../src/lib/cave/types';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/lib/map/doubleTap';
import { projectPoint } from '../../src/lib/map/transform';
import type { MapTransform } from '../../src/lib/map/types';

/** Releasing a moving finger starts a fling, and Chromium spends the next tap on stopping it. */
const FINGER_REST_MS = 200;
/** From the centre of a pinch to each finger, when the fingers are closest. */
const PINCH_RADIUS_DP = 30;
const CENTER_TOLERANCE_DP = 25;
const MAX_PAN_DP = 160;
const MAX_PAN_COUNT = 8;

/** One finger's movement, in page coordinates. */
export interface TouchStroke {
  from: Point;
  to: Point;
}

function locateMap(page: Page): Locator {
  return page.getByTestId('map').filter({ visible: true }).last();
}

/** Returns the transform from image pixels to page coordinates, once the map is still. */
export async function getMapTransform(page: Page): Promise<MapTransform> {
  const map = locateMap(page);
  // The drawing coincides with the map only when the live transform has reached the drawn one.
  await expect(async () => {
    const mapBox = await map.boundingBox();
    const drawingBox = await map.getByTestId('map-drawing').boundingBox();
    expect(drawingBox?.x).toBeCloseTo(mapBox?.x ?? NaN, 0);
    expect(drawingBox?.y).toBeCloseTo(mapBox?.y ?? NaN, 0);
    expect(drawingBox?.width).toBeCloseTo(mapBox?.width ?? NaN, 0);
  }).toPass({ timeout: 15_000, intervals: [50] });
  return map.getByTestId('map-survey').evaluate(survey => {
    const { x, y, width } = survey.getBoundingClientRect();
    const imageWidth = parseFloat(survey.style.width) * window.devicePixelRatio;
    return { scale: width / imageWidth, offsetX: x, offsetY: y };
  });
}

/** Throws if a control, a panel or the edge of the screen would take a touch at `imagePoint`. */
async function locateImagePoint(page: Page, imagePoint: Point): Promise<Point> {
  const position = projectPoint(imagePoint, await getMapTransform(page));
  const isUncovered = await locateMap(page).evaluate(
    (map, { x, y }) => map.contains(document.elementFromPoint(x, y)),
    position,
  );
  if (!isUncovered) {
    throw new Error(`Image point ${JSON.stringify(imagePoint)} is covered or off screen`);
  }
  return position;
}

interface StrokeOptions {
  moveCount?: number;
  /** Runs while the fingers are still down. */
  beforeRelease?: () => Promise<void>;
}

/** Moves one finger per stroke, all at the same time. */
export async function performStrokes(
  page: Page,
  strokes: TouchStroke[],
  { moveCount = 12, beforeRelease }: StrokeOptions = {},
): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= moveCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: strokes.map(({ from, to }, id) => ({
        id,
        ...interpolatePoint(from, to, step / moveCount),
      })),
    });
  }
  await beforeRelease?.();
  await page.waitForTimeout(FINGER_REST_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Taps at each of `imagePoints`, with no pause between the taps. */
export async function tapMapQuickly(page: Page, imagePoints: Point[]): Promise<void> {
  const positions: Point[] = [];
  for (const imagePoint of imagePoints) {
    positions.push(await locateImagePoint(page, imagePoint));
  }
  for (const { x, y } of positions) {
    await page.touchscreen.tap(x, y);
  }
}

/** Taps at `imagePoint`, then waits so that the next tap cannot make a double tap. */
export async function tapMap(page: Page, imagePoint: Point): Promise<void> {
  await tapMapQuickly(page, [imagePoint]);
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
}

/** Drags from one image point to another. It moves the handle at `from`, or else pans the map. */
export async function dragOnMap(
  page: Page,
  from: Point,
  to: Point,
  beforeRelease?: () => Promise<void>,
): Promise<void> {
  const start = await locateImagePoint(page, from);
  const end = projectPoint(to, await getMapTransform(page));
  await performStrokes(page, [{ from: start, to: end }], { beforeRelease });
}

function locateMapCenter(page: Page): Promise<Point> {
  return locateMap(page).evaluate(map => {
    const { x, y, width, height } = map.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** Drags by `changeDp` from the centre of the map. The first 10 dp only start the pan. */
export async function panMap(page: Page, changeDp: Point): Promise<void> {
  await getMapTransform(page);
  const from = await locateMapCenter(page);
  await performStrokes(page, [{ from, to: { x: from.x + changeDp.x, y: from.y + changeDp.y } }]);
}

/** Pans until `imagePoint` is near the middle of the map, which no control covers. */
export async function centerMapOn(page: Page, imagePoint: Point): Promise<void> {
  for (let panCount = 0; panCount < MAX_PAN_COUNT; panCount++) {
    const position = projectPoint(imagePoint, await getMapTransform(page));
    const center = await locateMapCenter(page);
    const distanceDp = measureDistancePx(position, center);
    if (distanceDp <= CENTER_TOLERANCE_DP) {
      return;
    }
    const fraction = Math.min(1, MAX_PAN_DP / distanceDp);
    await panMap(page, {
      x: (center.x - position.x) * fraction,
      y: (center.y - position.y) * fraction,
    });
  }
}

/** Pinches about `imagePoint`. The zoom changes by less than `factor`: a pinch starts late. */
export async function pinchMap(page: Page, imagePoint: Point, factor: number): Promise<void> {
  const { x, y } = await locateImagePoint(page, imagePoint);
  const startRadius = PINCH_RADIUS_DP * Math.max(1, 1 / factor);
  await performStrokes(
    page,
    [-1, 1].map(side => ({
      from: { x: x + side * startRadius, y },
      to: { x: x + side * startRadius * factor, y },
    })),
  );
}
