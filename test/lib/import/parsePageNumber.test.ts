import { parsePageNumber } from '../../../src/lib/import/parsePageNumber';

test('page numbers count from 1', () => {
  expect(parsePageNumber(' 12 ', 12)).toEqual({ pageIndex: 11 });
});

test.each(['', '0', '13', '-1', '2.5', 'two'])('"%s" is refused with the valid range', text => {
  expect(parsePageNumber(text, 12)).toEqual({ error: 'Enter a page from 1 to 12.' });
});
