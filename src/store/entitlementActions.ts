import type { Entitlement } from '@/domain/entitlement';
import { BillingError, type SubscriptionOffer } from '@/services/entitlement/EntitlementService';

import type { AppContext } from './AppContext';
import { selectEntitlementStatus } from './readOnly';
import { selectDeviceState, updateDeviceState } from './settings';

export type BillingRequest = 'startTrial' | 'purchase' | 'restore';

/** Offline, both stores answer from their own cache, which is not a definite answer. */
async function assertOnline({ services }: AppContext): Promise<void> {
  if (!(await services.network.isOnline())) throw new BillingError('unreachable');
}

/** Caches the store's answer. Without an answer, the cache stays as it is. */
export async function refreshEntitlement(context: AppContext): Promise<void> {
  const { services, store } = context;
  const cacheBeforeRequest = selectDeviceState(store.getState()).entitlement;
  let entitlement: Entitlement;
  try {
    await assertOnline(context);
    entitlement = await services.entitlement.getEntitlement();
  } catch (error) {
    if (error instanceof BillingError) return;
    throw error;
  }
  await store.commit((tables) => {
    const deviceState = selectDeviceState(tables);
    // A purchase that completed during the request is newer than this answer.
    if (deviceState.entitlement !== cacheBeforeRequest && !entitlement.active) return {};
    const cache = { ...entitlement, lastCheckedAt: services.clock.getNow() };
    return { deviceState: { put: [{ ...deviceState, entitlement: cache }] } };
  });
}

/** Asks the store only when the cache is too old, as it is after a week without opening the app. */
export async function verifyEntitlement(context: AppContext): Promise<boolean> {
  const getStatus = () =>
    selectEntitlementStatus(context.store.getState(), context.services.clock.getNow());
  if (getStatus() === 'unverified') await refreshEntitlement(context).catch(() => undefined);
  return getStatus() === 'active';
}

export async function loadSubscriptionOffer(context: AppContext): Promise<SubscriptionOffer> {
  await assertOnline(context);
  return context.services.entitlement.getOffer();
}

/** Caches the resulting entitlement. A `BillingError` leaves the cache unchanged. */
export async function sendBillingRequest(
  context: AppContext,
  request: BillingRequest,
): Promise<Entitlement> {
  await assertOnline(context);
  const entitlement = await context.services.entitlement[request]();
  const lastCheckedAt = context.services.clock.getNow();
  await updateDeviceState(context, { entitlement: { ...entitlement, lastCheckedAt } });
  return entitlement;
}
