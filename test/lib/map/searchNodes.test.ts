import { getNodeName } from '../../../src/lib/cave/names';
import { buildNodeSearchIndex, searchNodes } from '../../../src/lib/map/searchNodes';
import { buildNode } from '../../support/caveBuilders';

const index = buildNodeSearchIndex([
  buildNode('', { serialNumber: 12 }),
  buildNode('', { serialNumber: 3, isRefuge: true }),
  buildNode('Pitch 10'),
  buildNode('Pitch 2'),
  buildNode('Wielki Próg Małej'),
  buildNode('Pierre’s Höhle', { type: 'landmark' }),
  buildNode('Западный вход', { type: 'exit' }),
]);

function searchNames(query: string): string[] {
  return searchNodes(index, query).map(getNodeName);
}

test('lists exits, then labelled nodes in natural order, then the rest by number', () => {
  expect(searchNames('')).toEqual([
    'Западный вход',
    'Pierre’s Höhle',
    'Pitch 2',
    'Pitch 10',
    'Wielki Próg Małej',
    'Junction 3',
    'Junction 12',
  ]);
});

test.each([
  ['malej prog', 'Wielki Próg Małej'],
  [" PIERRE'S hohle ", 'Pierre’s Höhle'],
  ['pítch 2', 'Pitch 2'],
  ['западный', 'Западный вход'],
  ['exit', 'Западный вход'],
  ['refuge', 'Junction 3'],
  ['12', 'Junction 12'],
])('%j finds %s', (query, expectedName) => {
  expect(searchNames(query)).toEqual([expectedName]);
});
