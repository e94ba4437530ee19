import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

import { PhotoDetailsSheet } from '@/components/photos/PhotoDetailsSheet';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useConfirm } from '@/components/ui/useConfirm';
import { toPhotoArea, type SessionPhoto } from '@/domain/progress/photoTimeline';
import type { Photo } from '@/domain/records/photo';
import { useAppContext } from '@/hooks/useAppContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import type { ScreenProps } from '@/navigation/routeParams';
import { deleteSessionPhoto, updateSessionPhoto } from '@/store/photoActions';
import { selectPhotos } from '@/store/photoSelectors';
import { joinCaption } from '@/strings/createFormatter';
import { AREA_LABELS, PHOTO_KIND_LABELS } from '@/strings/labels';
import { describePhoto, formatPhotoDate } from '@/strings/photoDescriptions';
import { SPACING } from '@/theme/tokens';

import { DarkScreen } from '../DarkScreen';
import { useAreaPhotos } from '../useAreaPhotos';
import { usePhotoZoom, ZoomButton, ZoomedPhoto, ZoomPane } from './ZoomPane';

const MIN_SWIPE_DISTANCE = 48;

type ViewerNavigation = ScreenProps<'PhotoViewer'>['navigation'];

export function PhotoViewerScreen({ navigation, route }: ScreenProps<'PhotoViewer'>) {
  const photo = useRecords(selectPhotos).find(({ id }) => id === route.params.photoId);
  if (!photo) return <DarkScreen title="Photo removed" />;
  return <PhotoViewer photo={photo} navigation={navigation} />;
}

/** Steps through the photos of one area. The zoom persists, to follow one spot over time. */
function PhotoViewer({ photo, navigation }: { photo: SessionPhoto; navigation: ViewerNavigation }) {
  const context = useAppContext();
  const formatter = useFormatter();
  const confirm = useConfirm();
  const { zoom, handlePaneLayout } = usePhotoZoom();
  const [isEditing, setIsEditing] = useState(false);
  const { id: photoId, sessionId } = photo;

  const areaPhotos = useAreaPhotos(photo.area);
  const photoIndex = areaPhotos.findIndex(({ id }) => id === photoId);

  function showAdjacentPhoto(offset: 1 | -1) {
    const adjacentPhoto = areaPhotos[photoIndex + offset];
    if (adjacentPhoto) navigation.setParams({ photoId: adjacentPhoto.id });
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!zoom.isZoomed)
    .maxPointers(1)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ velocityX }, isCompleted) => {
      if (isCompleted && velocityX !== 0) showAdjacentPhoto(velocityX < 0 ? 1 : -1);
    });

  const update = useAction(async (details: Photo) => {
    await updateSessionPhoto(context, sessionId, photoId, details);
    setIsEditing(false);
  });

  const remove = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Remove this photo?',
      message: 'It is deleted from this phone and can’t be brought back. The session stays.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (!isConfirmed) return;
    await deleteSessionPhoto(context, sessionId, photoId);
    navigation.goBack();
  }, 'Couldn’t remove the photo. Try again.');

  function openSession() {
    const previousRoute = navigation.getState().routes.at(-2);
    const previousParams = previousRoute?.name === 'SessionDetail' ? previousRoute.params : {};
    const isOpen = previousParams && 'sessionId' in previousParams;
    if (isOpen && previousParams.sessionId === sessionId) navigation.goBack();
    else navigation.push('SessionDetail', { sessionId });
  }

  const footer = (
    <>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          label="Earlier photo"
          disabled={photoIndex === 0}
          onPress={() => showAdjacentPhoto(-1)}
        />
        <View style={styles.fill} aria-live="polite">
          <Text variant="rowTitle" align="center">
            {formatPhotoDate(photo, formatter)}
          </Text>
          <Text variant="caption" align="center">
            {joinCaption(AREA_LABELS[photo.area], `${photoIndex + 1} of ${areaPhotos.length}`)}
          </Text>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Later photo"
          disabled={photoIndex === areaPhotos.length - 1}
          onPress={() => showAdjacentPhoto(1)}
        />
      </View>
      <View style={styles.row}>
        <Button label="Session" variant="secondary" onPress={openSession} style={styles.fill} />
        <Button
          label="Compare"
          onPress={() =>
            navigation.replace('PhotoTimeline', {
              area: toPhotoArea(photo.area),
              selectedPhotoIds: [photoId],
            })
          }
          style={styles.fill}
        />
      </View>
    </>
  );

  return (
    <DarkScreen
      title={PHOTO_KIND_LABELS[photo.kind]}
      headerRight={
        <>
          <ZoomButton zoom={zoom} />
          <IconButton icon="create-outline" label="Edit photo" onPress={() => setIsEditing(true)} />
        </>
      }
      footer={footer}
    >
      <ZoomPane
        label={describePhoto(photo, formatter)}
        zoom={zoom}
        onLayout={handlePaneLayout}
        extraGesture={swipeGesture}
      >
        <ZoomedPhoto photo={photo} zoom={zoom} />
      </ZoomPane>
      {isEditing && (
        <PhotoDetailsSheet
          photo={photo}
          onSave={update.run}
          onRemove={remove.run}
          onClose={() => setIsEditing(false)}
        />
      )}
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fill: { flex: 1 },
});
