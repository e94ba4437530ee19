import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { verifyEntitlement } from '@/store/entitlementActions';
import { selectEntitlementStatus } from '@/store/readOnly';

import { useAppContext } from './useAppContext';

/** Returns a function that runs a creating `action`, or opens the paywall in read-only mode. */
export function useEntitlementGuard(): (action: () => unknown) => void {
  const context = useAppContext();
  const navigation = useNavigation();

  return useCallback(
    (action) => {
      const now = context.services.clock.getNow();
      if (selectEntitlementStatus(context.store.getState(), now) === 'active') {
        action();
        return;
      }
      void verifyEntitlement(context).then((isEntitled) =>
        isEntitled ? action() : navigation.navigate('Paywall'),
      );
    },
    [context, navigation],
  );
}
