import { useEffect, useRef, useState } from 'react';

import { waitForRender } from '@/components/ui/waitForRender';
import type { TaskOptions } from '@/importExport/TaskOptions';

/** The longest that a task runs without letting the app render and handle a tap on Cancel. */
const TIME_SLICE_MS = 50;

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
      let sliceStart = performance.now();
      return {
        signal: controller.current.signal,
        async onProgress(fraction) {
          setPercent(Math.floor(fraction * 100));
          if (performance.now() - sliceStart < TIME_SLICE_MS) return;
          await waitForRender();
          sliceStart = performance.now();
        },
      };
    },
  };
}
