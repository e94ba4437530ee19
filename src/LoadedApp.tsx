import { useEffect } from 'react';
import { useStore } from 'zustand';

import { SystemAppearance } from '@/components/SystemAppearance';
import { LoadedAppContext } from '@/hooks/useAppContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import { AppLockGate } from '@/screens/appLock/AppLockGate';
import { ErrorBoundary } from '@/screens/recovery/ErrorBoundary';
import type { AppContext } from '@/store/AppContext';
import { selectSettings } from '@/store/settings';
import { createReconcilers } from '@/sync/createReconcilers';
import { startReconcilers } from '@/sync/startReconcilers';
import { startStorageMaintenance } from '@/sync/startStorageMaintenance';
import { ThemeProvider } from '@/theme/ThemeProvider';

/** Everything that may read or write records. It mounts only after a successful load. */
export function LoadedApp({ context }: { context: AppContext }) {
  const appearance = useStore(context.store, (tables) => selectSettings(tables).appearance);

  useEffect(
    () => context.services.nativeAppearance.setAppearance(appearance),
    [context, appearance],
  );
  useEffect(() => startReconcilers(context, createReconcilers()).stop, [context]);
  useEffect(() => startStorageMaintenance(context), [context]);

  return (
    <LoadedAppContext value={context}>
      <ThemeProvider appearance={appearance}>
        <SystemAppearance />
        <AppLockGate>
          <ErrorBoundary>
            <RootNavigator />
          </ErrorBoundary>
        </AppLockGate>
      </ThemeProvider>
    </LoadedAppContext>
  );
}
