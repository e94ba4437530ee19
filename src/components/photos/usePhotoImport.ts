import { useState } from 'react';

import type { Photo } from '@/domain/records/photo';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { PhotoLibraryDeniedError, type TemporaryImage } from '@/services/photoLibrary/PhotoLibrary';
import { importPhotos, type PhotoDetails } from '@/store/photoActions';
import { pausePhotoCleanup } from '@/store/photoCleanup';
import { describeImportErrors } from '@/strings/photoDescriptions';

import { playHaptic } from '../ui/haptics';

const PICKER_FAILED_MESSAGE =
  'Couldn’t open those photos. Check that they are downloaded and that your phone has free space.';
const SAVE_FAILED_MESSAGE =
  'Couldn’t add the photo. Check that your phone has free space, then try again. The session is unchanged.';

type PhotoImportStatus =
  | { type: 'idle' | 'choosing' | 'importing' | 'library_denied' }
  | { type: 'failed'; message: string };

interface PhotoImportOptions {
  details: PhotoDetails;
  /** Receives the photos that were imported, also when others failed. */
  onAdd: (photos: Photo[]) => unknown;
  /** Called when every image has been added. */
  onDone: () => void;
}

/** Turns temporary images into photos. Cancelling or failing leaves no file behind. */
export function usePhotoImport({ details, onAdd, onDone }: PhotoImportOptions) {
  const context = useAppContext();
  const formatter = useFormatter();
  const [status, setStatus] = useState<PhotoImportStatus>({ type: 'idle' });

  function showFailure(message: string) {
    playHaptic('error');
    setStatus({ type: 'failed', message });
  }

  async function importImages(images: readonly TemporaryImage[]): Promise<void> {
    if (images.length === 0) return setStatus({ type: 'idle' });
    setStatus({ type: 'importing' });
    const resumeCleanup = pausePhotoCleanup(context);
    try {
      const { photos, errors } = await importPhotos(context.services, images, details);
      if (photos.length > 0) await onAdd(photos);
      if (errors.length > 0) showFailure(describeImportErrors(errors, formatter));
      else onDone();
    } catch {
      showFailure(SAVE_FAILED_MESSAGE);
    } finally {
      void resumeCleanup();
    }
  }

  /** `chooseImages` resolves to an empty array when the user cancels. */
  async function addImages(chooseImages: () => Promise<TemporaryImage[]>): Promise<void> {
    setStatus({ type: 'choosing' });
    try {
      await importImages(await chooseImages());
    } catch (error) {
      if (error instanceof PhotoLibraryDeniedError) setStatus({ type: 'library_denied' });
      else showFailure(PICKER_FAILED_MESSAGE);
    }
  }

  return { status, addImages };
}
