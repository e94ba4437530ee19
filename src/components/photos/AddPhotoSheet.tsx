import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { comparePhotos, getUndatedPhotoTime, toPhotoArea } from '@/domain/progress/photoTimeline';
import type { Area, Timestamp } from '@/domain/records/fields';
import { MAX_PHOTOS_PER_SESSION, type Photo, type PhotoKind } from '@/domain/records/photo';
import { useAppContext } from '@/hooks/useAppContext';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { useFormatter } from '@/hooks/useFormatter';
import { usePhotoCleanupPause } from '@/hooks/usePhotoCleanupPause';
import { waitForCapture } from '@/navigation/captureRequests';
import type { TemporaryImage } from '@/services/photoLibrary/PhotoLibrary';
import { selectPhotos } from '@/store/photoSelectors';
import { PHOTO_KIND_LABELS } from '@/strings/labels';
import { CAMERA_DENIED_MESSAGE, CAMERA_DENIED_TITLE } from '@/strings/photoDescriptions';
import { useTheme } from '@/theme/ThemeProvider';

import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { toOptions } from '../ui/Option';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Sheet } from '../ui/Sheet';
import { usePhotoImport } from './usePhotoImport';

const KIND_OPTIONS = toOptions(PHOTO_KIND_LABELS);

interface AddPhotoSheetProps {
  session: { area: Area; occurredAt: Timestamp; photos: readonly Photo[] };
  defaultKind: PhotoKind;
  /** The time of an after or check-in photo that has no date of its own. */
  addedAt: Timestamp;
  onAdd: (photos: Photo[]) => unknown;
  onClose: () => void;
}

/** Stays open until the files are written, so that the form beneath cannot be saved without them. */
export function AddPhotoSheet(props: AddPhotoSheetProps) {
  const { session, defaultKind, addedAt, onAdd, onClose } = props;
  const { photos } = session;
  const area = toPhotoArea(session.area);
  usePhotoCleanupPause();
  const navigation = useNavigation();
  const { services, store } = useAppContext();
  const { photoLibrary, systemLinks, idGenerator, clock } = services;
  const formatter = useFormatter();
  const { colors } = useTheme();
  const { permission } = useCameraPermission();
  const [kind, setKind] = useState(defaultKind);
  const [pendingImages, setPendingImages] = useState<TemporaryImage[]>([]);
  const { status, addImages } = usePhotoImport({
    details: { kind, area, takenAt: getUndatedPhotoTime(kind, session, addedAt) },
    onAdd,
    onDone: onClose,
  });

  useEffect(() => {
    photoLibrary.takePendingImages().then(setPendingImages, () => undefined);
  }, [photoLibrary]);

  const freeSlotCount = MAX_PHOTOS_PER_SESSION - photos.length;
  const isBusy = status.type === 'choosing' || status.type === 'importing';
  const settingsAction = { label: 'Open Settings', onPress: () => systemLinks.openSettings() };

  async function captureImage(): Promise<TemporaryImage[]> {
    const requestId = idGenerator.createId();
    const previousPhoto = [...selectPhotos(store.getState()), ...photos]
      .filter((photo) => photo.area === area)
      .sort(comparePhotos)
      .at(-1);
    navigation.navigate('PhotoCapture', {
      requestId,
      title: PHOTO_KIND_LABELS[kind],
      overlayFileName: previousPhoto?.filePath,
    });
    const uri = await waitForCapture(requestId);
    return uri === undefined ? [] : [{ uri, takenAt: clock.getNow() }];
  }

  async function takePendingImages(): Promise<TemporaryImage[]> {
    setPendingImages([]);
    return pendingImages.slice(0, freeSlotCount);
  }

  return (
    <Sheet visible title="Add photo" onClose={() => !isBusy && onClose()}>
      <SegmentedControl
        label="Tag"
        options={KIND_OPTIONS}
        value={kind}
        onChange={setKind}
        disabled={isBusy}
      />
      {status.type === 'failed' && <Banner tone="error" message={status.message} />}
      {status.type === 'library_denied' && (
        <Banner
          tone="warning"
          title="Photo access is off"
          message="Allow Stipple to use your photos in Settings, then come back."
          action={settingsAction}
        />
      )}
      {permission === 'denied' && (
        <Banner
          tone="warning"
          icon="camera-outline"
          title={CAMERA_DENIED_TITLE}
          message={CAMERA_DENIED_MESSAGE}
          action={settingsAction}
        />
      )}
      <View>
        {pendingImages.length > 0 && (
          <ListRow
            flush
            icon="time-outline"
            title={`Add the ${formatter.formatCount(pendingImages.length, 'photo')} you chose earlier`}
            caption="Your phone closed Stipple while you were choosing"
            disabled={isBusy}
            onPress={() => addImages(takePendingImages)}
          />
        )}
        {permission !== 'denied' && (
          <ListRow
            flush
            aria-label="Take photo"
            icon="camera-outline"
            title="Take photo"
            caption="With a timer and an alignment guide"
            disabled={isBusy}
            onPress={() => addImages(captureImage)}
          />
        )}
        <ListRow
          flush
          aria-label="Choose from library"
          icon="images-outline"
          title="Choose from library"
          caption="Keeps the date, removes the location"
          disabled={isBusy}
          onPress={() => addImages(() => photoLibrary.pickImages(freeSlotCount))}
        />
        {status.type === 'importing' && (
          <ListRow
            flush
            aria-live="polite"
            title="Adding…"
            leading={<ActivityIndicator aria-hidden color={colors.accent} />}
          />
        )}
      </View>
    </Sheet>
  );
}
