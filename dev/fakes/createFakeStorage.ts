import type { KeyValueStorage } from '@/services/keyValueStorage/KeyValueStorage';

/** Android stores a larger value, then fails to read it. */
const MAX_READABLE_BYTES = 2 * 1024 * 1024;

export type StorageOperation = 'read' | 'write';

/** Called before each operation. Returning true rejects it. */
type FailurePredicate = (operation: StorageOperation, keys: readonly string[]) => boolean;

function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getKeys: async () => [...values.keys()],
    getValues: async (keys) => keys.map((key) => values.get(key) ?? null),
    setValue: async (key, value) => void values.set(key, value),
    removeValues: async (keys) => keys.forEach((key) => values.delete(key)),
  };
}

function isReadable(value: string | null): boolean {
  return (
    !value ||
    value.length * 3 <= MAX_READABLE_BYTES ||
    new TextEncoder().encode(value).length <= MAX_READABLE_BYTES
  );
}

/** Adds Android's per-value limit and injectable failures to `backingStorage`. */
export function createFakeStorage(backingStorage = createMemoryStorage()) {
  let failingOperation: StorageOperation | 'none' = 'none';
  let shouldFail: FailurePredicate = () => false;

  function assertAvailable(operation: StorageOperation, keys: readonly string[]): void {
    if (operation === failingOperation || shouldFail(operation, keys))
      throw new Error(`Injected ${operation} failure`);
  }

  return {
    async getKeys() {
      assertAvailable('read', []);
      return backingStorage.getKeys();
    },
    async getValues(keys: readonly string[]) {
      assertAvailable('read', keys);
      const values = await backingStorage.getValues(keys);
      if (!values.every(isReadable)) throw new Error('Row too big to fit into CursorWindow');
      return values;
    },
    async setValue(key: string, value: string) {
      assertAvailable('write', [key]);
      await backingStorage.setValue(key, value);
    },
    async removeValues(keys: readonly string[]) {
      assertAvailable('write', keys);
      await backingStorage.removeValues(keys);
    },

    failWhen(predicate: FailurePredicate) {
      shouldFail = predicate;
    },
    /** Fails every such `operation`. Without an argument, ends all failures. */
    setFailure(operation: StorageOperation | 'none' = 'none') {
      failingOperation = operation;
      shouldFail = () => false;
    },
    getFailure: () => failingOperation,
    async clear() {
      await backingStorage.removeValues(await backingStorage.getKeys());
    },
  };
}
