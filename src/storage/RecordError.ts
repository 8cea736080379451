export type ReadFailureReason = 'readFailed' | 'damaged' | 'newerVersion';

/** A stored value that was read and cannot be used. */
export class RecordError extends Error {
  readonly reason: ReadFailureReason;

  constructor(reason: 'damaged' | 'newerVersion', message: string) {
    super(message);
    this.name = 'RecordError';
    this.reason = reason;
  }
}

/** Any error other than a RecordError came from the key-value store, and may be transient. */
export function getReadFailureReason(error: unknown): ReadFailureReason {
  return error instanceof RecordError ? error.reason : 'readFailed';
}
