import { act, screen } from '@testing-library/react-native';
import { createRef, Profiler, useState } from 'react';
import { CaveMapView } from '../../../src/components/map/CaveMapView';
import type { CaveMapViewHandle, CaveMapViewProps } from '../../../src/components/map/types';
import type { Point } from '../../../src/lib/cave/types';
import { projectPoint } from '../../../src/lib/map/transform';
import { buildCaveMap, buildNode, buildPassage } from '../../support/caveBuilders';
import {
  dragOnMap,
  getMapTransform,
  layOutMap,
  pinchMap,
  tapMap,
  tapMapQuickly,
} from '../../support/mapGestures';
import { pressControl } from '../../support/renderApp';
import { renderInScreen } from '../../support/renderInScreen';

jest.useFakeTimers();

const A = { x: 100, y: 100 };
const B = { x: 900, y: 900 };
const BEND = { x: 100, y: 900 };
const CENTER = { x: 500, y: 500 };
const caveMap = buildCaveMap({
  nodes: [buildNode('a', A), buildNode('b', B)],
  passages: [buildPassage('a', 'b', { bendPoints: [BEND] })],
});

function renderMap(props: Partial<CaveMapViewProps> = {}) {
  return renderInScreen(<CaveMapView caveMap={caveMap} {...props} />);
}

function matchPoint({ x, y }: Point) {
  return { x: expect.closeTo(x), y: expect.closeTo(y) };
}

describe('taps', () => {
  test('a tap reports its image point and the node under it', async () => {
    const onTap = jest.fn();
    await renderMap({ onTap });
    await tapMap(B);
    expect(onTap).toHaveBeenCalledWith(
      expect.objectContaining({ point: matchPoint(B), nodeIds: ['b'] }),
    );
  });

  test('each tap of a quick chain sees the state that the previous tap produced', async () => {
    const seenCounts: number[] = [];
    function TapCounter() {
      const [tapCount, setTapCount] = useState(0);
      function countTap() {
        seenCounts.push(tapCount);
        setTapCount(tapCount + 1);
      }
      return <CaveMapView caveMap={caveMap} isDoubleTapZoomEnabled={false} onTap={countTap} />;
    }
    await renderInScreen(<TapCounter />);
    await tapMapQuickly([A, A, B]);
    expect(seenCounts).toEqual([0, 1, 2]);
  });

  test('quick taps in different spots are not a double tap', async () => {
    const onTap = jest.fn();
    await renderMap({ onTap });
    await tapMapQuickly([A, B]);
    expect(onTap).toHaveBeenCalledTimes(2);
  });

  test('a double tap zooms in about the tapped point', async () => {
    await renderMap();
    const before = await getMapTransform();
    await tapMapQuickly([BEND, BEND]);
    const after = await getMapTransform();
    expect(after.scale).toBeCloseTo(before.scale * 2.5);
    expect(projectPoint(BEND, after)).toEqual(matchPoint(projectPoint(BEND, before)));
  });

  test('the second tap of a double tap is not reported', async () => {
    const onTap = jest.fn();
    await renderMap({ onTap });
    await tapMapQuickly([A, A]);
    expect(onTap).toHaveBeenCalledTimes(1);
  });
});

describe('drags', () => {
  test('a drag pans the map with the finger', async () => {
    await renderMap();
    const before = await getMapTransform();
    await dragOnMap(CENTER, { x: 600, y: 450 });
    expect(projectPoint(CENTER, await getMapTransform())).toEqual(
      matchPoint(projectPoint({ x: 600, y: 450 }, before)),
    );
  });

  test('a drag that starts beside a draggable node moves it by the same offset', async () => {
    const onDragEnd = jest.fn();
    await renderMap({ draggableNodeIds: ['a'], onDragEnd });
    await dragOnMap({ x: 110, y: 100 }, { x: 310, y: 200 });
    expect(onDragEnd.mock.calls).toEqual([
      [{ kind: 'node', nodeId: 'a' }, matchPoint({ x: 300, y: 200 })],
    ]);
  });

  test('a node that is not draggable stays where it is', async () => {
    const onDragEnd = jest.fn();
    await renderMap({ draggableNodeIds: ['a'], onDragEnd });
    await dragOnMap(B, CENTER);
    expect(onDragEnd).not.toHaveBeenCalled();
  });

  test('a bend dragged off the image stops at its edge', async () => {
    const onDragEnd = jest.fn();
    await renderMap({ draggablePassageId: 'a-b', onDragEnd });
    await dragOnMap(BEND, { x: -50, y: 800 });
    expect(onDragEnd).toHaveBeenCalledWith(
      { kind: 'bend', passageId: 'a-b', bendIndex: 0 },
      matchPoint({ x: 0, y: 800 }),
    );
  });
});

describe('zooming', () => {
  test('a pinch renders once, when it ends', async () => {
    const onRender = jest.fn();
    await renderInScreen(
      <Profiler id="map" onRender={onRender}>
        <CaveMapView caveMap={caveMap} />
      </Profiler>,
    );
    await getMapTransform();
    onRender.mockClear();
    await pinchMap(CENTER, 2);
    expect(onRender).toHaveBeenCalledTimes(1);
  });

  test('lines keep their width when the map is zoomed', async () => {
    const getWidth = () =>
      screen.getByTestId('map-path-walk-none-core', { includeHiddenElements: true }).props
        .strokeWidth;
    await renderMap();
    await layOutMap();
    const widthBefore = getWidth();
    await pinchMap(BEND, 3);
    expect(getWidth()).toBe(widthBefore);
  });

  test('Fit returns to the first view', async () => {
    await renderMap();
    const initial = await getMapTransform();
    await pinchMap(A, 3);
    await pressControl('Fit map to screen');
    expect(await getMapTransform()).toEqual(initial);
  });

  test('zoomToPoints shows the points above a panel', async () => {
    const ref = createRef<CaveMapViewHandle>();
    await renderMap({ ref, insets: { bottom: 700 } });
    await layOutMap({ width: 400, height: 1000 });
    act(() => ref.current?.zoomToPoints([BEND, B]));
    const transform = await getMapTransform();
    expect(projectPoint(BEND, transform).x).toBeGreaterThan(0);
    expect(projectPoint(B, transform).x).toBeLessThan(400);
    expect(projectPoint(B, transform).y).toBeLessThan(300);
  });

  test('revealPoint brings a point on screen at the same zoom', async () => {
    const ref = createRef<CaveMapViewHandle>();
    await renderMap({ ref });
    await pinchMap(A, 4);
    const { scale } = await getMapTransform();
    act(() => ref.current?.revealPoint(B));
    const transform = await getMapTransform();
    expect(transform.scale).toBeCloseTo(scale);
    expect(projectPoint(B, transform).x).toBeLessThan(1200);
  });

  test('an untouched map fits itself again when it is resized', async () => {
    await renderMap();
    await layOutMap({ width: 400, height: 800 });
    await layOutMap({ width: 400, height: 250 });
    expect(projectPoint(B, await getMapTransform()).y).toBeLessThan(250);
  });

  test('a map that has been tapped stays still when it is resized', async () => {
    await renderMap();
    await tapMap(A);
    const before = await getMapTransform();
    await layOutMap({ width: 400, height: 250 });
    expect(await getMapTransform()).toEqual(before);
  });
});
