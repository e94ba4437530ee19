import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { PhotoTile } from '@/components/photos/PhotoTile';
import { Button } from '@/components/ui/Button';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { countDaysApart } from '@/domain/progress/photoComparison';
import type { SessionPhoto } from '@/domain/progress/photoTimeline';
import type { Area } from '@/domain/records/fields';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { describeDaysApart } from '@/strings/photoDescriptions';
import { SPACING } from '@/theme/tokens';

import { ProgressCard } from './ProgressCard';
import { NoPhotosState } from './timeline/NoPhotosState';
import { useAreaPhotos } from './useAreaPhotos';

/** The first and the latest photo of `area`. */
export function AreaPhotosCard({ area }: { area: Area }) {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const photos = useAreaPhotos(area);
  const [earlier] = photos;
  const later = photos.at(-1);
  if (!earlier || !later) return <NoPhotosState area={area} />;
  if (earlier === later) return <FirstPhotoCard photo={earlier} area={area} />;

  const openComparison = () =>
    navigation.navigate('PhotoComparison', { photoIds: [earlier.id, later.id] });

  return (
    <ProgressCard
      title="Side by side"
      headerRight={
        <StatusChip label={describeDaysApart(countDaysApart({ earlier, later }), formatter)} />
      }
    >
      <View style={styles.row}>
        <PhotoTile photo={earlier} onPress={openComparison} style={styles.half} />
        <PhotoTile photo={later} onPress={openComparison} style={styles.half} />
      </View>
      <View style={styles.actions}>
        <Button label="Compare" variant="secondary" size="small" onPress={openComparison} />
        <Button
          label={`All ${formatter.formatCount(photos.length, 'photo')}`}
          variant="text"
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('PhotoTimeline', { area })}
        />
      </View>
    </ProgressCard>
  );
}

function FirstPhotoCard({ photo, area }: { photo: SessionPhoto; area: Area }) {
  const navigation = useNavigation();
  const guardEntitlement = useEntitlementGuard();
  return (
    <ProgressCard title="Your starting point">
      <View style={styles.row}>
        <PhotoTile
          photo={photo}
          onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
          style={styles.half}
        />
        <View style={[styles.half, styles.hint]}>
          <Text variant="bodyMedium" color="secondaryText">
            Add another photo of this area to see the two side by side.
          </Text>
        </View>
      </View>
      <Button
        label="Add a check-in"
        variant="secondary"
        size="small"
        onPress={() => guardEntitlement(() => navigation.navigate('CheckIn', { area }))}
      />
    </ProgressCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  half: { flex: 1 },
  hint: { justifyContent: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
});
