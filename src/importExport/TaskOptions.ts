import type { ProgressListener } from '@/domain/progressListener';

export interface TaskOptions {
  /** Aborting it makes the task clean up and reject with a `TaskCancelledError`. */
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

export class TaskCancelledError extends Error {
  readonly reason = 'cancelled';
}

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new TaskCancelledError('signal was aborted');
}
