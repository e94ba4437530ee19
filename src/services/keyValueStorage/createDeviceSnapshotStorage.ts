import { Directory, File, Paths } from 'expo-file-system';

import { deleteIfPresent } from '../deleteIfPresent';
import type { KeyValueStorage } from './KeyValueStorage';

const TEMPORARY_FILE_NAME = 'pending.tmp';

/** One file per key in the document directory. */
export function createDeviceSnapshotStorage(): KeyValueStorage {
  const directory = new Directory(Paths.document, 'snapshot');
  return {
    async getKeys() {
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    getValues(keys) {
      const files = keys.map((key) => new File(directory, key));
      return Promise.all(files.map(async (file) => (file.exists ? file.text() : null)));
    },
    async setValue(key, value) {
      // Writing in place would leave a truncated file on a full disk.
      const file = new File(directory, TEMPORARY_FILE_NAME);
      file.create({ intermediates: true, overwrite: true });
      file.write(value);
      await file.move(new File(directory, key), { overwrite: true });
    },
    async removeValues(keys) {
      for (const key of keys) deleteIfPresent(new File(directory, key));
    },
  };
}
