import { useCallback, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoImage } from '@/components/photos/PhotoImage';
import { Banner } from '@/components/ui/Banner';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { PressableScale } from '@/components/ui/PressableScale';
import { Text } from '@/components/ui/Text';
import { useAction } from '@/components/ui/useAction';
import { useServices } from '@/hooks/useServices';
import type { CameraFacing, CameraPreviewHandle } from '@/services/camera/Camera';
import { DARK_COLORS } from '@/theme/colors';
import { RADIUS, SCREEN_MARGIN } from '@/theme/tokens';

import { DarkScreen } from '../DarkScreen';
import { useCountdown } from './useCountdown';
import { Viewfinder } from './Viewfinder';

const NEXT_TIMER_SECONDS = { 0: 3, 3: 10, 10: 0 } as const;
const OVERLAY_OPACITY = 0.35;
const CAPTURE_FAILED_MESSAGE =
  'Couldn’t take the photo. Check that your phone has free space, then try again.';

export interface CameraSettings {
  facing: CameraFacing;
  timerSeconds: keyof typeof NEXT_TIMER_SECONDS;
  showsOverlay: boolean;
}

interface CameraStepProps {
  title: string;
  overlayFileName: string | undefined;
  settings: CameraSettings;
  onChangeSettings: (update: Partial<CameraSettings>) => void;
  onCapture: (imageUri: string) => void;
}

export function CameraStep(props: CameraStepProps) {
  const { title, overlayFileName, settings, onChangeSettings, onCapture } = props;
  const { facing, timerSeconds, showsOverlay } = settings;
  const { Preview } = useServices().camera;
  const previewRef = useRef<CameraPreviewHandle>(null);
  const [previewStatus, setPreviewStatus] = useState<'starting' | 'ready' | 'failed'>('starting');
  const handleReady = useCallback(() => setPreviewStatus('ready'), []);
  const handleError = useCallback(() => setPreviewStatus('failed'), []);

  const capture = useAction(async () => {
    if (previewRef.current) onCapture(await previewRef.current.takePicture());
  }, CAPTURE_FAILED_MESSAGE);
  const { remainingSeconds, startCountdown, cancelCountdown } = useCountdown(
    () => void capture.run(),
  );
  const isCountingDown = remainingSeconds !== undefined;
  const areSettingsLocked = isCountingDown || capture.isPending;

  function handleShutterPress() {
    if (isCountingDown) cancelCountdown();
    else if (timerSeconds > 0) startCountdown(timerSeconds);
    else void capture.run();
  }

  function switchCamera() {
    setPreviewStatus('starting');
    onChangeSettings({ facing: facing === 'front' ? 'back' : 'front' });
  }

  const overlayToggle = overlayFileName && (
    <Chip
      role="checkbox"
      icon="copy-outline"
      label="Guide"
      aria-label="Show the previous photo as a guide"
      selected={showsOverlay}
      onPress={() => onChangeSettings({ showsOverlay: !showsOverlay })}
    />
  );

  const controls = (
    <View style={styles.controls}>
      <View style={styles.leadingControl}>
        <Chip
          icon="timer-outline"
          label={timerSeconds > 0 ? `${timerSeconds} s` : 'Off'}
          aria-label={timerSeconds > 0 ? `Timer, ${timerSeconds} seconds` : 'Timer, off'}
          selected={timerSeconds > 0}
          disabled={areSettingsLocked}
          onPress={() => onChangeSettings({ timerSeconds: NEXT_TIMER_SECONDS[timerSeconds] })}
        />
      </View>
      <PressableScale
        aria-label={isCountingDown ? 'Cancel timer' : 'Shutter'}
        disabled={previewStatus !== 'ready' || capture.isPending}
        onPress={handleShutterPress}
        style={styles.shutterRing}
      >
        <View style={isCountingDown ? styles.stopSymbol : styles.shutter} />
      </PressableScale>
      <View style={styles.trailingControl}>
        <IconButton
          icon="sync-outline"
          label={facing === 'front' ? 'Use back camera' : 'Use front camera'}
          disabled={areSettingsLocked}
          onPress={switchCamera}
        />
      </View>
    </View>
  );

  return (
    <DarkScreen title={title} headerRight={overlayToggle} footer={controls}>
      <Viewfinder>
        {/* The key restarts the preview, so that it reports readiness for the other camera. */}
        <Preview
          key={facing}
          ref={previewRef}
          facing={facing}
          onReady={handleReady}
          onError={handleError}
        />
        {overlayFileName && showsOverlay && (
          <View testID="alignment-overlay" style={[StyleSheet.absoluteFill, styles.overlay]}>
            <PhotoImage fileName={overlayFileName} variant="full" />
          </View>
        )}
        {isCountingDown && (
          <View style={styles.countdown}>
            <Text role="timer" aria-live="assertive" variant="display" maxFontSizeMultiplier={1}>
              {remainingSeconds}
            </Text>
          </View>
        )}
        {previewStatus === 'failed' && (
          <View style={styles.failure}>
            <Banner
              tone="error"
              title="The camera didn’t start"
              message="Close other apps that use it, try the other camera, or choose a photo from your library."
            />
          </View>
        )}
      </Viewfinder>
    </DarkScreen>
  );
}

const styles = StyleSheet.create({
  overlay: { opacity: OVERLAY_OPACITY },
  countdown: {
    width: 112,
    height: 112,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: DARK_COLORS.photoScrim,
  },
  failure: { alignSelf: 'stretch', padding: SCREEN_MARGIN },
  controls: { flexDirection: 'row', alignItems: 'center' },
  leadingControl: { flex: 1, alignItems: 'flex-start' },
  trailingControl: { flex: 1, alignItems: 'flex-end' },
  shutterRing: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: DARK_COLORS.onPhoto,
  },
  shutter: { width: 62, height: 62, borderRadius: 31, backgroundColor: DARK_COLORS.onPhoto },
  stopSymbol: { width: 28, height: 28, borderRadius: 6, backgroundColor: DARK_COLORS.onPhoto },
});
