import { createContext, use } from 'react';

import type { AppLock } from '@/store/createAppLock';

import { useServices } from './useServices';

export const AppLockContext = createContext<AppLock | undefined>(undefined);

/** Returns the function that prompts for biometrics or the passcode without tripping the app lock. */
export function useAuthenticate(): AppLock['authenticate'] {
  const { deviceAuthentication } = useServices();
  return use(AppLockContext)?.authenticate ?? deviceAuthentication.authenticate;
}
