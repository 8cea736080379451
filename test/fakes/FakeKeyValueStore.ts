import type { KeyValueStore } from '../../src/services/keyValueStore';
import { DiskFullError } from '../../src/services/DiskFullError';

export class FakeKeyValueStore implements KeyValueStore {
  readonly values = new Map<string, string>();
  /** The keys of each getMany call. */
  readonly readLog: string[][] = [];
  /** The keys of each successful setMany call. */
  readonly writeLog: string[][] = [];
  /** getMany rejects when it is asked for one of these keys. */
  readonly unreadableKeys = new Set<string>();

  /** Rejects getMany and getAllKeys. */
  failReads = false;
  /** Rejects setMany and removeMany. */
  failWrites = false;
  /** Rejects setMany with DiskFullError. */
  isDiskFull = false;
  /** Rejects a setMany that has a larger value, in UTF-8 bytes. */
  maxValueBytes = 1024 * 1024;

  async getMany(keys: string[]): Promise<Record<string, string | null>> {
    this.readLog.push(keys);
    if (this.failReads || keys.some(key => this.unreadableKeys.has(key))) {
      throw new Error(`Simulated read failure for keys ${keys.join(', ')}`);
    }
    return Object.fromEntries(keys.map(key => [key, this.values.get(key) ?? null]));
  }

  async getAllKeys(): Promise<string[]> {
    if (this.failReads) {
      throw new Error('Simulated read failure for getAllKeys');
    }
    return [...this.values.keys()];
  }

  async setMany(entries: Record<string, string>): Promise<void> {
    if (this.isDiskFull) {
      throw new DiskFullError('Simulated full disk');
    }
    this.assertWritable();
    // Encoding replaces lone surrogates, as a native store does.
    const buffers = Object.entries(entries).map(([key, text]) => [key, Buffer.from(text)] as const);
    for (const [key, buffer] of buffers) {
      if (buffer.length > this.maxValueBytes) {
        throw new Error(`${key} has ${buffer.length} bytes, above ${this.maxValueBytes}`);
      }
    }
    buffers.forEach(([key, buffer]) => this.values.set(key, buffer.toString()));
    this.writeLog.push(Object.keys(entries));
  }

  async removeMany(keys: string[]): Promise<void> {
    this.assertWritable();
    keys.forEach(key => this.values.delete(key));
  }

  private assertWritable(): void {
    if (this.failWrites) {
      throw new Error('Simulated write failure');
    }
  }
}
