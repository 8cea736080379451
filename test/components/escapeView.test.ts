import { buildEscapeView } from '../../src/components/mapCheck/escapeView';
import { buildCaveGraph } from '../../src/lib/routing';
import { buildGraph } from '../lib/routing/buildGraph';
import { checkRandomCaves } from '../lib/routing/randomCaves';
import { buildPassage } from '../support/caveBuilders';

test('each passage takes the band of its time to the exit', () => {
  const graph = buildGraph([
    buildPassage('exit', 'a', { lengthM: 150 }),
    buildPassage('a', 'b', { lengthM: 1 }),
    buildPassage('b', 'c', { lengthM: 400 }),
  ]);

  expect(Array.from(buildEscapeView(graph, 10).passageAppearances.values())).toMatchObject([
    { label: 'Up to 15 min' },
    { label: 'Up to 30 min' },
    { label: 'Up to 1 h' },
  ]);
});

test('the bands of a long cave are whole hours', () => {
  const graph = buildGraph([buildPassage('exit', 'a', { lengthM: 4000 })]);

  expect(buildEscapeView(graph, 10).legendEntries).toMatchObject([{ label: 'Up to 8 h' }]);
});

test('the legend explains every passage of a random cave', () => {
  checkRandomCaves(({ nodes, passages }) => {
    const view = buildEscapeView(buildCaveGraph(nodes, passages), 2);
    for (const passage of passages) {
      expect(view.legendEntries).toContain(view.passageAppearances.get(passage.id));
    }
  });
});
