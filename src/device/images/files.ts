import {
  CachesDirectoryPath,
  read,
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  FILE_HEAD_BYTE_COUNT,
  FILE_TAIL_BYTE_COUNT,
  type FileInfo,
} from '../../lib/import/fileFormat';
import { convertUriToPath } from '../fileUri';
import { isImportTemporaryFile } from './temporaryFileNames';

export async function readFileInfo(uri: string): Promise<FileInfo> {
  const path = convertUriToPath(uri);
  const { size } = await stat(path);
  if (size === 0) {
    // On Android, `read` rejects for an empty file.
    return { sizeBytes: 0, head: '', tail: '' };
  }
  // The "ascii" encoding decodes as Latin-1.
  return {
    sizeBytes: size,
    head: await read(path, FILE_HEAD_BYTE_COUNT, 0, 'ascii'),
    tail: await read(path, FILE_TAIL_BYTE_COUNT, Math.max(0, size - FILE_TAIL_BYTE_COUNT), 'ascii'),
  };
}

export async function deleteTemporaryFiles(): Promise<void> {
  // On Android these are the same directory.
  for (const directoryPath of new Set([CachesDirectoryPath, TemporaryDirectoryPath])) {
    const entries = await readDir(directoryPath);
    await Promise.all(
      entries.filter(entry => isImportTemporaryFile(entry.name)).map(entry => unlink(entry.path)),
    );
  }
}
