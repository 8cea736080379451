import {
  convertCopyResponse,
  convertLibraryResponse,
  convertPdfError,
} from '../../../src/device/images/libraryResults';

const SOURCE_URI = 'content://documents/7';

describe('the photo picker', () => {
  test('yields its copy, never the original', () => {
    const asset = { uri: 'file:///cache/copy.jpg', originalPath: '/DCIM/original.jpg' };

    expect(convertLibraryResponse({ assets: [asset] })).toEqual({ uri: asset.uri, name: null });
  });

  test('yields null when cancelled', () => {
    expect(convertLibraryResponse({ didCancel: true })).toBeNull();
  });

  test('reports a denied permission', () => {
    expect(() => convertLibraryResponse({ errorCode: 'permission' })).toThrow(
      expect.objectContaining({ problem: 'libraryDenied' }),
    );
  });

  test('throws any other failure', () => {
    expect(() =>
      convertLibraryResponse({ errorCode: 'others', errorMessage: 'Activity error' }),
    ).toThrow('Activity error');
  });
});

describe('the documents picker', () => {
  test('yields its copy, never the original', () => {
    const copy = {
      status: 'success',
      sourceUri: SOURCE_URI,
      localUri: 'file:///cache/survey',
    } as const;

    expect(convertCopyResponse(copy, 'plan.pdf')).toEqual({ uri: copy.localUri, name: 'plan.pdf' });
  });

  test('reports an empty file on Android', () => {
    const copyError = 'No data was copied to the destination file';

    expect(() =>
      convertCopyResponse({ status: 'error', sourceUri: SOURCE_URI, copyError }, null),
    ).toThrow(expect.objectContaining({ problem: 'emptyFile' }));
  });
});

describe('the PDF renderer', () => {
  test('reports a locked document', () => {
    expect(convertPdfError(new Error('password required or incorrect password'))).toMatchObject({
      problem: 'passwordProtected',
    });
  });

  test('passes on any other failure', () => {
    const error = new Error('Data is not a valid PDF');

    expect(convertPdfError(error)).toBe(error);
  });
});
