import {
  CachesDirectoryPath,
  read,
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { ByteReader } from '../../lib/import/truncation';
import { convertUriToPath } from '../fileUri';
import { isImportTemporaryFile } from './temporaryFileNames';

export async function openByteReader(uri: string): Promise<ByteReader> {
  const path = convertUriToPath(uri);
  return {
    sizeBytes: (await stat(path)).size,
    // The "ascii" encoding decodes as Latin-1.
    readBytes: (offset, byteCount) => read(path, byteCount, offset, 'ascii'),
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
