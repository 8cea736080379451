import fc from 'fast-check';
import { convertPathToUri, convertUriToPath } from '../../src/device/fileUri';

test('a percent-encoded file URI is decoded to its path', () => {
  expect(convertUriToPath('file:///cache/Gouffre%20M%C3%A9ru.pdf')).toBe('/cache/Gouffre Méru.pdf');
});

test('a path without a scheme is not decoded', () => {
  expect(convertUriToPath('/cache/100%25.jpg')).toBe('/cache/100%25.jpg');
});

test('a path with reserved characters becomes a valid URI', () => {
  expect(convertPathToUri('/My Files/plan #2.png')).toBe('file:///My%20Files/plan%20%232.png');
});

test('any absolute path survives conversion to a URI and back', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), name => {
      expect(convertUriToPath(convertPathToUri(`/${name}`))).toBe(`/${name}`);
    }),
  );
});
