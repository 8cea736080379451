export type ServiceErrorCode =
  'diskFull' | 'permissionDenied' | 'corruptFile' | 'passwordProtected';

/** A device failure whose cause the app can explain to the user. */
export class ServiceError extends Error {
  readonly code: ServiceErrorCode;

  constructor(code: ServiceErrorCode, message: string) {
    super(message);
    this.name = 'ServiceError';
    this.code = code;
  }
}

export function hasErrorCode(error: unknown, code: ServiceErrorCode): boolean {
  return error instanceof ServiceError && error.code === code;
}
