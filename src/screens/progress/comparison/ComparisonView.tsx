import { View } from 'react-native';

import { PhotoBadge } from '@/components/photos/PhotoBadge';
import { PHOTO_ASPECT_RATIO } from '@/components/photos/PhotoImage';
import type { PhotoPair } from '@/domain/progress/photoComparison';
import type { Photo } from '@/domain/records/photo';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { joinCaption } from '@/strings/createFormatter';
import { PHOTO_KIND_LABELS } from '@/strings/labels';
import { describePhoto, formatPhotoDate } from '@/strings/photoDescriptions';
import { createThemedStyles } from '@/theme/createThemedStyles';
import { RADIUS, SPACING } from '@/theme/tokens';

import { ComparisonSlider } from './ComparisonSlider';
import { ZoomedPhoto, ZoomPane, type usePhotoZoom } from './ZoomPane';

export type ComparisonMode = 'split' | 'slider';

interface ComparisonViewProps {
  pair: PhotoPair;
  mode: ComparisonMode;
  photoZoom: ReturnType<typeof usePhotoZoom>;
  /** Fills the parent, and stacks the split photos, which makes them larger on a tall screen. */
  isFullScreen?: boolean;
}

/** Both photos under one zoom, the earlier one first. */
export function ComparisonView({ pair, mode, photoZoom, isFullScreen }: ComparisonViewProps) {
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const { zoom, handlePaneLayout } = photoZoom;
  const frameStyle = [styles.frame, !isFullScreen && styles.inlineFrame];

  const getBadgeLabel = (photo: Photo) =>
    joinCaption(
      PHOTO_KIND_LABELS[photo.kind],
      isFullScreen && formatPhotoDate(photo, formatter, today),
    );

  if (mode === 'slider') {
    return (
      <View style={isFullScreen ? styles.column : styles.row}>
        <View style={frameStyle}>
          <ComparisonSlider pair={pair} {...photoZoom} />
          <PhotoBadge label={getBadgeLabel(pair.earlier)} position={styles.topLeft} />
          <PhotoBadge label={getBadgeLabel(pair.later)} position={styles.topRight} />
        </View>
      </View>
    );
  }
  return (
    <View style={isFullScreen ? styles.column : styles.row}>
      {[pair.earlier, pair.later].map((photo) => (
        <View key={photo.id} style={frameStyle}>
          <ZoomPane label={describePhoto(photo, formatter)} zoom={zoom} onLayout={handlePaneLayout}>
            <ZoomedPhoto photo={photo} zoom={zoom} />
          </ZoomPane>
          <PhotoBadge label={getBadgeLabel(photo)} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  column: { flex: 1, gap: SPACING.xs },
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.photoBackground },
  inlineFrame: { aspectRatio: PHOTO_ASPECT_RATIO, borderRadius: RADIUS.banner },
  topLeft: { top: SPACING.md, left: SPACING.md },
  topRight: { top: SPACING.md, right: SPACING.md },
}));
