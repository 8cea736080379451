import { screen } from '@testing-library/react-native';

import type { Point } from '../../../src/lib/cave/types';
import { findBrokenRoutes } from '../../../src/lib/routing';
import type { Settings } from '../../../src/lib/settings';
import { buildDrawnCave } from '../../lib/editing/drawnCave';
import { buildPoints, buildRoute } from '../../support/caveBuilders';
import { dragOnMap, getMapTransform, tapMap, tapMapQuickly } from '../../support/mapGestures';
import { openEditor } from '../../support/openEditor';
import { enterText, pressControl } from '../../support/renderApp';

jest.useFakeTimers();

const CAVE_MAP = buildDrawnCave(
  { A: [100, 100], B: [500, 100], C: [500, 500] },
  [
    ['A', 'B'],
    ['B', 'C', { overrideLengthM: 100 / 3 }],
  ],
  [buildRoute(['A', 'B', 'C'], { name: 'Way in' })],
);
const [NODE_A, NODE_B, ON_A_B, ON_B_C] = buildPoints(
  [100, 100],
  [500, 100],
  [300, 100],
  [500, 300],
);

async function openSheetAt(point: Point, settings?: Partial<Settings>) {
  const app = await openEditor(CAVE_MAP, settings);
  await pressControl('Edit');
  await tapMap(point);
  return app;
}

