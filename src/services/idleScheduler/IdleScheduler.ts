export interface IdleScheduler {
  /** Runs `task` once, when no input or render is waiting. Returns the cancel function. */
  scheduleTask(task: () => void): () => void;
}
