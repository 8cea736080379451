/** A write failed because the device has no space left. */
export class DiskFullError extends Error {
  readonly name = 'DiskFullError';
}
