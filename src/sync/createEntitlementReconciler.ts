import { refreshEntitlement } from '@/store/entitlementActions';

import type { Reconciler } from './Reconciler';

export function createEntitlementReconciler(): Reconciler {
  return { dependencies: [], reconcile: refreshEntitlement };
}
