import {
  computeNorthOffsetDeg,
  measureSpan,
  parseDeclination,
  parseNorthOffset,
} from '../../../src/lib/map/calibration';

const ORIGIN = { x: 0, y: 0 };

test('a span of exactly 20 px is accepted', () => {
  expect(measureSpan([ORIGIN, { x: 12, y: 16 }])).toEqual({ spanPx: 20 });
});

test('a span just under 20 px is refused', () => {
  expect(measureSpan([ORIGIN, { x: 19.9, y: 0 }])).toHaveProperty('error');
});

test.each([
  ['0', 0],
  [' 359° ', 359],
  ['045', 45],
  ['90,0', 90],
  ['12 degrees', 12],
])('north %j is %d', (text, value) => {
  expect(parseNorthOffset(text)).toEqual({ value });
});

test.each(['', '360', '-1', '12.5', '12,5', '1,000', '12abc'])('north %j is refused', text => {
  expect(parseNorthOffset(text)).toHaveProperty('error');
});

test.each([
  ['', 'west', 0],
  ['0', 'west', 0],
  ['2,5', 'east', 2.5],
  [' 2.5° ', 'west', -2.5],
  ['-3', 'east', -3],
  ['-3', 'west', -3],
  ['+3', 'west', 3],
  ['3°W', 'east', -3],
  ['3 east', 'west', 3],
] as const)('declination %j with %s selected is %d', (text, direction, value) => {
  expect(parseDeclination(text, direction)).toEqual({ value });
});

test.each(['91', '1,000', '-3 E', 'west', '3 N'])('declination %j is refused', text => {
  expect(parseDeclination(text, 'east')).toHaveProperty('error');
});

test.each([
  [0, -1, 0],
  [1, 0, 90],
  [0, 1, 180],
  [-1, 0, 270],
  [-0.001, -1, 0],
])('an arrow towards (%d, %d) is %d°', (x, y, expectedDeg) => {
  expect(computeNorthOffsetDeg(ORIGIN, { x, y })).toBe(expectedDeg);
});
