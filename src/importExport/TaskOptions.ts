export interface TaskOptions {
  /** Aborting it makes the task clean up and reject with a `TaskCancelledError`. */
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. The task waits for a returned promise. */
  onProgress?: (fraction: number) => unknown;
}

export class TaskCancelledError extends Error {
  readonly reason = 'cancelled';
}

export function assertNotAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new TaskCancelledError('signal was aborted');
}
