import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppContext } from '@/hooks/useAppContext';

/** A tap on a notification can be reported just after the resume, and a reload would lose it. */
export const RELOAD_DELAY_MS = 500;

/**
 * Hermes caches the time zone for the life of the runtime, so a change of zone needs a reload. It
 * waits until the tabs are in front, because a pushed screen can hold unsaved input.
 */
export function useTimeZoneReload(): void {
  const { services, store } = useAppContext();
  const navigation = useNavigation();

  useEffect(() => {
    const { appLifecycle, locale } = services;
    const runtimeTimeZone = locale.getPreferences().timeZone;
    let hasZoneChanged = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    const canReload = () => hasZoneChanged && navigation.getState()?.routes.length === 1;

    async function reloadWhenSafe(): Promise<void> {
      if (!canReload()) return;
      // An empty commit settles after every write that is still queued.
      await store.commit(() => ({})).catch(() => undefined);
      if (!canReload()) return;
      hasZoneChanged = false;
      await appLifecycle.reload();
    }

    function scheduleReload(): void {
      clearTimeout(timer);
      if (hasZoneChanged) timer = setTimeout(() => void reloadWhenSafe(), RELOAD_DELAY_MS);
    }

    const subscriptions = [
      appLifecycle.subscribe((state) => {
        if (state !== 'active') return;
        hasZoneChanged = locale.getPreferences().timeZone !== runtimeTimeZone;
        scheduleReload();
      }),
      navigation.addListener('state', scheduleReload),
    ];
    return () => {
      clearTimeout(timer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
    };
  }, [navigation, services, store]);
}
