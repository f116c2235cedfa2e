/** One AsyncStorage database, asked for no more keys at a time than SQLite takes. */
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '../../types/services';

/** Before Android 12, the system's SQLite refuses a statement with over 999 values. */
const KEYS_PER_CALL = 900;

export function openStorage(name: string): KeyValueStore {
  const database = createAsyncStorage(name);
  return {
    getAllKeys: () => database.getAllKeys(),
    async getMany(keys) {
      const parts = await Promise.all(inBatches(keys).map(batch => database.getMany(batch)));
      return Object.fromEntries(parts.flatMap(part => Object.entries(part)));
    },
    setMany: entries => database.setMany(entries),
    async removeMany(keys) {
      for (const batch of inBatches(keys)) await database.removeMany(batch);
    },
    clear: () => database.clear(),
  };
}

function inBatches(keys: string[]): string[][] {
  return Array.from({ length: Math.ceil(keys.length / KEYS_PER_CALL) }, (_, index) =>
    keys.slice(index * KEYS_PER_CALL, (index + 1) * KEYS_PER_CALL),
  );
}
