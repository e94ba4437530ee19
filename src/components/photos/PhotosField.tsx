import { useEffect, useRef, useState } from 'react';

import { suggestPhotoKind, toPhotoArea } from '@/domain/progress/photoTimeline';
import type { Area, Timestamp } from '@/domain/records/fields';
import type { Photo, PhotoKind } from '@/domain/records/photo';
import { usePhotoCleanupPause } from '@/hooks/usePhotoCleanupPause';

import { Field } from '../form/Field';
import { AddPhotoSheet } from './AddPhotoSheet';
import { PhotoDetailsSheet } from './PhotoDetailsSheet';
import { PhotoGrid } from './PhotoGrid';

interface PhotosFieldProps {
  photos: readonly Photo[];
  onChange: (photos: Photo[]) => void;
  area: Area;
  occurredAt: Timestamp;
  /** The tag of a new photo. By default the first is a before photo and the next an after photo. */
  defaultKind?: PhotoKind;
  error?: string;
}

/**
 * The photos of an unsaved form. A form that can unmount this field while it stays open must call
 * `usePhotoCleanupPause` itself.
 */
export function PhotosField({
  photos,
  onChange,
  area,
  occurredAt,
  defaultKind = suggestPhotoKind(photos),
  error,
}: PhotosFieldProps) {
  usePhotoCleanupPause();
  const [isAdding, setIsAdding] = useState(false);
  const [editedPhoto, setEditedPhoto] = useState<Photo>();
  const photoArea = toPhotoArea(area);

  // Photos follow the form's area, unless the user has given them another one.
  const previousAreaRef = useRef(photoArea);
  useEffect(() => {
    const previousArea = previousAreaRef.current;
    previousAreaRef.current = photoArea;
    if (previousArea === photoArea || photos.length === 0) return;
    onChange(
      photos.map((photo) => (photo.area === previousArea ? { ...photo, area: photoArea } : photo)),
    );
  }, [photoArea, photos, onChange]);

  function finishEditing(replacements: Photo[]) {
    onChange(photos.flatMap((photo) => (photo.id === editedPhoto?.id ? replacements : photo)));
    setEditedPhoto(undefined);
  }

  return (
    <Field label="Photos" error={error}>
      <PhotoGrid photos={photos} onPressPhoto={setEditedPhoto} onAdd={() => setIsAdding(true)} />
      {isAdding && (
        <AddPhotoSheet
          session={{ area, occurredAt, photos }}
          defaultKind={defaultKind}
          addedAt={occurredAt}
          onAdd={(addedPhotos) => onChange([...photos, ...addedPhotos])}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedPhoto && (
        <PhotoDetailsSheet
          photo={editedPhoto}
          onSave={(photo) => finishEditing([photo])}
          onRemove={() => finishEditing([])}
          onClose={() => setEditedPhoto(undefined)}
        />
      )}
    </Field>
  );
}
