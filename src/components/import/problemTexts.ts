import type { ImportProblem } from '../../lib/import/ImportError';
import { MAX_FILE_MEGABYTES, MAX_MEGAPIXELS } from '../../lib/import/limits';

/** For each problem, its cause and what to do next. */
export const PROBLEM_TEXTS: Record<ImportProblem, { message: string; detail: string }> = {
  emptyFile: {
    message: 'That file is empty',
    detail: 'It may not have finished downloading. Get a fresh copy and try again.',
  },
  fileTooLarge: {
    message: 'That file is too large',
    detail: `Karstway opens files of up to ${MAX_FILE_MEGABYTES} MB. Export a smaller copy and try again.`,
  },
  tooManyPixels: {
    message: 'That image is too large',
    detail: `Karstway opens images of up to ${MAX_MEGAPIXELS} megapixels. Export a smaller copy and try again.`,
  },
  unsupportedFormat: {
    message: 'Karstway can’t open that kind of file',
    detail: 'Use PDF, JPEG, PNG, HEIC or WebP.',
  },
  corruptFile: {
    message: 'That file is damaged',
    detail: 'Its picture can’t be read. Get a fresh copy and try again.',
  },
  passwordProtected: {
    message: 'That PDF is password-protected',
    detail: 'Save a copy without the password, and import that.',
  },
  diskFull: {
    message: 'Not enough space to save image',
    detail: 'Nothing was saved. Free some space on this phone and try again.',
  },
  libraryDenied: {
    message: 'Allow photo access',
    detail:
      'Karstway needs your photo library to open the survey you choose. It reads only that picture, which stays on this phone.',
  },
  cameraDenied: {
    message: 'Allow camera access',
    detail:
      'Karstway needs the camera to photograph a paper survey. The photo stays on this phone.',
  },
  cameraFailed: {
    message: 'The camera isn’t available',
    detail: 'Close other apps that use it and try again, or choose a photo or a file.',
  },
  readFailed: {
    message: 'That file couldn’t be opened',
    detail: 'If it is kept in the cloud, download it to this phone first.',
  },
  saveFailed: {
    message: 'The survey couldn’t be saved',
    detail: 'Close other apps to free some memory, and try again.',
  },
};
