import { ImportError, type ImportProblem } from '../../lib/import/ImportError';
import { DiskFullError } from '../DiskFullError';
import type { FileStore } from '../fileStore';

/** Below this the disk counts as full: the system reserves some of the space that it reports. */
const MIN_FREE_SPACE_BYTES = 20e6;

/** Several native libraries ignore a failed write and return a truncated file, so callers check. */
export async function assertFreeSpace(fileStore: FileStore): Promise<void> {
  const freeBytes = await fileStore.getFreeSpaceBytes();
  if (freeBytes < MIN_FREE_SPACE_BYTES) {
    throw new ImportError('diskFull', `freeBytes ${freeBytes} is below ${MIN_FREE_SPACE_BYTES}`);
  }
}

/**
 * Runs a step that writes files, and rejects only with an ImportError. Native errors have no
 * reliable code for a full disk, so the free space decides between that and `defaultProblem`.
 */
export async function runImportStep<Result>(
  fileStore: FileStore,
  defaultProblem: ImportProblem,
  step: () => Promise<Result>,
): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    if (error instanceof ImportError) {
      throw error;
    }
    const isDiskFull =
      error instanceof DiskFullError ||
      (await fileStore.getFreeSpaceBytes()) < MIN_FREE_SPACE_BYTES;
    throw new ImportError(isDiskFull ? 'diskFull' : defaultProblem, String(error));
  }
}
