import { BackupError } from './BackupError';

export interface TaskOptions {
  /** Aborting it makes the task clean up and reject with the reason `cancelled`. */
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. The task waits for a returned promise. */
  onProgress?: (fraction: number) => unknown;
}

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new BackupError('cancelled', 'signal was aborted');
}
