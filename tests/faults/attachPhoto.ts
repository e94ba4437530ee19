import type { Photo } from '@/domain/records/photo';
import type { AppContext } from '@/store/AppContext';
import { importPhotos } from '@/store/photoActions';
import { pausePhotoCleanup } from '@/store/photoCleanup';

/** Does what a form does: writes a photo file that holds `content`, calls `save`, then closes. */
export async function attachPhoto(
  context: AppContext,
  content: string,
  save: (photos: Photo[]) => Promise<unknown>,
): Promise<void> {
  const resumePhotoCleanup = pausePhotoCleanup(context);
  try {
    const { photos, errors } = await importPhotos(
      context.services,
      [{ uri: `data:image/jpeg;base64,${btoa(content)}` }],
      { kind: 'checkin', area: 'face', takenAt: context.services.clock.getNow() },
    );
    if (errors.length > 0) throw errors[0];
    await save(photos);
  } finally {
    await resumePhotoCleanup();
  }
}
