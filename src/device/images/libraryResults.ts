import type { KeepLocalCopyResponse } from '@react-native-documents/picker';
import type { ImagePickerResponse } from 'react-native-image-picker';
import { ImportError } from '../../lib/import/ImportError';
import type { PickedFile } from '../../services/images';

export function convertLibraryResponse(response: ImagePickerResponse): PickedFile | null {
  if (response.didCancel) {
    return null;
  }
  if (response.errorCode === 'permission') {
    throw new ImportError('libraryDenied', 'The photo library permission is denied');
  }
  const uri = response.assets?.[0]?.uri;
  if (uri === undefined) {
    throw new Error(`The image picker failed: ${response.errorCode} ${response.errorMessage}`);
  }
  // The asset's fileName is a UUID or a media id.
  return { uri, name: null };
}

export function convertCopyResponse(
  copy: KeepLocalCopyResponse[number],
  name: string | null,
): PickedFile {
  if (copy.status === 'success') {
    return { uri: copy.localUri, name };
  }
  // Android refuses to copy an empty file.
  throw copy.copyError.startsWith('No data was copied')
    ? new ImportError('emptyFile', copy.copyError)
    : new Error(`keepLocalCopy failed: ${copy.copyError}`);
}

/** The PDF renderer rejects with a single code, so only the message shows a locked document. */
export function convertPdfError(error: unknown): unknown {
  return error instanceof Error && /password/i.test(error.message)
    ? new ImportError('passwordProtected', error.message)
    : error;
}
