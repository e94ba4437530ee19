import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useCameraPermission } from '@/hooks/useCameraPermission';
import { resolveCapture } from '@/navigation/captureRequests';
import type { ScreenProps } from '@/navigation/routeParams';
import { SPACING } from '@/theme/tokens';

import { DarkScreen } from '../DarkScreen';
import { CameraPermissionStep } from './CameraPermissionStep';
import { CameraStep, type CameraSettings } from './CameraStep';
import { Viewfinder } from './Viewfinder';

const DEFAULT_SETTINGS: CameraSettings = { facing: 'front', timerSeconds: 0, showsOverlay: true };

export function PhotoCaptureScreen({ navigation, route }: ScreenProps<'PhotoCapture'>) {
  const { requestId, title, overlayFileName } = route.params;
  const { permission, requestPermission } = useCameraPermission();
  const [settings, setSettings] = useState(DEFAULT_SETTINGS);
  const [imageUri, setImageUri] = useState<string>();

  useEffect(
    () => navigation.addListener('beforeRemove', () => resolveCapture(requestId)),
    [navigation, requestId],
  );

  function acceptImage() {
    resolveCapture(requestId, imageUri);
    navigation.goBack();
  }

  if (imageUri !== undefined) {
    const actions = (
      <View style={styles.actions}>
        <Button
          label="Retake"
          variant="secondary"
          onPress={() => setImageUri(undefined)}
          style={styles.action}
        />
        <Button label="Use photo" onPress={acceptImage} style={styles.action} />
      </View>
    );
    return (
      <DarkScreen title={title} footer={actions}>
        <Viewfinder>
          <Image
            accessible
            accessibilityLabel="The photo you just took"
            source={{ uri: imageUri }}
            cachePolicy="none"
            style={StyleSheet.absoluteFill}
          />
        </Viewfinder>
      </DarkScreen>
    );
  }
  if (permission === undefined) return <DarkScreen title={title} />;
  if (permission !== 'granted') {
    const isDenied = permission === 'denied';
    return <CameraPermissionStep title={title} isDenied={isDenied} onRequest={requestPermission} />;
  }
  return (
    <CameraStep
      title={title}
      overlayFileName={overlayFileName}
      settings={settings}
      onChangeSettings={(update) => setSettings({ ...settings, ...update })}
      onCapture={setImageUri}
    />
  );
}

const styles = StyleSheet.create({
  // As high as the shutter row, so that the photo does not move when it is taken.
  actions: { minHeight: 76, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  action: { flex: 1 },
});
