import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Photo } from '@/domain/records/photo';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { PHOTO_KIND_LABELS } from '@/strings/labels';
import { describePhoto, formatPhotoDate } from '@/strings/photoDescriptions';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

import { Icon } from '../ui/Icon';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';
import { PhotoBadge } from './PhotoBadge';
import { PHOTO_ASPECT_RATIO, PhotoImage } from './PhotoImage';

interface PhotoTileProps {
  photo: Photo;
  onPress: () => void;
  /** Either value makes the tile a checkbox. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A thumbnail with its tag and date. */
export function PhotoTile({ photo, onPress, isSelected, style }: PhotoTileProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const isSelectable = isSelected !== undefined;

  return (
    <PressableScale
      feedback="card"
      role={isSelectable ? 'checkbox' : 'button'}
      aria-label={describePhoto(photo, formatter)}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.tile, style]}
    >
      <View style={styles.frame}>
        <PhotoImage fileName={photo.filePath} variant="thumbnail" />
        <PhotoBadge label={PHOTO_KIND_LABELS[photo.kind]} />
        {isSelected && <View style={[StyleSheet.absoluteFill, styles.selectionRing]} />}
        {isSelectable && (
          <View style={[styles.checkbox, isSelected && styles.checked]}>
            {isSelected && <Icon name="checkmark" size={16} color="onAccent" />}
          </View>
        )}
      </View>
      <Text variant="caption">{formatPhotoDate(photo, formatter, today)}</Text>
    </PressableScale>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { gap: 6 },
  frame: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: RADIUS.banner,
    backgroundColor: colors.surfaceVariant,
    overflow: 'hidden',
  },
  selectionRing: { borderRadius: RADIUS.banner, borderWidth: 3, borderColor: colors.accent },
  checkbox: {
    position: 'absolute',
    top: SPACING.sm,
    right: SPACING.sm,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.onPhoto,
    backgroundColor: colors.scrim,
  },
  checked: { backgroundColor: colors.accent },
}));
