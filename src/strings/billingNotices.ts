import { OFFLINE_TRUST_DAYS } from '@/domain/entitlement';
import type { Tone } from '@/theme/colors';

export const BILLING_NOTICES = {
  pending: {
    tone: 'warning',
    title: 'Purchase pending',
    message: 'The store is waiting for approval or payment. Stipple unlocks once that’s done.',
  },
  cancelled: { tone: 'neutral', title: 'Cancelled', message: 'You haven’t been charged.' },
  unreachable: {
    tone: 'warning',
    title: 'Can’t reach the store',
    message: 'Check your internet connection, then try again.',
  },
  refused: {
    tone: 'error',
    title: 'The store couldn’t do that',
    message: 'Check that you’re signed in to the store and can make purchases, then try again.',
  },
  nothingToRestore: {
    tone: 'neutral',
    title: 'Nothing to restore',
    message: 'This store account has no active subscription. Check that it’s the one you used.',
  },
  unverified: {
    tone: 'warning',
    title: 'Confirm your subscription',
    message: `Stipple hasn’t reached the store for over ${OFFLINE_TRUST_DAYS} days. Go online, then try again.`,
  },
  saveFailed: {
    tone: 'error',
    title: 'Couldn’t save your subscription',
    message: 'Free some space on your phone, then tap Restore. You won’t be charged again.',
  },
} satisfies Record<string, { tone: Tone; title: string; message: string }>;

export type BillingNoticeName = keyof typeof BILLING_NOTICES;
