import { Text } from '@/components/ui/Text';
import { countDaysApart } from '@/domain/progress/photoComparison';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/routeParams';
import { describeDaysApart } from '@/strings/photoDescriptions';

import { DarkScreen } from '../DarkScreen';
import { ComparisonView } from './ComparisonView';
import { DeletedPhotoState } from './DeletedPhotoState';
import { usePhotoPair } from './usePhotoPair';
import { usePhotoZoom, ZoomButton } from './ZoomPane';

/** A comparison in full screen. */
export function PhotoZoomScreen({ route }: ScreenProps<'PhotoZoom'>) {
  const formatter = useFormatter();
  const pair = usePhotoPair(route.params.photoIds);
  const photoZoom = usePhotoZoom();
  if (!pair) return <DeletedPhotoState title="Compare" />;

  return (
    <DarkScreen
      title={describeDaysApart(countDaysApart(pair), formatter)}
      headerRight={<ZoomButton zoom={photoZoom.zoom} />}
      footer={
        <Text variant="caption" align="center">
          Pinch or double-tap to zoom both photos.
        </Text>
      }
    >
      <ComparisonView isFullScreen pair={pair} mode={route.params.mode} photoZoom={photoZoom} />
    </DarkScreen>
  );
}
