import { createStore, delMany, entries, getMany, keys, set } from 'idb-keyval';

import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

/** IndexedDB answers each key in a task of its own, where a phone answers all of them at once. */
const MAX_SINGLE_REQUEST_COUNT = 50;

/** On IndexedDB, because five years of records exceed the 5 MB of `localStorage`. */
export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, 'values');

  async function readValues(requestedKeys: readonly string[]): Promise<(string | undefined)[]> {
    if (requestedKeys.length <= MAX_SINGLE_REQUEST_COUNT) return getMany([...requestedKeys], store);
    const valuesByKey = new Map(await entries<string, string>(store));
    return requestedKeys.map((key) => valuesByKey.get(key));
  }

  return {
    getKeys: () => keys<string>(store),
    getValues: async (requestedKeys) =>
      (await readValues(requestedKeys)).map((value) => value ?? null),
    setValue: (key, value) => set(key, value, store),
    removeValues: (removedKeys) => delMany([...removedKeys], store),
  };
}
