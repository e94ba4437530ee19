import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

import { useToast } from '@/components/ui/useToast';
import { HOUR_MS } from '@/domain/localDate';
import { useAppContext } from '@/hooks/useAppContext';
import { useEntitlementGuard } from '@/hooks/useEntitlementGuard';
import { useItemActions } from '@/hooks/useItemActions';
import type { NotificationResponse } from '@/services/notifier/Notifier';

import { selectOpenItems } from '@/store/scheduleSelectors';
import type { RootStackParams } from './routeParams';
import { useTimeZoneReload } from './useTimeZoneReload';

/** Handles notification taps and actions, and time zone changes. Mount it once, after onboarding. */
export function useReminderNavigation(): void {
  const { services, store } = useAppContext();
  const navigation = use(NavigationContainerRefContext);
  if (!navigation) throw new Error('useReminderNavigation requires a NavigationContainer');
  const guardEntitlement = useEntitlementGuard();
  const showToast = useToast();
  const { snooze } = useItemActions();

  useTimeZoneReload();

  /** `navigate` would give new parameters to an open form, which holds another session's input. */
  function pushScreen<Name extends keyof RootStackParams>(
    name: Name,
    params: RootStackParams[Name],
  ): void {
    const route = navigation?.getCurrentRoute();
    if (route?.name === name && JSON.stringify(route.params) === JSON.stringify(params)) return;
    navigation?.dispatch(StackActions.push(name, params));
  }

  /** Leaves a pushed screen in front, because it can hold unsaved input. */
  function showToday(): void {
    if (navigation?.getRootState()?.routes.length !== 1) return;
    navigation.navigate('Tabs', { screen: 'Today' });
  }

  const handleResponse = useEffectEvent(({ action, target }: NotificationResponse) => {
    const tables = store.getState();
    if (target.kind === 'vial' && tables.vials.getById(target.vialId)) {
      pushScreen('VialDetail', { vialId: target.vialId });
      return;
    }
    showToday();
    if (target.kind !== 'scheduleItems') return;

    const items = selectOpenItems(tables, target.itemIds);
    const [item] = items;
    if (!item) {
      showToast({ message: 'That reminder was already logged, skipped or removed.' });
    } else if (action === 'snooze') {
      void snooze(items, HOUR_MS);
    } else if (items.length === 1) {
      guardEntitlement(() => pushScreen('SessionEditor', { scheduleItemId: item.id }));
    } else {
      pushScreen('RoutineChecklist', { routineId: item.routineId, date: item.date });
    }
  });

  useEffect(() => {
    let unsubscribe: (() => void) | undefined;
    // A cold start reports its response on subscription, when the navigator must already exist.
    function subscribeWhenReady(): void {
      if (unsubscribe || !navigation?.isReady()) return;
      unsubscribe = services.notifier.subscribeToResponses((response) => handleResponse(response));
    }
    const removeReadyListener = navigation.addListener('ready', subscribeWhenReady);
    subscribeWhenReady();
    return () => {
      removeReadyListener();
      unsubscribe?.();
    };
  }, [navigation, services]);
}
