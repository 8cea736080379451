import { computePassageCost, estimateMinutes } from '../../../src/lib/routing';

test.each([
  ['walk', 'none', 20],
  ['stoop', 'none', 30],
  ['crawl', 'none', 60],
  ['squeeze', 'none', 100],
  ['climb', 'none', 80],
  ['pitch', 'none', 160],
  ['water', 'none', 50],
  ['crawl', 'low', 90],
  ['crawl', 'high', 180],
] as const)('20 m of %s with flood risk %s costs %d', (type, floodRisk, expectedCost) => {
  expect(computePassageCost({ lengthM: 20, type, floodRisk })).toBe(expectedCost);
});

test('minutes are rounded up', () => {
  expect(estimateMinutes(30.01, 10)).toBe(4);
});

test('floating-point noise does not add a minute', () => {
  expect(estimateMinutes((0.1 + 0.2) * 100, 10)).toBe(3);
});

test('no cost takes no time', () => {
  expect(estimateMinutes(0, 10)).toBe(0);
});
