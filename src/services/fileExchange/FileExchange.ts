/** A file in the app's cache. Whoever creates or picks it deletes it. */
export interface TemporaryFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

export interface FileType {
  mimeType: string;
  /** The iOS uniform type identifier, such as `com.adobe.pdf`. */
  uniformTypeIdentifier: string;
}

export interface FileReader {
  /** Returns fewer than `byteCount` bytes only at the end of the file. */
  readBytes(byteCount: number): Uint8Array;
  close(): void;
}

export interface FileWriter {
  uri: string;
  /** Appends `bytes`. Throws when the disk is full. */
  writeBytes(bytes: Uint8Array): void;
  close(): void;
}

/** Moves files in and out of the app through temporary copies. */
export interface FileExchange {
  /** Creates an empty temporary file, replacing one of the same `name`. */
  createFile(name: string): FileWriter;
  openFile(uri: string): FileReader;
  /** Accepts any cache file. Does nothing when the file is absent. */
  deleteFile(uri: string): void;
  /** Opens the system picker and copies the chosen file. Resolves to `undefined` on cancel. */
  pickFile(mimeTypes?: readonly string[]): Promise<TemporaryFile | undefined>;
  /**
   * Opens the share sheet and resolves when it closes, whether or not the user shared the file.
   * On Android the receiving app may read the file later, so keep it until the screen closes.
   */
  shareFile(uri: string, type: FileType): Promise<void>;
  /** Copies the file into a directory that the user picks. */
  saveFile(uri: string): Promise<'saved' | 'cancelled'>;
  getAvailableBytes(): number;
  /** Deletes every created and picked file. */
  deleteTemporaryFiles(): void;
  /** Deletes the temporary files and everything that libraries have cached, images included. */
  clearCaches(): Promise<void>;
}
