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

  constructor(problem: ImportProblem, message: string, options?: { cause: unknown }) {
    super(message, options);
    this.name = 'ImportError';
    this.problem = problem;
  }
}
