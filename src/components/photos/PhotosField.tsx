import type { Area, Timestamp } from '@/domain/records/fields';
import type { Photo } from '@/domain/records/photo';

interface PhotosFieldProps {
  photos: readonly Photo[];
  onChange: (photos: Photo[]) => void;
  area: Area;
  occurredAt: Timestamp;
}

export function PhotosField(_props: PhotosFieldProps) {
  return null;
}
