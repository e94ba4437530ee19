import { View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { PressableScale } from '@/components/ui/PressableScale';
import { useFormatter } from '@/hooks/useFormatter';
import { useRecords } from '@/hooks/useRecords';
import { selectPhotos } from '@/store/photoSelectors';
import { describePhoto } from '@/strings/photoDescriptions';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { CONTROL_HEIGHT, MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/tokens';

const BUTTON_LABELS = ['Choose two photos', 'Choose one more', 'Compare photos'];

interface SelectionBarProps {
  selectedIds: readonly string[];
  onDeselect: (photoId: string) => void;
  onCompare: () => void;
}

/** Keeps the chosen photos in view, wherever they are in the timeline. */
export function SelectionBar({ selectedIds, onDeselect, onCompare }: SelectionBarProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const photos = useRecords(selectPhotos).filter((photo) => selectedIds.includes(photo.id));

  return (
    <View style={styles.bar}>
      {photos.map((photo) => (
        <PressableScale
          key={photo.id}
          aria-label={`Deselect ${describePhoto(photo, formatter)}`}
          onPress={() => onDeselect(photo.id)}
          style={styles.thumbnail}
        >
          <PhotoImage fileName={photo.filePath} variant="thumbnail" />
          <View style={styles.removeMark}>
            <Icon name="close" size={12} color="onPhoto" />
          </View>
        </PressableScale>
      ))}
      <Button
        label={BUTTON_LABELS[photos.length] ?? ''}
        disabled={photos.length < 2}
        onPress={onCompare}
        style={styles.button}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  thumbnail: {
    width: MIN_TOUCH_SIZE,
    height: CONTROL_HEIGHT,
    alignItems: 'flex-end',
    padding: 2,
    borderRadius: 10,
    overflow: 'hidden',
  },
  removeMark: { padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.photoScrim },
  button: { flex: 1 },
}));
