import { DEFAULT_DEVICE_STATE } from '@/domain/records/deviceState';
import { repairReferences } from '@/domain/repairReferences';
import type { Services } from '@/services/Services';
import { NewerFormatError } from '@/storage/format';
import { loadGeneration } from '@/storage/loadGeneration';
import { planRecovery, type RecoveryPlan } from '@/storage/planRecovery';
import { Repository } from '@/storage/Repository';

import type { AppContext } from './AppContext';
import { createRecordStore } from './createRecordStore';

/** Only `loaded` carries a store, so nothing can write or reconcile after a failed load. */
export type LoadResult =
  | { status: 'loaded'; context: AppContext }
  | { status: 'newerFormat' }
  | { status: 'failed'; recoveryPlan: RecoveryPlan };

export async function loadRecords(services: Services): Promise<LoadResult> {
  try {
    const stored = await loadGeneration(services);
    return createLoadedResult(
      services,
      new Repository(services.storage, services.idGenerator, stored),
    );
  } catch (error) {
    return error instanceof NewerFormatError
      ? { status: 'newerFormat' }
      : createFailedResult(services);
  }
}

/** Replaces the unreadable storage with the records of `plan`. Removes no photo. */
export async function recoverRecords(
  services: Services,
  { dataset }: RecoveryPlan,
): Promise<LoadResult> {
  const deviceState = {
    ...(dataset.deviceState[0] ?? DEFAULT_DEVICE_STATE),
    recoveredAt: services.clock.getNow(),
  };
  const repository = new Repository(services.storage, services.idGenerator);
  await repository.replaceAll({ ...repairReferences(dataset), deviceState: [deviceState] });
  return createLoadedResult(services, repository);
}

function createLoadedResult(services: Services, repository: Repository): LoadResult {
  return {
    status: 'loaded',
    context: { services, store: createRecordStore(services, repository) },
  };
}

async function createFailedResult(services: Services): Promise<LoadResult> {
  try {
    return { status: 'failed', recoveryPlan: await planRecovery(services) };
  } catch (error) {
    if (error instanceof NewerFormatError) return { status: 'newerFormat' };
    throw error;
  }
}
