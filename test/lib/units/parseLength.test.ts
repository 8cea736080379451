import fc from 'fast-check';
import { formatLengthInput, LENGTH_UNITS, parseLength, parseNumber } from '../../../src/lib/units';

test.each([
  '12.5',
  '12,5',
  ' 12.5 m ',
  '12,5m',
  '12.5 Metres',
  '+12.50',
  '１２．５',
  '12.5\u00a0m\n',
  '1250 cm',
])('%j is 12.5 m', text => {
  expect(parseLength(text, 'm')).toEqual({ lengthM: 12.5 });
});

test.each(['40 ft', '40ft', '40 feet', "40'", '40’'])('%j is converted from feet', text => {
  expect(parseLength(text, 'm')).toEqual({ lengthM: 12.192 });
});

test('a bare number is in the default unit', () => {
  expect(parseLength('40', 'ft')).toEqual({ lengthM: 12.192 });
});

test('a typed unit takes precedence over the default unit', () => {
  expect(parseLength('40 m', 'ft')).toEqual({ lengthM: 40 });
});

test.each([
  ['1 000', 1000],
  ['1,000.5', 1000.5],
  ['1.000,5', 1000.5],
  ['0,125', 0.125],
  ['.5', 0.5],
  ['12.', 12],
  ['10000', 10_000],
])('%j is unambiguous', (text, lengthM) => {
  expect(parseLength(text, 'm')).toEqual({ lengthM });
});

test.each([
  ['1,000', '“1,000” could mean 1000 or 1. Type 1000 or 1.'],
  ['', 'Enter a length.'],
  ['0', 'The length must be greater than 0.'],
  ['-5', 'The length must be greater than 0.'],
  ['10000.1', 'The length must be at most 10000 m.'],
  ['12 yd', '“yd” is not a unit Karstway knows. Use m or ft.'],
])('%j is refused with its cause', (text, error) => {
  expect(parseLength(text, 'm')).toEqual({ error });
});

test.each(['ten', '1e3', '0x10', '1.2.3', '12 5', '5-7', 'Infinity', '5 ft 6', 'm'])(
  '%j is refused, not truncated',
  text => {
    expect(parseLength(text, 'm')).toEqual({ error: expect.stringContaining('is not a number') });
  },
);

test('a typographic minus sign makes a number negative', () => {
  expect(parseNumber('−2,5')).toEqual({ value: -2.5 });
});

test('any text gives either an error or a length within the limits', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'0123456789.,- mft') });
  fc.assert(
    fc.property(texts, text => {
      const parsed = parseLength(text, 'm');
      return 'error' in parsed || (parsed.lengthM > 0 && parsed.lengthM <= 10_000);
    }),
  );
});

test('the initial text of a length input parses back to that length', () => {
  const lengthsM = fc.double({ min: 0.1, max: 9999, noNaN: true });
  fc.assert(
    fc.property(lengthsM, fc.constantFrom(...LENGTH_UNITS), (lengthM, unit) => {
      expect(parseLength(formatLengthInput(lengthM, unit), unit)).toEqual({
        lengthM: expect.closeTo(lengthM, 1),
      });
    }),
  );
});
