import { mkdir } from '@dr.pogodin/react-native-fs';

/**
 * Creates the directory at `path` if it is missing, and excludes it from iOS backups.
 * On Android the manifest disables backups for the whole app.
 */
export function createPrivateDirectory(path: string): Promise<void> {
  return mkdir(path, { NSURLIsExcludedFromBackupKey: true });
}
