import { useEffect, useRef, useState } from 'react';

import type { TaskOptions } from '@/importExport/backup/TaskOptions';

/** Tracks the progress of one task at a time, and cancels it on unmount. */
export function useTask() {
  const controller = useRef<AbortController>(undefined);
  const [percent, setPercent] = useState(0);

  useEffect(() => () => controller.current?.abort(), []);

  return {
    percent,
    cancel: () => controller.current?.abort(),
    /** Returns the options to pass to the new task. */
    start(): TaskOptions {
      controller.current?.abort();
      controller.current = new AbortController();
      setPercent(0);
      return {
        signal: controller.current.signal,
        onProgress: (fraction) => setPercent(Math.floor(fraction * 100)),
      };
    },
  };
}
