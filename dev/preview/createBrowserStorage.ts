import { createStore, delMany, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

/** On IndexedDB, because five years of records exceed the 5 MB of `localStorage`. */
export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');
  return {
    getKeys: () => keys<string>(store),
    async getValues(requestedKeys) {
      const values = await getMany<string | undefined>([...requestedKeys], store);
      return values.map((value) => value ?? null);
    },
    setValue: (key, value) => set(key, value, store),
    removeValues: (removedKeys) => delMany([...removedKeys], store),
  };
}
