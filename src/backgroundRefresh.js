import { createStore } from 'jotai';

import { createI18n } from './i18n';
import { openRuntime } from './store/runtime/openRuntime';
import { createEmitter } from './utils/emitter';

/** Syncs, shows new notifications and updates reminders while no App is mounted. */
export async function runBackgroundRefresh(services) {
  const events = createEmitter();
  const errors = [];
  events.subscribe('backgroundError', error => errors.push(error));

  const runtime = await openRuntime({
    services,
    events,
    t: createI18n().t,
    store: createStore(),
  });
  await runtime.refreshInBackground();
  await runtime.close();

  if (errors.length > 0) {
    throw errors[0];
  }
}
