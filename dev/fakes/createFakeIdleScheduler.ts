/** Never becomes idle by itself. */
export function createFakeIdleScheduler() {
  const tasks = new Set<() => void>();
  return {
    scheduleTask(task: () => void): () => void {
      tasks.add(task);
      return () => void tasks.delete(task);
    },
    /** Runs the tasks that are scheduled now, but not the ones that they schedule. */
    runTasks() {
      const scheduledTasks = [...tasks];
      tasks.clear();
      for (const task of scheduledTasks) task();
    },
  };
}
