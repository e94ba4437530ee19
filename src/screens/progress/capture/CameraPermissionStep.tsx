import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { HighlightCard } from '@/components/ui/HighlightCard';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/hooks/useServices';
import { CAMERA_DENIED_MESSAGE, CAMERA_DENIED_TITLE } from '@/strings/photoDescriptions';
import { SCREEN_MARGIN, SPACING } from '@/theme/tokens';

import { DarkScreen } from '../DarkScreen';

interface CameraPermissionStepProps {
  title: string;
  isDenied: boolean;
  onRequest: () => Promise<void>;
}

export function CameraPermissionStep({ title, isDenied, onRequest }: CameraPermissionStepProps) {
  const { systemLinks } = useServices();
  const action = isDenied
    ? { label: 'Open Settings', onPress: () => systemLinks.openSettings() }
    : { label: 'Continue', onPress: onRequest };

  return (
    <DarkScreen title={title} footer={<Button {...action} />}>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <HighlightCard style={styles.card}>
          <IconTile name="camera-outline" />
          <Text role="heading" variant="screenTitle">
            {isDenied ? CAMERA_DENIED_TITLE : 'Same angle, every time'}
          </Text>
          <Text color="secondaryText">
            {isDenied
              ? CAMERA_DENIED_MESSAGE
              : 'Stipple uses the camera to take this photo. Your phone will ask for permission next.'}
          </Text>
        </HighlightCard>
        <ListRow
          flush
          icon="copy-outline"
          title="Easy to line up"
          caption="Your last photo of the area shows as a faint guide."
        />
        <ListRow
          flush
          icon="lock-closed-outline"
          title="Only on this phone"
          caption="Never in your gallery, never uploaded, and with no location."
        />
      </ScrollView>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SCREEN_MARGIN },
  card: { gap: SPACING.md, paddingVertical: SPACING.xxxl, marginBottom: SPACING.lg },
});
