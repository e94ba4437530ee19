import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ScreenBackground } from '@/components/ui/ScreenBackground';
import type { DevelopmentControls } from '@dev/DevelopmentControls';

import { BackupSection } from './sections/BackupSection';
import { ClockSection } from './sections/ClockSection';
import { EntitlementSection } from './sections/EntitlementSection';
import { HealthSection } from './sections/HealthSection';
import { LookupSection } from './sections/LookupSection';
import { PhotoSection } from './sections/PhotoSection';
import { ReminderSection } from './sections/ReminderSection';
import { StorageSection } from './sections/StorageSection';

export function PanelContent({
  controls,
  onClose,
}: {
  controls: DevelopmentControls;
  onClose: () => void;
}) {
  const { fakes } = controls;
  return (
    <ScreenBackground>
      <ScrollView contentContainerStyle={styles.content}>
        <Button label="Close development panel" onPress={onClose} />
        <StorageSection controls={controls} />
        <ClockSection fakes={fakes} />
        <EntitlementSection fakes={fakes} />
        <HealthSection fakes={fakes} />
        <ReminderSection fakes={fakes} />
        <PhotoSection fakes={fakes} />
        <LookupSection fakes={fakes} />
        <BackupSection fakes={fakes} />
      </ScrollView>
    </ScreenBackground>
  );
}

const styles = StyleSheet.create({ content: { gap: 16, padding: 20, paddingBottom: 60 } });
