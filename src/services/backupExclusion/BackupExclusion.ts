export interface BackupExclusion {
  /** Keeps the document directory, which holds photos and the snapshot, out of system backups. */
  excludeDocumentDirectory(): Promise<void>;
}
