import type { FileExchange, TemporaryFile } from '@/services/fileExchange/FileExchange';

import { assertByteCountAllowed, ImportError } from './ImportError';

function decodeText(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new ImportError('not_utf8', 'bytes are not valid UTF-8');
  }
}

/** Deletes `file`, whether or not it can be read. */
export function readImportFile(fileExchange: FileExchange, file: TemporaryFile): string {
  try {
    assertByteCountAllowed(file.sizeBytes);
    const reader = fileExchange.openFile(file.uri);
    try {
      return decodeText(reader.readBytes(file.sizeBytes));
    } finally {
      reader.close();
    }
  } finally {
    fileExchange.deleteFile(file.uri);
  }
}
