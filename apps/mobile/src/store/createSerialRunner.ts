type Task = () => Promise<void>;

/**
 * Returns a function that runs one task at a time. Calls made before the next run starts share that run, so a task must
 * read the current state when it starts.
 */
export function createSerialRunner(): (task: Task) => Promise<void> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<void> | null = null;

  return (task) => {
    if (!queuedRun) {
      queuedRun = lastRun.then(() => {
        queuedRun = null;
        return task();
      });
      lastRun = Promise.allSettled([queuedRun]);
    }
    return queuedRun;
  };
}
