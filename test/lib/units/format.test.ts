import { formatEditDate } from '../../../src/lib/formatEditDate';
import { formatDuration, formatLength } from '../../../src/lib/units';

test.each([
  [4.46, 'm', '4.5 m'],
  [312.4, 'm', '312 m'],
  [999.7, 'm', '1 km'],
  [1240, 'm', '1.2 km'],
  [14, 'ft', '46 ft'],
  [2414, 'ft', '1.5 mi'],
] as const)('%d m in %s is "%s"', (lengthM, unit, expected) => {
  expect(formatLength(lengthM, unit)).toBe(expected);
});

test.each([
  [48, '48 min'],
  [120, '2 h'],
  [96, '1 h 36 min'],
])('%d minutes is "%s"', (totalMinutes, expected) => {
  expect(formatDuration(totalMinutes)).toBe(expected);
});

test.each([
  ['2026-03-10T00:05', 'today'],
  ['2026-03-09T23:55', 'yesterday'],
  ['2026-01-04T12:00', '4 Jan'],
  ['2025-12-28T12:00', '28 Dec 2025'],
])('on 10 March 2026, an edit at %s was made "%s"', (localTime, expected) => {
  expect(formatEditDate(new Date(localTime), new Date('2026-03-10T09:00'))).toBe(expected);
});
