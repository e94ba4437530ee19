import { useEffect } from 'react';

import { useServices } from './useServices';

/** While `isEnabled`, hides the app's content in the app switcher. */
export function useScreenPrivacy(isEnabled: boolean): void {
  const { screenPrivacy } = useServices();
  useEffect(() => {
    if (!isEnabled) return;
    // The caller also hides its content when the app leaves, so a failure needs no handling.
    screenPrivacy.setProtected(true).catch(() => undefined);
    return () => void screenPrivacy.setProtected(false).catch(() => undefined);
  }, [isEnabled, screenPrivacy]);
}
