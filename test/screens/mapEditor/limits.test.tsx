import { screen } from '@testing-library/react-native';

import { MAX_NODE_COUNT, MAX_PASSAGE_COUNT } from '../../../src/lib/cave/limits';
import { buildCaveMap, buildNode, buildPassage } from '../../support/caveBuilders';
import { tapMap } from '../../support/mapGestures';
import { openEditor } from '../../support/openEditor';
import { pressControl } from '../../support/renderApp';

jest.useFakeTimers();

const [WEST, EAST, BLANK_PAPER] = [100, 900, 500].map(x => ({ x, y: 800 }));

/** A corridor along the top of the image, and two lone stations at WEST and EAST. */
function buildLargeCave(nodeCount: number, passageCount: number) {
  const corridor = Array.from({ length: nodeCount - 2 }, (_, index) =>
    buildNode(`n${index}`, { x: index / 10, y: 100, label: '' }),
  );
  const passages = Array.from({ length: passageCount }, (_, index) => {
    const fromIndex = index % (corridor.length - 1);
    return buildPassage(`n${fromIndex}`, `n${fromIndex + 1}`, { id: `p${index}` });
  });
  const nodes = [
    ...corridor,
    buildNode('West', { ...WEST, type: 'exit' }),
    buildNode('East', EAST),
  ];
  return buildCaveMap({ nodes, passages });
}

test('the last station fits, and the next is refused with the limit', async () => {
  const app = await openEditor(buildLargeCave(MAX_NODE_COUNT - 1, MAX_NODE_COUNT));
  await pressControl('Add station');
  await tapMap(BLANK_PAPER);
  await tapMap({ x: 500, y: 500 });

  expect(screen.getByText(/A cave can hold 10,000 stations/)).toBeOnTheScreen();
  expect((await app.readSavedMap()).nodes).toHaveLength(MAX_NODE_COUNT);
});

test('a passage beyond the limit is refused, and leaves no station behind', async () => {
  const app = await openEditor(buildLargeCave(MAX_NODE_COUNT - 1, MAX_PASSAGE_COUNT));
  await tapMap(WEST);
  await tapMap(BLANK_PAPER);

  expect(screen.getByText(/A cave can hold 12,000 passages/)).toBeOnTheScreen();
  expect((await app.readSavedMap()).nodes).toHaveLength(MAX_NODE_COUNT - 1);
});
