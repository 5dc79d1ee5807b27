import type { KeyValueStorage } from '@/services/storage';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

/** AsyncStorage's own web build uses localStorage, which cannot hold the catalogue. */
export function createBrowserStorage(): KeyValueStorage {
  const store = createStore('hanmadi-storage', 'values');
  return {
    getItem: async (key) => (await get<string>(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    getAllKeys: () => keys<string>(store),
    multiRemove: (removedKeys) => delMany([...removedKeys], store),
  };
}
