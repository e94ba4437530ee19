import { useEffect, useMemo, type PropsWithChildren } from 'react';
import { BackHandler, Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { useAppContext } from '@/hooks/useAppContext';
import { AppLockContext } from '@/hooks/useAuthenticate';
import { useRecords } from '@/hooks/useRecords';
import { useScreenPrivacy } from '@/hooks/useScreenPrivacy';
import { createAppLock } from '@/store/createAppLock';
import { selectDeviceState } from '@/store/settings';

import { LockScreen } from './LockScreen';

/** Covers `children` while the app is locked. They stay mounted, so open forms keep their input. */
export function AppLockGate({ children }: PropsWithChildren) {
  const context = useAppContext();
  const appLock = useMemo(() => createAppLock(context), [context]);
  const isEnabled = useRecords((tables) => selectDeviceState(tables).appLock === true);
  const { isLocked, isForeground, hasFailed } = useStore(appLock.state);
  const isCovered = isEnabled && (isLocked || !isForeground);

  useEffect(() => appLock.start(), [appLock]);
  useScreenPrivacy(isEnabled);

  useEffect(() => {
    if (!isLocked) return;
    Keyboard.dismiss();
    // A notification link can open a form, and focus its input, behind the lock.
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <AppLockContext value={appLock}>
      <View
        aria-hidden={isCovered}
        collapsable={false}
        style={[styles.content, isCovered && styles.covered]}
      >
        {children}
      </View>
      {isCovered && (
        <WindowOverlay>
          <LockScreen
            isLocked={isLocked}
            hasFailed={hasFailed}
            onUnlock={() => void appLock.unlock()}
          />
        </WindowOverlay>
      )}
    </AppLockContext>
  );
}

/** Draws above native modals too. On iOS a `Modal` cannot open while another is presented. */
function WindowOverlay({ children }: PropsWithChildren) {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={() => BackHandler.exitApp()}
    >
      {children}
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  // The native overlay appears a frame after this view renders.
  covered: { opacity: 0, pointerEvents: 'none' },
});
