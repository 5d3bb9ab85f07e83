import { Mutex } from 'async-mutex';

// Android runs the headless refresh and each activity's App in one JavaScript
// runtime, where they share the services but must not share the databases.
const lockBySqlService = new WeakMap();

function createStorageLock() {
  const mutex = new Mutex();
  let resolveContention = null;

  /** The result's `contention` resolves when another caller waits for the lock. */
  async function acquire() {
    resolveContention?.();
    const contention = new Promise(resolve => {
      resolveContention = resolve;
    });
    return { contention, release: await mutex.acquire() };
  }

  return { acquire, isLocked: () => mutex.isLocked() };
}

/** Returns the lock to hold from `openRuntime` until that runtime has closed. */
export function getStorageLock({ sql }) {
  if (!lockBySqlService.has(sql)) {
    lockBySqlService.set(sql, createStorageLock());
  }
  return lockBySqlService.get(sql);
}
