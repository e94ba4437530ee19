import { useMemo } from 'react';

import { toPhotoArea, type SessionPhoto } from '@/domain/progress/photoTimeline';
import type { Area } from '@/domain/records/fields';
import { useRecords } from '@/hooks/useRecords';
import { selectPhotos } from '@/store/photoSelectors';

/** Oldest first. */
export function useAreaPhotos(area: Area): readonly SessionPhoto[] {
  const photos = useRecords(selectPhotos);
  return useMemo(
    () => photos.filter((photo) => toPhotoArea(photo.area) === toPhotoArea(area)),
    [photos, area],
  );
}
