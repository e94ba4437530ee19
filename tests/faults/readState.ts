import { COLLECTION_NAMES, type Dataset } from '@/domain/records/collections';
import { PHOTO_VARIANTS, type PhotoFiles } from '@/services/photoFiles/PhotoFiles';
import type { AppContext } from '@/store/AppContext';
import { toDataset } from '@/store/tables';

/** Every record by `<collection>/<id>`, as JSON, so that comparison ignores order. */
export function serializeRecords(dataset: Dataset): Record<string, string> {
  return Object.fromEntries(
    COLLECTION_NAMES.flatMap((name) =>
      dataset[name].map((record) => [`${name}/${record.id}`, JSON.stringify(record)]),
    ),
  );
}

/** The text of each variant of the photo, which is empty for a missing file. */
export function readPhotoContents(photoFiles: PhotoFiles, fileName: string): Promise<string[]> {
  return Promise.all(
    PHOTO_VARIANTS.map(async (variant) =>
      String.fromCharCode(...((await photoFiles.readBytes(fileName, variant)) ?? [])),
    ),
  );
}

/** Everything that the user can see: the records, and the files of the photos among them. */
export async function readState({ services, store }: AppContext) {
  const dataset = toDataset(store.getState());
  const photos: Record<string, string[]> = {};
  for (const { filePath } of dataset.sessions.flatMap((session) => session.photos)) {
    photos[filePath] = await readPhotoContents(services.photoFiles, filePath);
  }
  return { records: serializeRecords(dataset), photos };
}
