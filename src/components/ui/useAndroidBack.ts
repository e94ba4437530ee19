import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * Handles Android's back button while `isEnabled`. The handler that was enabled last runs first,
 * and passes the press on by returning false.
 */
export function useAndroidBack(isEnabled: boolean, handleBack: () => boolean): void {
  // Subscribing again for each new `handleBack` would move a screen's handler above its sheet's.
  const latestHandler = useRef(handleBack);
  useEffect(() => {
    latestHandler.current = handleBack;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      latestHandler.current(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
