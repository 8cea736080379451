import { fireEvent, screen } from '@testing-library/react-native';
import { CaveMapView } from '../../../src/components/map/CaveMapView';
import { MapOverlay } from '../../../src/components/map/MapOverlay';
import { getPassagePaints, type Paint } from '../../../src/components/map/paints';
import type { CaveMapViewProps } from '../../../src/components/map/types';
import { FLOOD_RISKS, PASSAGE_TYPES } from '../../../src/lib/cave/types';
import type { Settings } from '../../../src/lib/settings';
import { MAP_COLORS } from '../../../src/styles/mapColors';
import { buildCaveMap, buildNode, buildPassage } from '../../support/caveBuilders';
import { getMapTransform, layOutMap, pinchMap } from '../../support/mapGestures';
import { pressControl } from '../../support/renderApp';
import { renderInScreen } from '../../support/renderInScreen';

jest.useFakeTimers();

const HIDDEN = { includeHiddenElements: true };
const caveMap = buildCaveMap({
  nodes: [
    buildNode('a', { x: 100, y: 100, type: 'exit', label: 'Top Entrance' }),
    buildNode('b', { x: 900, y: 900, isRefuge: true }),
  ],
  passages: [buildPassage('a', 'b', { type: 'crawl', floodRisk: 'high', oneWay: true })],
});

async function renderMap(props: Partial<CaveMapViewProps> = {}, settings: Partial<Settings> = {}) {
  await renderInScreen(<CaveMapView caveMap={caveMap} {...props} />, { settings });
  await layOutMap({ width: 400, height: 600 });
}

function queryPath(key: string) {
  return screen.queryByTestId(`map-path-${key}`, HIDDEN);
}

describe('without colour', () => {
  const style = { colors: MAP_COLORS, lineWeight: 1 };
  const describePattern = (paint?: Paint) => (paint ? String(paint.strokeDasharray) : 'absent');

  test('every passage type has its own pattern', () => {
    const patterns = PASSAGE_TYPES.map(type => {
      const { core, inlay } = getPassagePaints(type, 'none', style);
      return describePattern(core) + describePattern(inlay);
    });
    expect(new Set(patterns).size).toBe(PASSAGE_TYPES.length);
  });

  test('every flood risk has its own pattern', () => {
    const patterns = FLOOD_RISKS.map(risk =>
      describePattern(getPassagePaints('walk', risk, style).band),
    );
    expect(new Set(patterns).size).toBe(FLOOD_RISKS.length);
  });
});

test('a muted map drops the passage styles and keeps the one-way arrows', async () => {
  await renderMap({ isMuted: true });
  expect(queryPath('crawl-high-core')).toBeNull();
  expect(queryPath('muted-core')).not.toBeNull();
  expect(queryPath('arrows')).not.toBeNull();
});

test('an appearance replaces the look of its passage', async () => {
  await renderMap({ passageAppearances: new Map([['a-b', { color: 'red', pattern: 'solid' }]]) });
  expect(queryPath('crawl-high-core')).toBeNull();
  expect(queryPath('red-solid-core')).not.toBeNull();
});

test('high contrast draws heavier lines', async () => {
  await renderMap({}, { highContrast: true });
  expect(queryPath('crawl-high-core')?.props.strokeWidth).toBeGreaterThan(3);
});

test('the scale bar is as long as its label says, in the unit of the settings', async () => {
  await renderMap({}, { lengthUnit: 'ft' });
  const { scale } = await getMapTransform();
  expect(screen.getByLabelText('Scale bar, 50 ft')).toBeTruthy();
  expect(screen.getByTestId('map-scale-bar')).toHaveStyle({
    width: expect.closeTo(((50 * 0.3048) / 0.05) * scale),
  });
});

test('a missing survey image is reported and the cave is still drawn', async () => {
  await renderMap();
  fireEvent(screen.getByTestId('map-reduced-image', HIDDEN), 'error');
  expect(screen.getByText('The survey image can’t be shown.')).toBeTruthy();
  expect(queryPath('crawl-high-core')).not.toBeNull();
  expect(screen.getByText('Top Entrance', HIDDEN)).toBeTruthy();
});

test('the legend opens and closes', async () => {
  await renderMap();
  await pressControl('Show legend');
  expect(screen.getByText('High flood risk')).toBeTruthy();
  await pressControl('Close legend');
  expect(screen.queryByText('High flood risk')).toBeNull();
});

test('the legend is not offered when appearances replace what it explains', async () => {
  await renderMap({ passageAppearances: new Map() });
  expect(screen.queryByLabelText('Show legend')).toBeNull();
});

test('the full-size image replaces the reduced one when the map is zoomed in', async () => {
  await renderMap();
  await layOutMap({ width: 300, height: 300 });
  const fullSizeImage = screen.getByTestId('map-full-size-image', HIDDEN);
  fireEvent(fullSizeImage, 'load');
  expect(fullSizeImage).toHaveStyle({ opacity: 0 });
  await pinchMap({ x: 500, y: 500 }, 4);
  expect(fullSizeImage).not.toHaveStyle({ opacity: 0 });
  expect(screen.getByTestId('map-reduced-image', HIDDEN)).toHaveStyle({ opacity: 0 });
});

test('an overlay draws its centre point in the middle of its square', async () => {
  await renderInScreen(
    <MapOverlay caveMap={caveMap} center={{ x: 100, y: 100 }} sizeDp={200} radiusPx={400} />,
  );
  expect(queryPath('crawl-high-core')?.props.d).toBe('M100 100L300 300');
});
