import { parseLabel, parseName, parseNote } from '../../../src/lib/cave/parseText';

test('a name is trimmed and joined into one line', () => {
  expect(parseName('  Otter\r\n Sink\t')).toEqual({ text: 'Otter Sink' });
});

test('a name of white space is refused', () => {
  expect(parseName(' \n ')).toEqual({ error: 'Enter a name.' });
});

test('an emoji counts as one character', () => {
  expect(parseName('🦇'.repeat(60))).toEqual({ text: '🦇'.repeat(60) });
});

test('a label may be empty', () => {
  expect(parseLabel(' ')).toEqual({ text: '' });
});

test('a label over 40 characters is refused', () => {
  expect(parseLabel('x'.repeat(41))).toEqual({ error: 'Use at most 40 characters. This has 41.' });
});

test('a note keeps its line breaks', () => {
  expect(parseNote('Bolt on the left.\n20 m rope. ')).toEqual({
    text: 'Bolt on the left.\n20 m rope.',
  });
});
