import { useEffect, useEffectEvent, useState } from 'react';

import { playHaptic } from '@/components/ui/haptics';
import { useServices } from '@/hooks/useServices';

const SECOND_MS = 1000;

/** Counts down in seconds, then calls `onFinish`. Leaving the app cancels it. */
export function useCountdown(onFinish: () => void) {
  const { appLifecycle } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState<number>();
  const finishCountdown = useEffectEvent(onFinish);

  useEffect(() => {
    if (remainingSeconds === undefined) return;
    playHaptic('selection');
    const timeout = setTimeout(() => {
      setRemainingSeconds(remainingSeconds > 1 ? remainingSeconds - 1 : undefined);
      if (remainingSeconds === 1) finishCountdown();
    }, SECOND_MS);
    const unsubscribe = appLifecycle.subscribe(() => setRemainingSeconds(undefined));
    return () => {
      clearTimeout(timeout);
      unsubscribe();
    };
  }, [remainingSeconds, appLifecycle]);

  return {
    /** `undefined` while no countdown runs. */
    remainingSeconds,
    startCountdown: (seconds: number) => setRemainingSeconds(seconds),
    cancelCountdown: () => setRemainingSeconds(undefined),
  };
}
