import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

import { deleteIfPresent } from '../deleteIfPresent';
import { getErrorCode } from '../getErrorCode';
import type { FileExchange } from './FileExchange';

const OUTPUT_DIRECTORY_NAME = 'exchange';
/** Where expo-document-picker puts its copies. */
const PICKER_DIRECTORY_NAME = 'DocumentPicker';

export function createDeviceFileExchange(): FileExchange {
  return {
    createFile(name) {
      const file = new File(Paths.cache, OUTPUT_DIRECTORY_NAME, name);
      file.create({ intermediates: true, overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return {
        uri: file.uri,
        writeBytes: (bytes) => handle.writeBytes(bytes),
        close: () => handle.close(),
      };
    },

    openFile(uri) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      return {
        readBytes: (byteCount) => handle.readBytes(byteCount),
        close: () => handle.close(),
      };
    },

    deleteFile: (uri) => deleteIfPresent(new File(uri)),

    async pickFile(mimeTypes = ['*/*']) {
      const result = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
      const asset = result.assets?.[0];
      // Some Android providers report no size, so measure the copy.
      return asset && { uri: asset.uri, name: asset.name, sizeBytes: new File(asset.uri).size };
    },

    shareFile: (uri, { mimeType, uniformTypeIdentifier }) =>
      shareAsync(uri, { mimeType, UTI: uniformTypeIdentifier }),

    async saveFile(uri) {
      const directory = await pickDirectory();
      if (!directory) return 'cancelled';
      await new File(uri).copy(directory, { overwrite: true });
      return 'saved';
    },

    getAvailableBytes: () => Paths.availableDiskSpace,

    deleteTemporaryFiles() {
      deleteIfPresent(new Directory(Paths.cache, OUTPUT_DIRECTORY_NAME));
      deleteIfPresent(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
    },

    async clearCaches() {
      await Image.clearMemoryCache();
      await Image.clearDiskCache();
      for (const entry of Paths.cache.list()) {
        try {
          entry.delete();
        } catch {
          // The system keeps entries of its own here, which an app may not delete.
        }
      }
    },
  };
}

/** The library reports a cancelled picker as an error, with a different code on each platform. */
async function pickDirectory(): Promise<Directory | undefined> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if (getErrorCode(error).endsWith('_CANCELLED')) return undefined;
    throw error;
  }
}
