import { classifyStorageError } from '../../src/device/storageErrors';
import { DiskFullError } from '../../src/services/DiskFullError';

function createNativeError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

test.each([
  [
    'an Android file write',
    createNativeError('RNFS', 'write failed: ENOSPC (No space left on device)'),
  ],
  [
    'an iOS file write in French',
    createNativeError('NSCocoaErrorDomain:640', 'Espace insuffisant'),
  ],
  ['an iOS POSIX call', createNativeError('NSPOSIXErrorDomain:28', 'Espace insuffisant')],
  ['an Android database write', new Error('database or disk is full (code 13 SQLITE_FULL)')],
  ['an iOS database write', new Error('Error code: 13, message: database or disk is full')],
])('a full disk during %s is classified as diskFull', (_operation, error) => {
  expect(classifyStorageError(error)).toBeInstanceOf(DiskFullError);
});

test.each([
  createNativeError('ENOENT', "ENOENT: no such file or directory, open '/cache/640.jpg'"),
  createNativeError('NSCocoaErrorDomain:6400', 'Unknown error'),
  new Error('database disk image is malformed'),
  'a rejection that is not an Error',
])('an unrelated failure is returned unchanged: %s', error => {
  expect(classifyStorageError(error)).toBe(error);
});
