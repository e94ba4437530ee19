import type { Session } from '@/domain/records/session';
import { cleanUpPhotoFiles } from '@/store/photoCleanup';
import { selectPhotoSessions } from '@/store/photoSelectors';

import type { Reconciler } from './Reconciler';

export function createPhotoFileReconciler(): Reconciler {
  let reconciledSessions: readonly Session[] | undefined;

  return {
    dependencies: ['sessions'],
    async reconcile(context, triggers) {
      const sessions = selectPhotoSessions(context.store.getState());
      // Most commits involve no photo and need no directory listing.
      if (sessions === reconciledSessions && !triggers.has('foreground')) return;
      await cleanUpPhotoFiles(context);
      reconciledSessions = sessions;
    },
  };
}
