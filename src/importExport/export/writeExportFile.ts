import type { FileExchange, FileType, TemporaryFile } from '@/services/fileExchange/FileExchange';

export interface ExportFile extends TemporaryFile {
  type: FileType;
}

/** The caller owns the file. After a failure, none exists. */
export async function writeExportFile(
  fileExchange: FileExchange,
  { name, type }: Pick<ExportFile, 'name' | 'type'>,
  writeContents: (writeBytes: (bytes: Uint8Array) => void) => unknown,
): Promise<ExportFile> {
  const writer = fileExchange.createFile(name);
  let sizeBytes = 0;
  try {
    try {
      await writeContents((bytes) => {
        writer.writeBytes(bytes);
        sizeBytes += bytes.length;
      });
    } finally {
      writer.close();
    }
  } catch (error) {
    fileExchange.deleteFile(writer.uri);
    throw error;
  }
  return { uri: writer.uri, name, type, sizeBytes };
}
