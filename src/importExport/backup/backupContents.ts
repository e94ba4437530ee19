import type { Dataset } from '@/domain/records/collections';
import { RECORD_SCHEMAS, type PortableCollectionName } from '@/domain/records/recordSchemas';
import { listPhotoFileNames } from '@/domain/session';
import type { FileType } from '@/services/fileExchange/FileExchange';
import type { PhotoVariant } from '@/services/photoFiles/PhotoFiles';

export const BACKUP_FILE_TYPE: FileType = {
  mimeType: 'application/octet-stream',
  uniformTypeIdentifier: 'public.data',
};

export type BackupRecords = Pick<Dataset, PortableCollectionName>;

export const BACKUP_COLLECTION_NAMES = Object.keys(RECORD_SCHEMAS) as PortableCollectionName[];

export const MANIFEST_ENTRY_NAME = 'manifest';

export function getRecordsEntryName(collection: PortableCollectionName): string {
  return `records/${collection}`;
}

export function getPhotoEntryName(fileName: string, variant: PhotoVariant): string {
  return `photos/${variant}/${fileName}`;
}

/** What the user recognises in a set of records. */
export interface ContentCounts {
  sessions: number;
  photos: number;
  vials: number;
  routines: number;
  products: number;
  measurements: number;
}

export function countContents(records: BackupRecords): ContentCounts {
  return {
    sessions: records.sessions.length,
    photos: listPhotoFileNames(records.sessions).size,
    vials: records.vials.length,
    routines: records.routines.length,
    products: records.products.length,
    measurements: records.measurements.length,
  };
}
