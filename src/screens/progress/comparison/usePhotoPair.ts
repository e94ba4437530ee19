import { useMemo } from 'react';

import { createPhotoPair, type PhotoPair } from '@/domain/progress/photoComparison';
import { useRecords } from '@/hooks/useRecords';
import { selectPhotos } from '@/store/photoSelectors';

/** `undefined` once either photo has been deleted. */
export function usePhotoPair(photoIds: readonly string[]): PhotoPair | undefined {
  const photos = useRecords(selectPhotos);
  return useMemo(() => {
    const [first, second] = photos.filter((photo) => photoIds.includes(photo.id));
    return first && second && createPhotoPair(first, second);
  }, [photos, photoIds]);
}
