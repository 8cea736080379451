import { suggestCaveName } from '../../../src/lib/import/suggestCaveName';

test.each([
  ['otter-sink.pdf', 'Otter Sink'],
  ['OFD_2 plan.JPEG', 'OFD 2 Plan'],
  ["pierre's pot.png", "Pierre's Pot"],
  ['śnieżna.webp', 'Śnieżna'],
])('%s suggests %s', (fileName, expectedName) => {
  expect(suggestCaveName(fileName)).toBe(expectedName);
});

test.each([null, 'IMG_2041.HEIC', '20270111_093012.jpg', 'Scan 3.pdf', `${'x'.repeat(61)}.png`])(
  '%s suggests nothing',
  fileName => {
    expect(suggestCaveName(fileName)).toBe('');
  },
);
