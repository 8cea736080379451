import {
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  moveFile,
  readdir,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { SURVEY_DIRECTORY, type FileStore } from '../services/fileStore';
import { createPrivateDirectory } from './createPrivateDirectory';
import { convertPathToUri, convertUriToPath } from './fileUri';
import { rethrowStorageError } from './storageErrors';

function resolvePath(relativePath: string): string {
  return `${DocumentDirectoryPath}/${relativePath}`;
}

async function deleteIfExists(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

async function moveToDocuments(temporaryUri: string, relativePath: string): Promise<void> {
  const destinationPath = resolvePath(relativePath);
  await createPrivateDirectory(resolvePath(SURVEY_DIRECTORY));
  // moveFile overwrites an existing destination on Android but rejects on iOS.
  await deleteIfExists(destinationPath);
  await moveFile(convertUriToPath(temporaryUri), destinationPath);
}

async function listFiles(): Promise<string[]> {
  const directoryPath = resolvePath(SURVEY_DIRECTORY);
  const fileNames = (await exists(directoryPath)) ? await readdir(directoryPath) : [];
  return fileNames.map(fileName => `${SURVEY_DIRECTORY}/${fileName}`);
}

export function createFileStore(): FileStore {
  return {
    resolveUri: relativePath => convertPathToUri(resolvePath(relativePath)),
    moveToDocuments: (temporaryUri, relativePath) =>
      moveToDocuments(temporaryUri, relativePath).catch(rethrowStorageError),
    deleteFile: relativePath => deleteIfExists(resolvePath(relativePath)),
    deleteTemporaryFile: temporaryUri => deleteIfExists(convertUriToPath(temporaryUri)),
    listFiles,
    getFreeSpaceBytes: async () => (await getFSInfo()).freeSpace,
  };
}
