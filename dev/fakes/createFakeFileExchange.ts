import { concatBytes } from '@noble/hashes/utils.js';

import type { FileExchange, TemporaryFile } from '@/services/fileExchange/FileExchange';

export interface FakeFile {
  name: string;
  bytes: Uint8Array;
}

export interface FakeFileExchange extends FileExchange {
  /** Sets what the picker returns. `undefined` cancels it. */
  setPickedFile(file: FakeFile | undefined): void;
  /** The files that were shared or saved, oldest first. */
  getExportedFiles(): readonly FakeFile[];
  getTemporaryFileNames(): string[];
  /** Puts a file into the cache, as the picker or a native library does. */
  addTemporaryFile(file: FakeFile): TemporaryFile;
  /** Limits the total size of the temporary files. */
  setCapacityBytes(byteCount: number): void;
}

interface StoredFile {
  name: string;
  chunks: Uint8Array[];
  sizeBytes: number;
}

export function createFakeFileExchange(): FakeFileExchange {
  const filesByUri = new Map<string, StoredFile>();
  const exportedFiles: FakeFile[] = [];
  let pickedFile: FakeFile | undefined;
  let addedFileCount = 0;
  let capacityBytes = Infinity;

  function getAvailableBytes(): number {
    const usedBytes = [...filesByUri.values()].reduce((sum, file) => sum + file.sizeBytes, 0);
    return Math.max(0, capacityBytes - usedBytes);
  }

  function readFile(uri: string): FakeFile {
    const file = filesByUri.get(uri);
    if (!file) throw new Error(`No temporary file at uri ${uri}`);
    return { name: file.name, bytes: concatBytes(...file.chunks) };
  }

  function addTemporaryFile({ name, bytes }: FakeFile): TemporaryFile {
    addedFileCount += 1;
    const uri = `memory://added/${addedFileCount}/${name}`;
    filesByUri.set(uri, { name, chunks: [bytes], sizeBytes: bytes.length });
    return { uri, name, sizeBytes: bytes.length };
  }

  return {
    createFile(name) {
      const uri = `memory://created/${name}`;
      const file: StoredFile = { name, chunks: [], sizeBytes: 0 };
      filesByUri.set(uri, file);
      return {
        uri,
        writeBytes(bytes) {
          if (bytes.length > getAvailableBytes()) {
            throw new Error('write failed: ENOSPC (No space left on device)');
          }
          file.chunks.push(bytes.slice());
          file.sizeBytes += bytes.length;
        },
        close: () => undefined,
      };
    },
    openFile(uri) {
      const { bytes } = readFile(uri);
      let offset = 0;
      return {
        readBytes(byteCount) {
          const chunk = bytes.slice(offset, offset + byteCount);
          offset += chunk.length;
          return chunk;
        },
        close: () => undefined,
      };
    },
    deleteFile: (uri) => void filesByUri.delete(uri),
    pickFile: async () => pickedFile && addTemporaryFile(pickedFile),
    async shareFile(uri) {
      exportedFiles.push(readFile(uri));
    },
    async saveFile(uri) {
      exportedFiles.push(readFile(uri));
      return 'saved';
    },
    getAvailableBytes,
    deleteTemporaryFiles: () => filesByUri.clear(),
    clearCaches: async () => filesByUri.clear(),

    setPickedFile(file) {
      pickedFile = file;
    },
    getExportedFiles: () => exportedFiles,
    getTemporaryFileNames: () => [...filesByUri.values()].map((file) => file.name),
    addTemporaryFile,
    setCapacityBytes(byteCount) {
      capacityBytes = byteCount;
    },
  };
}
