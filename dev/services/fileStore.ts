import { createStore, del, entries, set } from 'idb-keyval';
import type { FileStore } from '../../src/services/fileStore';
import type { Simulator } from '../simulator/Simulator';

const FREE_SPACE_BYTES = 16e9;

export async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** Keeps documents in IndexedDB. Every URI, temporary or not, is an object URL. */
export class BrowserFileStore implements FileStore {
  private readonly store = createStore('karstway-files', 'files');
  private readonly urisByPath = new Map<string, string>();
  private readonly temporaryUris = new Set<string>();

  private constructor(private readonly simulator: Simulator) {}

  static async open(simulator: Simulator): Promise<BrowserFileStore> {
    const fileStore = new BrowserFileStore(simulator);
    for (const [relativePath, blob] of await entries<string, Blob>(fileStore.store)) {
      fileStore.urisByPath.set(relativePath, URL.createObjectURL(blob));
    }
    return fileStore;
  }

  resolveUri(relativePath: string): string {
    // As on a phone, the URI of a missing file fails only when it is read.
    return this.urisByPath.get(relativePath) ?? 'data:,';
  }

  async moveToDocuments(temporaryUri: string, relativePath: string): Promise<void> {
    this.simulator.assertDiskHasSpace();
    const blob = await readBlob(temporaryUri);
    await set(relativePath, blob, this.store);
    this.urisByPath.set(relativePath, URL.createObjectURL(blob));
    await this.deleteTemporaryFile(temporaryUri);
  }

  async deleteFile(relativePath: string): Promise<void> {
    await del(relativePath, this.store);
    this.urisByPath.delete(relativePath);
  }

  async deleteTemporaryFile(temporaryUri: string): Promise<void> {
    URL.revokeObjectURL(temporaryUri);
    this.temporaryUris.delete(temporaryUri);
  }

  async deleteTemporaryFiles(): Promise<void> {
    await Promise.all([...this.temporaryUris].map(uri => this.deleteTemporaryFile(uri)));
  }

  /** Returns the file's URI. */
  writeTemporaryFile(blob: Blob): string {
    this.simulator.assertDiskHasSpace();
    const uri = URL.createObjectURL(blob);
    this.temporaryUris.add(uri);
    return uri;
  }

  async listFiles(): Promise<string[]> {
    return [...this.urisByPath.keys()];
  }

  async getFreeSpaceBytes(): Promise<number> {
    return this.simulator.getState().isDiskFull ? 0 : FREE_SPACE_BYTES;
  }
}
