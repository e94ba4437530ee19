import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { listSessionPhotos } from '@/domain/progress/photoTimeline';
import type { Session } from '@/domain/records/session';
import { isTreatment } from '@/domain/session';
import { useAppContext } from '@/hooks/useAppContext';
import { useNow } from '@/hooks/useNow';
import { addSessionPhotos } from '@/store/photoActions';

import { Section } from '../ui/Section';
import { AddPhotoSheet } from './AddPhotoSheet';
import { PhotoGrid } from './PhotoGrid';

/** The photos of a stored session. An added photo is saved at once. */
export function SessionPhotos({ session }: { session: Session }) {
  const context = useAppContext();
  const navigation = useNavigation();
  const now = useNow();
  const [isAdding, setIsAdding] = useState(false);

  const photos = listSessionPhotos([session]);
  const outerPhotoIds = [...photos.slice(0, 1), ...photos.slice(-1)].map((photo) => photo.id);
  const compareAction = {
    label: 'Compare',
    onPress: () => navigation.navigate('PhotoComparison', { photoIds: outerPhotoIds }),
  };

  return (
    <Section title="Photos" action={photos.length > 1 ? compareAction : undefined}>
      <PhotoGrid
        photos={photos}
        onPressPhoto={(photo) => navigation.navigate('PhotoViewer', { photoId: photo.id })}
        onAdd={() => setIsAdding(true)}
      />
      {isAdding && (
        <AddPhotoSheet
          session={session}
          defaultKind={isTreatment(session) ? 'after' : 'checkin'}
          addedAt={now}
          onAdd={(addedPhotos) => addSessionPhotos(context, session.id, addedPhotos)}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Section>
  );
}
