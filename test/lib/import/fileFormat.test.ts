import sharp from 'sharp';
import {
  detectSurveyFormat,
  getIntermediateFormat,
  isTruncated,
} from '../../../src/lib/import/fileFormat';

async function encodeImage(format: 'jpeg' | 'png' | 'webp' | 'tiff' | 'gif') {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'white' } });
  return (await image.toFormat(format).toBuffer()).toString('latin1');
}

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

describe.each(['png', 'webp'] as const)('a real %s file', format => {
  function checkTruncation(bytes: string) {
    return isTruncated(format, { sizeBytes: bytes.length, head: bytes, tail: bytes });
  }

  test('is complete', async () => {
    expect(checkTruncation(await encodeImage(format))).toBe(false);
  });

  test('is complete with data appended', async () => {
    expect(checkTruncation(`${await encodeImage(format)}trailer`)).toBe(false);
  });

  test('is truncated without its last bytes', async () => {
    expect(checkTruncation((await encodeImage(format)).slice(0, -8))).toBe(true);
  });
});
