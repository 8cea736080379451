import { LibraryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import type { KeyValueStore } from '../services/keyValueStore';
import { createPrivateDirectory } from './createPrivateDirectory';
import { rethrowStorageError } from './storageErrors';

const DATABASE_NAME = 'karstway';

export function createKeyValueStore(): KeyValueStore {
  if (Platform.OS === 'ios') {
    // Not awaited: the caves must open even if this fails, and the next launch repeats it.
    createPrivateDirectory(`${LibraryDirectoryPath}/Application Support/async-storage`).catch(
      error => console.warn('Could not exclude the database directory from backups', error),
    );
  }

  // Not the default export: that legacy store can delete its database after a failed open.
  const storage = createAsyncStorage(DATABASE_NAME);
  return {
    getMany: async keys => {
      const values = await storage.getMany(keys);
      return Object.fromEntries(keys.map(key => [key, values[key] ?? null]));
    },
    setMany: entries => storage.setMany(entries).catch(rethrowStorageError),
    removeMany: keys => storage.removeMany(keys).catch(rethrowStorageError),
    getAllKeys: () => storage.getAllKeys(),
  };
}
