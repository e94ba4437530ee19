/** `fraction` runs from 0 to 1. The task waits for a returned promise, and fails if it rejects. */
export type ProgressListener = (fraction: number) => unknown;

/** Reports one part of a task, as the range from `start` to `end` of the whole. */
export function scaleProgress(
  onProgress: ProgressListener | undefined,
  start: number,
  end: number,
): ProgressListener | undefined {
  return onProgress && ((fraction) => onProgress(start + fraction * (end - start)));
}
