/** Calls are not ordered. A write rejects with DiskFullError when there is no space. */
export interface KeyValueStore {
  /** Maps each of `keys` to its value, or to null if the key is absent. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  /** Writes all of `entries` in one transaction. */
  setMany(entries: Record<string, string>): Promise<void>;
  /** Removes all of `keys` in one transaction. */
  removeMany(keys: string[]): Promise<void>;
  getAllKeys(): Promise<string[]>;
}
