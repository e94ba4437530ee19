import { getEntitlementStatus, type EntitlementStatus } from '@/domain/entitlement';
import type { Changes } from '@/domain/records/collections';
import type { Timestamp } from '@/domain/records/fields';

import { selectDeviceState } from './settings';
import type { Tables } from './tables';

const PAID_COLLECTIONS = ['sessions', 'vials', 'routines'] as const;

export class ReadOnlyError extends Error {}

export function selectEntitlementStatus(tables: Tables, now: Timestamp): EntitlementStatus {
  return getEntitlementStatus(selectDeviceState(tables).entitlement, now);
}

/** Runs before every commit. Without an entitlement, existing records can still change. */
export function assertChangesAllowed(tables: Tables, changes: Changes, now: Timestamp): void {
  if (selectEntitlementStatus(tables, now) === 'active') return;
  for (const name of PAID_COLLECTIONS) {
    if (changes[name]?.put?.some((record) => !tables[name].getById(record.id))) {
      throw new ReadOnlyError(`Creating a record in "${name}" requires an active entitlement`);
    }
  }
}
