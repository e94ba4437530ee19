import { useEffect } from 'react';

import { pausePhotoCleanup } from '@/store/photoCleanup';

import { useAppContext } from './useAppContext';

/** Keeps unsaved photo files while the calling component is mounted, and deletes them afterwards. */
export function usePhotoCleanupPause(): void {
  const context = useAppContext();
  useEffect(() => {
    const resumeCleanup = pausePhotoCleanup(context);
    return () => void resumeCleanup();
  }, [context]);
}
