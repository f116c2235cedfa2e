/** The phone's stores, on IndexedDB, since localStorage is too small for the cache. */
import { clear, createStore, delMany, getMany, keys, setMany } from 'idb-keyval';
import type { KeyValueStore } from '../../src/types/services';

export function createStorage(databaseName: string): KeyValueStore {
  const store = createStore(databaseName, 'records');
  return {
    getAllKeys: () => keys<string>(store),
    async getMany(wanted) {
      const values = await getMany<string | undefined>(wanted, store);
      return Object.fromEntries(wanted.map((key, index) => [key, values[index] ?? null]));
    },
    setMany: entries => setMany(Object.entries(entries), store),
    removeMany: unwanted => delMany(unwanted, store),
    clear: () => clear(store),
  };
}
