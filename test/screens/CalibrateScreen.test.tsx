import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import type { CaveMap } from '../../src/lib/cave/types';
import type { Settings } from '../../src/lib/settings';
import { buildCave, buildCaveMap, buildNode, buildPassage, CAVE_ID } from '../support/caveBuilders';
import { dragOnMap, layOutMap, tapMap } from '../support/mapGestures';
import { enterText, flushPromises, pressControl, renderApp } from '../support/renderApp';
import { reloadCaveMap } from '../support/storage';

jest.useFakeTimers();

const FIRST_POINT = { x: 100, y: 500 };
const SECOND_POINT = { x: 300, y: 500 };
const newCaveMap = buildCaveMap({ cave: buildCave({ metresPerPixel: null }) });
const tracedCaveMap = buildCaveMap({
  cave: buildCave({ metresPerPixel: 0.05, northOffsetDeg: 30, declinationDeg: -2.5 }),
  nodes: [buildNode('a', { x: 0, y: 0 }), buildNode('b', { x: 400, y: 0 })],
  passages: [buildPassage('a', 'b', { lengthM: 20, lengthOverridden: false })],
});

async function openCalibrate(caveMap: CaveMap = newCaveMap, settings: Partial<Settings> = {}) {
  const app = await renderApp({ caveMaps: [caveMap], settings });
  await act(async () => app.navigationRef.navigate('Calibrate', { caveId: CAVE_ID }));
  await flushPromises();

  async function saveCaveMap(): Promise<CaveMap> {
    await pressControl('Save');
    await act(() => jest.advanceTimersByTimeAsync(0));
    return reloadCaveMap(app.services);
  }
  return { ...app, saveCaveMap };
}

async function tapTwoPoints(secondPoint = SECOND_POINT) {
  await tapMap(FIRST_POINT);
  await tapMap(secondPoint);
}

async function submitDistance(text: string) {
  enterText('Real distance', text);
  await pressControl('Next');
}

async function openNorthStep() {
  const app = await openCalibrate();
  await tapTwoPoints();
  await submitDistance('10');
  return app;
}

describe('scale', () => {
  test.each([
    ['12,5', 12.5],
    [' 12.5 m ', 12.5],
    ['40 ft', 12.192],
  ])('%j over 200 px is %d m', async (text, lengthM) => {
    const app = await openCalibrate();
    await tapTwoPoints();
    await submitDistance(text);
    expect((await app.saveCaveMap()).cave.metresPerPixel).toBeCloseTo(lengthM / 200, 10);
  });

  test.each([
    ['', /Enter a length/],
    ['0', /greater than 0/],
    ['10001', /at most 10000 m/],
    ['1,000', /could mean 1000 or 1/],
    ['12 paces', /not a unit/],
  ])('%j is refused with the reason', async (text, message) => {
    await openCalibrate();
    await tapTwoPoints();
    await submitDistance(text);
    expect(screen.getByText(message)).toBeTruthy();
    expect(screen.queryByLabelText('Save')).toBeNull();
  });

  test('a bare number is in the unit of the settings', async () => {
    const app = await openCalibrate(newCaveMap, { lengthUnit: 'ft' });
    await tapTwoPoints();
    await submitDistance('200');
    expect((await app.saveCaveMap()).cave.metresPerPixel).toBeCloseTo(0.3048, 10);
  });

  test('the unit can be changed for a survey in feet', async () => {
    const app = await openCalibrate();
    await tapTwoPoints();
    await pressControl('ft');
    await submitDistance('200');
    expect((await app.saveCaveMap()).cave.metresPerPixel).toBeCloseTo(0.3048, 10);
  });

  test('points under 20 px apart are refused with the reason', async () => {
    await openCalibrate();
    await tapTwoPoints({ x: 119, y: 500 });
    await submitDistance('10');
    expect(screen.getByText(/under 20 px apart/)).toBeTruthy();
    expect(screen.queryByLabelText('Save')).toBeNull();
  });

  test('Next without points asks for them', async () => {
    await openCalibrate();
    await submitDistance('10');
    expect(screen.getByText('Tap two points on the survey first.')).toBeTruthy();
  });

  test('a dragged point changes the scale', async () => {
    const app = await openCalibrate();
    await tapTwoPoints();
    await dragOnMap(SECOND_POINT, { x: 500, y: 500 });
    await submitDistance('10');
    expect((await app.saveCaveMap()).cave.metresPerPixel).toBe(0.025);
  });

  test('a third tap leaves the points alone', async () => {
    const app = await openCalibrate();
    await tapTwoPoints();
    await tapMap({ x: 900, y: 900 });
    await submitDistance('10');
    expect((await app.saveCaveMap()).cave.metresPerPixel).toBe(0.05);
  });

  test('cleared points can be placed again', async () => {
    const app = await openCalibrate();
    await tapTwoPoints();
    await pressControl('Clear points');
    await tapTwoPoints({ x: 200, y: 500 });
    await submitDistance('10');
    expect((await app.saveCaveMap()).cave.metresPerPixel).toBe(0.1);
  });
});

