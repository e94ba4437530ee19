import { COLLECTION_NAMES, type Dataset } from '@/domain/records/collections';
import { DEFAULT_DEVICE_STATE, type DeviceState } from '@/domain/records/deviceState';
import type { Timestamp } from '@/domain/records/fields';
import { repairReferences } from '@/domain/repairReferences';
import type { Services } from '@/services/Services';
import { NewerFormatError } from '@/storage/format';
import { loadGeneration } from '@/storage/loadGeneration';
import { hasUserRecords, planRecovery, type RecoveryPlan } from '@/storage/planRecovery';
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

/**
 * Replaces the storage with the records of the plan and removes no photo. If more has become
 * readable since the plan was made, returns that result instead and replaces nothing.
 */
export async function recoverRecords(
  services: Services,
  { dataset }: RecoveryPlan,
): Promise<LoadResult> {
  const result = await loadRecords(services);
  if (result.status !== 'failed') return result;
  if (countRecords(result.recoveryPlan.dataset) > countRecords(dataset)) return result;

  const deviceState = createRecoveredDeviceState(dataset, services.clock.getNow());
  const repository = new Repository(services.storage, services.idGenerator);
  await repository.replaceAll({ ...repairReferences(dataset), deviceState: [deviceState] });
  return createLoadedResult(services, repository);
}

function countRecords(dataset: Dataset): number {
  return COLLECTION_NAMES.reduce((count, name) => count + dataset[name].length, 0);
}

function createRecoveredDeviceState(dataset: Dataset, recoveredAt: Timestamp): DeviceState {
  // The lost state may have had the app lock on.
  const appLock = hasUserRecords(dataset);
  const [deviceState = { ...DEFAULT_DEVICE_STATE, appLock }] = dataset.deviceState;
  // Weights from the health app may be among the lost records, so they are read again.
  return { ...deviceState, recoveredAt, healthWeightCursor: undefined };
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
