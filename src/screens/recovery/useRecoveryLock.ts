import { useEffect, useState } from 'react';

import { useOverlayStore } from '@/components/ui/overlayStore';
import { useScreenPrivacy } from '@/hooks/useScreenPrivacy';
import { useServices } from '@/hooks/useServices';

/** Replaces the app lock, which needs loaded records. It locks again in the background. */
export function useRecoveryLock(isEnabled: boolean) {
  const { appLifecycle, deviceAuthentication } = useServices();
  const overlayStore = useOverlayStore();
  const [isAuthenticated, setIsAuthenticated] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const isLocked = isEnabled && !isAuthenticated;

  useScreenPrivacy(isEnabled);
  useEffect(
    () => appLifecycle.subscribe((state) => state === 'background' && setIsAuthenticated(false)),
    [appLifecycle],
  );
  // An open confirmation could otherwise still start the recovery.
  useEffect(() => {
    if (isLocked) for (const sheet of overlayStore.getState().sheets) sheet.onClose();
  }, [isLocked, overlayStore]);

  return {
    isLocked,
    hasFailed,
    /** Prompts even while an earlier prompt is pending, since that one may never settle. */
    async unlock(): Promise<void> {
      setHasFailed(false);
      const result = await deviceAuthentication.authenticate('Unlock Stipple');
      setHasFailed(result === 'failed');
      // Without a passcode no prompt could ever succeed.
      if (result === 'authenticated' || result === 'unavailable') setIsAuthenticated(true);
    },
  };
}
