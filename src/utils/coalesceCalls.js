import { Mutex } from 'async-mutex';

/**
 * Wraps `task` so that one run is active at a time. Calls made during a run
 * share one further run, so every caller awaits a run that began after its call.
 */
export function coalesceCalls(task) {
  const mutex = new Mutex();
  let queuedRun = null;

  return () => {
    queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    });
    return queuedRun;
  };
}
