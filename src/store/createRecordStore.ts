import { createStore } from 'zustand/vanilla';

import { scaleProgress } from '@/domain/progressListener';
import { assertValidChanges } from '@/domain/records/assertValidChanges';
import type { Services } from '@/services/Services';
import type { Repository } from '@/storage/Repository';
import { SnapshotWriter } from '@/storage/SnapshotWriter';

import type { RecordStore } from './AppContext';
import { createTaskQueue } from './createTaskQueue';
import { assertChangesAllowed } from './readOnly';
import { applyChanges, createTables } from './tables';

/** Validation's part of a commit's progress. Writing is the rest. */
const VALIDATION_SHARE = 0.5;

export function createRecordStore(services: Services, repository: Repository): RecordStore {
  const { getState, getInitialState, setState, subscribe } = createStore(() =>
    createTables(repository.getDataset()),
  );
  const snapshotWriter = new SnapshotWriter(services.snapshotStorage, services.clock);
  const enqueueWrite = createTaskQueue();
  const enqueueSnapshot = createTaskQueue();

  const refreshSnapshot = () =>
    enqueueSnapshot(() => snapshotWriter.refresh(repository.getGeneration()));

  /** A rejected write may still have been stored, and would then take effect after a restart. */
  async function undoAndRethrow(error: unknown): Promise<never> {
    await repository.cleanUp().catch(() => undefined);
    throw error;
  }

  return {
    getState,
    getInitialState,
    subscribe,
    refreshSnapshot,

    commit: (createChanges, onProgress) =>
      enqueueWrite(async () => {
        const tables = getState();
        const changes = createChanges(tables);
        assertChangesAllowed(tables, changes, services.clock.getNow());
        await assertValidChanges(changes, scaleProgress(onProgress, 0, VALIDATION_SHARE));
        await repository
          .commit(changes, {
            mayBeStored: (collection, id) => tables[collection].getById(id) !== undefined,
            onProgress: scaleProgress(onProgress, VALIDATION_SHARE, 1),
          })
          .catch(undoAndRethrow);
        setState(applyChanges(tables, changes), true);
      }),

    async replaceAll(createDataset) {
      await enqueueWrite(async () => {
        const dataset = createDataset(getState());
        await repository.replaceAll(dataset).catch(undoAndRethrow);
        setState(createTables(dataset), true);
      });
      // The snapshot still holds the replaced records. After a failure the next refresh drops them.
      await refreshSnapshot().catch(() => undefined);
    },

    cleanUpStorage: () => enqueueWrite(() => repository.cleanUp()),
  };
}
