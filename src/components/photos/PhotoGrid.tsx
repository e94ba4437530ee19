import { View } from 'react-native';

import { comparePhotos } from '@/domain/progress/photoTimeline';
import { MAX_PHOTOS_PER_SESSION, type Photo } from '@/domain/records/photo';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { PressableScale } from '../ui/PressableScale';
import { RowGroup } from '../ui/RowGroup';
import { Text } from '../ui/Text';
import { PHOTO_ASPECT_RATIO } from './PhotoImage';
import { PhotoTile } from './PhotoTile';

const ADD_LABEL = 'Add photo';

interface PhotoGridProps {
  photos: readonly Photo[];
  onPressPhoto: (photo: Photo) => void;
  onAdd: () => void;
}

/** The photos of one session in date order, followed by the add button. */
export function PhotoGrid({ photos, onPressPhoto, onAdd }: PhotoGridProps) {
  const styles = useStyles();

  if (photos.length === 0) {
    return (
      <RowGroup>
        <ListRow
          aria-label={ADD_LABEL}
          icon="camera-outline"
          title={ADD_LABEL}
          caption="Kept in Stipple, out of your gallery"
          trailing={<Icon name="add" color="secondaryText" />}
          onPress={onAdd}
        />
      </RowGroup>
    );
  }
  return (
    <View style={styles.grid}>
      {[...photos].sort(comparePhotos).map((photo) => (
        <View key={photo.id} style={styles.cell}>
          <PhotoTile photo={photo} onPress={() => onPressPhoto(photo)} />
        </View>
      ))}
      {photos.length < MAX_PHOTOS_PER_SESSION && (
        <View style={styles.cell}>
          <PressableScale aria-label={ADD_LABEL} onPress={() => onAdd()} style={styles.addTile}>
            <Icon name="camera-outline" size={24} color="onAccentContainer" />
            <Text variant="label" color="onAccentContainer" align="center">
              {ADD_LABEL}
            </Text>
          </PressableScale>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.md, marginHorizontal: -4 },
  cell: { width: '33.3%', paddingHorizontal: SPACING.xs },
  addTile: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.banner,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
}));
