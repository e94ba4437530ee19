import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { toOptions } from '@/components/ui/Option';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useIsTextLarge } from '@/components/ui/useTextSize';
import { countDaysApart, type PhotoPair } from '@/domain/progress/photoComparison';
import { toPhotoArea } from '@/domain/progress/photoTimeline';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/routeParams';
import { describeDaysApart, formatPhotoDate } from '@/strings/photoDescriptions';
import { SPACING } from '@/theme/tokens';

import { ComparisonView, type ComparisonMode } from './ComparisonView';
import { DeletedPhotoState } from './DeletedPhotoState';
import { TreatmentsBetween } from './TreatmentsBetween';
import { usePhotoPair } from './usePhotoPair';
import { usePhotoZoom, ZoomButton } from './ZoomPane';

const MODE_OPTIONS = toOptions<ComparisonMode>({ split: 'Side by side', slider: 'Slider' });

export function PhotoComparisonScreen({ navigation, route }: ScreenProps<'PhotoComparison'>) {
  const { photoIds } = route.params;
  const pair = usePhotoPair(photoIds);
  const [mode, setMode] = useState<ComparisonMode>('split');
  if (!pair) return <DeletedPhotoState title="Compare" />;

  const chooseOtherPhotos = () => {
    const { routes } = navigation.getState();
    if (routes.at(-2)?.name === 'PhotoTimeline') return navigation.goBack();
    navigation.replace('PhotoTimeline', {
      area: toPhotoArea(pair.later.area),
      selectedPhotoIds: photoIds,
    });
  };

  return (
    <Screen
      title="Compare"
      headerRight={
        <IconButton
          icon="expand-outline"
          label="Full screen"
          onPress={() => navigation.navigate('PhotoZoom', { photoIds, mode })}
        />
      }
    >
      <SegmentedControl label="View" options={MODE_OPTIONS} value={mode} onChange={setMode} />
      {/* The key resets the zoom, because each mode has its own pane size. */}
      <InlineComparison key={mode} pair={pair} mode={mode} onChooseOthers={chooseOtherPhotos} />
      <TreatmentsBetween pair={pair} />
    </Screen>
  );
}

interface InlineComparisonProps {
  pair: PhotoPair;
  mode: ComparisonMode;
  onChooseOthers: () => void;
}

function InlineComparison({ pair, mode, onChooseOthers }: InlineComparisonProps) {
  const formatter = useFormatter();
  const photoZoom = usePhotoZoom();
  const isTextLarge = useIsTextLarge();
  const interval = <StatusChip label={describeDaysApart(countDaysApart(pair), formatter)} />;
  return (
    <View style={styles.comparison}>
      <ComparisonView pair={pair} mode={mode} photoZoom={photoZoom} />
      <View style={styles.dates}>
        <Text variant="label" style={styles.fill}>
          {formatPhotoDate(pair.earlier, formatter)}
        </Text>
        {!isTextLarge && interval}
        <Text variant="label" align="right" style={styles.fill}>
          {formatPhotoDate(pair.later, formatter)}
        </Text>
      </View>
      {isTextLarge && <View style={styles.interval}>{interval}</View>}
      <View style={styles.row}>
        <Button
          label="Choose other photos"
          variant="secondary"
          size="small"
          onPress={onChooseOthers}
          style={styles.fill}
        />
        <ZoomButton zoom={photoZoom.zoom} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  comparison: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dates: { flexDirection: 'row', alignItems: 'center' },
  interval: { alignItems: 'center' },
  fill: { flex: 1 },
});
