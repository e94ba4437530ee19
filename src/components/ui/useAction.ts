import { useRef, useState } from 'react';

import { ReadOnlyError } from '@/store/readOnly';

import { playHaptic } from './haptics';
import { useToast } from './useToast';

const SAVE_FAILED_MESSAGE = 'Couldn’t save. Check that your phone has free space, then try again.';
const READ_ONLY_MESSAGE = 'Stipple is read-only. Subscribe to add new records.';

interface Action<Arguments extends unknown[]> {
  /** Never rejects. Resolves to false when the action failed or was already running. */
  run: (...args: Arguments) => Promise<boolean>;
  isPending: boolean;
  /** The message of the last failure, until the next run. A toast has already shown it. */
  error: string | undefined;
}

/** Runs `action` at most once at a time, and shows `errorMessage` when it rejects. */
export function useAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => Promise<unknown>,
  errorMessage = SAVE_FAILED_MESSAGE,
): Action<Arguments> {
  const showToast = useToast();
  // State updates only on the next render, which is too late for the second tap of a double tap.
  const isRunning = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [error, setError] = useState<string>();

  async function run(...args: Arguments): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    setIsPending(true);
    setError(undefined);
    try {
      await action(...args);
      return true;
    } catch (cause) {
      const message = cause instanceof ReadOnlyError ? READ_ONLY_MESSAGE : errorMessage;
      setError(message);
      showToast({ message, tone: 'error' });
      playHaptic('error');
      return false;
    } finally {
      isRunning.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, error };
}
