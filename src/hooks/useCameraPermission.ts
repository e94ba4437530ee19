import { useEffect, useState } from 'react';

import type { PermissionState } from '@/domain/records/deviceState';
import { useServices } from './useServices';

/** `permission` is `undefined` until it has been read, and is read again on return from Settings. */
export function useCameraPermission() {
  const { camera, appLifecycle } = useServices();
  const [permission, setPermission] = useState<PermissionState>();
  const [wasRequested, setWasRequested] = useState(false);

  useEffect(() => {
    const readPermission = () =>
      void camera.getPermission().then(setPermission, () => setPermission('undetermined'));
    readPermission();
    return appLifecycle.subscribe((state) => {
      if (state === 'active') readPermission();
    });
  }, [camera, appLifecycle]);

  async function requestPermission(): Promise<void> {
    setPermission(await camera.requestPermission().catch(() => 'denied' as const));
    setWasRequested(true);
  }

  // After a first refusal, Android still reports that the app may ask.
  const isRefused = wasRequested && permission === 'undetermined';
  return { permission: isRefused ? 'denied' : permission, requestPermission };
}
