import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { TabScreen } from '@/components/ui/TabScreen';
import { epochDayToDate } from '@/domain/localDate';
import { toPhotoArea } from '@/domain/progress/photoTimeline';
import type { Area } from '@/domain/records/fields';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useFormatter } from '@/hooks/useFormatter';
import { useToday } from '@/hooks/useNow';
import { useRecords } from '@/hooks/useRecords';
import { selectPhotos } from '@/store/photoSelectors';
import { selectFirstRecordDay } from '@/store/progressSelectors';

import { AreaPhotosCard } from './AreaPhotosCard';
import { TrendsSection } from './charts/TrendsSection';
import { AreaChips } from './timeline/AreaChips';
import { NoPhotosState } from './timeline/NoPhotosState';

export function ProgressScreen() {
  const navigation = useNavigation();
  const guardEntitlement = useEntitlementGuard();
  const formatter = useFormatter();
  const today = useToday();
  const firstRecordDay = useRecords(selectFirstRecordDay);
  const latestPhoto = useRecords(selectPhotos).at(-1);
  const [chosenArea, setChosenArea] = useState<Area>();
  const [isAddSheetOpen, setIsAddSheetOpen] = useState(false);

  const area = chosenArea ?? toPhotoArea(latestPhoto?.area ?? 'face');
  const firstDate = firstRecordDay === undefined ? today : epochDayToDate(firstRecordDay);

  function addCheckIn() {
    setIsAddSheetOpen(false);
    guardEntitlement(() => navigation.navigate('CheckIn', { area }));
  }

  function addMeasurement() {
    setIsAddSheetOpen(false);
    navigation.navigate('MeasurementEditor');
  }

  return (
    <TabScreen
      title="Progress"
      overline={
        firstDate < today ? `Since ${formatter.formatDate(firstDate, today)}` : 'Photos and trends'
      }
      addAction={{ label: 'Add to progress', onPress: () => setIsAddSheetOpen(true) }}
    >
      {latestPhoto ? (
        <>
          <AreaChips value={area} onChange={setChosenArea} />
          <AreaPhotosCard area={area} />
        </>
      ) : (
        <NoPhotosState />
      )}
      <TrendsSection />
      <Sheet
        visible={isAddSheetOpen}
        title="Add to progress"
        onClose={() => setIsAddSheetOpen(false)}
      >
        <View>
          <ListRow
            flush
            aria-label="Photo check-in"
            icon="camera-outline"
            title="Photo check-in"
            caption="How an area looks today"
            onPress={addCheckIn}
          />
          <ListRow
            flush
            aria-label="Measurement"
            icon="scale-outline"
            title="Measurement"
            caption="Weight, waist or a lab result"
            onPress={addMeasurement}
          />
        </View>
      </Sheet>
    </TabScreen>
  );
}
