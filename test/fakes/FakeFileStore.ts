import type { FileStore } from '../../src/services/fileStore';
import { DiskFullError } from '../../src/services/DiskFullError';

/** An in-memory file store. A file's content is any value, such as a fake image's description. */
export class FakeFileStore implements FileStore {
  documentsUri = 'file:///documents';
  freeSpaceBytes = 10e9;
  /** Makes writes fail regardless of `freeSpaceBytes`. */
  isDiskFull = false;
  /** Keyed by relative path. */
  documents = new Map<string, unknown>();
  /** Keyed by URI. */
  temporaryFiles = new Map<string, unknown>();

  resolveUri(relativePath: string) {
    return `${this.documentsUri}/${relativePath}`;
  }

  async moveToDocuments(temporaryUri: string, relativePath: string) {
    if (this.isDiskFull) {
      throw new DiskFullError(`No space left for ${relativePath}`);
    }
    if (!this.temporaryFiles.has(temporaryUri)) {
      throw new Error(`${temporaryUri} does not exist`);
    }
    this.documents.set(relativePath, this.temporaryFiles.get(temporaryUri));
    this.temporaryFiles.delete(temporaryUri);
  }

  async deleteFile(relativePath: string) {
    this.documents.delete(relativePath);
  }

  async deleteTemporaryFile(temporaryUri: string) {
    this.temporaryFiles.delete(temporaryUri);
  }

  async listFiles() {
    return [...this.documents.keys()];
  }

  async getFreeSpaceBytes() {
    return this.freeSpaceBytes;
  }
}
