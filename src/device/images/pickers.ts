import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { assertFileNotTooLarge } from '../../lib/import/limits';
import type { PickedFile } from '../../services/images';
import { convertCopyResponse, convertLibraryResponse } from './libraryResults';

/** Fixed, because the PDF renderer does not percent-decode a URI on Android. */
const COPY_FILE_NAME = 'survey.bin';

export async function pickFromLibrary(): Promise<PickedFile | null> {
  const response = await launchImageLibrary({
    mediaType: 'photo',
    // "compatible" has iOS convert HEIC and RAW to JPEG. On Android it would decode the whole photo.
    assetRepresentationMode: Platform.OS === 'ios' ? 'compatible' : 'current',
  });
  return convertLibraryResponse(response);
}

async function pickDocument(): Promise<DocumentPickerResponse | null> {
  try {
    // On iOS `keepLocalCopy` moves its input. The "import" mode makes that a copy, not the original.
    const [document] = await pick({ mode: 'import', type: [types.images, types.pdf] });
    return document;
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
}

export async function pickFromFiles(): Promise<PickedFile | null> {
  const document = await pickDocument();
  if (document === null) {
    return null;
  }
  assertFileNotTooLarge(document.size ?? 0);
  const [copy] = await keepLocalCopy({
    files: [{ uri: document.uri, fileName: COPY_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  return convertCopyResponse(copy, document.name);
}
