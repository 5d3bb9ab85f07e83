// The Offline banner or the session status shows these, or the next refresh retries them.
const TRANSIENT_CODES = [
  'cancelled',
  'offline',
  'rate_limited',
  'server_error',
  'session_expired',
];

/** Runs work that no caller awaits and emits its failures as `backgroundError`. */
export function createBackgroundTasks(events) {
  const runningTasks = new Set();

  async function reportFailure(task) {
    try {
      await task();
    } catch (error) {
      if (!TRANSIENT_CODES.includes(error.code)) {
        events.emit('backgroundError', error);
      }
    }
  }

  return {
    /** Resolves when `task` has settled; never rejects. */
    async run(task) {
      const completion = reportFailure(task);
      runningTasks.add(completion);
      await completion;
      runningTasks.delete(completion);
    },
    async waitUntilIdle() {
      while (runningTasks.size > 0) {
        await Promise.all([...runningTasks]);
      }
    },
  };
}
