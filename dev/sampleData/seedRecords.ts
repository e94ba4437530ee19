import { EMPTY_DATASET, type Dataset } from '@/domain/records/collections';
import { DEFAULT_SETTINGS } from '@/domain/records/settings';
import type { Services } from '@/services/Services';
import { Repository } from '@/storage/Repository';

import { createOnboardedDeviceState } from './createOnboardedDeviceState';

/** Replaces the stored records with `records`, for a subscribed user who has finished onboarding. */
export async function seedRecords(
  services: Services,
  records: Partial<Dataset> = {},
): Promise<void> {
  const now = services.clock.getNow();
  await new Repository(services.storage, services.idGenerator).replaceAll({
    ...EMPTY_DATASET,
    ...records,
    settings: [{ ...DEFAULT_SETTINGS, disclaimerAcceptedAt: now, ...records.settings?.[0] }],
    deviceState: [{ ...createOnboardedDeviceState(now), ...records.deviceState?.[0] }],
  });
}