describe('north', () => {
  test('dragging the arrow from up to the right sets 90°', async () => {
    const app = await openNorthStep();
    act(() =>
      fireGestureHandler(getByGestureTestId('north-knob'), [
        { state: State.BEGAN, absoluteX: 200, absoluteY: 80 },
        { state: State.ACTIVE, absoluteX: 200, absoluteY: 80 },
        { state: State.ACTIVE, absoluteX: 300, absoluteY: 150 },
        { state: State.END, absoluteX: 320, absoluteY: 200 },
      ]),
    );
    expect((await app.saveCaveMap()).cave.northOffsetDeg).toBe(90);
  });

  test('turning anticlockwise from 0° gives 359°', async () => {
    const app = await openNorthStep();
    await pressControl('Turn 1° anticlockwise');
    expect((await app.saveCaveMap()).cave.northOffsetDeg).toBe(359);
  });

  test('a typed declination to the west is stored as negative', async () => {
    const app = await openNorthStep();
    enterText('Declination', '2,5');
    await pressControl('West');
    expect((await app.saveCaveMap()).cave.declinationDeg).toBe(-2.5);
  });

  test('a typed minus sign selects West', async () => {
    await openNorthStep();
    enterText('Declination', '-3');
    expect(screen.getByLabelText('West')).toBeChecked();
  });

  test.each([
    ['North', '360', /whole number from 0 to 359/],
    ['North', '12,5', /whole number from 0 to 359/],
    ['Declination', '1,000', /could mean/],
  ])('%s %j cannot be saved, and says why', async (label, text, message) => {
    await openNorthStep();
    enterText(label, text);
    expect(screen.getByText(message)).toBeTruthy();
    expect(screen.getByLabelText('Save')).toBeDisabled();
  });
});

describe('navigation', () => {
  test('the first save replaces Calibrate with the map editor', async () => {
    const app = await openNorthStep();
    await app.saveCaveMap();
    const routeNames = app.navigationRef.getRootState()?.routes.map(route => route.name);
    expect(routeNames?.at(-1)).toBe('MapEditor');
    expect(routeNames).not.toContain('Calibrate');
  });

  test('Back from north returns to the scale as it was typed', async () => {
    const app = await openNorthStep();
    await app.pressBackButton();
    expect(screen.getByLabelText('Real distance')).toHaveDisplayValue('10');
  });

  test('Back asks before it discards input', async () => {
    const app = await openCalibrate();
    await tapTwoPoints();
    await app.pressBackButton();
    expect(app.getScreenName()).toBe('Calibrate');
    await pressControl('Discard');
    expect(app.getScreenName()).toBe('CaveList');
  });

  test('a cave without a station has no Escape', async () => {
    await openCalibrate();
    expect(screen.queryByLabelText('Escape')).toBeNull();
  });

  test('a cave with a station has Escape', async () => {
    const app = await openCalibrate(tracedCaveMap);
    await pressControl('Escape');
    expect(app.getScreenName()).toBe('Escape');
  });
});

describe('recalibration', () => {
  test('changing only north keeps the scale and the declination', async () => {
    const app = await openCalibrate(tracedCaveMap);
    await pressControl('Keep scale');
    enterText('North', '45');
    expect((await app.saveCaveMap()).cave).toMatchObject({
      metresPerPixel: 0.05,
      northOffsetDeg: 45,
      declinationDeg: -2.5,
    });
  });

  test('a new scale recomputes the lengths of passages', async () => {
    const app = await openCalibrate(tracedCaveMap);
    await tapTwoPoints();
    await submitDistance('20');
    expect((await app.saveCaveMap()).passages[0].lengthM).toBe(40);
  });

  test('a distance typed without points is not silently ignored', async () => {
    await openCalibrate(tracedCaveMap);
    await submitDistance('20');
    expect(screen.getByText('Tap two points on the survey first.')).toBeTruthy();
  });

  test('the overview beneath shows the new north once it is uncovered', async () => {
    const app = await renderApp({ caveMaps: [tracedCaveMap] });
    await pressControl(tracedCaveMap.cave.name);
    await layOutMap();
    await act(async () => app.navigationRef.navigate('Calibrate', { caveId: CAVE_ID }));
    await pressControl('Keep scale');
    enterText('North', '45');
    await pressControl('Save');
    expect(screen.getByLabelText(/^North is 45 degrees/)).toBeTruthy();
  });

  test('saving goes back', async () => {
    const app = await openCalibrate(tracedCaveMap);
    await pressControl('Keep scale');
    await app.saveCaveMap();
    expect(app.getScreenName()).toBe('CaveList');
  });
});
