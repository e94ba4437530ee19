import { listPhotoFileNames } from '@/domain/session';
import type { AppContext, RecordStore } from './AppContext';
import { selectPhotoSessions } from './photoSelectors';
import { selectDeviceState } from './settings';

interface CleanupState {
  pauseCount: number;
  /** Every file name that a cleanup since launch has found in a stored session. */
  seenFileNames: Set<string>;
}

const statesByStore = new WeakMap<RecordStore, CleanupState>();

function getCleanupState(store: RecordStore): CleanupState {
  const state = statesByStore.get(store) ?? { pauseCount: 0, seenFileNames: new Set<string>() };
  statesByStore.set(store, state);
  return state;
}

/**
 * Protects photo files that no stored session references, such as those of an open form or a
 * running restore: nothing is deleted until every pause has ended. Returns the function that ends
 * this pause and then cleans up. It never rejects, and further calls have no effect.
 */
export function pausePhotoCleanup(context: AppContext): () => Promise<void> {
  const state = getCleanupState(context.store);
  state.pauseCount += 1;
  let hasResumed = false;

  return async () => {
    if (hasResumed) return;
    hasResumed = true;
    try {
      // An empty commit settles after every queued write, such as the save of a closing form.
      await context.store.commit(() => ({})).finally(() => (state.pauseCount -= 1));
      await cleanUpPhotoFiles(context);
    } catch {
      // The photo file reconciler retries on the next launch or foreground.
    }
  };
}

/** Deletes temporary images and the photo files that no stored session references. */
export async function cleanUpPhotoFiles(context: AppContext): Promise<void> {
  const { store, services } = context;
  const state = getCleanupState(store);
  const sessions = selectPhotoSessions(store.getState());
  const referencedFileNames = listPhotoFileNames(sessions);
  for (const fileName of referencedFileNames) state.seenFileNames.add(fileName);

  // A pause or a commit can start during any await. Both lead to another cleanup.
  const isInterrupted = () =>
    state.pauseCount > 0 || selectPhotoSessions(store.getState()) !== sessions;

  if (isInterrupted()) return;
  for (const fileName of await services.photoFiles.listFileNames()) {
    if (referencedFileNames.has(fileName)) continue;
    const isDeletable =
      state.seenFileNames.has(fileName) || !(await predatesRecovery(context, fileName));
    if (isInterrupted()) return;
    if (isDeletable) await services.photoFiles.deletePhoto(fileName);
  }
  if (!isInterrupted()) await services.photoFiles.deleteTemporaryImages();
}

/** Recovery opens older or partial records, so such a file may be the only trace of a session. */
async function predatesRecovery({ store, services }: AppContext, fileName: string) {
  const { recoveredAt } = selectDeviceState(store.getState());
  if (recoveredAt === undefined) return false;
  const writeTime = await services.photoFiles.getWriteTime(fileName);
  return writeTime === undefined || writeTime <= recoveredAt;
}
