export type ImportProblem =
  | 'emptyFile'
  | 'fileTooLarge'
  | 'tooManyPixels'
  | 'unsupportedFormat'
  | 'corruptFile'
  | 'passwordProtected'
  | 'diskFull'
  | 'libraryDenied'
  | 'cameraDenied'
  | 'cameraFailed'
  | 'readFailed'
  | 'saveFailed';

/** An import failure whose cause the screen can name. */
export class ImportError extends Error {
  readonly problem: ImportProblem;

  constructor(problem: ImportProblem, message: string) {
    super(message);
    this.name = 'ImportError';
    this.problem = problem;
  }
}

export function getImportProblem(error: unknown, defaultProblem: ImportProblem): ImportProblem {
  return error instanceof ImportError ? error.problem : defaultProblem;
}
