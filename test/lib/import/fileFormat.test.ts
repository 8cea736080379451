import { detectSurveyFormat, getIntermediateFormat } from '../../../src/lib/import/fileFormat';
import { encodeImage } from './encodeImage';

test.each(['jpeg', 'png', 'webp'] as const)('a real %s file is recognised', async format => {
  expect(detectSurveyFormat(await encodeImage(format))).toBe(format);
});

test.each(['tiff', 'gif'] as const)('a real %s file is not supported', async format => {
  expect(detectSurveyFormat(await encodeImage(format))).toBeNull();
});

test('HEIC is told apart from a video in the same container', () => {
  expect(detectSurveyFormat('\0\0\0\x18ftypheic')).toBe('heic');
  expect(detectSurveyFormat('\0\0\0\x18ftypmp42')).toBeNull();
});

test('a PDF is recognised after leading bytes', () => {
  expect(detectSurveyFormat('\xEF\xBB\xBF\n%PDF-1.4')).toBe('pdf');
});

test.each(['png', 'webp', 'heic'] as const)(
  '%s keeps its transparency until it is flattened',
  format => {
    expect(getIntermediateFormat(format)).toBe('png');
  },
);
