import type { Photo } from '@/domain/records/photo';
import { isTooFarInFuture } from '@/domain/session';
import type { TemporaryImage } from '@/services/photoLibrary/PhotoLibrary';
import type { Services } from '@/services/Services';

import type { AppContext } from './AppContext';
import { updateSession } from './sessionActions';

export type PhotoDetails = Pick<Photo, 'kind' | 'area' | 'takenAt'>;

export interface PhotoImportResult {
  photos: Photo[];
  /** One error for each image that was not imported. */
  errors: unknown[];
}

/**
 * Writes the files of `images` and returns their unsaved records. The caller must have paused photo
 * cleanup. `details.takenAt` applies to an image that has no plausible date of its own.
 */
export async function importPhotos(
  { photoFiles, idGenerator, clock }: Services,
  images: readonly TemporaryImage[],
  details: PhotoDetails,
): Promise<PhotoImportResult> {
  const result: PhotoImportResult = { photos: [], errors: [] };
  // One at a time, because each decoded image takes tens of megabytes.
  for (const { uri, takenAt } of images) {
    const id = idGenerator.createId();
    const filePath = `${id}.jpg`;
    const hasOwnDate = takenAt !== undefined && !isTooFarInFuture(takenAt, clock.getNow());
    try {
      await photoFiles.importImage(uri, filePath);
      result.photos.push({ ...details, id, filePath, ...(hasOwnDate && { takenAt }) });
    } catch (error) {
      result.errors.push(error);
    }
  }
  return result;
}

export function addSessionPhotos(context: AppContext, sessionId: string, added: readonly Photo[]) {
  return updateSession(context, sessionId, ({ photos }) => ({ photos: [...photos, ...added] }));
}

export function updateSessionPhoto(
  context: AppContext,
  sessionId: string,
  photoId: string,
  { kind, area, takenAt }: PhotoDetails,
) {
  return updateSession(context, sessionId, ({ photos }) => ({
    photos: photos.map((photo) =>
      photo.id === photoId ? { ...photo, kind, area, takenAt } : photo,
    ),
  }));
}

/** The photo file reconciler deletes the files once this has been stored. */
export function deleteSessionPhoto(context: AppContext, sessionId: string, photoId: string) {
  return updateSession(context, sessionId, ({ photos }) => ({
    photos: photos.filter((photo) => photo.id !== photoId),
  }));
}
