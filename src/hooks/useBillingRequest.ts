import { useRef, useState } from 'react';

import { playHaptic } from '@/components/ui/haptics';
import { useToast } from '@/components/ui/useToast';
import { BillingError } from '@/services/entitlement/EntitlementService';
import { sendBillingRequest, type BillingRequest } from '@/store/entitlementActions';
import type { BillingNoticeName } from '@/strings/billingNotices';

import { useAppContext } from './useAppContext';

const SUCCESS_MESSAGES: Record<BillingRequest, string> = {
  startTrial: 'Your free trial has started',
  purchase: 'You’re subscribed',
  restore: 'Subscription restored',
};

/** Sends one store request at a time. `noticeName` says why the last one granted no access. */
export function useBillingRequest() {
  const context = useAppContext();
  const showToast = useToast();
  const isRunning = useRef(false);
  const [activeRequest, setActiveRequest] = useState<BillingRequest>();
  const [noticeName, setNoticeName] = useState<BillingNoticeName>();

  async function sendRequest(request: BillingRequest): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setActiveRequest(request);
    setNoticeName(undefined);
    try {
      const { active, pending } = await sendBillingRequest(context, request);
      if (active) {
        playHaptic('success');
        showToast({ message: SUCCESS_MESSAGES[request] });
      } else {
        setNoticeName(pending ? 'pending' : 'nothingToRestore');
      }
    } catch (error) {
      setNoticeName(error instanceof BillingError ? error.reason : 'saveFailed');
    } finally {
      isRunning.current = false;
      setActiveRequest(undefined);
    }
  }

  return { sendRequest, activeRequest, noticeName };
}
