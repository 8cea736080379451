import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '../../src/lib/cave/types';
import { DOUBLE_TAP_INTERVAL_MS } from '../../src/lib/map/doubleTap';
import { projectPoint } from '../../src/lib/map/transform';
import type { MapTransform, Size } from '../../src/lib/map/types';

type Element = ReturnType<typeof screen.getByTestId>;

/** Large, so that a touch radius is small beside the distances in a test's cave. */
const DEFAULT_MAP_SIZE: Size = { width: 1200, height: 1200 };
const HIDDEN = { includeHiddenElements: true };

/** Returns the map of the screen that is on top. */
async function findMap(): Promise<Element> {
  const maps = await screen.findAllByTestId('map');
  return maps[maps.length - 1];
}

function queryInMap(map: Element, testId: string): Element | null {
  return within(map).queryByTestId(testId, HIDDEN);
}

/** Gives the map a size, as the platform does. Without one it draws nothing. */
export async function layOutMap(size: Size = DEFAULT_MAP_SIZE): Promise<void> {
  fireEvent(await findMap(), 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...size } } });
}

/** Returns the scale of a view, and the position of its top left corner. */
function readPlacement(style: { width: number; height: number; transform: object[] }) {
  const { translateX, translateY, scale } = Object.assign({}, ...style.transform);
  return {
    scale,
    left: translateX - ((scale - 1) * style.width) / 2,
    top: translateY - ((scale - 1) * style.height) / 2,
  };
}

/** Returns the map's transform, once its animation has reached what is drawn. */
export async function getMapTransform(): Promise<MapTransform> {
  const map = await findMap();
  if (!queryInMap(map, 'map-survey')) {
    await layOutMap();
  }
  return waitFor(() => {
    const survey = readPlacement(getAnimatedStyle(queryInMap(map, 'map-survey')) as never);
    const drawing = readPlacement(StyleSheet.flatten(queryInMap(map, 'map-drawing')?.props.style));
    expect(survey.scale * drawing.scale).toBeCloseTo(1, 9);
    expect(survey.left + survey.scale * drawing.left).toBeCloseTo(0, 6);
    expect(survey.top + survey.scale * drawing.top).toBeCloseTo(0, 6);
    return { scale: survey.scale / PixelRatio.get(), offsetX: survey.left, offsetY: survey.top };
  });
}

/** Calls `fireEvents`, then runs what gesture-handler and worklets defer with queueMicrotask. */
async function actAndFlush(fireEvents?: () => void): Promise<void> {
  await act(async () => {
    fireEvents?.();
    const hasFakeTimers = 'clock' in setTimeout;
    await (hasFakeTimers ? jest.advanceTimersByTime(0) : new Promise(setImmediate));
  });
}

async function getMapGesture(name: 'tap' | 'pan' | 'pinch') {
  await actAndFlush();
  return getByGestureTestId(`${(await findMap()).props.nativeID}-${name}`);
}

/** The time at which taps occur, so that the speed of a test run cannot make a double tap. */
let tapTimestampMs = 0;

/** Taps at each of `imagePoints`, with no render and no time between the taps. */
export async function tapMapQuickly(imagePoints: Point[]): Promise<void> {
  const transform = await getMapTransform();
  const gesture = await getMapGesture('tap');
  tapTimestampMs += DOUBLE_TAP_INTERVAL_MS;
  await actAndFlush(() => {
    const readClock = Date.now;
    Date.now = () => tapTimestampMs;
    for (const point of imagePoints) {
      const position = projectPoint(point, transform);
      fireGestureHandler(gesture, [
        { ...position, state: State.BEGAN },
        { ...position, state: State.ACTIVE },
        { ...position, state: State.END },
      ]);
    }
    Date.now = readClock;
  });
}

export async function tapMap(imagePoint: Point): Promise<void> {
  await tapMapQuickly([imagePoint]);
}

/** Drags from one image point to another. It moves the handle at `from`, or else pans the map. */
export async function dragOnMap(from: Point, to: Point): Promise<void> {
  const transform = await getMapTransform();
  const gesture = await getMapGesture('pan');
  const start = projectPoint(from, transform);
  const end = projectPoint(to, transform);
  const atStart = { ...start, translationX: 0, translationY: 0 };
  const atEnd = { ...end, translationX: end.x - start.x, translationY: end.y - start.y };
  await actAndFlush(() => {
    fireGestureHandler(gesture, [
      { ...atStart, state: State.BEGAN },
      { ...atStart, state: State.ACTIVE },
      { ...atEnd, state: State.ACTIVE },
      { ...atEnd, state: State.END },
    ]);
  });
}

/** Multiplies the zoom by `factor` about `imagePoint`. */
export async function pinchMap(imagePoint: Point, factor: number): Promise<void> {
  const { x: focalX, y: focalY } = projectPoint(imagePoint, await getMapTransform());
  const gesture = await getMapGesture('pinch');
  await actAndFlush(() => {
    fireGestureHandler(gesture, [
      { focalX, focalY, scale: 1, state: State.BEGAN },
      { focalX, focalY, scale: 1, state: State.ACTIVE },
      { focalX, focalY, scale: factor, state: State.ACTIVE },
      { focalX, focalY, scale: factor, state: State.END },
    ]);
  });
}
