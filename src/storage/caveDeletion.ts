import type { Cave } from '../lib/cave/types';
import { SURVEY_DIRECTORY, type FileStore } from '../services/fileStore';
import type { KeyValueStore } from '../services/keyValueStore';
import { DiskFullError } from '../services/DiskFullError';
import { findCaveIds, findDeletionCaveIds, getCaveKeyPrefix, getDeletionKey } from './keys';
import { readRecord, removeMatchingKeys, writeRecords } from './records';
import { filePathsSchema } from './schemas';

export interface StorageServices {
  keyValueStore: KeyValueStore;
  fileStore: Pick<FileStore, 'listFiles' | 'deleteFile'>;
}

function getCaveFilePaths(cave: Cave): string[] {
  return [cave.imageUri, cave.thumbnailUri];
}

/** An unreadable cave's files are identified by the cave id that starts their names. */
async function findFilePaths(services: StorageServices, caveId: string): Promise<string[]> {
  const prefixes = ['.', '-'].map(separator => `${SURVEY_DIRECTORY}/${caveId}${separator}`);
  const paths = await services.fileStore.listFiles();
  return paths.filter(path => prefixes.some(prefix => path.startsWith(prefix)));
}

async function deleteFiles(services: StorageServices, filePaths: string[]): Promise<void> {
  await Promise.all(filePaths.map(path => services.fileStore.deleteFile(path)));
}

async function finishDeletion(
  services: StorageServices,
  caveId: string,
  filePaths: string[],
): Promise<void> {
  await deleteFiles(services, filePaths);
  await services.keyValueStore.removeMany([getDeletionKey(caveId)]);
}

/**
 * Removes the cave's keys in one transaction, then its files. If it rejects, the cave is intact.
 * `cave` is null when the cave's summary is unreadable.
 */
export async function deleteStoredCave(
  services: StorageServices,
  caveId: string,
  cave: Cave | null,
): Promise<void> {
  const store = services.keyValueStore;
  const filePaths = cave ? getCaveFilePaths(cave) : await findFilePaths(services, caveId);
  try {
    await writeRecords(store, { [getDeletionKey(caveId)]: filePaths });
  } catch (error) {
    // Deleting a cave is how the user frees space, so a full disk must not prevent it.
    if (!(error instanceof DiskFullError)) {
      throw error;
    }
  }
  await removeMatchingKeys(store, key => key.startsWith(getCaveKeyPrefix(caveId)));
  // The deletion is committed. The next launch repeats this step if it fails.
  await Promise.allSettled([finishDeletion(services, caveId, filePaths)]);
}

/** Finishes the deletions that a kill interrupted. One that fails is repeated on the next launch. */
export async function resumeDeletions(services: StorageServices, keys: string[]): Promise<void> {
  const storedCaveIds = findCaveIds(keys);
  const deletions = findDeletionCaveIds(keys).map(async caveId => {
    // A cave that still has keys was never deleted, and keeps its files.
    const filePaths = storedCaveIds.includes(caveId)
      ? []
      : await readRecord(services.keyValueStore, getDeletionKey(caveId), filePathsSchema);
    await finishDeletion(services, caveId, filePaths);
  });
  await Promise.allSettled(deletions);
}

/** Safe only if `allCaves` holds every stored cave and no import is running. */
export async function deleteStrayFiles(services: StorageServices, allCaves: Cave[]): Promise<void> {
  const referencedPaths = new Set(allCaves.flatMap(getCaveFilePaths));
  const paths = await services.fileStore.listFiles();
  await deleteFiles(
    services,
    paths.filter(path => !referencedPaths.has(path)),
  );
}
