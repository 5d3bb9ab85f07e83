import { createStore } from 'jotai';

import { createI18n } from '../src/i18n';
import { openRuntime } from '../src/store/runtime/openRuntime';
import { createEmitter } from '../src/utils/emitter';

/** Signs in through the store without any screen, so that the next launch has a session. */
export async function signInDevice(services, { email, password }) {
  const runtime = await openRuntime({
    services,
    t: createI18n().t,
    store: createStore(),
    events: createEmitter(),
  });
  try {
    await runtime.session.signIn({ email, password });
  } finally {
    await runtime.close();
  }
}
