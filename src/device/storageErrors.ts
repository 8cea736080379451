import { DiskFullError } from '../services/DiskFullError';

/** Neither storage library has an error code of its own for a full disk. */
const DISK_FULL_PATTERNS = [
  // POSIX errno 28, as Android and iOS report it.
  /ENOSPC|No space left on device|NSPOSIXErrorDomain:28\b/,
  // NSFileWriteOutOfSpaceError. Its message is localised, so only the code identifies it.
  /NSCocoaErrorDomain:640\b/,
  // SQLite result code 13.
  /SQLITE_FULL|database or disk is full/,
];

/** Returns DiskFullError if the native `error` reports a full disk, else `error`. */
export function classifyStorageError(error: unknown): unknown {
  if (!(error instanceof Error)) {
    return error;
  }
  const description = 'code' in error ? `${error.code} ${error.message}` : error.message;
  const isDiskFull = DISK_FULL_PATTERNS.some(pattern => pattern.test(description));
  return isDiskFull ? new DiskFullError(description) : error;
}

export function rethrowStorageError(error: unknown): never {
  throw classifyStorageError(error);
}