describe('the station sheet', () => {
  test('saves the type and the refuge', async () => {
    const app = await openSheetAt(NODE_A);
    await pressControl('Landmark');
    await pressControl('Refuge');
    await pressControl('Save');
    expect((await app.readSavedMap()).nodes[0]).toMatchObject({ type: 'landmark', isRefuge: true });
  });

  test.each([
    ['a newline', 'Echo\nHall', 'Echo Hall'],
    ['quotes', `The "Devil's" Elbow \\`, `The "Devil's" Elbow \\`],
    ['emoji', ' 🦇 Roost 👩‍🚒 ', '🦇 Roost 👩‍🚒'],
  ])('a label with %s reloads', async (_, typed, expected) => {
    const app = await openSheetAt(NODE_A);
    enterText('Label', typed);
    await pressControl('Save');
    expect((await app.readSavedMap()).nodes[0].label).toBe(expected);
  });

  test('refuses a label that is too long, and keeps the text', async () => {
    await openSheetAt(NODE_A);
    enterText('Label', 'x'.repeat(41));
    await pressControl('Save');
    expect(screen.getByText('Use at most 40 characters. This has 41.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Label')).toHaveDisplayValue('x'.repeat(41));
  });

  test('asks before the header’s Back discards typed text', async () => {
    await openSheetAt(NODE_A);
    enterText('Label', 'Echo Hall');
    await pressControl('Go back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('asks before Back discards typed text', async () => {
    const app = await openSheetAt(NODE_A);
    enterText('Label', 'Echo Hall');
    await app.pressBackButton();
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the passage sheet', () => {
  test.each([
    ['12,5', 'm', 12.5],
    ['12.5', 'm', 12.5],
    [' 12.5 m ', 'ft', 12.5],
    ['40 ft', 'm', 12.192],
    ['40', 'ft', 12.192],
  ] as const)(
    '"%s" typed in %s overrides the length as %d m',
    async (text, lengthUnit, lengthM) => {
      const app = await openSheetAt(ON_A_B, { lengthUnit });
      enterText('Length', text);
      await pressControl('Save');
      expect((await app.readSavedMap()).passages[0]).toMatchObject({
        lengthM: expect.closeTo(lengthM),
        lengthOverridden: true,
      });
    },
  );

  test.each([
    ['1,000', /could mean 1000 or 1/],
    ['0', /greater than 0/],
    ['12abc', /not a unit/],
    ['', /Enter a length/],
  ])('the length "%s" is refused with the reason', async (text, reason) => {
    const app = await openSheetAt(ON_A_B);
    enterText('Length', text);
    await pressControl('Save');
    expect(screen.getByText(reason)).toBeOnTheScreen();
    expect((await app.readSavedMap()).passages[0].lengthM).toBe(20);
  });

  test('Reset restores the computed length', async () => {
    const app = await openSheetAt(ON_B_C);
    await pressControl('Reset length');
    await pressControl('Save');
    const { passages } = await app.readSavedMap();
    expect(passages[1]).toMatchObject({ lengthM: 20, lengthOverridden: false });
  });

  test('saving other fields does not round a typed length', async () => {
    const app = await openSheetAt(ON_B_C, { lengthUnit: 'ft' });
    enterText('Note', 'Loose rock');
    await pressControl('High');
    await pressControl('Save');
    const { passages } = await app.readSavedMap();
    expect(passages[1]).toMatchObject({ lengthM: 100 / 3, note: 'Loose rock', floodRisk: 'high' });
  });

  test('a pitch does not accept the computed length', async () => {
    await openSheetAt(ON_A_B);
    await pressControl('Pitch');
    await pressControl('Save');
    expect(screen.getByText('Enter a length.')).toBeOnTheScreen();
  });

  test('water is not saved until the sump question is answered', async () => {
    const app = await openSheetAt(ON_A_B);
    await pressControl('Water');
    await pressControl('Save');
    expect(screen.getByText('Say whether it is a sump.')).toBeOnTheScreen();

    await pressControl('Sump');
    await pressControl('Save');
    const { passages } = await app.readSavedMap();
    expect(passages[0]).toMatchObject({ type: 'water', isImpassable: true });
  });

  test('Reverse saves the direction that the sheet shows', async () => {
    const app = await openSheetAt(ON_A_B);
    await pressControl('One-way');
    await pressControl('Reverse');
    expect(screen.getByText('Only from Junction 2 to Junction 1')).toBeOnTheScreen();
    await pressControl('Save');
    const { passages } = await app.readSavedMap();
    expect(passages[0]).toMatchObject({ oneWay: true, fromNodeId: 'B', toNodeId: 'A' });
  });
});

describe('Move', () => {
  async function selectMoveTarget(point: Point) {
    const app = await openEditor(CAVE_MAP);
    await pressControl('Edit');
    await pressControl('Move');
    await tapMap(point);
    return app;
  }

  test('dragging a station recomputes the lengths that are not overridden', async () => {
    const app = await selectMoveTarget(NODE_B);
    await dragOnMap(NODE_B, { x: 300, y: 100 });
    const { passages } = await app.readSavedMap();
    expect(passages.map(({ lengthM }) => lengthM)).toEqual([expect.closeTo(10), 100 / 3]);
  });

  test('dragging a new bend lengthens the passage', async () => {
    const app = await selectMoveTarget(ON_A_B);
    await tapMap(ON_A_B);
    await dragOnMap(ON_A_B, { x: 300, y: 250 });
    expect((await app.readSavedMap()).passages[0].lengthM).toBeCloseTo(25);
  });
});

describe('Select several', () => {
  async function openRestyleSheet() {
    const app = await openEditor(CAVE_MAP);
    await pressControl('Edit');
    await pressControl('Select several');
    await tapMap(ON_A_B);
    await tapMap(ON_B_C);
    await pressControl('Set type or flood risk');
    return app;
  }

  test('sets the type and the flood risk of every selected passage', async () => {
    const app = await openRestyleSheet();
    await pressControl('Crawl');
    await pressControl('Low');
    await pressControl('Apply');
    const expected = { type: 'crawl', floodRisk: 'low' };
    expect((await app.readSavedMap()).passages).toMatchObject([expected, expected]);
  });

  test('needs a length for each new pitch', async () => {
    const app = await openRestyleSheet();
    await pressControl('Pitch');
    enterText('Length from Junction 1 to Junction 2', '8');
    await pressControl('Apply');
    expect(screen.getByText('Enter a length.')).toBeOnTheScreen();

    enterText('Length from Junction 2 to Junction 3', '15');
    await pressControl('Apply');
    expect((await app.readSavedMap()).passages.map(({ lengthM }) => lengthM)).toEqual([8, 15]);
  });

  test('needs the sump question answered for water', async () => {
    await openRestyleSheet();
    await pressControl('Water');
    await pressControl('Apply');
    expect(screen.getByText('Say whether it is a sump.')).toBeOnTheScreen();
  });
});

describe('Delete', () => {
  async function requestDeletionOfB() {
    const app = await openEditor(CAVE_MAP);
    await pressControl('Delete');
    await tapMap(NODE_B);
    return app;
  }

  test('names the routes that it would break', async () => {
    await requestDeletionOfB();
    expect(screen.getByText('Way in')).toBeOnTheScreen();
  });

  test('a double tap deletes only one record', async () => {
    const app = await openEditor({ ...CAVE_MAP, routes: [] });
    await pressControl('Delete');
    // Too far from A to snap to it, and near enough to hit it once the passage is gone.
    const besideNodeA = { x: NODE_A.x + 20 / (await getMapTransform()).scale, y: NODE_A.y };
    await tapMapQuickly([besideNodeA, besideNodeA]);
    const { nodes, passages } = await app.readSavedMap();
    expect([nodes.length, passages.length]).toEqual([3, 1]);
  });

  test('undo mends the routes that it broke', async () => {
    const app = await requestDeletionOfB();
    await pressControl('Delete anyway');
    expect(findBrokenRoutes(await app.readSavedMap())).toHaveLength(1);
    await pressControl('Undo');
    expect(findBrokenRoutes(await app.readSavedMap())).toEqual([]);
  });
});

test('a station added on a passage becomes a waypoint of its routes', async () => {
  const app = await openEditor(CAVE_MAP);
  await pressControl('Add station');
  await tapMap(ON_A_B);
  const saved = await app.readSavedMap();
  expect(saved.routes[0].nodeIds).toEqual(['A', saved.nodes[3].id, 'B', 'C']);
});
