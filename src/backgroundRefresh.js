import { createStore } from 'jotai';

import { createI18n } from './i18n';
import { openRuntime } from './store/runtime/openRuntime';
import { getStorageLock } from './store/runtime/storageLock';
import { createEmitter } from './utils/emitter';

async function refreshUntilCancelled(services, cancellation) {
  const events = createEmitter();
  const errors = [];
  events.subscribe('backgroundError', error => errors.push(error));

  const runtime = await openRuntime({
    services,
    events,
    t: createI18n().t,
    store: createStore(),
  });
  const refresh = runtime.refreshInBackground();
  await Promise.race([refresh, cancellation]);
  // Closing aborts the requests of a refresh that is still running.
  await Promise.all([refresh, runtime.close()]);

  if (errors.length > 0) {
    throw errors[0];
  }
}

/**
 * Syncs, shows new notifications and updates reminders while no App is mounted.
 * An App that launches meanwhile cancels the refresh and runs its own.
 */
export async function runBackgroundRefresh(services) {
  const storageLock = getStorageLock(services);
  if (storageLock.isLocked()) {
    return;
  }
  const { contention, release } = await storageLock.acquire();
  try {
    await refreshUntilCancelled(services, contention);
  } finally {
    release();
  }
}
