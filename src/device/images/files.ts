import {
  CachesDirectoryPath,
  read,
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { FILE_HEAD_BYTE_COUNT } from '../../lib/import/fileFormat';
import type { FileInfo } from '../../services/images';
import { convertUriToPath } from '../fileUri';
import { isImportTemporaryFile } from './temporaryFileNames';

export async function readFileInfo(uri: string): Promise<FileInfo> {
  const path = convertUriToPath(uri);
  const { size } = await stat(path);
  // On Android, `read` rejects for an empty file. The "ascii" encoding decodes as Latin-1.
  const head = size === 0 ? '' : await read(path, FILE_HEAD_BYTE_COUNT, 0, 'ascii');
  return { sizeBytes: size, head };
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
