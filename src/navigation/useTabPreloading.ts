import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

import { useServices } from '@/hooks/useServices';

import type { TabParams } from './routeParams';

const PRELOAD_ORDER: readonly (keyof TabParams)[] = ['Log', 'Vials', 'Map', 'Progress'];

/**
 * Returns the tabs to mount ahead of their first visit. One is added each time that the app is
 * idle with the tabs in front, in a transition, so that a tap interrupts its render.
 */
export function useTabPreloading(): readonly (keyof TabParams)[] {
  const { idleScheduler } = useServices();
  const [tabCount, setTabCount] = useState(0);

  useFocusEffect(
    useCallback(() => {
      if (tabCount === PRELOAD_ORDER.length) return;
      return idleScheduler.scheduleTask(() => startTransition(() => setTabCount(tabCount + 1)));
    }, [idleScheduler, tabCount]),
  );

  return PRELOAD_ORDER.slice(0, tabCount);
}
