export type BackupExclusion = object;
